"""Get All Subscription Statuses of the App Store Server API, in both environments."""

from dataclasses import dataclass, field
from datetime import UTC, datetime
from itertools import count

import jwt
from flask import abort, request

from tests.fakes.certificates import SigningChain
from tests.fakes.store_api import APP_IDENTIFIER, YEARLY, FakeStoreApi
from tests.support import add_days_to_now

ISSUER_ID = "57246542-96fe-1a63-e053-0824d011072a"
KEY_ID = "KEY1234567"
transaction_ids = count(2_000_000_000_000_000)


def to_milliseconds(moment):
    return int(moment.timestamp() * 1000) if moment else None


@dataclass
class AppStorePurchase:
    store = "app_store"

    product_id: str = YEARLY
    expires_at: datetime = field(default_factory=lambda: add_days_to_now(30))
    environment: str = "Production"
    status: int = 1
    grace_ends_at: datetime | None = None
    revoked_at: datetime | None = None
    original_transaction_id: str = field(default_factory=lambda: str(next(transaction_ids)))
    receipt: str = ""

    def start_grace_period(self, ends_at):
        self.status, self.expires_at, self.grace_ends_at = 4, add_days_to_now(-1), ends_at

    def expire_access(self):
        self.status, self.expires_at = 2, add_days_to_now(-1)

    def refund_payment(self):
        self.status, self.revoked_at = 5, datetime.now(UTC)

    def build_claims(self):
        return add_signed_date(
            bundleId=APP_IDENTIFIER,
            environment=self.environment,
            transactionId=str(next(transaction_ids)),
            originalTransactionId=self.original_transaction_id,
            productId=self.product_id,
            expiresDate=to_milliseconds(self.expires_at),
            revocationDate=to_milliseconds(self.revoked_at),
        )


def add_signed_date(**claims):
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return {**present_claims, "signedDate": to_milliseconds(datetime.now(UTC))}


class FakeAppStoreApi(FakeStoreApi):
    def __init__(self, root, api_public_key):
        super().__init__()
        self.root = root
        self.chain = SigningChain(root)
        self.api_public_key = api_public_key
        self.app.get("/<environment>/inApps/v1/subscriptions/<transaction_id>")(self.get_statuses)

    def create_purchase(self, **fields):
        purchase = AppStorePurchase(**fields)
        purchase.receipt = self.chain.sign_claims(purchase.build_claims())
        self.purchases[purchase.original_transaction_id] = purchase
        return purchase

    def get_statuses(self, environment, transaction_id):
        self.require_api_token()
        purchase = self.purchases.get(transaction_id)
        if purchase is None or purchase.environment != environment:
            return self.finish_read(({"errorCode": 4040010}, 404))
        # The API lists all of a customer's subscriptions, not only the requested one.
        other_purchase = AppStorePurchase(product_id="upfront.other")
        groups = [{"lastTransactions": [self.build_item(p)]} for p in (other_purchase, purchase)]
        return self.finish_read({"bundleId": APP_IDENTIFIER, "data": groups})

    def build_item(self, purchase):
        renewal_info = add_signed_date(
            gracePeriodExpiresDate=to_milliseconds(purchase.grace_ends_at)
        )
        return {
            "originalTransactionId": purchase.original_transaction_id,
            "status": purchase.status,
            "signedTransactionInfo": self.chain.sign_claims(purchase.build_claims()),
            "signedRenewalInfo": self.chain.sign_claims(renewal_info),
        }

    def require_api_token(self):
        token = jwt.decode_complete(
            request.authorization.token,
            jwt.Key.load(self.api_public_key, "ES256"),
            audience="appstoreconnect-v1",
            issuer=ISSUER_ID,
            options={"require": ["iat", "exp"]},
        )
        if token["header"]["kid"] != KEY_ID or token["payload"]["bid"] != APP_IDENTIFIER:
            abort(401)
