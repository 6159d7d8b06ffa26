"""An installation's identity: the SHA-256 of the random token that the app generated."""

import hashlib
import re
from typing import cast

from apiflask import HTTPTokenAuth

TOKEN_PATTERN = re.compile(r"[0-9a-f]{64}")
BEARER_FORMAT = "32 random bytes as 64 lowercase hexadecimal characters"

auth = HTTPTokenAuth(description=f"The installation token: {BEARER_FORMAT}.")


def hash_token(token: str) -> bytes | None:
    """Return None for a malformed `token`. Every well-formed token is an installation."""
    if not TOKEN_PATTERN.fullmatch(token):
        return None
    return hashlib.sha256(bytes.fromhex(token)).digest()


auth.verify_token(hash_token)


def get_token_hash() -> bytes:
    return cast("bytes", auth.current_user)
