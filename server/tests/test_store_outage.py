from threading import Event

import pytest

from tests.support import FREE_PLAN, WAIT_TIMEOUT_SECONDS, InstallationClient, get_error

OUTAGE = ({}, 503)


@pytest.mark.parametrize(
    "store_response",
    [
        *(pytest.param(({}, code), id=str(code)) for code in (302, 401, 403, 409, 429, 500, 503)),
        pytest.param(("<html>", 200), id="not JSON"),
        pytest.param(({}, 200), id="missing fields"),
    ],
)
def test_unusable_answer_fails_verification_with_503(store, installation, database, store_response):
    store.forced_response = store_response

    response = installation.verify_purchase(store.create_purchase())

    assert get_error(response) == (503, "store_unavailable")
    assert database.is_empty()


def test_unreachable_store_fails_verification_with_503(store, create_test_app, unreachable_port):
    url = f"http://127.0.0.1:{unreachable_port}"
    app = create_test_app(app_store_production_url=url, google_play_url=url)

    response = InstallationClient(app).verify_purchase(store.create_purchase())

    assert get_error(response) == (503, "store_unavailable")


def test_store_that_does_not_answer_times_out(store, create_test_app):
    installation = InstallationClient(create_test_app(store_timeout_seconds=0.2))
    is_released = Event()
    store.on_next_read = lambda: is_released.wait(WAIT_TIMEOUT_SECONDS)

    response = installation.verify_purchase(store.create_purchase())
    is_released.set()

    assert get_error(response) == (503, "store_unavailable")


def test_failed_verification_succeeds_after_the_outage(store, installation):
    purchase = store.create_purchase()
    store.forced_response = OUTAGE
    installation.verify_purchase(purchase)
    store.forced_response = None

    assert installation.verify_purchase(purchase).json["premium"]


@pytest.mark.parametrize("status_code", [400, 401, 404, 429, 500])
def test_failed_recheck_serves_the_stored_state(
    store, installation, verified_purchase, database, status_code
):
    store.forced_response = ({"errorCode": 4040010}, status_code)
    database.advance_time(hours=24)

    response = installation.get_entitlement()

    assert store.read_count == 1
    assert response.json["premium"]


def test_failed_recheck_just_after_expiry_gets_503(
    store, installation, verified_purchase, database
):
    store.forced_response = OUTAGE
    database.advance_time(days=31)

    assert get_error(installation.get_entitlement()) == (503, "store_unavailable")


def test_failed_recheck_a_week_after_expiry_gets_the_free_plan(
    store, installation, verified_purchase, database
):
    store.forced_response = OUTAGE
    database.advance_time(days=38)

    assert installation.get_entitlement().json == FREE_PLAN


def test_failed_recheck_is_not_repeated_during_its_lease(
    store, installation, verified_purchase, database
):
    store.forced_response = OUTAGE
    database.advance_time(hours=24)

    installation.get_entitlement()
    installation.get_entitlement()

    assert store.read_count == 1


def test_failed_recheck_is_repeated_after_its_lease(
    store, installation, verified_purchase, database
):
    store.forced_response = OUTAGE
    database.advance_time(days=31)
    installation.get_entitlement()
    store.forced_response = None
    database.advance_time(seconds=30)

    assert installation.get_entitlement().json["premium"]
