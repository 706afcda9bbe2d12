from pydantic_settings import BaseSettings


class AlertSettings(BaseSettings):
    pass
