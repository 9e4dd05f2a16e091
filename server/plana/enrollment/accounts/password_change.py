"""Reset of a forgotten password, and change of a known one."""

from uuid import UUID

from sqlalchemy import delete

from plana.auth.models import AuthSession, VerificationPurpose
from plana.auth.passwords import hash_password
from plana.core.database import db
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.core.mail.queue import queue_mail
from plana.directory.users import User, find_user, lock_user
from plana.enrollment.accounts.messages import (
    build_missing_account_mail,
    build_password_changed_mail,
    build_password_reset_mail,
)
from plana.enrollment.accounts.verification import (
    InvalidCodeError,
    check_code,
    consume_code,
    create_code,
    limit_code_requests,
    revoke_codes,
)
from plana.feedback.subscriptions.service import reroute_user_requests


def replace_password(user: User, password: str, kept_session_id: UUID | None = None) -> None:
    """Set the password of `user`, whose row is locked, and revoke their codes and other sessions."""
    user.password_hash = hash_password(password)
    db.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.id.is_distinct_from(kept_session_id))
    )
    revoke_codes(user.id)
    record_event(EventKind.PASSWORD_CHANGED, user.id)
    queue_mail(user.email, build_password_changed_mail(), user.id)


def send_password_reset_code(email: str) -> None:
    limit_code_requests(VerificationPurpose.PASSWORD_RESET, email)
    if user := find_user(email):
        code = create_code(VerificationPurpose.PASSWORD_RESET, email, user.id)
        queue_mail(email, build_password_reset_mail(code), user.id)
    else:
        queue_mail(email, build_missing_account_mail())


def complete_password_reset(email: str, code: str, password: str) -> User:
    verification = check_code(VerificationPurpose.PASSWORD_RESET, email, code)
    user = lock_user(verification.user_id)
    if user.email != email:
        raise InvalidCodeError()
    consume_code(verification)
    is_first_password = not user.has_password
    replace_password(user, password)
    if is_first_password:
        reroute_user_requests(user.id)
    return user
