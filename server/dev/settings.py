"""Development defaults. An environment variable overrides each one."""

import os

from dev.clock import get_state_directory
from dev.databases import get_database_url, get_redis_url
from flagside.settings import Settings, load_settings

DEV_PUBLISHER_KEY = "flagside-dev-publisher-key-not-for-production"


def load_dev_settings() -> Settings:
    defaults = {
        "DATABASE_URL": get_database_url(),
        "REDIS_URL": get_redis_url(),
        "REDIS_KEY_PREFIX": "flagside-dev:",
        "PUBLISHER_API_KEY": DEV_PUBLISHER_KEY,
        "PHOTO_DIRECTORY": str(get_state_directory() / "photos"),
        "OPERATOR_EMAILS": "operator@flagside.example",
        "MAIL_FROM": "alerts@flagside.example",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": os.environ.get("MAIL_PORT", "1025"),
        "SMTP_SECURITY": "none",
        "FORECAST_CREDIT": "Sample data",
    }
    for name, value in defaults.items():
        os.environ.setdefault(name, value)
    return load_settings(Settings)
