"""The store-independent view of a subscription, and the interface of a store client."""

from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Protocol

OVERDUE_RENEWAL_EXTENSION = timedelta(hours=1)


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Environment(StrEnum):
    PRODUCTION = "production"
    SANDBOX = "sandbox"


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    GRACE_PERIOD = "grace_period"
    INACTIVE = "inactive"
    SUPERSEDED = "superseded"

    @property
    def grants_access(self) -> bool:
        return self in (SubscriptionStatus.ACTIVE, SubscriptionStatus.GRACE_PERIOD)


class ReceiptRejectedError(Exception):
    """The receipt is definitely not a purchase of this app. Messages never quote the receipt."""


class StoreUnavailableError(Exception):
    """The store gave no usable answer, which says nothing about the purchase."""


@dataclass(frozen=True)
class SubscriptionKey:
    store: Store
    environment: Environment
    # On Google Play this is the receipt itself, so it must not reach a log through repr().
    store_subscription_id: str = field(repr=False)


@dataclass(frozen=True)
class SubscriptionState:
    """One answer of a store. When `status` grants access, `expires_at` is in the future."""

    status: SubscriptionStatus
    product_id: str | None
    expires_at: datetime | None = None
    needs_acknowledgement: bool = False
    replaced_key: SubscriptionKey | None = None


class StoreClient(Protocol):
    """Every method raises `ReceiptRejectedError` or `StoreUnavailableError` on failure."""

    def identify_subscription(self, receipt: str) -> SubscriptionKey:
        """Validate `receipt` without a network request."""

    def fetch_state(self, key: SubscriptionKey) -> SubscriptionState:
        """Read the current state from the store."""

    def acknowledge_purchase(self, key: SubscriptionKey, state: SubscriptionState) -> None:
        """Confirm delivery of a purchase whose `state.needs_acknowledgement` is set."""


def extend_overdue_expiry(expires_at: datetime | None) -> datetime:
    """Return when access ends for a subscription that the store reports as entitled.

    A store keeps that status past `expires_at` while it processes the renewal.
    """
    now = datetime.now(UTC)
    return expires_at if expires_at and expires_at > now else now + OVERDUE_RENEWAL_EXTENSION
