"""Access rules of routes. They run before input validation, and a route without a rule is refused."""

from collections.abc import Callable
from dataclasses import dataclass
from inspect import unwrap
from typing import Any, TypeVar

from flask import Response, current_app, g, request
from flask_jwt_extended import JWTManager, get_jwt, verify_jwt_in_request

from plana.auth.caller import build_session_error, load_caller
from plana.auth.permissions import Permission
from plana.core.errors import ApiError, ForbiddenError

ViewT = TypeVar("ViewT", bound=Callable[..., Any])

READ_METHODS = {"GET", "HEAD"}

jwt_manager = JWTManager()


@dataclass(frozen=True)
class AccessRule:
    """A view decorator that declares who may call the view."""

    is_anonymous: bool = False
    uses_refresh_token: bool = False
    permission: Permission | None = None
    is_read_only: bool = False

    def __call__(self, view: ViewT) -> ViewT:
        rules_by_view[view] = self
        return view


rules_by_view: dict[Callable[..., Any], AccessRule] = {}

allow_anonymous = AccessRule(is_anonymous=True)
require_user = AccessRule()
require_refresh_token = AccessRule(uses_refresh_token=True)


def require_permission(permission: Permission, *, is_read_only: bool = False) -> AccessRule:
    """`is_read_only` marks a POST that writes nothing, such as a search."""
    return AccessRule(permission=permission, is_read_only=is_read_only)


def get_access_rule(view: Callable[..., Any]) -> AccessRule | None:
    """`view` is a registered view function, which flask-openapi3 has wrapped with its input validation."""
    return rules_by_view.get(unwrap(view))


def find_write_rule() -> AccessRule | None:
    """Return the access rule of the current request, or None if the request only reads."""
    if request.endpoint is None or request.method in READ_METHODS:
        return None
    rule = get_access_rule(current_app.view_functions[request.endpoint])
    return None if rule is None or rule.is_read_only else rule


def enforce_access_rule() -> None:
    if request.endpoint is None:
        return
    rule = get_access_rule(current_app.view_functions[request.endpoint])
    if rule is None:
        raise ForbiddenError()
    if rule.is_anonymous:
        return
    locations = ["headers", "cookies"] if rule.uses_refresh_token else ["headers"]
    verify_jwt_in_request(refresh=rule.uses_refresh_token, locations=locations)
    g.caller = load_caller(get_jwt())
    if rule.permission and rule.permission not in g.caller.permissions:
        raise ForbiddenError()


@jwt_manager.unauthorized_loader
def handle_missing_token(_reason: str) -> Response:
    """The code is not `invalid_token`, for which the app keeps its records because the server may be restored."""
    return ApiError(401, "missing_token", "Sign in to continue.").build_response()


@jwt_manager.invalid_token_loader
def handle_invalid_token(_reason: str) -> Response:
    """Answer 401. The library's default for a malformed token is 422, which sync would read as a refused record."""
    return ApiError(401, "invalid_token", "Sign in to continue.").build_response()


@jwt_manager.expired_token_loader
def handle_expired_token(_header: dict[str, Any], claims: dict[str, Any]) -> Response:
    return build_session_error(claims).build_response()
