from flask import Response
from flask_jwt_extended import get_jwt, unset_refresh_cookies

from plana.auth.access import allow_anonymous, require_refresh_token
from plana.auth.caller import build_session_error, get_caller
from plana.auth.schemas import LoginBody, Tokens
from plana.auth.service import authenticate_user, build_token_response, rotate_session, start_session
from plana.core.blueprint import create_blueprint
from plana.core.database import db

blueprint = create_blueprint("auth")


@blueprint.post("/auth/login", responses={200: Tokens})
@allow_anonymous
def log_in(body: LoginBody) -> Response:
    """Exchange an email address and a password for tokens."""
    return start_session(authenticate_user(body.email, body.password), body.client)


@blueprint.post("/auth/refresh", responses={200: Tokens})
@require_refresh_token
def refresh_tokens() -> Response:
    """Exchange a refresh token for new tokens."""
    caller = get_caller()
    if not rotate_session(caller.auth_session, get_jwt()["generation"]):
        # An error response discards the transaction, and the revocation must persist.
        db.session.commit()
        raise build_session_error(get_jwt())
    return build_token_response(caller.user, caller.auth_session)


@blueprint.post("/auth/logout", responses={204: None})
@require_refresh_token
def log_out() -> Response:
    """Revoke the session of a refresh token."""
    db.session.delete(get_caller().auth_session)
    response = Response(status=204)
    unset_refresh_cookies(response)
    return response
