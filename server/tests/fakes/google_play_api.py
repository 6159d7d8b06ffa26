"""Google's token endpoint, `subscriptionsv2.get` and `subscriptions.acknowledge`."""

import secrets
from dataclasses import dataclass, field
from datetime import datetime

import jwt
from flask import abort, request

from tests.fakes.store_api import APP_IDENTIFIER, YEARLY, FakeStoreApi
from tests.support import add_days_to_now

CLIENT_EMAIL = "server@example.com"
PURCHASES_PATH = f"/androidpublisher/v3/applications/{APP_IDENTIFIER}/purchases"


@dataclass
class GooglePlayPurchase:
    store = "google_play"

    product_id: str = YEARLY
    expires_at: datetime = field(default_factory=lambda: add_days_to_now(30))
    state: str = "ACTIVE"
    is_acknowledged: bool = False
    linked_token: str | None = None
    deferred_product_id: str | None = None
    receipt: str = field(default_factory=lambda: f"purchase.AO-{secrets.token_urlsafe(90)}")

    def start_grace_period(self, ends_at):
        self.state, self.expires_at = "IN_GRACE_PERIOD", ends_at

    def expire_access(self):
        self.state, self.expires_at = "EXPIRED", add_days_to_now(-1)

    def refund_payment(self):
        self.state = "EXPIRED"

    def build_resource(self):
        acknowledgement = "ACKNOWLEDGED" if self.is_acknowledged else "PENDING"
        line_items = [{"productId": self.product_id, "expiryTime": self.expires_at.isoformat()}]
        if self.deferred_product_id:
            line_items.insert(0, {"productId": self.deferred_product_id})
        return {
            "subscriptionState": f"SUBSCRIPTION_STATE_{self.state}",
            "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
            "lineItems": line_items,
            **({"linkedPurchaseToken": self.linked_token} if self.linked_token else {}),
        }


class FakeGooglePlayApi(FakeStoreApi):
    def __init__(self, service_account_public_key):
        super().__init__()
        self.service_account_public_key = service_account_public_key
        self.access_tokens = []
        self.forced_token_response = None
        self.forced_acknowledgement_response = None
        self.on_acknowledgement = lambda: None
        self.app.post("/token")(self.issue_access_token)
        self.app.get(f"{PURCHASES_PATH}/subscriptionsv2/tokens/<token>")(self.get_purchase)
        self.app.post(f"{PURCHASES_PATH}/subscriptions/<product_id>/tokens/<token>:acknowledge")(
            self.acknowledge_purchase
        )

    def create_purchase(self, **fields):
        purchase = GooglePlayPurchase(**fields)
        self.purchases[purchase.receipt] = purchase
        return purchase

    def issue_access_token(self):
        claims = jwt.decode(
            request.form["assertion"],
            jwt.Key.load(self.service_account_public_key, "RS256"),
            audience="https://oauth2.googleapis.com/token",
            issuer=CLIENT_EMAIL,
        )
        if claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            abort(400)
        access_token = secrets.token_urlsafe()
        self.access_tokens.append(access_token)
        return self.forced_token_response or {"access_token": access_token, "expires_in": 3600}

    def get_purchase(self, token):
        self.require_access_token()
        purchase = self.purchases.get(token)
        return self.finish_read(purchase.build_resource() if purchase else ({}, 400))

    def acknowledge_purchase(self, product_id, token):
        self.require_access_token()
        self.on_acknowledgement()
        if self.forced_acknowledgement_response:
            return self.forced_acknowledgement_response
        purchase = self.purchases[token]
        if product_id != purchase.product_id:
            abort(400)
        purchase.is_acknowledged = True
        return "", 204

    def require_access_token(self):
        if request.authorization.token not in self.access_tokens:
            abort(401)
