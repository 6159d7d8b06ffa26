from functools import partial

from tests.support import FREE_PLAN, InstallationClient, run_concurrently

REQUEST_COUNT = 40


def test_concurrent_verifications_by_one_installation_write_one_link(store, installation, database):
    verify_purchase = partial(installation.verify_purchase, store.create_purchase())

    responses = run_concurrently([verify_purchase] * REQUEST_COUNT)

    assert [response.json.get("premium") for response in responses] == [True] * REQUEST_COUNT
    assert database.count_rows() == {"subscription": 1, "installation": 1}


def test_concurrent_verifications_respect_the_installation_limit(store, app, database):
    purchase = store.create_purchase()
    installations = [InstallationClient(app) for _ in range(REQUEST_COUNT)]

    responses = run_concurrently([partial(i.verify_purchase, purchase) for i in installations])

    assert {response.status_code for response in responses} == {200}
    assert database.count_rows() == {"subscription": 1, "installation": 10}


def test_concurrent_restore_of_several_receipts_links_the_one_with_access(store, installation):
    purchases = [store.create_purchase() for _ in range(8)]
    for purchase in purchases[1:]:
        purchase.expire_access()

    run_concurrently([partial(installation.verify_purchase, purchase) for purchase in purchases])

    assert installation.get_entitlement().json["premium"]


def test_concurrent_requests_share_one_recheck(store, installation, verified_purchase, database):
    database.advance_time(hours=24)

    responses = run_concurrently([installation.get_entitlement] * REQUEST_COUNT)

    assert all(response.json["premium"] for response in responses)
    assert store.read_count == 1


def test_slow_read_does_not_overwrite_a_newer_one(store, installation, verified_purchase, database):
    def verify_refund():
        verified_purchase.refund_payment()
        installation.verify_purchase(verified_purchase)

    database.advance_time(hours=24)
    store.on_next_read = verify_refund

    assert installation.get_entitlement().json == FREE_PLAN


def test_verification_holds_no_transaction_during_the_store_call(store, installation, database):
    transaction_counts = []
    store.on_next_read = lambda: transaction_counts.append(database.count_open_transactions())

    installation.verify_purchase(store.create_purchase())

    assert transaction_counts == [0]


def test_recheck_holds_no_transaction_during_the_store_call(
    store, installation, verified_purchase, database
):
    transaction_counts = []
    store.on_next_read = lambda: transaction_counts.append(database.count_open_transactions())
    database.advance_time(hours=24)

    installation.get_entitlement()

    assert transaction_counts == [0]
