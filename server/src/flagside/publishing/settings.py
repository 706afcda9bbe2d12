from pydantic_settings import BaseSettings


class PublishingSettings(BaseSettings):
    pass
