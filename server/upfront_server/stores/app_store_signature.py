"""Verification of the JWS values that the App Store signs."""

from typing import Annotated, TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from OpenSSL import crypto
from pydantic import AwareDatetime, Base64Bytes, Field

from upfront_server.stores.transport import StoreModel

LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
CHAIN_LENGTH = 3


class SignatureError(Exception):
    """The value was not signed by the App Store, or lacks a required claim."""


class SignedPayload(StoreModel):
    signed_date: AwareDatetime


class _Header(StoreModel):
    x5c: Annotated[
        list[Base64Bytes], Field(alias="x5c", min_length=CHAIN_LENGTH, max_length=CHAIN_LENGTH)
    ]


PayloadT = TypeVar("PayloadT", bound=SignedPayload)


def verify_signed_payload(
    signed_value: str, model: type[PayloadT], root_certificate: x509.Certificate
) -> PayloadT:
    try:
        header = _Header.model_validate(jwt.get_unverified_header(signed_value))
        # The third certificate is the sender's claim of a root, so it is never used.
        leaf, intermediate = map(x509.load_der_x509_certificate, header.x5c[:2])
        unverified_claims = jwt.decode(signed_value, options={"verify_signature": False})
        _verify_chain(
            leaf, intermediate, root_certificate, SignedPayload.model_validate(unverified_claims)
        )
        public_key = leaf.public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise SignatureError("the leaf certificate has no elliptic curve key")
        return model.model_validate(jwt.decode(signed_value, jwt.Key.load(public_key, "ES256")))
    except (crypto.X509StoreContextError, x509.ExtensionNotFound):
        raise SignatureError("the certificate chain is not the App Store's") from None
    except jwt.InvalidSignatureError:
        raise SignatureError("the signature does not match") from None
    except (jwt.PyJWTError, ValueError, x509.InvalidVersion, crypto.Error):
        raise SignatureError(
            f"expected an ES256 JWS of a {model.__name__} with {CHAIN_LENGTH} certificates in x5c"
        ) from None


def _verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    payload: SignedPayload,
) -> None:
    trust_store = crypto.X509Store()
    trust_store.add_cert(crypto.X509.from_cryptography(root))
    trust_store.set_flags(crypto.X509StoreFlags.X509_STRICT)
    # A receipt outlives its signing certificate, and must still restore a subscription.
    trust_store.set_time(payload.signed_date)
    context = crypto.X509StoreContext(
        trust_store,
        crypto.X509.from_cryptography(leaf),
        chain=[crypto.X509.from_cryptography(intermediate)],
    )
    if len(context.get_verified_chain()) != CHAIN_LENGTH:
        raise SignatureError("the leaf certificate was not issued by the intermediate")
    # The same root also certifies developers' keys; only these extensions mark the App Store's.
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
