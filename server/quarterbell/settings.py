"""Configuration, read from environment variables."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    """Base class that keeps secret values out of validation errors."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    redis_url: str = Field(pattern=r"^(rediss?|unix)://", repr=False)
    redis_key_prefix: str = "quarterbell"
    secret_key: SecretStr = Field(min_length=32)

    market_data_url: str = Field(pattern=r"^https?://")
    market_data_api_key: SecretStr
    market_data_indexes: str = "^GSPC"
    # The busiest hour takes about 5,000 requests for 1,500 companies.
    market_data_requests_per_minute: int = Field(default=150, gt=0)

    smtp_url: str = Field(pattern=r"^smtps?://", repr=False)
    mail_from: str


@contextmanager
def exit_on_invalid_settings(exit_status: int = 1) -> Iterator[None]:
    """Name the missing and invalid variables in one line, without a traceback."""
    try:
        yield
    except ValidationError as error:
        problems = (f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors())
        print(f"Invalid environment variables. {'; '.join(problems)}", file=sys.stderr)
        sys.exit(exit_status)
