"""Argon2 password hashing."""

import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

hasher = PasswordHasher()


def normalize_password(password: str) -> str:
    """Keyboards differ in whether they send an accented letter as one code point or two."""
    return unicodedata.normalize("NFC", password)


def hash_password(password: str) -> str:
    return hasher.hash(normalize_password(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    """Check `password`. For an unknown account, pass None: the check fails after the same amount of work."""
    if password_hash is None:
        hash_password(password)
        return False
    try:
        return hasher.verify(password_hash, normalize_password(password))
    except VerifyMismatchError:
        return False
