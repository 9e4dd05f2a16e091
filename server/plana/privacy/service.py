"""Creation, cancellation and listing of privacy requests."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import NotFoundError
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
from plana.privacy.messages import build_deletion_mail
from plana.privacy.models import DataCopy
from plana.privacy.schemas import AdminPrivacyPage, AdminPrivacyQuery

COMPLETION_PERIOD = timedelta(days=30)
CANCELLATION_PERIOD = timedelta(days=7)


def find_open_request(user_id: UUID, kind: PrivacyRequestKind) -> PrivacyRequest | None:
    return db.session.scalar(
        select(PrivacyRequest).filter_by(user_id=user_id, kind=kind).where(IS_OPEN_PRIVACY_REQUEST)
    )


def find_data_copy(user_id: UUID) -> DataCopy | None:
    return db.session.scalar(select(DataCopy).where(DataCopy.user_id == user_id, DataCopy.expires_at > get_now()))


def submit_request(user_id: UUID, kind: PrivacyRequestKind) -> PrivacyRequest:
    """Return the user's open request of `kind`, which is created if there is none."""
    user = lock_user(user_id)
    if open_request := find_open_request(user_id, kind):
        return open_request
    now = get_now()
    request = PrivacyRequest(
        user_id=user_id, kind=kind, created_at=now, due_at=now + COMPLETION_PERIOD, process_after=now
    )
    if kind == PrivacyRequestKind.DELETE:
        start_cancellation_period(request, user)
    db.session.add(request)
    db.session.flush()
    return request


def start_cancellation_period(request: PrivacyRequest, user: User) -> None:
    request.status = PrivacyRequestStatus.RECEIVED
    request.process_after = min(get_now() + CANCELLATION_PERIOD, request.due_at)
    queue_mail(user.email, build_deletion_mail(request, user), user.id)


def restart_cancellation_periods() -> None:
    """Let users cancel again after a restore, because the backup can hold a request that they had cancelled."""
    for request, user in db.session.execute(select(PrivacyRequest, User).join(User).where(IS_OPEN_DELETION)).all():
        start_cancellation_period(request, user)


def cancel_deletion(user_id: UUID) -> None:
    statement = delete(PrivacyRequest).filter_by(
        user_id=user_id, kind=PrivacyRequestKind.DELETE, status=PrivacyRequestStatus.RECEIVED
    )
    if db.session.scalar(statement.returning(PrivacyRequest.id)) is None:
        raise NotFoundError("There is no deletion request that can still be canceled.")


def list_requests(query: AdminPrivacyQuery) -> AdminPrivacyPage:
    statement = (
        select(PrivacyRequest.__table__, User.email)
        .outerjoin(User)
        .where(~IS_OPEN_PRIVACY_REQUEST if query.is_done else IS_OPEN_PRIVACY_REQUEST)
    )
    rows, next_cursor = load_page(statement, [PrivacyRequest.created_at, PrivacyRequest.id], query.cursor)
    return AdminPrivacyPage(items=rows, next_cursor=next_cursor)
