"""Sign-in sessions and their tokens."""

from datetime import timedelta

from flask import Response, make_response
from flask_jwt_extended import create_access_token, create_refresh_token, set_refresh_cookies
from sqlalchemy import select

from plana.accounts.models import User
from plana.auth.models import AuthSession, ClientType
from plana.auth.passwords import verify_password
from plana.auth.schemas import Tokens
from plana.database import db
from plana.dates import get_now
from plana.errors import ApiError
from plana.rate_limits.credentials import limit_failures
from plana.sync.epoch import get_database_epoch

# A phone that loses a refresh response in the operating room may not have a signal again until the next day.
ROTATION_GRACE_PERIOD = timedelta(hours=24)


def authenticate_user(email: str, password: str) -> User:
    with limit_failures("password", email):
        user = db.session.scalar(select(User).where(User.email == email))
        is_valid = verify_password(user.password_hash if user else None, password)
        if user is None or not is_valid:
            raise ApiError(401, "invalid_credentials", "Wrong email or password")
    return user


def create_session(user: User, client: ClientType) -> AuthSession:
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
    claims = {"sid": str(auth_session.id), "generation": auth_session.generation, "epoch": get_database_epoch()}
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
