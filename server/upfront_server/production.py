"""The production entry. It passes the real store clients, and no setting selects others."""

import json
import logging
import sys
from collections.abc import Callable
from typing import TypeVar

import jwt
from apiflask import APIFlask
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import load_pem_private_key
from google.oauth2.service_account import Credentials

from upfront_server.app import create_app
from upfront_server.settings import ProductionSettings, load_settings
from upfront_server.stores.app_store import AppStoreClient
from upfront_server.stores.base import Environment, Store, StoreClient
from upfront_server.stores.google_play import API_SCOPE, GooglePlayClient

ParsedT = TypeVar("ParsedT")


def create_production_app() -> APIFlask:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(name)s %(message)s")
    # urllib3's warnings quote URLs, and Google Play URLs contain the receipt.
    logging.getLogger("urllib3").setLevel(logging.ERROR)
    settings = load_settings(ProductionSettings)
    return create_app(settings, create_store_clients(settings))


def create_store_clients(settings: ProductionSettings) -> dict[Store, StoreClient]:
    return {
        Store.APP_STORE: AppStoreClient(
            bundle_id=settings.app_identifier,
            issuer_id=settings.app_store_issuer_id,
            key_id=settings.app_store_key_id,
            private_key=_load_file(settings, "app_store_private_key_path", _parse_private_key),
            root_certificate=_load_file(
                settings, "app_store_root_certificate_path", x509.load_der_x509_certificate
            ),
            base_urls={
                Environment.PRODUCTION: str(settings.app_store_production_url),
                Environment.SANDBOX: str(settings.app_store_sandbox_url),
            },
        ),
        Store.GOOGLE_PLAY: GooglePlayClient(
            package_name=settings.app_identifier,
            credentials=_load_file(
                settings, "google_play_service_account_path", _parse_service_account
            ),
            base_url=str(settings.google_play_url),
        ),
    }


def _load_file(
    settings: ProductionSettings, setting_name: str, parse_content: Callable[[bytes], ParsedT]
) -> ParsedT:
    path = getattr(settings, setting_name)
    try:
        return parse_content(path.read_bytes())
    except (OSError, TypeError, ValueError, jwt.InvalidKeyError) as error:
        sys.exit(f"{setting_name.upper()}: cannot load {path}: {error}")


def _parse_private_key(content: bytes) -> jwt.Key:
    private_key = load_pem_private_key(content, password=None)
    if not isinstance(private_key, EllipticCurvePrivateKey):
        raise TypeError(f"expected an elliptic curve key, got {type(private_key).__name__}")
    return jwt.Key.load(private_key, "ES256")


def _parse_service_account(content: bytes) -> Credentials:
    credentials: Credentials = Credentials.from_service_account_info(
        json.loads(content), scopes=[API_SCOPE]
    )
    return credentials
