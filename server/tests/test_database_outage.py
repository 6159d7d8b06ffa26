import pytest

from tests.support import InstallationClient, get_error


@pytest.fixture
def app_without_database(create_test_app, unreachable_port):
    return create_test_app(database_url=f"postgresql://127.0.0.1:{unreachable_port}/upfront")


def test_health_is_ok_with_a_database(app):
    assert app.test_client().get("/health").json == {"status": "ok"}


def test_health_gets_503_without_a_database(app_without_database):
    response = app_without_database.test_client().get("/health")

    assert get_error(response) == (503, "database_unavailable")


def test_entitlement_gets_503_and_not_the_free_plan(app_without_database):
    response = InstallationClient(app_without_database).get_entitlement()

    assert get_error(response) == (503, "database_unavailable")


def test_verification_gets_503_and_acknowledges_nothing(app_without_database, google_play):
    purchase = google_play.create_purchase()

    response = InstallationClient(app_without_database).verify_purchase(purchase)

    assert get_error(response) == (503, "database_unavailable")
    assert not purchase.is_acknowledged


def test_first_read_after_terminated_connections_succeeds(
    installation, verified_purchase, database
):
    assert database.terminate_other_connections() > 0

    assert installation.get_entitlement().json["premium"]


def test_first_verification_after_terminated_connections_succeeds(app, verified_purchase, database):
    assert database.terminate_other_connections() > 0

    assert InstallationClient(app).verify_purchase(verified_purchase).json["premium"]
