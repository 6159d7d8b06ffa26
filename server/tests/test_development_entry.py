import subprocess
from uuid import uuid4

import pytest
import requests

from dev.app import DevelopmentSettings, create_development_app
from dev.databases import create_temporary_database, drop_database
from tests.fakes.store_api import MONTHLY, YEARLY
from tests.processes import run_module, start_module
from tests.support import FREE_PLAN, WAIT_TIMEOUT_SECONDS, InstallationClient, get_error


@pytest.fixture
def settings(database_url, database):
    return DevelopmentSettings(database_url=database_url)


@pytest.fixture
def installation(settings):
    return InstallationClient(create_development_app(settings))


@pytest.mark.parametrize("product_id", [YEARLY, MONTHLY])
def test_fake_receipt_is_accepted(installation, product_id):
    response = installation.verify_receipt("app_store", f"fake:{product_id}:{uuid4()}")

    assert (response.json["premium"], response.json["productId"]) == (True, product_id)


@pytest.mark.parametrize("receipt", ["text", f"fake:{YEARLY}", f"fake:other:{'0' * 36}"])
def test_other_receipt_is_rejected(installation, receipt):
    assert get_error(installation.verify_receipt("app_store", receipt)) == (422, "receipt_rejected")


def test_fake_purchase_renews_after_a_restart(installation, settings, database):
    installation.verify_receipt("app_store", f"fake:{MONTHLY}:{uuid4()}")
    database.advance_time(days=32)

    restarted = InstallationClient(create_development_app(settings), installation.token)

    assert restarted.get_entitlement().json["premium"]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("http://localhost:8081", True),
        ("http://127.0.0.1:19006", True),
        ("http://localhost.example.com", False),
    ],
)
def test_only_a_local_origin_is_allowed(installation, origin, is_allowed):
    headers = {"Origin": origin, "Access-Control-Request-Method": "POST"}

    response = installation.app.test_client().options("/entitlement/verify", headers=headers)

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


def test_production_allows_no_origin(app):
    response = app.test_client().get("/health", headers={"Origin": "http://localhost:8081"})

    assert "Access-Control-Allow-Origin" not in response.headers


def test_entry_creates_and_migrates_its_database(database_url, installation, monkeypatch):
    with create_temporary_database(database_url, "upfront_test") as url:
        drop_database(url)
        monkeypatch.setenv("DATABASE_URL", url)
        monkeypatch.setenv("PORT", "0")

        with start_module("dev", stdout=subprocess.PIPE) as process:
            base_url = process.stdout.readline().split()[-1]
            response = requests.get(
                f"{base_url}/entitlement",
                headers=installation.headers,
                timeout=WAIT_TIMEOUT_SECONDS,
            )

    assert response.json() == FREE_PLAN


def test_unreachable_postgresql_is_reported_in_one_line(unreachable_port, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{unreachable_port}/upfront")

    result = run_module("dev")

    [line] = (result.stdout + result.stderr).splitlines()
    assert "start PostgreSQL or set DATABASE_URL" in line
