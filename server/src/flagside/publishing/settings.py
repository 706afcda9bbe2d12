from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings


class PublishingSettings(BaseSettings):
    # With no key, every write is refused.
    publisher_api_key: SecretStr | None = None
    # It has no default, because only the operator knows which storage outlives a deployment.
    photo_directory: Path | None = None
