"""The tables."""

from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, DateTime, Enum, ForeignKey, Identity, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from upfront_server.database import Base
from upfront_server.stores.base import Environment, Store, SubscriptionStatus


def _create_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the members' values as text, so that a new member needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


class Subscription(Base):
    """The latest known state of one subscription in a store."""

    __tablename__ = "subscription"
    __table_args__ = (UniqueConstraint("store", "environment", "store_subscription_id"),)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    store: Mapped[Store] = mapped_column(_create_enum_type(Store))
    environment: Mapped[Environment] = mapped_column(_create_enum_type(Environment))
    store_subscription_id: Mapped[str] = mapped_column(Text)
    product_id: Mapped[str | None] = mapped_column(Text)
    status: Mapped[SubscriptionStatus] = mapped_column(_create_enum_type(SubscriptionStatus))
    # The end of access, including a grace period. Null when the status grants none.
    expires_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))
    # When the store read started, not when it ended, so that a slow read counts as older.
    checked_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
    recheck_lease_expires_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=True))


class Installation(Base):
    """The link from one installed app to the subscription that it verified."""

    __tablename__ = "installation"

    token_hash: Mapped[bytes] = mapped_column(primary_key=True)
    subscription_id: Mapped[int] = mapped_column(ForeignKey(Subscription.id), index=True)
    verified_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
