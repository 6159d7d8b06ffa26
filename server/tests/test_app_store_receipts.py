from base64 import b64decode, b64encode, urlsafe_b64encode

import jwt
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.fakes.app_store_api import to_milliseconds
from tests.fakes.certificates import Identity, SigningChain
from tests.support import InstallationClient, add_days_to_now, get_error


@pytest.fixture
def claims(app_store):
    """The claims of a purchase that the store knows, so that only the receipt is at fault."""
    return app_store.create_purchase().build_claims()


@pytest.fixture
def assert_rejected(installation, app_store, database):
    def assert_receipt_rejected(receipt, expected_reason):
        response = installation.verify_receipt("app_store", receipt)
        assert get_error(response) == (422, "receipt_rejected")
        assert expected_reason in response.json["message"]
        assert app_store.read_count == 0
        assert database.is_empty()

    return assert_receipt_rejected


def test_root_inside_the_receipt_is_not_trusted(claims, assert_rejected):
    assert_rejected(SigningChain(Identity("Root")).sign_claims(claims), "certificate chain")


def test_foreign_chain_that_carries_the_real_root_is_rejected(app_store, claims, assert_rejected):
    chain = SigningChain(Identity("Root"))
    chain.x5c[2] = app_store.chain.x5c[2]

    assert_rejected(chain.sign_claims(claims), "certificate chain")


@pytest.mark.parametrize(
    "chain_options",
    [
        pytest.param({"leaf_oid": None}, id="leaf without the OID"),
        pytest.param({"intermediate_oid": None}, id="intermediate without the OID"),
        pytest.param({"leaf_valid_until": add_days_to_now(-1)}, id="expired before signing"),
        pytest.param({"is_leaf_issued_by_root": True}, id="intermediate not in the path"),
    ],
)
def test_faulty_chain_under_the_real_root_is_rejected(
    app_store, claims, assert_rejected, chain_options
):
    chain = SigningChain(app_store.root, **chain_options)

    assert_rejected(chain.sign_claims(claims), "certificate")


def test_receipt_outlives_its_signing_certificate(app_store, installation, claims):
    chain = SigningChain(app_store.root, leaf_valid_until=add_days_to_now(-1))
    receipt = chain.sign_claims({**claims, "signedDate": to_milliseconds(add_days_to_now(-2))})

    assert installation.verify_receipt("app_store", receipt).json["premium"]


def test_signature_by_another_key_is_rejected(app_store, claims, assert_rejected):
    receipt = Identity("Leaf").sign_claims(claims, app_store.chain.x5c)

    assert_rejected(receipt, "signature")


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.from_secret("k" * 32))]
)
def test_other_algorithm_is_rejected(app_store, claims, assert_rejected, algorithm, key):
    assert_rejected(jwt.encode(claims, key, algorithm, {"x5c": app_store.chain.x5c}), "ES256")


@pytest.mark.parametrize("x5c", [None, "text", [], [1, 2, 3], ["AAAA"] * 3, ["é"] * 3])
def test_malformed_x5c_is_rejected(app_store, claims, assert_rejected, x5c):
    assert_rejected(app_store.chain.leaf.sign_claims(claims, x5c), "x5c")


@pytest.mark.parametrize(
    ("name", "value", "expected_reason"),
    [
        ("bundleId", "com.example.other", "bundleId is com.example.other"),
        ("environment", "Xcode", "environment is Xcode"),
        ("environment", "LocalTesting", "environment is LocalTesting"),
        ("originalTransactionId", "../1", "Transaction"),
        ("productId", None, "Transaction"),
        ("signedDate", 10**30, "Transaction"),
        ("signedDate", "0001-01-01T00:00:00+23:00", "App Store receipt"),
    ],
)
def test_invalid_claim_is_rejected(
    app_store, claims, assert_rejected, name, value, expected_reason
):
    assert_rejected(app_store.chain.sign_claims({**claims, name: value}), expected_reason)


@pytest.mark.parametrize(
    "receipt",
    ["text", "a.b.c", pytest.param(f"{urlsafe_b64encode(b'[' * 9000).decode()}.e30.", id="nested")],
)
def test_text_that_is_no_jws_is_rejected(assert_rejected, receipt):
    assert_rejected(receipt, "JWS")


# Rejections store nothing, so the examples can share their fixtures.
@settings(max_examples=200, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(certificate_index=st.integers(0, 1), offset=st.integers(0, 399), mask=st.integers(1, 255))
def test_corrupted_certificate_is_rejected(
    app_store, unlimited_app, claims, certificate_index, offset, mask
):
    x5c = list(app_store.chain.x5c)
    certificate = bytearray(b64decode(x5c[certificate_index]))
    certificate[offset % len(certificate)] ^= mask
    x5c[certificate_index] = b64encode(certificate).decode()
    receipt = app_store.chain.leaf.sign_claims(claims, x5c)

    response = InstallationClient(unlimited_app).verify_receipt("app_store", receipt)

    assert get_error(response) == (422, "receipt_rejected")
