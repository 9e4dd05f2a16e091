import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plana.logbook.models import SyncedEntity


class ActivityType(StrEnum):
    """Each value is also the key of the requirement that the activity counts toward."""

    PRESENTATION = "presentation"
    PUBLICATION = "publication"
    CONFERENCE = "conference"
    DIDACTIC = "didactic"
    LASER = "laser"
    DIAGNOSTIC = "diagnostic"
    INJECTION = "injection"


class LaserType(StrEnum):
    RETINOPEXY = "retinopexy"
    BARRIER = "barrier"
    PRP = "prp"
    FOCAL = "focal"
    ROP = "rop"
    PDT = "pdt"
    OTHER = "other"


class Activity(SyncedEntity):
    __tablename__ = "activities"
    __table_args__ = (Index(None, "fellow_id", "synced_at"), Index(None, "program_id", "fellow_id", "date"))
    owner_column = "fellow_id"

    fellow_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"))
    type: Mapped[ActivityType]
    date: Mapped[datetime.date]
    title: Mapped[str | None]
    venue: Mapped[str | None]
    laser_type: Mapped[LaserType | None]
    import_batch_id: Mapped[UUID | None]
    created_at: Mapped[datetime.datetime]
