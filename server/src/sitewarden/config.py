"""Settings, read from environment variables."""

from pathlib import Path
from typing import Annotated, Literal, Self

from pydantic import Field, HttpUrl, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and data commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)]

    @classmethod
    def load_from_environment(cls) -> Self:
        """Exits with the name of each variable that is missing or invalid."""
        try:
            return cls()
        except ValidationError as error:
            problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
            raise SystemExit(f"Invalid settings. {'; '.join(problems)}.") from None


class Settings(DatabaseSettings):
    secret_key: Annotated[SecretStr, Field(min_length=32)]
    redis_url: Annotated[str, Field(repr=False)] = "redis://localhost:6379/0"
    media_directory: Path
    smtp_host: str
    smtp_port: int | None = None
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: Annotated[str | None, Field(repr=False)] = None
    mail_from: str
    push_gateway_url: HttpUrl | None = None
    # The bundle identifier of the iOS app.
    push_ios_topic: str = "com.sitewarden.app"
