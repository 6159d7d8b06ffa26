"""A store that accepts the receipts of the app's FakeBilling."""

import re
from datetime import UTC, datetime, time, timedelta

from upfront_server.stores.base import (
    Environment,
    ReceiptRejectedError,
    Store,
    SubscriptionKey,
    SubscriptionState,
    SubscriptionStatus,
)

RECEIPT_PATTERN = re.compile(r"fake:[\w.]{1,100}:[0-9a-fA-F-]{36}")


class FakeStore:
    """Derives the state from the receipt alone, so that rechecks survive a restart."""

    def identify_subscription(self, receipt: str) -> SubscriptionKey:
        if not RECEIPT_PATTERN.fullmatch(receipt):
            raise ReceiptRejectedError("Expected a receipt of the form fake:<productId>:<UUID>.")
        return SubscriptionKey(Store.APP_STORE, Environment.SANDBOX, receipt)

    def fetch_state(self, key: SubscriptionKey) -> SubscriptionState:
        product_id = key.store_subscription_id.split(":")[1]
        billing_period = timedelta(days=365 if product_id.endswith(".yearly") else 30)
        # Counting from noon keeps the expiry the same for all of a day's requests.
        expires_at = datetime.combine(datetime.now(UTC), time(12), UTC) + billing_period
        return SubscriptionState(SubscriptionStatus.ACTIVE, product_id, expires_at)

    def acknowledge_purchase(self, key: SubscriptionKey, state: SubscriptionState) -> None:
        """Do nothing: no fake purchase needs acknowledgement."""
