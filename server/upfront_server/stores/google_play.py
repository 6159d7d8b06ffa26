"""The Google Play Developer API. A receipt is a purchase token."""

import re
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial
from http import HTTPStatus
from typing import Annotated
from urllib.parse import quote

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, Field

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

API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TOKEN_REFRESH_TIMEOUT_SECONDS = 2
# Google documents no format. The minimum excludes the path segments "." and "..", and the maximum
# fits a PostgreSQL index entry.
PURCHASE_TOKEN_PATTERN = re.compile(r"[!-~]{16,2048}")


class LineItem(StoreModel):
    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(StoreModel):
    subscription_state: str
    line_items: Annotated[list[LineItem], Field(min_length=1)]
    acknowledgement_state: str | None = None
    linked_purchase_token: str | None = None


@dataclass(frozen=True)
class GooglePlayClient:
    package_name: str
    credentials: Credentials
    base_url: str

    def identify_subscription(self, receipt: str) -> SubscriptionKey:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise ReceiptRejectedError(
                "Invalid Google Play receipt: expected a purchase token of 16 to 2048 characters."
            )
        return _build_key(receipt)

    def fetch_state(self, key: SubscriptionKey) -> SubscriptionState:
        url = self._build_url("subscriptionsv2", key)
        response = send_request("GET", url, self._get_access_token())
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            raise ReceiptRejectedError("Google Play does not know this purchase token.")
        if response.status_code == HTTPStatus.GONE:
            return SubscriptionState(SubscriptionStatus.INACTIVE, product_id=None)
        require_success(response)
        return _build_state(parse_body(response, SubscriptionPurchase))

    def acknowledge_purchase(self, key: SubscriptionKey, state: SubscriptionState) -> None:
        url = self._build_url(f"subscriptions/{state.product_id}", key) + ":acknowledge"
        require_success(send_request("POST", url, self._get_access_token(), json_body={}))

    def _build_url(self, resource: str, key: SubscriptionKey) -> str:
        return (
            f"{self.base_url.rstrip('/')}/androidpublisher/v3/applications/{self.package_name}"
            f"/purchases/{resource}/tokens/{quote(key.store_subscription_id, safe='')}"
        )

    def _get_access_token(self) -> str:
        # AuthorizedSession is avoided: it sends a further request to a fixed Google host.
        if not self.credentials.valid:
            try:
                self.credentials.refresh(partial(Request(), timeout=TOKEN_REFRESH_TIMEOUT_SECONDS))
            # google-auth raises TypeError when a 200 response is not a JSON object.
            except (GoogleAuthError, TypeError) as error:
                raise StoreUnavailableError(
                    f"Google access token refresh failed: {type(error).__name__}."
                ) from None
        return str(self.credentials.token)


def _build_key(purchase_token: str) -> SubscriptionKey:
    # License testers' purchases are served by the same API as all others.
    return SubscriptionKey(Store.GOOGLE_PLAY, Environment.PRODUCTION, purchase_token)


def _build_state(purchase: SubscriptionPurchase) -> SubscriptionState:
    # A deferred plan change lists both plans; the one in force expires last.
    item = max(
        purchase.line_items, key=lambda item: item.expiry_time or datetime.min.replace(tzinfo=UTC)
    )
    is_unexpired = item.expiry_time is not None and item.expiry_time > datetime.now(UTC)
    match purchase.subscription_state:
        case "SUBSCRIPTION_STATE_ACTIVE":
            status = SubscriptionStatus.ACTIVE
        case "SUBSCRIPTION_STATE_CANCELED" if is_unexpired:
            status = SubscriptionStatus.ACTIVE
        case "SUBSCRIPTION_STATE_IN_GRACE_PERIOD":
            status = SubscriptionStatus.GRACE_PERIOD
        case _:
            # An unpaid or ended purchase delivers nothing, so it is not acknowledged either.
            return SubscriptionState(SubscriptionStatus.INACTIVE, item.product_id)
    linked_token = purchase.linked_purchase_token
    return SubscriptionState(
        status,
        item.product_id,
        extend_overdue_expiry(item.expiry_time),
        needs_acknowledgement=purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING",
        replaced_key=_build_key(linked_token) if linked_token else None,
    )
