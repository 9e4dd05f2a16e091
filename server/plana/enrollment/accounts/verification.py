"""Creation and checking of verification codes."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete

from plana.auth.models import VerificationCode, VerificationPurpose
from plana.core.codes import generate_code
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ApiError
from plana.core.hashing import compute_keyed_hash
from plana.core.rate_limits.credentials import limit_failures
from plana.core.rate_limits.service import RateLimit, check_rate_limit, get_client_address

CODE_LIFETIME = timedelta(hours=1)
# The windows equal the lifetime, so an address that has reached its limit already has a valid code.
REQUESTS_PER_EMAIL_AND_CLIENT = RateLimit("code_request_pair", max_attempts=5, window=CODE_LIFETIME)
REQUESTS_PER_CLIENT = RateLimit("code_request_client", max_attempts=200, window=CODE_LIFETIME)
REQUESTS_PER_EMAIL = RateLimit("code_request_email", max_attempts=15, window=CODE_LIFETIME)


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "invalid_code", "That code is wrong or has expired. Check your newest email.", "code")


def limit_code_requests(purpose: VerificationPurpose, email: str) -> None:
    check_rate_limit(REQUESTS_PER_EMAIL_AND_CLIENT, purpose, email, get_client_address())
    check_rate_limit(REQUESTS_PER_CLIENT, purpose, get_client_address())
    check_rate_limit(REQUESTS_PER_EMAIL, purpose, email)


def create_code(purpose: VerificationPurpose, email: str, user_id: UUID | None = None) -> str:
    """Earlier codes stay valid, so another client's request cannot invalidate the code that the owner is typing."""
    code = generate_code()
    code_hash = compute_keyed_hash(purpose, email, code)
    db.session.add(VerificationCode(code_hash=code_hash, user_id=user_id, expires_at=get_now() + CODE_LIFETIME))
    return code


def find_code(purpose: VerificationPurpose, email: str, code: str) -> VerificationCode | None:
    verification = db.session.get(VerificationCode, compute_keyed_hash(purpose, email, code))
    return verification if verification and verification.expires_at > get_now() else None


def check_code(purpose: VerificationPurpose, email: str, code: str) -> VerificationCode:
    with limit_failures("code", email):
        verification = find_code(purpose, email, code)
        if verification is None:
            raise InvalidCodeError()
    return verification


def consume_code(verification: VerificationCode) -> None:
    """Delete `verification`. Of two concurrent requests with the same code, the second raises."""
    statement = delete(VerificationCode).where(VerificationCode.code_hash == verification.code_hash)
    if db.session.scalar(statement.returning(VerificationCode.code_hash)) is None:
        raise InvalidCodeError()


def revoke_codes(user_id: UUID) -> None:
    db.session.execute(delete(VerificationCode).where(VerificationCode.user_id == user_id))
