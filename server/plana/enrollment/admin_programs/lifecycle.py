"""The admin's creation and deletion of a program."""

from sqlalchemy import delete, exists, select

from plana.core.database import Base, db
from plana.core.errors import ApiError
from plana.directory.memberships import Membership, MemberStatus
from plana.directory.program_creation import create_program
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.admin_programs.director_invitations import invite_director
from plana.enrollment.admin_programs.schemas import NewProgramBody
from plana.enrollment.join_requests.messages import send_refusal
from plana.enrollment.programs.search import check_program_name
from plana.logbook.clock import lock_program

HAS_HAD_MEMBER = exists().where(Membership.program_id == Program.id, Membership.joined_at.is_not(None))


def create_program_with_director(body: NewProgramBody, admin: User) -> Program:
    check_program_name(body.name)
    program = create_program(body.name, body.time_zone)
    invite_director(program, body, admin)
    return program


def delete_unused_program(program: Program) -> None:
    """Delete `program` with its starter data, invitations and join requests, and tell the applicants."""
    lock_program(program.id)
    if db.session.scalar(select(Program.id).where(Program.id == program.id, HAS_HAD_MEMBER)):
        raise ApiError(409, "has_members", "Someone has joined this program, so it can’t be deleted.")
    for applicant in db.session.scalars(
        select(Membership).filter_by(program_id=program.id, status=MemberStatus.PENDING)
    ):
        send_refusal(applicant)
    for table in reversed(Base.metadata.sorted_tables):
        if "program_id" in table.columns:
            db.session.execute(delete(table).filter_by(program_id=program.id))
    db.session.delete(program)
