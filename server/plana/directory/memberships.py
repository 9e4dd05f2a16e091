from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plana.core.database import Entity
from plana.core.dates import get_now
from plana.directory.programs import Program
from plana.directory.users import User


class MemberRole(StrEnum):
    FELLOW = "fellow"
    ATTENDING = "attending"
    DIRECTOR = "director"
    COORDINATOR = "coordinator"


FACULTY_ROLES = (MemberRole.ATTENDING, MemberRole.DIRECTOR)


class MemberStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    DECLINED = "declined"
    REMOVED = "removed"


class Membership(Entity):
    """A person's role in one program. A user has one row per program, and at most one row with `is_current`."""

    __tablename__ = "memberships"
    __table_args__ = (
        UniqueConstraint("user_id", "program_id"),
        Index("ix_memberships_current_user", "user_id", unique=True, postgresql_where=text("is_current")),
        CheckConstraint("(fellowship_start IS NULL) = (fellowship_end IS NULL)", name="fellowship_dates_paired"),
        CheckConstraint("fellowship_start < fellowship_end", name="fellowship_dates_ordered"),
    )

    # NULL for an attending who has no account.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"), index=True)
    role: Mapped[MemberRole]
    # The role at the latest removal. A later join request overwrites `role` with the requested one.
    former_role: Mapped[MemberRole | None]
    status: Mapped[MemberStatus]
    is_current: Mapped[bool] = mapped_column(default=True)
    # The full name that the director confirmed for a faculty member. A profile edit does not change it.
    faculty_name: Mapped[str | None]
    # A coordinator's correction of `faculty_name`, until the director confirms it.
    proposed_faculty_name: Mapped[str | None]
    # True for an attending without an account whom an invitation added. Revocation deletes them if they have no case.
    is_provisional: Mapped[bool] = mapped_column(server_default=false())
    # Set on admission as a fellow and never cleared, because these dates grant access to one's own log.
    fellowship_start: Mapped[date | None]
    fellowship_end: Mapped[date | None]
    # The date on which a fellow was removed or given another role.
    fellowship_exit_date: Mapped[date | None]
    requested_at: Mapped[datetime] = mapped_column(default=get_now)
    joined_at: Mapped[datetime | None]

    user: Mapped[User | None] = relationship()
    program: Mapped[Program] = relationship()

    @property
    def is_active_faculty(self) -> bool:
        return self.status == MemberStatus.ACTIVE and self.role in FACULTY_ROLES
