"""The production store clients, a real PostgreSQL database, and fake store APIs on loopback."""

import json
import socket

import pytest
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from hypothesis import settings as hypothesis_settings

from dev.app import DevelopmentSettings
from dev.databases import apply_migrations, connect_to_database, create_temporary_database
from tests.fakes.app_store_api import ISSUER_ID, KEY_ID, FakeAppStoreApi
from tests.fakes.certificates import Identity
from tests.fakes.google_play_api import CLIENT_EMAIL, FakeGooglePlayApi
from tests.support import Database, InstallationClient
from upfront_server.app import create_app
from upfront_server.database import db
from upfront_server.production import create_store_clients
from upfront_server.settings import ProductionSettings, Settings

hypothesis_settings.register_profile("seeded", derandomize=True, database=None, deadline=None)
hypothesis_settings.load_profile("seeded")


def encode_private_key(key):
    return key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def close_connections(app):
    with app.app_context():
        for engine in db.engines.values():
            engine.dispose()


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevelopmentSettings().database_url, "upfront_test") as url:
        app = create_app(Settings(database_url=url), store_clients={})
        apply_migrations(app)
        close_connections(app)
        yield url


@pytest.fixture
def database(database_url):
    with connect_to_database(database_url) as connection:
        connection.execute("DELETE FROM installation; DELETE FROM subscription")
        yield Database(connection)


@pytest.fixture(scope="session")
def app_store_key():
    return ec.generate_private_key(ec.SECP256R1())


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def app_store(app_store_key):
    with FakeAppStoreApi(Identity("Root"), app_store_key.public_key()).serve_requests() as api:
        yield api


@pytest.fixture
def google_play(service_account_key):
    with FakeGooglePlayApi(service_account_key.public_key()).serve_requests() as api:
        yield api


@pytest.fixture(params=["app_store", "google_play"])
def store(request):
    return request.getfixturevalue(request.param)


@pytest.fixture
def unreachable_port():
    """A loopback port that refuses connections, because it is bound but not listening."""
    with socket.socket() as reserved_socket:
        reserved_socket.bind(("127.0.0.1", 0))
        yield reserved_socket.getsockname()[1]


@pytest.fixture
def setting_values(
    tmp_path, database_url, app_store, app_store_key, google_play, service_account_key
):
    service_account = {
        "client_email": CLIENT_EMAIL,
        "private_key": encode_private_key(service_account_key),
        "token_uri": f"{google_play.url}/token",
    }
    (tmp_path / "service_account.json").write_text(json.dumps(service_account))
    (tmp_path / "key.p8").write_text(encode_private_key(app_store_key))
    (tmp_path / "root.cer").write_bytes(app_store.root.der)
    return {
        "database_url": database_url,
        "trusted_proxy_count": 0,
        "app_store_issuer_id": ISSUER_ID,
        "app_store_key_id": KEY_ID,
        "app_store_private_key_path": tmp_path / "key.p8",
        "app_store_root_certificate_path": tmp_path / "root.cer",
        "app_store_production_url": f"{app_store.url}/Production",
        "app_store_sandbox_url": f"{app_store.url}/Sandbox",
        "google_play_service_account_path": tmp_path / "service_account.json",
        "google_play_url": google_play.url,
    }


@pytest.fixture
def create_test_app(setting_values, database):
    apps = []

    def create_app_with_overrides(**setting_overrides):
        settings = ProductionSettings(**{**setting_values, **setting_overrides})
        apps.append(create_app(settings, create_store_clients(settings)))
        return apps[-1]

    yield create_app_with_overrides
    for app in apps:
        close_connections(app)


@pytest.fixture
def app(create_test_app):
    return create_test_app()


@pytest.fixture
def unlimited_app(create_test_app):
    return create_test_app(verification_rate_limit="100000/second")


@pytest.fixture
def installation(app):
    return InstallationClient(app)


@pytest.fixture
def verified_purchase(store, installation):
    """A purchase of each store that expires in 30 days and is linked to `installation`."""
    purchase = store.create_purchase()
    assert installation.verify_purchase(purchase).json["premium"]
    store.read_count = 0
    return purchase
