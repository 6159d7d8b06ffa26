"""Configuration, read from environment variables of the same names in upper case."""

import sys
from typing import Annotated, TypeVar

from limits import parse_many
from pydantic import Field, FilePath, HttpUrl, NonNegativeInt, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

# The app abandons a request after 8 s; the remainder is for the network and the database.
MAX_STORE_TIMEOUT_SECONDS = 5.0


class Settings(BaseSettings):
    """What `create_app` needs, whichever store clients it is given."""

    model_config = SettingsConfigDict(env_ignore_empty=True, frozen=True)

    database_url: str = Field(repr=False)
    product_ids: Annotated[frozenset[str], NoDecode] = frozenset(
        {"upfront.premium.yearly", "upfront.premium.monthly"}
    )
    store_timeout_seconds: Annotated[float, Field(gt=0, le=MAX_STORE_TIMEOUT_SECONDS)] = (
        MAX_STORE_TIMEOUT_SECONDS
    )
    verification_rate_limit: str = "60/minute"
    rate_limit_storage_url: str = Field(
        default="memory://", pattern=r"^(memory|rediss?)://", repr=False
    )
    trusted_proxy_count: NonNegativeInt = 0

    @field_validator("database_url")
    @classmethod
    def select_psycopg_driver(cls, database_url: str) -> str:
        try:
            url = make_url(database_url)
        except (ArgumentError, ValueError):
            raise ValueError("expected postgresql://user:password@host/database") from None
        if url.get_backend_name() not in {"postgres", "postgresql"}:
            raise ValueError(f"expected the scheme postgresql, got {url.drivername}")
        return url.set(drivername="postgresql+psycopg").render_as_string(hide_password=False)

    @field_validator("product_ids", mode="before")
    @classmethod
    def split_product_ids(cls, value: object) -> object:
        return value.replace(",", " ").split() if isinstance(value, str) else value

    @field_validator("verification_rate_limit")
    @classmethod
    def validate_rate_limit(cls, rate_limit: str) -> str:
        # Flask-Limiter only logs a limit that it cannot parse, and then applies none.
        parse_many(rate_limit)
        return rate_limit


class ProductionSettings(Settings):
    """Adds what the real store clients need."""

    # No default is safe: too low a count puts all clients under one rate limit, and too high a
    # count lets a client choose its own address.
    trusted_proxy_count: NonNegativeInt = Field()

    app_identifier: str = "app.upfront.mobile"

    app_store_issuer_id: str
    app_store_key_id: str
    app_store_private_key_path: FilePath
    app_store_root_certificate_path: FilePath
    app_store_production_url: HttpUrl = HttpUrl("https://api.storekit.apple.com")
    app_store_sandbox_url: HttpUrl = HttpUrl("https://api.storekit-sandbox.apple.com")

    google_play_service_account_path: FilePath
    google_play_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")


SettingsT = TypeVar("SettingsT", bound=Settings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with a message that names each unusable variable."""
    try:
        return settings_class()
    except ValidationError as error:
        # The default text of a ValidationError includes the values, which may be secrets.
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n  ".join(["Missing or invalid settings:", *problems]))
