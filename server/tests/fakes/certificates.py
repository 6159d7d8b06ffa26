"""A certificate chain with the structure of the App Store's."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

ASN1_NULL = b"\x05\x00"


class Identity:
    """A key and its certificate, self-signed when there is no `issuer`."""

    def __init__(self, name, issuer=None, *, is_authority=True, marker_oid=None, valid_until=None):
        self.key = ec.generate_private_key(ec.SECP256R1())
        self.name = x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, name)])
        issuer = issuer or self
        now = datetime.now(UTC)
        builder = (
            x509.CertificateBuilder()
            .subject_name(self.name)
            .issuer_name(issuer.name)
            .public_key(self.key.public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(now - timedelta(days=1000))
            .not_valid_after(valid_until or now + timedelta(days=1000))
            .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
            .add_extension(create_key_usage(is_authority), critical=True)
            .add_extension(
                x509.SubjectKeyIdentifier.from_public_key(self.key.public_key()), critical=False
            )
            .add_extension(
                x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer.key.public_key()),
                critical=False,
            )
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), ASN1_NULL)
            builder = builder.add_extension(marker, critical=False)
        self.der = builder.sign(issuer.key, hashes.SHA256()).public_bytes(Encoding.DER)

    def sign_claims(self, claims, x5c):
        return jwt.encode(claims, jwt.Key.load(self.key, "ES256"), headers={"x5c": x5c})


def create_key_usage(is_authority):
    return x509.KeyUsage(
        digital_signature=not is_authority,
        key_cert_sign=is_authority,
        crl_sign=is_authority,
        content_commitment=False,
        key_encipherment=False,
        data_encipherment=False,
        key_agreement=False,
        encipher_only=False,
        decipher_only=False,
    )


class SigningChain:
    def __init__(
        self,
        root,
        *,
        leaf_oid="1.2.840.113635.100.6.11.1",
        intermediate_oid="1.2.840.113635.100.6.2.1",
        leaf_valid_until=None,
        is_leaf_issued_by_root=False,
    ):
        intermediate = Identity("Intermediate", root, marker_oid=intermediate_oid)
        self.leaf = Identity(
            "Leaf",
            root if is_leaf_issued_by_root else intermediate,
            is_authority=False,
            marker_oid=leaf_oid,
            valid_until=leaf_valid_until,
        )
        self.x5c = [b64encode(member.der).decode() for member in (self.leaf, intermediate, root)]

    def sign_claims(self, claims):
        return self.leaf.sign_claims(claims, self.x5c)
