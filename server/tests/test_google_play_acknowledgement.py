import pytest

from tests.support import get_error

OUTAGE = ({}, 500)


def test_purchase_is_acknowledged(google_play, installation):
    purchase = google_play.create_purchase()

    installation.verify_purchase(purchase)

    assert purchase.is_acknowledged


def test_acknowledgement_follows_the_commit(google_play, installation, database):
    row_counts = []
    google_play.on_acknowledgement = lambda: row_counts.append(database.count_rows())

    installation.verify_purchase(google_play.create_purchase())

    assert row_counts == [{"subscription": 1, "installation": 1}]


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"is_acknowledged": True}, id="already acknowledged"),
        pytest.param({"state": "PENDING"}, id="unpaid"),
        pytest.param({"product_id": "upfront.other"}, id="foreign product"),
    ],
)
def test_purchase_is_not_acknowledged(google_play, installation, fields):
    requests = []
    google_play.on_acknowledgement = lambda: requests.append("acknowledge")

    installation.verify_purchase(google_play.create_purchase(**fields))

    assert requests == []


def test_verification_gets_503_until_the_acknowledgement_succeeds(google_play, installation):
    purchase = google_play.create_purchase()

    google_play.forced_acknowledgement_response = OUTAGE
    first_response = installation.verify_purchase(purchase)
    google_play.forced_acknowledgement_response = None
    second_response = installation.verify_purchase(purchase)

    assert get_error(first_response) == (503, "store_unavailable")
    assert second_response.json["premium"]
    assert purchase.is_acknowledged


@pytest.fixture
def unacknowledged_purchase(google_play, installation, database):
    """A linked purchase that is due for a recheck, while acknowledgements fail."""
    purchase = google_play.create_purchase()
    google_play.forced_acknowledgement_response = OUTAGE
    installation.verify_purchase(purchase)
    database.advance_time(hours=24)
    return purchase


def test_recheck_repeats_the_acknowledgement(google_play, installation, unacknowledged_purchase):
    google_play.forced_acknowledgement_response = None

    installation.get_entitlement()

    assert unacknowledged_purchase.is_acknowledged


def test_failed_acknowledgement_does_not_fail_a_recheck(installation, unacknowledged_purchase):
    assert installation.get_entitlement().json["premium"]
