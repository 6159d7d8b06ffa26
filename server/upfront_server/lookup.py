"""The read behind every request. It bypasses the ORM session and its transaction."""

from datetime import datetime
from typing import NamedTuple

from sqlalchemy import bindparam, select
from sqlalchemy.exc import DBAPIError

from upfront_server.database import LOOKUP_BIND, db
from upfront_server.models import Installation, Subscription
from upfront_server.stores.base import SubscriptionStatus


class LinkedSubscription(NamedTuple):
    id: int
    product_id: str | None
    status: SubscriptionStatus
    expires_at: datetime | None
    checked_at: datetime


# Built once, because building a statement costs more than executing this one.
_SELECT_LINKED_SUBSCRIPTION = (
    select(
        Subscription.id,
        Subscription.product_id,
        Subscription.status,
        Subscription.expires_at,
        Subscription.checked_at,
    )
    .join(Installation)
    .where(Installation.token_hash == bindparam("token_hash"))
)


def find_linked_subscription(token_hash: bytes) -> LinkedSubscription | None:
    try:
        return _select_linked_subscription(token_hash)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
        # This pool does not ping. The failure made it discard its connections, so the second
        # attempt opens a new one.
        return _select_linked_subscription(token_hash)


def _select_linked_subscription(token_hash: bytes) -> LinkedSubscription | None:
    with db.engines[LOOKUP_BIND].connect() as connection:
        row = connection.execute(_SELECT_LINKED_SUBSCRIPTION, {"token_hash": token_hash}).first()
    return LinkedSubscription(*row) if row else None
