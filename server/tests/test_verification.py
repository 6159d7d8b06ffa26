import hashlib

import pytest

from tests.fakes.store_api import MONTHLY, YEARLY
from tests.support import (
    FREE_PLAN,
    InstallationClient,
    add_days_to_now,
    build_premium_plan,
    get_error,
)


def test_new_token_has_the_free_plan_without_a_stored_row(installation, database):
    response = installation.get_entitlement()

    assert response.json == FREE_PLAN
    assert database.is_empty()


def test_verification_returns_the_plan_and_its_expiry(store, installation):
    purchase = store.create_purchase(product_id=MONTHLY)

    response = installation.verify_purchase(purchase)

    assert response.json == build_premium_plan(MONTHLY, purchase.expires_at)


def test_purchase_applies_only_to_the_installation_that_verified_it(app, verified_purchase):
    assert InstallationClient(app).get_entitlement().json == FREE_PLAN


def test_repeated_verification_adds_no_row(installation, verified_purchase, database):
    response = installation.verify_purchase(verified_purchase)

    assert response.json == build_premium_plan(YEARLY, verified_purchase.expires_at)
    assert database.count_rows() == {"subscription": 1, "installation": 1}


def test_only_the_hash_of_the_token_is_stored(installation, verified_purchase, database):
    expected_hash = hashlib.sha256(bytes.fromhex(installation.token)).digest()

    assert database.fetch_value("SELECT token_hash FROM installation") == expected_hash


def test_state_comes_from_the_store_and_not_from_the_receipt(store, installation):
    purchase = store.create_purchase()
    purchase.refund_payment()

    assert installation.verify_purchase(purchase).json == FREE_PLAN


def test_product_outside_the_allowlist_is_rejected(store, installation, database):
    response = installation.verify_purchase(store.create_purchase(product_id="upfront.other"))

    assert get_error(response) == (422, "receipt_rejected")
    assert database.is_empty()


def test_receipt_unknown_to_the_store_is_rejected(store, installation, database):
    purchase = store.create_purchase()
    store.purchases.clear()

    response = installation.verify_purchase(purchase)

    assert get_error(response) == (422, "receipt_rejected")
    assert database.is_empty()


def test_restore_makes_both_phones_premium(app, installation, verified_purchase):
    new_installation = InstallationClient(app)

    new_installation.verify_purchase(verified_purchase)

    assert new_installation.get_entitlement().json["premium"]
    assert installation.get_entitlement().json["premium"]


def test_new_purchase_replaces_the_link(store, installation, verified_purchase):
    installation.verify_purchase(store.create_purchase(product_id=MONTHLY))

    assert installation.get_entitlement().json["productId"] == MONTHLY


def test_receipt_without_access_keeps_the_link_that_has_it(store, installation, verified_purchase):
    expired_purchase = store.create_purchase(product_id=MONTHLY)
    expired_purchase.expire_access()

    response = installation.verify_purchase(expired_purchase)

    assert response.json == build_premium_plan(YEARLY, verified_purchase.expires_at)


def test_receipt_without_access_keeps_a_link_whose_renewal_is_not_yet_stored(
    store, installation, verified_purchase, database
):
    expired_purchase = store.create_purchase(product_id=MONTHLY)
    expired_purchase.expire_access()
    database.advance_time(days=31)
    verified_purchase.expires_at = add_days_to_now(365)

    response = installation.verify_purchase(expired_purchase)

    assert response.json == build_premium_plan(YEARLY, verified_purchase.expires_at)


@pytest.mark.parametrize("day_counts", [(2, 300), (300, 2)])
def test_restore_in_any_order_links_the_access_that_ends_last(store, installation, day_counts):
    purchases = [store.create_purchase(expires_at=add_days_to_now(count)) for count in day_counts]
    last_expiry = max(purchase.expires_at for purchase in purchases)

    for purchase in purchases:
        installation.verify_purchase(purchase)

    assert installation.get_entitlement().json == build_premium_plan(YEARLY, last_expiry)


def test_new_purchase_replaces_a_longer_one_whose_refund_is_not_yet_stored(
    store, installation, verified_purchase, database
):
    database.advance_time(hours=1)
    verified_purchase.refund_payment()
    purchase = store.create_purchase(product_id=MONTHLY, expires_at=add_days_to_now(7))

    response = installation.verify_purchase(purchase)

    assert response.json == build_premium_plan(MONTHLY, purchase.expires_at)


def test_eleventh_installation_evicts_the_oldest(app, installation, verified_purchase):
    newer_installations = [InstallationClient(app) for _ in range(10)]

    for newer in newer_installations:
        newer.verify_purchase(verified_purchase)

    assert installation.get_entitlement().json == FREE_PLAN
    assert all(newer.get_entitlement().json["premium"] for newer in newer_installations)


def test_verifying_again_makes_an_installation_the_newest(app, installation, verified_purchase):
    others = [InstallationClient(app) for _ in range(9)]
    for other in others:
        other.verify_purchase(verified_purchase)

    installation.verify_purchase(verified_purchase)
    InstallationClient(app).verify_purchase(verified_purchase)

    assert installation.get_entitlement().json["premium"]
    assert others[0].get_entitlement().json == FREE_PLAN
