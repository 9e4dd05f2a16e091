from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from plana.auth.models import ClientType
from plana.core.database import Base
from plana.logbook.models import SyncedEntity


class FeedbackStatus(StrEnum):
    PENDING = "pending"
    UNROUTED = "unrouted"
    ANSWERED = "answered"
    WITHDRAWN = "withdrawn"


OPEN_STATUSES = (FeedbackStatus.PENDING, FeedbackStatus.UNROUTED)


class WithdrawalReason(StrEnum):
    FELLOW = "fellow"
    CASE_DELETED = "case_deleted"
    FEEDBACK_OFF = "feedback_off"
    # The case already has another open or answered request.
    DUPLICATE = "duplicate"
    # The owner is no longer a fellow in the program of the case.
    LEFT_PROGRAM = "left_program"
    # A restore lost feedback that was given without a request.
    NEVER_REQUESTED = "never_requested"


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
    withdrawal_reason: Mapped[WithdrawalReason | None]
    created_at: Mapped[datetime]
    # True if the attending answered without being asked.
    is_unrequested: Mapped[bool] = mapped_column(server_default=false())
    # When the current recipient was last mailed this request, and reminded of it. Rerouting clears both.
    emailed_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]
    zwisch_level: Mapped[ZwischLevel | None]
    comment: Mapped[str | None]
    answered_at: Mapped[datetime | None]
    answered_via: Mapped[ClientType | None]
    # A RatedOperation: the case at the time of the answer. A later edit of the case does not change it.
    rated_operation: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))


class AnswerLink(Base):
    """Lets the current recipient of one request answer it without signing in. Rerouting deletes the row.

    Each mail has its own link, so a reminder leaves the first mail's link valid.
    """

    __tablename__ = "answer_links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    request_id: Mapped[UUID] = mapped_column(ForeignKey("feedback_requests.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
