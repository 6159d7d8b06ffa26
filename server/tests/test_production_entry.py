import socket
from uuid import uuid4

import pytest
import requests

from tests.processes import run_module, start_module
from tests.support import (
    WAIT_TIMEOUT_SECONDS,
    InstallationClient,
    get_error,
)
from upfront_server.openapi import OPENAPI_PATH
from upfront_server.production import create_production_app

REQUIRED_VARIABLES = [
    "DATABASE_URL",
    "TRUSTED_PROXY_COUNT",
    "APP_STORE_ISSUER_ID",
    "APP_STORE_KEY_ID",
    "APP_STORE_PRIVATE_KEY_PATH",
    "APP_STORE_ROOT_CERTIFICATE_PATH",
    "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH",
]
UNRELATED_FILE = str(OPENAPI_PATH)
HEADERS = {"Authorization": f"Bearer {'a' * 64}"}


@pytest.fixture(autouse=True)
def set_production_environment(setting_values, database, monkeypatch):
    for name, value in setting_values.items():
        monkeypatch.setenv(name.upper(), str(value))


@pytest.fixture
def verification_url():
    """The verification route under gunicorn, with the project's gunicorn.conf.py."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        with start_module("gunicorn", f"--bind=fd://{descriptor}", pass_fds=[descriptor]):
            yield f"http://127.0.0.1:{listener.getsockname()[1]}/entitlement/verify"


@pytest.mark.parametrize("store_name", ["app_store", "google_play"])
def test_fake_receipt_is_rejected(store_name, database):
    installation = InstallationClient(create_production_app())

    response = installation.verify_receipt(store_name, f"fake:upfront.premium.yearly:{uuid4()}")

    assert get_error(response) == (422, "receipt_rejected")
    assert database.is_empty()


def test_gunicorn_verifies_a_purchase(verification_url, app_store):
    body = {"store": "app_store", "receipt": app_store.create_purchase().receipt}

    response = requests.post(
        verification_url, json=body, headers=HEADERS, timeout=WAIT_TIMEOUT_SECONDS
    )

    assert response.json()["premium"]


def test_chunked_body_over_32_kb_gets_413(verification_url):
    chunks = iter([b'{"store": "app_store", "receipt": "', b"a" * 32 * 1024, b'"}'])

    response = requests.post(
        verification_url, data=chunks, headers=HEADERS, timeout=WAIT_TIMEOUT_SECONDS
    )

    assert response.status_code == 413


def test_missing_settings_stop_gunicorn_and_are_named(monkeypatch):
    for name in REQUIRED_VARIABLES:
        monkeypatch.delenv(name)

    result = run_module("gunicorn", "--bind=127.0.0.1:0")

    assert result.returncode == 1
    assert [name for name in REQUIRED_VARIABLES if name not in result.stderr] == []


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "not a URL"),
        ("DATABASE_URL", "sqlite:///upfront.db"),
        ("VERIFICATION_RATE_LIMIT", "often"),
        ("STORE_TIMEOUT_SECONDS", "6"),
        ("RATE_LIMIT_STORAGE_URL", "localhost"),
        ("APP_STORE_PRIVATE_KEY_PATH", "missing.p8"),
        ("APP_STORE_PRIVATE_KEY_PATH", UNRELATED_FILE),
        ("APP_STORE_ROOT_CERTIFICATE_PATH", UNRELATED_FILE),
        ("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH", UNRELATED_FILE),
    ],
)
def test_invalid_setting_stops_the_entry_and_is_named(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(SystemExit, match=name):
        create_production_app()


@pytest.mark.parametrize("url", ["mysql://user:secret@localhost/db", "postgresql://user:secret/db"])
def test_settings_error_does_not_quote_the_database_password(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(SystemExit) as exit_info:
        create_production_app()

    assert "secret" not in str(exit_info.value)


def test_product_ids_is_a_comma_separated_list(monkeypatch, app_store):
    monkeypatch.setenv("PRODUCT_IDS", "upfront.first, upfront.second")
    purchase = app_store.create_purchase(product_id="upfront.second")

    assert InstallationClient(create_production_app()).verify_purchase(purchase).json["premium"]
