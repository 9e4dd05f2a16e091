"""The worker tasks that fulfil privacy requests."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.mail.queue import queue_mail
from plana.core.timeouts import set_transaction_lock_timeout
from plana.directory.privacy_requests import (
    IS_OPEN_PRIVACY_REQUEST,
    PrivacyRequest,
    PrivacyRequestKind,
    PrivacyRequestStatus,
)
from plana.directory.users import User, lock_user
from plana.privacy.archive import build_archive
from plana.privacy.erasure import erase_user
from plana.privacy.messages import build_data_copy_mail, build_erasure_mail
from plana.privacy.models import DataCopy

RETRY_DELAY = timedelta(minutes=10)
DATA_COPY_LIFETIME = timedelta(days=7)


def claim_due_request() -> PrivacyRequest | None:
    """The claim is committed, so a request that fails is retried later and does not block the others."""
    request = db.session.scalar(
        select(PrivacyRequest)
        .where(IS_OPEN_PRIVACY_REQUEST, PrivacyRequest.process_after <= get_now())
        .order_by(PrivacyRequest.process_after)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if request:
        request.status = PrivacyRequestStatus.PROCESSING
        request.process_after = get_now() + RETRY_DELAY
        db.session.commit()
    return request


def create_data_copy(user_id: UUID) -> None:
    user = db.session.get_one(User, user_id)
    now = get_now()
    data_copy = DataCopy(
        user_id=user_id, archive=build_archive(user), created_at=now, expires_at=now + DATA_COPY_LIFETIME
    )
    db.session.merge(data_copy)
    queue_mail(user.email, build_data_copy_mail(data_copy), user_id)


def fulfil_deletion(request: PrivacyRequest, user_id: UUID) -> None:
    # If the user's program is stalled, the request fails and is retried, and the other requests continue.
    set_transaction_lock_timeout()
    email = lock_user(user_id).email
    erase_user(user_id)
    queue_mail(email, build_erasure_mail(request))


def process_privacy_requests() -> None:
    while request := claim_due_request():
        if request.user_id and request.kind == PrivacyRequestKind.EXPORT:
            create_data_copy(request.user_id)
        elif request.user_id:
            fulfil_deletion(request, request.user_id)
        request.status = PrivacyRequestStatus.DONE
        request.completed_at = get_now()
        db.session.commit()


def delete_expired_data_copies() -> None:
    db.session.execute(delete(DataCopy).where(DataCopy.expires_at <= get_now()))
    db.session.commit()
