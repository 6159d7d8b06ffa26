import pytest

from tests.fakes.store_api import MONTHLY, YEARLY
from tests.support import (
    FREE_PLAN,
    InstallationClient,
    add_days_to_now,
    build_premium_plan,
    get_error,
)


@pytest.mark.parametrize(
    "state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED", "PENDING_PURCHASE_CANCELED", "UNSPECIFIED"]
)
def test_state_grants_no_access(google_play, installation, state):
    assert installation.verify_purchase(google_play.create_purchase(state=state)).json == FREE_PLAN


def test_canceled_subscription_grants_access_until_its_expiry(google_play, installation):
    purchase = google_play.create_purchase(state="CANCELED")

    response = installation.verify_purchase(purchase)

    assert response.json == build_premium_plan(YEARLY, purchase.expires_at)


def test_canceled_subscription_grants_no_access_after_its_expiry(google_play, installation):
    purchase = google_play.create_purchase(state="CANCELED", expires_at=add_days_to_now(-1))

    assert installation.verify_purchase(purchase).json == FREE_PLAN


def test_deferred_plan_change_reports_the_plan_in_force(google_play, installation):
    purchase = google_play.create_purchase(deferred_product_id=MONTHLY)

    assert installation.verify_purchase(purchase).json["productId"] == YEARLY


@pytest.mark.parametrize("status_code", [400, 404])
def test_status_rejects_a_new_receipt(google_play, installation, status_code):
    google_play.forced_response = ({}, status_code)

    response = installation.verify_purchase(google_play.create_purchase())

    assert get_error(response) == (422, "receipt_rejected")


def test_410_for_a_new_receipt_gets_the_free_plan(google_play, installation):
    google_play.forced_response = ({}, 410)

    assert installation.verify_purchase(google_play.create_purchase()).json == FREE_PLAN


def test_410_on_a_recheck_ends_premium(google_play, installation, database):
    installation.verify_purchase(google_play.create_purchase())
    google_play.forced_response = ({}, 410)
    database.advance_time(hours=24)

    assert installation.get_entitlement().json == FREE_PLAN


@pytest.mark.parametrize("receipt", ["..", pytest.param("a" * 2049, id="too long")])
def test_malformed_purchase_token_is_rejected_locally(google_play, installation, receipt):
    response = installation.verify_receipt("google_play", receipt)

    assert get_error(response) == (422, "receipt_rejected")
    assert google_play.access_tokens == []


@pytest.mark.parametrize("suffix", ["?variant", "#variant", "/../{receipt}"])
def test_url_syntax_does_not_turn_one_purchase_into_many(google_play, installation, suffix):
    receipt = google_play.create_purchase().receipt

    response = installation.verify_receipt("google_play", receipt + suffix.format(receipt=receipt))

    assert get_error(response) == (422, "receipt_rejected")


def test_access_token_is_reused(google_play, installation):
    installation.verify_purchase(google_play.create_purchase())
    installation.verify_purchase(google_play.create_purchase())

    assert len(google_play.access_tokens) == 1


@pytest.mark.parametrize(
    "token_response",
    [
        pytest.param(({"error": "invalid_grant"}, 400), id="refused"),
        pytest.param(("<html>", 200), id="not JSON"),
    ],
)
def test_failed_access_token_refresh_gets_503(google_play, installation, token_response):
    google_play.forced_token_response = token_response

    response = installation.verify_purchase(google_play.create_purchase())

    assert get_error(response) == (503, "store_unavailable")


def test_upgrade_moves_the_installations(google_play, app, installation):
    monthly = google_play.create_purchase(product_id=MONTHLY)
    installation.verify_purchase(monthly)

    InstallationClient(app).verify_purchase(
        google_play.create_purchase(linked_token=monthly.receipt)
    )

    assert installation.get_entitlement().json["productId"] == YEARLY


def test_upgrade_respects_the_installation_limit(google_play, app, installation, database):
    monthly = google_play.create_purchase(product_id=MONTHLY)
    for _ in range(10):
        InstallationClient(app).verify_purchase(monthly)

    response = installation.verify_purchase(
        google_play.create_purchase(linked_token=monthly.receipt)
    )

    assert response.json["premium"]
    assert database.count_rows()["installation"] == 10


def test_unpaid_upgrade_leaves_the_current_purchase(google_play, installation):
    monthly = google_play.create_purchase(product_id=MONTHLY)
    installation.verify_purchase(monthly)
    upgrade = google_play.create_purchase(state="PENDING", linked_token=monthly.receipt)

    response = installation.verify_purchase(upgrade)

    assert response.json == build_premium_plan(MONTHLY, monthly.expires_at)


def test_superseded_purchase_grants_no_access_although_reported_active(google_play, app):
    monthly = google_play.create_purchase(product_id=MONTHLY)
    InstallationClient(app).verify_purchase(
        google_play.create_purchase(linked_token=monthly.receipt)
    )

    assert InstallationClient(app).verify_purchase(monthly).json == FREE_PLAN
