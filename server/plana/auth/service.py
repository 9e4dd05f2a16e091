"""Sign-in sessions and their tokens."""

from datetime import timedelta

from flask import Response, make_response
from flask_jwt_extended import create_access_token, create_refresh_token, set_refresh_cookies
from sqlalchemy import delete, select

from plana.auth.models import AuthSession, ClientType
from plana.auth.passwords import verify_password
from plana.auth.schemas import Tokens
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.epoch import load_database_epoch
from plana.core.errors import ApiError, FieldError
from plana.core.rate_limits.credentials import limit_failures
from plana.directory.users import User, find_user, lock_user

# A phone that loses a refresh response in the operating room may not have a signal again until the next day.
ROTATION_GRACE_PERIOD = timedelta(hours=24)
# A session registers at most one device, so this also limits devices.
MAX_SESSIONS_PER_USER = 100


def check_credentials(email: str, password: str, refusal: ApiError) -> User:
    """Return the user with a locked row, so that `password` stays current until the transaction ends."""
    user = find_user(email)
    password_hash = user.password_hash if user else None
    with limit_failures("password", email, version=password_hash or ""):
        if not verify_password(password_hash, password) or user is None:
            raise refusal
    # Without this check, a sign-in that overlaps a password change could create a session after the revocation.
    if lock_user(user.id).password_hash != password_hash:
        raise refusal
    return user


def authenticate_user(email: str, password: str) -> User:
    return check_credentials(email, password, ApiError(401, "invalid_credentials", "Wrong email or password"))


def confirm_password(user: User, password: str, field: str = "password") -> None:
    """Check the password of a signed-in user."""
    check_credentials(user.email, password, FieldError(field, "That password isn’t right."))


def create_session(user: User, client: ClientType) -> AuthSession:
    """At MAX_SESSIONS_PER_USER, revoke the least recently used session. A refusal would lock the user out."""
    surplus_ids = (
        select(AuthSession.id)
        .filter_by(user_id=user.id)
        .order_by(AuthSession.rotated_at.desc())
        .offset(MAX_SESSIONS_PER_USER - 1)
    )
    db.session.execute(delete(AuthSession).where(AuthSession.id.in_(surplus_ids)))
    auth_session = AuthSession(user_id=user.id, client=client)
    db.session.add(auth_session)
    db.session.flush()
    return auth_session


def rotate_session(auth_session: AuthSession, generation: int) -> bool:
    """Rotate the refresh token whose claim is `generation`, and return whether that token is still valid.

    The previous generation stays valid for the grace period. Any other reuse suggests a stolen token and revokes
    the session.
    """
    if db.session.get(AuthSession, auth_session.id, with_for_update=True, populate_existing=True) is None:
        return False
    if generation == auth_session.generation:
        auth_session.generation += 1
        auth_session.rotated_at = get_now()
        return True
    if generation == auth_session.generation - 1 and get_now() - auth_session.rotated_at <= ROTATION_GRACE_PERIOD:
        return True
    db.session.delete(auth_session)
    return False


def create_tokens(user: User, auth_session: AuthSession) -> tuple[str, str]:
    """Return an access token and a refresh token."""
    claims = {"sid": str(auth_session.id), "generation": auth_session.generation, "epoch": load_database_epoch()}
    return (
        create_access_token(user.auth_subject, additional_claims=claims),
        create_refresh_token(user.auth_subject, additional_claims=claims),
    )


def build_token_response(user: User, auth_session: AuthSession) -> Response:
    access_token, refresh_token = create_tokens(user, auth_session)
    if auth_session.client == ClientType.APP:
        return make_response(Tokens(access_token=access_token, refresh_token=refresh_token, user_id=user.id))
    response = make_response(Tokens(access_token=access_token, refresh_token=None, user_id=user.id))
    set_refresh_cookies(response, refresh_token)
    return response


def start_session(user: User, client: ClientType) -> Response:
    return build_token_response(user, create_session(user, client))
