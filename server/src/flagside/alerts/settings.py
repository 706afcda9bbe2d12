from typing import Annotated, Literal, Self

from pydantic import EmailStr, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode


class AlertSettings(BaseSettings):
    # Comma-separated. With no address, no mail is sent.
    operator_emails: Annotated[list[EmailStr], NoDecode] = []
    mail_from: EmailStr | None = None
    smtp_host: str | None = None
    smtp_port: Annotated[int, Field(ge=1, le=65535)] = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")

    @field_validator("operator_emails", mode="before")
    @classmethod
    def split_operator_emails(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value

    @model_validator(mode="after")
    def require_mail_transport(self) -> Self:
        if self.operator_emails and not (self.smtp_host and self.mail_from):
            raise ValueError("OPERATOR_EMAILS requires SMTP_HOST and MAIL_FROM")
        return self
