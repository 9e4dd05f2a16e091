"""Keyed hashes of values that are looked up but must not be stored, such as codes and addresses."""

import hmac
import json

from plana.core.settings import get_settings


def compute_keyed_hash(*parts: str) -> str:
    """Return the HMAC of `parts`. Without SECRET_KEY, a copy of the database does not allow testing guesses."""
    return hmac.new(get_settings().secret_key.encode(), json.dumps(parts).encode(), "sha256").hexdigest()
