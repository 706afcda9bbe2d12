"""Typed settings, read from environment variables of the same name in upper case."""

from typing import TypeVar
from urllib.parse import urlsplit

from pydantic import NonNegativeInt, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

from flagside.alerts.settings import AlertSettings
from flagside.conditions.settings import ConditionsSettings
from flagside.publishing.settings import PublishingSettings


def require_url_scheme(url: SecretStr, *schemes: str) -> SecretStr:
    if urlsplit(url.get_secret_value()).scheme not in schemes:
        raise ValueError("must start with " + " or ".join(f"{scheme}://" for scheme in schemes))
    return url


class DatabaseSettings(BaseSettings):
    """The settings that migrations and imports need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: SecretStr

    @field_validator("database_url")
    @classmethod
    def validate_database_url(cls, url: SecretStr) -> SecretStr:
        return require_url_scheme(url, "postgres", "postgresql")


class Settings(AlertSettings, ConditionsSettings, PublishingSettings, DatabaseSettings):
    """The settings of the API, the worker and the scheduler."""

    model_config = DatabaseSettings.model_config

    database_pool_size: PositiveInt = 10
    redis_url: SecretStr
    redis_key_prefix: str = "flagside:"
    # Per client address. Many phones share one carrier address.
    rate_limit_per_minute: PositiveInt = 6000
    # A successful request that is faster is not logged. 0 logs every request.
    log_min_duration_ms: NonNegativeInt = 500

    @field_validator("redis_url")
    @classmethod
    def validate_redis_url(cls, url: SecretStr) -> SecretStr:
        return require_url_scheme(url, "redis", "rediss")


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each bad variable and no value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = (
            f"{'.'.join(map(str, detail['loc'])).upper() or 'Settings'}: "
            + ("is not set" if detail["type"] == "missing" else detail["msg"])
            for detail in error.errors()
        )
        raise SystemExit("\n".join(lines)) from None
