import logging

import pytest

from tests.support import InstallationClient
from upfront_server.database import db


@pytest.fixture(autouse=True)
def capture_production_log_level(caplog):
    caplog.set_level(logging.INFO)


def assert_logged_without_secrets(caplog, expected_text, installation, purchase):
    assert expected_text in caplog.text
    assert installation.token not in caplog.text
    assert purchase.receipt not in caplog.text


def test_rejection_logs_no_secret(store, installation, caplog):
    purchase = store.create_purchase()
    store.purchases.clear()

    installation.verify_purchase(purchase)

    assert_logged_without_secrets(caplog, "Receipt rejected", installation, purchase)


def test_connection_failure_logs_no_secret(google_play, create_test_app, unreachable_port, caplog):
    app = create_test_app(google_play_url=f"http://127.0.0.1:{unreachable_port}")
    installation, purchase = InstallationClient(app), google_play.create_purchase()

    installation.verify_purchase(purchase)

    assert_logged_without_secrets(caplog, "ConnectionError", installation, purchase)


def test_invalid_store_response_logs_no_secret(google_play, installation, caplog):
    purchase = google_play.create_purchase()
    google_play.forced_response = ({"linkedPurchaseToken": purchase.receipt}, 200)

    installation.verify_purchase(purchase)

    assert_logged_without_secrets(caplog, "Store unavailable", installation, purchase)


def test_failed_statement_logs_no_secret(google_play, app, caplog):
    installation, purchase = InstallationClient(app), google_play.create_purchase()
    with app.app_context():
        db.engine.update_execution_options(postgresql_readonly=True)

    installation.verify_purchase(purchase)

    assert_logged_without_secrets(caplog, "read-only transaction", installation, purchase)
