"""The people who are or were fellows of a program."""

from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from plana.core.database import db
from plana.core.dates import get_local_date
from plana.core.errors import NotFoundError
from plana.core.text import fold_text
from plana.directory.fellowships import LAST_FELLOWSHIP_DATE, MEMBER_LEAVES, Fellowship
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.members.fellows import IS_FELLOW_OR_ALUMNUS
from plana.oversight.schemas import FellowProfile

FELLOW_NOT_FOUND_MESSAGE = "This fellow isn’t in your program."

FELLOWS_QUERY = (
    select(
        User.id,
        User.display_name,
        ((Membership.role == MemberRole.FELLOW) & (Membership.status == MemberStatus.ACTIVE)).label("is_active_fellow"),
        func.coalesce(Membership.joined_at, Membership.requested_at).label("joined_at"),
        Membership.fellowship_start,
        Membership.fellowship_end,
        LAST_FELLOWSHIP_DATE.label("last_date"),
        MEMBER_LEAVES,
    )
    .join(Membership, Membership.user_id == User.id)
    .where(IS_FELLOW_OR_ALUMNUS)
)


def list_fellows(program: Program, today: date, *conditions: ColumnElement[bool]) -> list[FellowProfile]:
    """Return the fellows and alumni of `program` who match `conditions`, sorted by name."""
    fellows = [
        FellowProfile(
            id=row.id,
            name=row.display_name,
            is_current=row.is_active_fellow and today <= row.last_date,
            joined_date=get_local_date(row.joined_at, program.time_zone),
            fellowship=Fellowship(
                program_id=program.id,
                program_name=program.name,
                requirements_confirmed=program.requirements_confirmed,
                start=row.fellowship_start,
                end=row.fellowship_end,
                last_date=row.last_date,
                leaves=row.leaves,
            ),
        )
        for row in db.session.execute(FELLOWS_QUERY.where(Membership.program_id == program.id, *conditions))
    ]
    return sorted(fellows, key=lambda fellow: (fold_text(fellow.name), fellow.id))


def load_fellow(program: Program, today: date, fellow_id: UUID) -> FellowProfile:
    fellows = list_fellows(program, today, User.id == fellow_id)
    if not fellows:
        raise NotFoundError(FELLOW_NOT_FOUND_MESSAGE)
    return fellows[0]
