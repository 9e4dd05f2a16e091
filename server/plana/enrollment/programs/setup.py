"""The state of a new program's setup checklist."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, or_, select

from plana.core.database import db
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.program_creation import DEFAULT_LOCATION_NAME
from plana.directory.programs import Location, Program
from plana.enrollment.programs.schemas import ProgramSetup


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
