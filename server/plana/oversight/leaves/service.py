"""Changes of a fellow's leaves. Callers hold the program lock."""

from uuid import UUID

from sqlalchemy import delete, select

from plana.core.database import db
from plana.core.errors import FieldError, NotFoundError
from plana.directory.leaves import Leave, match_overlapping_leaves
from plana.directory.memberships import Membership
from plana.oversight.fellows import FELLOW_NOT_FOUND_MESSAGE
from plana.oversight.leaves.schemas import LeaveDates


def load_fellow_membership(program_id: UUID, fellow_id: UUID) -> Membership:
    query = select(Membership).filter_by(program_id=program_id, user_id=fellow_id)
    member = db.session.scalar(query.where(Membership.fellowship_start.is_not(None)))
    if member is None:
        raise NotFoundError(FELLOW_NOT_FOUND_MESSAGE)
    return member


def check_leave_dates(member: Membership, dates: LeaveDates, replaced_leave_id: UUID | None = None) -> None:
    if dates.end < dates.start:
        raise FieldError("end", "The last day can’t be before the first day.")
    if member.fellowship_start and dates.start < member.fellowship_start:
        raise FieldError("start", "Leave can’t start before the fellowship does.")
    if member.fellowship_end and dates.end > member.fellowship_end:
        raise FieldError("end", "Leave can’t end after the fellowship does. Extend the fellowship in Members first.")
    other_leaves = select(Leave.id).where(Leave.member_id == member.id, Leave.id != replaced_leave_id)
    if db.session.scalar(other_leaves.where(match_overlapping_leaves(dates.start, dates.end))):
        raise FieldError("start", "These dates overlap leave that is already recorded.")


def create_leave(member: Membership, dates: LeaveDates) -> None:
    check_leave_dates(member, dates)
    db.session.add(Leave(member_id=member.id, start_date=dates.start, end_date=dates.end))


def update_leave(member: Membership, leave_id: UUID, dates: LeaveDates) -> None:
    leave = db.session.scalar(select(Leave).filter_by(id=leave_id, member_id=member.id))
    if leave is None:
        raise NotFoundError("This leave has been removed.")
    check_leave_dates(member, dates, leave_id)
    leave.start_date, leave.end_date = dates.start, dates.end


def delete_leave(member: Membership, leave_id: UUID) -> None:
    db.session.execute(delete(Leave).filter_by(id=leave_id, member_id=member.id))
