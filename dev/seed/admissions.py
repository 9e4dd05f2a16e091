"""A pending join request and an open invitation. The invitation's code arrives in the development inbox."""

from datetime import date

from sqlalchemy import select

from plana.core.database import db
from plana.directory.memberships import MemberRole
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.invitations.schemas import InvitationBody
from plana.enrollment.invitations.sending import create_invitation
from plana.enrollment.join_requests.service import create_join_request


def get_user(email: str) -> User:
    return db.session.scalars(select(User).filter_by(email=email)).one()


def seed_admissions(today: date) -> None:
    program = db.session.scalars(select(Program).filter_by(name="Lakeside Retina Fellowship")).one()
    create_join_request(get_user("priya.shah@example.org"), program.id, MemberRole.FELLOW)
    start_year = today.year if today < date(today.year, 7, 1) else today.year + 1
    incoming_fellow = InvitationBody(
        email="daniel.reyes@example.org",
        role=MemberRole.FELLOW,
        fellowship_start=date(start_year, 7, 1),
        fellowship_end=date(start_year + 2, 6, 30),
    )
    create_invitation(program, incoming_fellow, get_user("grace.whitfield@example.org"), MemberRole.COORDINATOR)
