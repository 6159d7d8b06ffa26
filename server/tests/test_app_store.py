import pytest

from tests.fakes.certificates import Identity, SigningChain
from tests.support import FREE_PLAN, add_days_to_now, get_error


@pytest.mark.parametrize("environment", ["Production", "Sandbox"])
def test_receipt_is_routed_to_its_environment(app_store, installation, environment):
    purchase = app_store.create_purchase(environment=environment)

    assert installation.verify_purchase(purchase).json["premium"]


def test_sandbox_subscription_is_rechecked_in_the_sandbox(app_store, installation, database):
    purchase = app_store.create_purchase(environment="Sandbox")
    installation.verify_purchase(purchase)
    purchase.refund_payment()
    database.advance_time(hours=24)

    assert installation.get_entitlement().json == FREE_PLAN


def test_renewal_receipt_identifies_the_same_subscription(app_store, installation, database):
    purchase = app_store.create_purchase()
    installation.verify_purchase(purchase)

    installation.verify_receipt("app_store", app_store.chain.sign_claims(purchase.build_claims()))

    assert database.count_rows()["subscription"] == 1


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"status": 2}, id="expired"),
        pytest.param({"status": 3}, id="billing retry"),
        pytest.param({"status": 5}, id="revoked"),
        pytest.param({"status": 6}, id="unknown status"),
        pytest.param({"status": 1, "revoked_at": add_days_to_now(-1)}, id="revocation date"),
        pytest.param({"status": 4, "grace_ends_at": add_days_to_now(-1)}, id="grace period over"),
        pytest.param({"status": 4}, id="grace period without an end"),
    ],
)
def test_state_grants_no_access(app_store, installation, fields):
    assert installation.verify_purchase(app_store.create_purchase(**fields)).json == FREE_PLAN


def test_transaction_without_a_subscription_is_rejected(app_store, installation):
    app_store.forced_response = ({"data": []}, 200)

    response = installation.verify_purchase(app_store.create_purchase())

    assert get_error(response) == (422, "receipt_rejected")


@pytest.mark.parametrize(
    "body",
    [
        pytest.param({"errorCode": 4040006}, id="retryable"),
        pytest.param({"errorCode": 4040003}, id="app not found"),
        pytest.param("Not Found", id="wrong base URL"),
    ],
)
def test_404_that_is_not_about_the_receipt_gets_503(app_store, installation, body):
    app_store.forced_response = (body, 404)

    response = installation.verify_purchase(app_store.create_purchase())

    assert get_error(response) == (503, "store_unavailable")


def test_response_signed_by_a_foreign_chain_gets_503(app_store, installation):
    purchase = app_store.create_purchase()
    app_store.chain = SigningChain(Identity("Root"))

    assert get_error(installation.verify_purchase(purchase)) == (503, "store_unavailable")
