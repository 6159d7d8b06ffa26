"""Writes to subscriptions and their installations. The caller owns the transaction.

Subscription rows are locked before installation rows.
"""

from dataclasses import asdict
from datetime import UTC, datetime, timedelta

from sqlalchemy import delete, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from upfront_server.database import db
from upfront_server.lookup import LinkedSubscription
from upfront_server.models import Installation, Subscription
from upfront_server.stores.base import SubscriptionKey, SubscriptionState, SubscriptionStatus

MAX_INSTALLATION_COUNT = 10
# Longer than the store timeout. A failed recheck keeps the lease, so this is also the retry delay.
RECHECK_LEASE_DURATION = timedelta(seconds=30)
# Longer than one Restore, which verifies each of the customer's receipts in turn.
RESTORE_DURATION = timedelta(minutes=5)


def acquire_recheck_lease(subscription: LinkedSubscription) -> SubscriptionKey | None:
    """Return the key to recheck, or None if another request is rechecking or just has."""
    now = datetime.now(UTC)
    row = db.session.execute(
        update(Subscription)
        .where(
            Subscription.id == subscription.id,
            Subscription.checked_at == subscription.checked_at,
            or_(
                Subscription.recheck_lease_expires_at.is_(None),
                Subscription.recheck_lease_expires_at <= now,
            ),
        )
        .values(recheck_lease_expires_at=now + RECHECK_LEASE_DURATION)
        .returning(Subscription.store, Subscription.environment, Subscription.store_subscription_id)
    ).first()
    return SubscriptionKey(*row) if row else None


def save_state(
    key: SubscriptionKey, state: SubscriptionState, checked_at: datetime
) -> Subscription:
    """Store `state` unless a newer one is stored, and return the locked row."""
    subscription = _lock_subscription(key, checked_at)
    if subscription.status is SubscriptionStatus.SUPERSEDED or subscription.checked_at > checked_at:
        return subscription
    subscription.status = state.status
    subscription.product_id = state.product_id
    subscription.expires_at = state.expires_at
    subscription.checked_at = checked_at
    subscription.recheck_lease_expires_at = None
    if state.replaced_key and state.status.grants_access:
        _supersede_subscription(state.replaced_key, subscription)
    return subscription


def link_installation(token_hash: bytes, subscription: Subscription) -> None:
    """Link the installation to the locked `subscription`, unless that would shorten access."""
    if subscription.status is SubscriptionStatus.SUPERSEDED:
        return
    now = datetime.now(UTC)
    installation = db.session.scalars(
        insert(Installation)
        .values(token_hash=token_hash, subscription_id=subscription.id, verified_at=now)
        # The update changes nothing, but unlike DO NOTHING it locks and returns an existing row.
        .on_conflict_do_update(
            index_elements=[Installation.token_hash], set_={"verified_at": Installation.verified_at}
        )
        .returning(Installation)
    ).one()
    linked = db.session.get_one(Subscription, installation.subscription_id)
    if _has_longer_access(linked, subscription, now):
        return
    installation.subscription_id = subscription.id
    installation.verified_at = now
    _evict_oldest_installations(subscription)


def _has_longer_access(linked: Subscription, candidate: Subscription, now: datetime) -> bool:
    if linked.expires_at is None:
        return False
    if candidate.expires_at is None:
        # Even past its stored expiry, because `linked` may have renewed.
        return True
    # An older read may predate a refund, and must not displace a new purchase.
    is_recently_checked = now - linked.checked_at < RESTORE_DURATION
    return is_recently_checked and linked.expires_at > candidate.expires_at


def _lock_subscription(key: SubscriptionKey, checked_at: datetime) -> Subscription:
    """Lock the row of `key`, inserting an inactive one if there is none."""
    return db.session.scalars(
        insert(Subscription)
        .values(**asdict(key), status=SubscriptionStatus.INACTIVE, checked_at=checked_at)
        .on_conflict_do_update(
            index_elements=list(asdict(key)), set_={"status": Subscription.status}
        )
        .returning(Subscription)
    ).one()


def _supersede_subscription(replaced_key: SubscriptionKey, successor: Subscription) -> None:
    # A row is kept even for a purchase that was never verified here, because the store may go on
    # reporting it as active.
    replaced = _lock_subscription(replaced_key, successor.checked_at)
    replaced.status = SubscriptionStatus.SUPERSEDED
    replaced.expires_at = None
    db.session.execute(
        update(Installation)
        .where(Installation.subscription_id == replaced.id)
        .values(subscription_id=successor.id)
    )
    _evict_oldest_installations(successor)


def _evict_oldest_installations(subscription: Subscription) -> None:
    is_linked = Installation.subscription_id == subscription.id
    excess_token_hashes = (
        select(Installation.token_hash)
        .where(is_linked)
        .order_by(Installation.verified_at.desc())
        .offset(MAX_INSTALLATION_COUNT)
    )
    # Repeating `is_linked` spares a row that a concurrent request moves to another subscription.
    db.session.execute(
        delete(Installation).where(is_linked, Installation.token_hash.in_(excess_token_hashes))
    )
