"""The App Store Server API. A receipt is a StoreKit 2 signed transaction."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from http import HTTPStatus
from typing import Annotated

import jwt
from cryptography import x509
from pydantic import AwareDatetime, Field

from upfront_server.stores.app_store_signature import (
    SignatureError,
    SignedPayload,
    verify_signed_payload,
)
from upfront_server.stores.base import (
    Environment,
    ReceiptRejectedError,
    Store,
    StoreUnavailableError,
    SubscriptionKey,
    SubscriptionState,
    SubscriptionStatus,
    extend_overdue_expiry,
)
from upfront_server.stores.transport import StoreModel, parse_body, require_success, send_request

ENVIRONMENT_BY_CLAIM = {"Production": Environment.PRODUCTION, "Sandbox": Environment.SANDBOX}
API_TOKEN_LIFETIME = timedelta(minutes=5)
STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4
# An invalid or unknown transaction id. The other 400 and 404 codes are retryable or concern this
# server's configuration, and rejecting on them would make the app discard a paid receipt.
REJECTION_ERROR_CODES = frozenset({4000006, 4000008, 4040005, 4040010})


class Transaction(SignedPayload):
    bundle_id: str
    environment: str
    original_transaction_id: Annotated[str, Field(pattern=r"^[0-9]{1,64}$")]
    product_id: str
    expires_date: AwareDatetime | None = None
    revocation_date: AwareDatetime | None = None


class RenewalInfo(SignedPayload):
    grace_period_expires_date: AwareDatetime | None = None


class StatusItem(StoreModel):
    original_transaction_id: str
    status: int
    signed_transaction_info: str
    signed_renewal_info: str


class SubscriptionGroup(StoreModel):
    last_transactions: list[StatusItem]


class StatusResponse(StoreModel):
    data: list[SubscriptionGroup]


class ErrorResponse(StoreModel):
    error_code: int


@dataclass(frozen=True)
class AppStoreClient:
    bundle_id: str
    issuer_id: str
    key_id: str
    private_key: jwt.Key
    root_certificate: x509.Certificate
    base_urls: Mapping[Environment, str]

    def identify_subscription(self, receipt: str) -> SubscriptionKey:
        try:
            transaction = verify_signed_payload(receipt, Transaction, self.root_certificate)
        except SignatureError as error:
            raise ReceiptRejectedError(f"Invalid App Store receipt: {error}.") from None
        if transaction.bundle_id != self.bundle_id:
            raise ReceiptRejectedError(
                f"bundleId is {transaction.bundle_id}, expected {self.bundle_id}."
            )
        environment = ENVIRONMENT_BY_CLAIM.get(transaction.environment)
        if environment is None:
            raise ReceiptRejectedError(
                f"environment is {transaction.environment}, expected Production or Sandbox."
            )
        return SubscriptionKey(Store.APP_STORE, environment, transaction.original_transaction_id)

    def fetch_state(self, key: SubscriptionKey) -> SubscriptionState:
        item = self._fetch_status_item(key)
        root = self.root_certificate
        try:
            transaction = verify_signed_payload(item.signed_transaction_info, Transaction, root)
            renewal_info = verify_signed_payload(item.signed_renewal_info, RenewalInfo, root)
        except SignatureError as error:
            raise StoreUnavailableError(f"Invalid App Store response: {error}.") from None
        return _build_state(item.status, transaction, renewal_info)

    def acknowledge_purchase(self, key: SubscriptionKey, state: SubscriptionState) -> None:
        """Do nothing: StoreKit finishes a transaction on the device."""

    def _fetch_status_item(self, key: SubscriptionKey) -> StatusItem:
        base_url = self.base_urls[key.environment].rstrip("/")
        url = f"{base_url}/inApps/v1/subscriptions/{key.store_subscription_id}"
        response = send_request("GET", url, self._create_api_token())
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            error_code = parse_body(response, ErrorResponse).error_code
            if error_code in REJECTION_ERROR_CODES:
                raise ReceiptRejectedError("The App Store does not know this transaction.")
            raise StoreUnavailableError(f"The App Store answered errorCode {error_code}.")
        require_success(response)
        for group in parse_body(response, StatusResponse).data:
            for item in group.last_transactions:
                if item.original_transaction_id == key.store_subscription_id:
                    return item
        raise ReceiptRejectedError("The App Store has no subscription for this transaction.")

    def _create_api_token(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.issuer_id,
            "bid": self.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": now,
            "exp": now + API_TOKEN_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, headers={"kid": self.key_id})


def _build_state(
    status: int, transaction: Transaction, renewal_info: RenewalInfo
) -> SubscriptionState:
    product_id = transaction.product_id
    if transaction.revocation_date:
        return SubscriptionState(SubscriptionStatus.INACTIVE, product_id)
    if status == STATUS_ACTIVE:
        expires_at = extend_overdue_expiry(transaction.expires_date)
        return SubscriptionState(SubscriptionStatus.ACTIVE, product_id, expires_at)
    grace_ends_at = renewal_info.grace_period_expires_date
    if status == STATUS_GRACE_PERIOD and grace_ends_at and grace_ends_at > datetime.now(UTC):
        return SubscriptionState(SubscriptionStatus.GRACE_PERIOD, product_id, grace_ends_at)
    return SubscriptionState(SubscriptionStatus.INACTIVE, product_id)
