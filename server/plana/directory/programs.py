from datetime import datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, UniqueConstraint, Uuid, func
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base, Entity


class Program(Entity):
    """A fellowship program. Weekdays are numbered from 0 (Sunday) to 6 (Saturday)."""

    __tablename__ = "programs"

    name: Mapped[str]
    time_zone: Mapped[str]
    feedback_enabled: Mapped[bool] = mapped_column(default=True)
    reminder_time: Mapped[time] = mapped_column(default=time(18))
    reminder_days: Mapped[list[int]] = mapped_column(default=lambda: [1, 2, 3, 4, 5])
    weekly_summary_enabled: Mapped[bool] = mapped_column(default=True)
    weekly_summary_day: Mapped[int] = mapped_column(default=1)
    # The notification types that are suggested to a new member.
    notification_defaults: Mapped[list[str]] = mapped_column(default=lambda: ["feedback_request", "feedback_answer"])
    requirements_confirmed: Mapped[bool] = mapped_column(default=False)
    # The latest `synced_at` that plana.logbook.clock has reserved for this program.
    last_synced_at: Mapped[datetime] = mapped_column(server_default=func.now())


class Location(Entity):
    __tablename__ = "locations"
    __table_args__ = (UniqueConstraint("program_id", "id"),)

    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"))
    name: Mapped[str]
    archived: Mapped[bool] = mapped_column(default=False)


class RequirementBody(StrEnum):
    ASRS = "ASRS"
    AUPO = "AUPO"
    PROGRAM = "Program"


class RequirementRole(StrEnum):
    PRIMARY = "primary"
    ANY = "any"


class Requirement(Base):
    __tablename__ = "requirements"

    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"), primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    body: Mapped[RequirementBody]
    label: Mapped[str]
    minimum: Mapped[int]
    role: Mapped[RequirementRole]
    sort_index: Mapped[int]
    # A case with any of these procedures or steps counts. Both are empty unless `body` is PROGRAM.
    procedure_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")
    step_keys: Mapped[list[str]] = mapped_column(server_default="{}")
