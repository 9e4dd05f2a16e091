from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, select, text
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Entity, db


class PrivacyRequestKind(StrEnum):
    EXPORT = "export"
    DELETE = "delete"


class PrivacyRequestStatus(StrEnum):
    RECEIVED = "received"
    PROCESSING = "processing"
    DONE = "done"


class PrivacyRequest(Entity):
    """Cancelling a request deletes its row."""

    __tablename__ = "privacy_requests"
    __table_args__ = (
        Index("ix_privacy_requests_open", "user_id", "kind", unique=True, postgresql_where=text("status <> 'done'")),
    )

    # NULL after the user's erasure.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    kind: Mapped[PrivacyRequestKind]
    status: Mapped[PrivacyRequestStatus] = mapped_column(default=PrivacyRequestStatus.RECEIVED)
    created_at: Mapped[datetime]
    due_at: Mapped[datetime]
    # The worker ignores the request until then: the end of the cancellation period, or the time of a retry.
    process_after: Mapped[datetime]
    completed_at: Mapped[datetime | None]


IS_OPEN_PRIVACY_REQUEST = PrivacyRequest.status != PrivacyRequestStatus.DONE
IS_OPEN_DELETION = IS_OPEN_PRIVACY_REQUEST & (PrivacyRequest.kind == PrivacyRequestKind.DELETE)


def find_erasure_time(user_id: UUID) -> datetime | None:
    return db.session.scalar(select(PrivacyRequest.process_after).filter_by(user_id=user_id).where(IS_OPEN_DELETION))
