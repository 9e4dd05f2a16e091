"""Search, naming and setup state of programs."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, or_, select

from plana.database import db
from plana.errors import FieldError
from plana.invitations.models import IS_OPEN_INVITATION, Invitation
from plana.members.models import MemberRole, Membership, MemberStatus
from plana.programs.creation import DEFAULT_LOCATION_NAME
from plana.programs.models import Location, Program
from plana.programs.schemas import ProgramReference, ProgramSetup
from plana.text import fold_text

MAX_SEARCH_RESULTS = 20


def find_programs(search: str) -> list[ProgramReference]:
    """Match every word of `search`, ignoring case and accents. It scans all names: there are a few hundred."""
    terms = fold_text(search).split()
    rows = db.session.execute(select(Program.id, Program.name).order_by(func.lower(Program.name)))
    matches = [row for row in rows if all(term in fold_text(row.name) for term in terms)]
    return [ProgramReference.model_validate(row) for row in matches[:MAX_SEARCH_RESULTS]]


def check_program_name(name: str, program_id: UUID | None = None) -> None:
    """Refuse a `name` that a program other than `program_id` has, because search could not tell the two apart."""
    # Concurrent requests for one name wait here until the first one commits.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(func.lower(name)))))
    if db.session.scalar(
        select(exists().where(func.lower(Program.name) == func.lower(name), Program.id != program_id))
    ):
        raise FieldError("name", "Another program already has this name.")


def build_role_exists(program_id: UUID, role: MemberRole) -> ColumnElement[bool]:
    is_admitted = Membership.status.in_([MemberStatus.ACTIVE, MemberStatus.REMOVED])
    return or_(
        exists().where(Membership.program_id == program_id, Membership.role == role, is_admitted),
        exists().where(Invitation.program_id == program_id, Invitation.role == role, IS_OPEN_INVITATION),
    )


def load_setup(program_id: UUID) -> ProgramSetup:
    has_locations = exists().where(Location.program_id == program_id, Location.name != DEFAULT_LOCATION_NAME)
    query = select(
        has_locations.label("has_locations"),
        Program.requirements_confirmed.label("has_confirmed_requirements"),
        build_role_exists(program_id, MemberRole.ATTENDING).label("has_attendings"),
        build_role_exists(program_id, MemberRole.FELLOW).label("has_fellows"),
    ).where(Program.id == program_id)
    return ProgramSetup.model_validate(db.session.execute(query).one())
