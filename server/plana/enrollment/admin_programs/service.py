"""The admin's list of programs."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select

from plana.core.database import db
from plana.core.errors import NotFoundError
from plana.directory.invitations import IS_ADMIN_INVITATION, IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.admin_programs.lifecycle import HAS_HAD_MEMBER
from plana.enrollment.admin_programs.schemas import AdminProgram, DirectorContact
from plana.enrollment.members.directors import IS_CONTINUING_DIRECTOR


def load_program(program_id: UUID) -> Program:
    program = db.session.get(Program, program_id)
    if program is None:
        raise NotFoundError("We couldn’t find this program.")
    return program


def load_directors() -> dict[UUID, list[DirectorContact]]:
    """Return the continuing directors by program id."""
    rows = db.session.execute(
        select(Membership.program_id, User.display_name.label("name"), User.email)
        .join(Membership.user)
        .where(IS_CONTINUING_DIRECTOR)
        .order_by(User.display_name)
    )
    directors = defaultdict(list)
    for row in rows:
        directors[row.program_id].append(DirectorContact.model_validate(row))
    return directors


def load_programs() -> list[AdminProgram]:
    directors = load_directors()
    open_invitations = db.session.scalars(select(Invitation).where(IS_ADMIN_INVITATION, IS_OPEN_INVITATION))
    invitations = {invitation.program_id: invitation for invitation in open_invitations}
    member_count = select(func.count(Membership.user_id)).where(
        Membership.program_id == Program.id, Membership.status == MemberStatus.ACTIVE
    )
    programs = select(
        Program.id,
        Program.name,
        Program.time_zone,
        member_count.label("member_count"),
        (~HAS_HAD_MEMBER).label("is_deletable"),
    )
    return [
        AdminProgram(
            **row._asdict(),
            directors=directors[row.id],
            needs_director=not directors[row.id],
            invitation=None if directors[row.id] else invitations.get(row.id),
        )
        for row in db.session.execute(programs.order_by(func.lower(Program.name)))
    ]
