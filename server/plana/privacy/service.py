"""Creation, cancellation and listing of privacy requests."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, exists, func, select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ApiError, NotFoundError
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.core.mail.queue import queue_mail
from plana.core.pagination import load_page
from plana.directory.privacy_requests import (
    IS_OPEN_DELETION,
    IS_OPEN_PRIVACY_REQUEST,
    PrivacyRequest,
    PrivacyRequestKind,
    PrivacyRequestStatus,
)
from plana.directory.users import User, lock_user
from plana.privacy.messages import build_cancellation_mail, build_deletion_mail
from plana.privacy.models import DataCopy
from plana.privacy.schemas import AdminPrivacyPage, AdminPrivacyQuery

COMPLETION_PERIOD = timedelta(days=30)
CANCELLATION_PERIOD = timedelta(days=7)
REQUEST_EVENT_KINDS = {
    PrivacyRequestKind.EXPORT: EventKind.DATA_COPY_REQUESTED,
    PrivacyRequestKind.DELETE: EventKind.DELETION_REQUESTED,
}


def find_open_request(user_id: UUID, kind: PrivacyRequestKind) -> PrivacyRequest | None:
    return db.session.scalar(
        select(PrivacyRequest).filter_by(user_id=user_id, kind=kind).where(IS_OPEN_PRIVACY_REQUEST)
    )


def find_data_copy(user_id: UUID) -> DataCopy | None:
    return db.session.scalar(select(DataCopy).where(DataCopy.user_id == user_id, DataCopy.expires_at > get_now()))


def is_only_admin(user: User) -> bool:
    """Whether erasing `user` would leave no admin, once all requested deletions have run."""
    is_leaving = exists().where(PrivacyRequest.user_id == User.id, IS_OPEN_DELETION)
    other_admins = select(User.id).where(User.is_admin, User.id != user.id, ~is_leaving)
    return user.is_admin and db.session.scalar(other_admins.limit(1)) is None


def check_admin_remains(user: User) -> None:
    # Concurrent requests wait here, so two admins cannot each count on the other.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext("account_deletion"))))
    if is_only_admin(user):
        raise ApiError(409, "last_admin", "You’re the only Plana admin. Have another admin account created first.")


def create_request(user_id: UUID, kind: PrivacyRequestKind, created_at: datetime) -> PrivacyRequest:
    request = PrivacyRequest(
        user_id=user_id,
        kind=kind,
        created_at=created_at,
        due_at=created_at + COMPLETION_PERIOD,
        process_after=created_at + CANCELLATION_PERIOD if kind == PrivacyRequestKind.DELETE else created_at,
    )
    db.session.add(request)
    db.session.flush()
    return request


def submit_request(user_id: UUID, kind: PrivacyRequestKind) -> PrivacyRequest:
    """Return the user's open request of `kind`, which is created if there is none."""
    user = lock_user(user_id)
    if open_request := find_open_request(user_id, kind):
        return open_request
    request = create_request(user_id, kind, get_now())
    if kind == PrivacyRequestKind.DELETE:
        check_admin_remains(user)
        queue_mail(user.email, build_deletion_mail(request, user), user_id)
    record_event(REQUEST_EVENT_KINDS[kind], user_id)
    return request


def restart_cancellation_periods() -> None:
    """Let users cancel again after a restore, because an erasure is final and an event log can be incomplete."""
    for request, user in db.session.execute(select(PrivacyRequest, User).join(User).where(IS_OPEN_DELETION)).all():
        request.status = PrivacyRequestStatus.RECEIVED
        request.process_after = min(get_now() + CANCELLATION_PERIOD, request.due_at)
        queue_mail(user.email, build_deletion_mail(request, user), user.id)


def cancel_deletion(user_id: UUID) -> None:
    user = lock_user(user_id)
    statement = delete(PrivacyRequest).filter_by(
        user_id=user_id, kind=PrivacyRequestKind.DELETE, status=PrivacyRequestStatus.RECEIVED
    )
    if db.session.scalar(statement.returning(PrivacyRequest.id)) is None:
        raise NotFoundError("There is no deletion request that can still be canceled.")
    record_event(EventKind.DELETION_CANCELED, user_id)
    queue_mail(user.email, build_cancellation_mail(user), user_id)


def list_requests(query: AdminPrivacyQuery) -> AdminPrivacyPage:
    statement = (
        select(PrivacyRequest.__table__, User.email)
        .outerjoin(User)
        .where(~IS_OPEN_PRIVACY_REQUEST if query.is_done else IS_OPEN_PRIVACY_REQUEST)
    )
    return load_page(AdminPrivacyPage, statement, [PrivacyRequest.created_at, PrivacyRequest.id], query.cursor)
