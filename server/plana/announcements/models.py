from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base, Entity
from plana.core.dates import get_now


class AnnouncementKind(StrEnum):
    ANNOUNCEMENT = "announcement"
    WHATS_NEW = "whats_new"


class Announcement(Entity):
    __tablename__ = "announcements"

    kind: Mapped[AnnouncementKind]
    title: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    # NULL for a draft.
    published_at: Mapped[datetime | None]


class AnnouncementRead(Base):
    """A user has read every announcement of `kind` that was published up to `read_through`."""

    __tablename__ = "announcement_reads"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    kind: Mapped[AnnouncementKind] = mapped_column(primary_key=True)
    read_through: Mapped[datetime]
