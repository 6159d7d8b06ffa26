"""The two use cases. No transaction is open while either waits for a store."""

import logging
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from upfront_server.database import db
from upfront_server.lookup import LinkedSubscription, find_linked_subscription
from upfront_server.schemas import Entitlement, Receipt
from upfront_server.settings import Settings
from upfront_server.stores.base import (
    ReceiptRejectedError,
    Store,
    StoreClient,
    StoreUnavailableError,
    SubscriptionKey,
    SubscriptionState,
    SubscriptionStatus,
)
from upfront_server.stores.deadline import StoreDeadline
from upfront_server.subscriptions import acquire_recheck_lease, link_installation, save_state

RECHECK_INTERVAL = timedelta(hours=24)
# How long the app keeps a cached entitlement. Any later after an expiry, a 503 preserves nothing.
APP_CACHE_DURATION = timedelta(days=7)
FREE_PLAN = Entitlement(premium=False, product_id=None, expires_at=None)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class EntitlementService:
    settings: Settings
    store_clients: Mapping[Store, StoreClient]

    def get_entitlement(self, token_hash: bytes) -> Entitlement:
        return self._resolve_entitlement(
            token_hash, StoreDeadline(self.settings.store_timeout_seconds)
        )

    def verify_receipt(self, token_hash: bytes, receipt: Receipt) -> Entitlement:
        deadline = StoreDeadline(self.settings.store_timeout_seconds)
        key = self.store_clients[receipt.store].identify_subscription(receipt.receipt)
        checked_at = datetime.now(UTC)
        state = self._fetch_state(key, deadline)
        if self._has_foreign_product(state):
            raise ReceiptRejectedError(f"Product {state.product_id} is not a premium plan.")
        with db.session.begin():
            link_installation(token_hash, save_state(key, state, checked_at))
        self._acknowledge_purchase(key, state, deadline)
        return self._resolve_entitlement(token_hash, deadline)

    def _resolve_entitlement(self, token_hash: bytes, deadline: StoreDeadline) -> Entitlement:
        subscription = find_linked_subscription(token_hash)
        if subscription and _is_recheck_due(subscription):
            try:
                self._recheck_subscription(subscription, deadline)
            except (ReceiptRejectedError, StoreUnavailableError) as error:
                # Only a state that the store reports can end access; an error never does.
                logger.warning("Recheck of subscription %d failed: %s", subscription.id, error)
            subscription = find_linked_subscription(token_hash)
        return _build_entitlement(subscription)

    def _recheck_subscription(
        self, subscription: LinkedSubscription, deadline: StoreDeadline
    ) -> None:
        with db.session.begin():
            key = acquire_recheck_lease(subscription)
        if key is None:
            return
        checked_at = datetime.now(UTC)
        state = self._fetch_state(key, deadline)
        if self._has_foreign_product(state):
            state = SubscriptionState(SubscriptionStatus.INACTIVE, state.product_id)
        with db.session.begin():
            save_state(key, state, checked_at)
        self._acknowledge_purchase(key, state, deadline)

    def _fetch_state(self, key: SubscriptionKey, deadline: StoreDeadline) -> SubscriptionState:
        return deadline.run_call(lambda: self.store_clients[key.store].fetch_state(key))

    def _acknowledge_purchase(
        self, key: SubscriptionKey, state: SubscriptionState, deadline: StoreDeadline
    ) -> None:
        """Call only after the commit: the store refunds a purchase that is not acknowledged."""
        if state.needs_acknowledgement:
            deadline.run_call(
                lambda: self.store_clients[key.store].acknowledge_purchase(key, state)
            )

    def _has_foreign_product(self, state: SubscriptionState) -> bool:
        return state.product_id is not None and state.product_id not in self.settings.product_ids


def _is_recheck_due(subscription: LinkedSubscription) -> bool:
    now = datetime.now(UTC)
    has_expired = subscription.expires_at is not None and subscription.expires_at <= now
    return has_expired or now - subscription.checked_at >= RECHECK_INTERVAL


def _build_entitlement(subscription: LinkedSubscription | None) -> Entitlement:
    if subscription is None or subscription.expires_at is None:
        return FREE_PLAN
    now = datetime.now(UTC)
    if subscription.expires_at > now:
        return Entitlement(
            premium=True, product_id=subscription.product_id, expires_at=subscription.expires_at
        )
    if now - subscription.expires_at < APP_CACHE_DURATION:
        # Most subscriptions renew, and the free plan would overwrite the app's cached premium.
        raise StoreUnavailableError(
            f"Subscription {subscription.id} reached its expiry and its renewal is unconfirmed."
        )
    return FREE_PLAN
