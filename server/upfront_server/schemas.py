"""Request and response bodies. Their docstrings and descriptions appear in openapi.json."""

from datetime import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from upfront_server.stores.base import Store


class Entitlement(BaseModel):
    """An installation's plan. `productId` and `expiresAt` are null on the free plan."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, frozen=True)

    premium: bool
    product_id: str | None
    expires_at: datetime | None


class Receipt(BaseModel):
    """A store's proof of purchase."""

    store: Literal[Store.APP_STORE, Store.GOOGLE_PLAY]
    receipt: Annotated[
        str,
        Field(
            description="A StoreKit 2 signed transaction, or a Google Play purchase token.",
            pattern=r"^[!-~]+$",
            repr=False,
        ),
    ]


class Health(BaseModel):
    """The server can reach its database."""

    status: Literal["ok"]


class ApiError(BaseModel):
    """The body of every 4xx and 5xx response."""

    code: Annotated[str, Field(description="A stable identifier, such as `receipt_rejected`.")]
    message: Annotated[str, Field(description="Details for a developer, not for display.")]
