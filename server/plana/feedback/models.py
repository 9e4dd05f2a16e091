from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plana.auth.models import ClientType
from plana.sync.models import SyncedEntity


class FeedbackStatus(StrEnum):
    PENDING = "pending"
    UNROUTED = "unrouted"
    ANSWERED = "answered"
    WITHDRAWN = "withdrawn"


class ZwischLevel(StrEnum):
    SHOW_AND_TELL = "show_and_tell"
    ACTIVE_HELP = "active_help"
    PASSIVE_HELP = "passive_help"
    SUPERVISION_ONLY = "supervision_only"


class FeedbackRequest(SyncedEntity):
    """The fellow owns `note` and the withdrawal. The server owns the routing and the answer."""

    __tablename__ = "feedback_requests"
    __table_args__ = (
        Index(None, "fellow_id", "synced_at"),
        Index(None, "program_id", "status"),
        Index(None, "attending_member_id", "status"),
    )
    owner_column = "fellow_id"

    case_id: Mapped[UUID] = mapped_column(ForeignKey("cases.id", ondelete="CASCADE"), index=True)
    fellow_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"))
    # The recipient of a pending request, or the author of an answer. NULL on an answer whose author was deleted.
    attending_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id", ondelete="SET NULL"))
    note: Mapped[str | None]
    status: Mapped[FeedbackStatus]
    created_at: Mapped[datetime]
    zwisch_level: Mapped[ZwischLevel | None]
    comment: Mapped[str | None]
    answered_at: Mapped[datetime | None]
    answered_via: Mapped[ClientType | None]
