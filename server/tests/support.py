"""An API client that sends the app's requests, and access to the stored rows."""

import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from threading import Barrier

FREE_PLAN = {"premium": False, "productId": None, "expiresAt": None}
# Only bounds a test that is already failing.
WAIT_TIMEOUT_SECONDS = 30


def add_days_to_now(day_count):
    return datetime.now(UTC).replace(microsecond=0) + timedelta(days=day_count)


def build_premium_plan(product_id, expires_at):
    expiry_text = expires_at.strftime("%Y-%m-%dT%H:%M:%SZ")
    return {"premium": True, "productId": product_id, "expiresAt": expiry_text}


def get_error(response):
    return response.status_code, response.json.get("code")


def run_concurrently(calls):
    barrier = Barrier(len(calls), timeout=WAIT_TIMEOUT_SECONDS)

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


class InstallationClient:
    def __init__(self, app, token=None):
        self.app = app
        self.token = token or secrets.token_hex(32)
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def get_entitlement(self):
        return self.app.test_client().get("/entitlement", headers=self.headers)

    def post_body(self, headers=None, **request_options):
        return self.app.test_client().post(
            "/entitlement/verify", headers={**self.headers, **(headers or {})}, **request_options
        )

    def verify_receipt(self, store, receipt):
        return self.post_body(json={"store": store, "receipt": receipt})

    def verify_purchase(self, purchase):
        return self.verify_receipt(purchase.store, purchase.receipt)


class Database:
    def __init__(self, connection):
        self.connection = connection

    def fetch_value(self, query):
        return self.connection.execute(query).fetchone()[0]

    def count_rows(self):
        return {
            "subscription": self.fetch_value("SELECT count(*) FROM subscription"),
            "installation": self.fetch_value("SELECT count(*) FROM installation"),
        }

    def is_empty(self):
        return not any(self.count_rows().values())

    def advance_time(self, **duration):
        """Move the stored times back, as if `duration` had passed."""
        self.connection.execute(
            """UPDATE subscription SET
                expires_at = expires_at - %(duration)s,
                checked_at = checked_at - %(duration)s,
                recheck_lease_expires_at = recheck_lease_expires_at - %(duration)s""",
            {"duration": timedelta(**duration)},
        )

    def count_open_transactions(self):
        return self.fetch_value(
            """SELECT count(*) FROM pg_stat_activity
            WHERE datname = current_database() AND state = 'idle in transaction'"""
        )

    def terminate_other_connections(self):
        return self.fetch_value(
            """SELECT count(pg_terminate_backend(pid, 5000)) FROM pg_stat_activity
            WHERE datname = current_database() AND pid <> pg_backend_pid()
                AND backend_type = 'client backend'"""
        )
