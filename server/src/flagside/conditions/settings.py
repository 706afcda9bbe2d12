from pydantic import Field, HttpUrl, NonNegativeInt, Secret, SecretStr
from pydantic_settings import BaseSettings


class ConditionsSettings(BaseSettings):
    # Whole endpoint URLs. They are secret because their query may hold a key.
    forecast_api_url: Secret[HttpUrl] | None = None
    marine_api_url: Secret[HttpUrl] | None = None
    forecast_api_key: SecretStr | None = None
    forecast_credit: str | None = None
    forecast_credit_url: HttpUrl | None = None
    forecast_timeout_s: float = Field(default=8, gt=0, le=30)
    forecast_max_age_minutes: int = Field(default=120, ge=30, le=24 * 60)
    # Calls to both endpoints in one UTC day, by the API and the worker together.
    forecast_daily_call_budget: NonNegativeInt = 9000
