"""Fellows' leaves. The reason for a leave is never stored."""

from datetime import date
from uuid import UUID

from sqlalchemy import CheckConstraint, ColumnElement, ForeignKey, select
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Entity, db


class Leave(Entity):
    """Both dates are inclusive. The leaves of one member never overlap."""

    __tablename__ = "leaves"
    __table_args__ = (CheckConstraint("start_date <= end_date", name="dates_ordered"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), index=True)
    start_date: Mapped[date]
    end_date: Mapped[date]


def match_overlapping_leaves(first_date: date, last_date: date) -> ColumnElement[bool]:
    return (Leave.start_date <= last_date) & (Leave.end_date >= first_date)


def exclude_leave_days(member_id: UUID, days: list[date]) -> list[date]:
    leaves = db.session.scalars(select(Leave).filter_by(member_id=member_id)).all()
    return [day for day in days if not any(leave.start_date <= day <= leave.end_date for leave in leaves)]
