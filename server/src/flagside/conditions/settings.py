from pydantic_settings import BaseSettings


class ConditionsSettings(BaseSettings):
    pass
