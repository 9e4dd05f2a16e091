"""The authenticated user of a request, loaded from the database and never from token claims."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from flask import g
from sqlalchemy import and_, bindparam, exists, select
from sqlalchemy.orm import aliased, joinedload

from plana.auth.erased_subjects import is_subject_erased
from plana.auth.models import AuthSession
from plana.auth.permissions import Permission, get_permissions
from plana.core.database import db
from plana.core.epoch import load_database_epoch
from plana.core.errors import ApiError, ForbiddenError
from plana.directory.memberships import Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User


@dataclass(frozen=True)
class Caller:
    user: User
    auth_session: AuthSession
    # The current membership in any status.
    membership: Membership | None
    permissions: set[Permission]

    @property
    def active_membership(self) -> Membership:
        if self.membership is None or self.membership.status != MemberStatus.ACTIVE:
            raise ForbiddenError()
        return self.membership

    @property
    def program(self) -> Program:
        return self.active_membership.program


any_membership = aliased(Membership)
CALLER_QUERY = (
    select(
        User,
        AuthSession,
        Membership,
        exists().where(any_membership.user_id == User.id, any_membership.fellowship_start.is_not(None)),
    )
    .join(AuthSession, AuthSession.user_id == User.id)
    .outerjoin(Membership, and_(Membership.user_id == User.id, Membership.is_current))
    .options(joinedload(Membership.program))
    .where(User.auth_subject == bindparam("subject"), AuthSession.id == bindparam("session_id"))
)


def build_session_error(claims: Mapping[str, Any]) -> ApiError:
    """Explain why a correctly signed token is refused. The code tells the app what to do with its local records."""
    is_restored = claims["epoch"] != load_database_epoch()
    # A restored backup can lack a user who was never erased, and whose device then holds the only copy of their log.
    if is_restored and not is_subject_erased(claims["sub"]):
        return ApiError(401, "server_restored", "Sign in again to continue.")
    if not db.session.scalar(select(exists().where(User.auth_subject == claims["sub"]))):
        return ApiError(401, "account_deleted", "This account has been deleted.")
    return ApiError(401, "session_expired", "Your session has expired. Sign in again.")


def load_caller(claims: Mapping[str, Any]) -> Caller:
    row = db.session.execute(CALLER_QUERY, {"subject": claims["sub"], "session_id": UUID(claims["sid"])}).first()
    if row is None:
        raise build_session_error(claims)
    user, auth_session, membership, has_fellowship = row
    return Caller(user, auth_session, membership, get_permissions(user, membership, has_fellowship))


def get_caller() -> Caller:
    caller: Caller = g.caller
    return caller
