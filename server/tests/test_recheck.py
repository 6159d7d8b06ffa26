from tests.fakes.store_api import MONTHLY, YEARLY
from tests.support import FREE_PLAN, add_days_to_now, build_premium_plan


def test_stored_state_is_served_for_24_hours(store, installation, verified_purchase, database):
    database.advance_time(hours=23)

    response = installation.get_entitlement()

    assert response.json["premium"]
    assert store.read_count == 0


def test_one_recheck_serves_the_next_24_hours(store, installation, verified_purchase, database):
    database.advance_time(hours=24)

    installation.get_entitlement()
    database.advance_time(hours=23)
    installation.get_entitlement()

    assert store.read_count == 1


def test_renewal_is_read_at_expiry_even_within_24_hours(store, installation, database):
    purchase = store.create_purchase(expires_at=add_days_to_now(0.25))
    installation.verify_purchase(purchase)
    database.advance_time(hours=7)
    purchase.expires_at = add_days_to_now(365)

    response = installation.get_entitlement()

    assert response.json == build_premium_plan(YEARLY, purchase.expires_at)


def test_subscription_that_did_not_renew_ends_premium(installation, verified_purchase, database):
    database.advance_time(days=31)
    verified_purchase.expire_access()

    assert installation.get_entitlement().json == FREE_PLAN


def test_refund_ends_premium_within_24_hours(installation, verified_purchase, database):
    verified_purchase.refund_payment()
    database.advance_time(hours=24)

    assert installation.get_entitlement().json == FREE_PLAN


def test_grace_period_extends_access_to_its_end(installation, verified_purchase, database):
    grace_ends_at = add_days_to_now(6)
    database.advance_time(days=31)
    verified_purchase.start_grace_period(grace_ends_at)

    assert installation.get_entitlement().json == build_premium_plan(YEARLY, grace_ends_at)


def test_grace_period_causes_no_recheck_per_request(store, installation):
    purchase = store.create_purchase()
    purchase.start_grace_period(add_days_to_now(6))
    installation.verify_purchase(purchase)

    installation.get_entitlement()

    assert store.read_count == 1


def test_active_subscription_stays_premium_while_its_renewal_is_overdue(
    installation, verified_purchase, database
):
    database.advance_time(days=31)
    verified_purchase.expires_at = add_days_to_now(-0.1)

    assert installation.get_entitlement().json["premium"]


def test_recovered_payment_restores_premium_without_a_receipt(app_store, installation, database):
    purchase = app_store.create_purchase(status=3)
    installation.verify_purchase(purchase)
    purchase.status = 1
    database.advance_time(hours=24)

    assert installation.get_entitlement().json["premium"]


def test_plan_change_is_read_from_the_store(installation, verified_purchase, database):
    verified_purchase.product_id = MONTHLY
    database.advance_time(hours=24)

    assert installation.get_entitlement().json["productId"] == MONTHLY


def test_change_to_a_foreign_product_ends_premium(installation, verified_purchase, database):
    verified_purchase.product_id = "upfront.other"
    database.advance_time(hours=24)

    assert installation.get_entitlement().json == FREE_PLAN
