"""The admin can appoint a director only where there is none, because a director reads cases and feedback."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import func, select

from plana.accounts.models import User
from plana.admin_programs.schemas import AdminProgram, DirectorContact, DirectorInvitationBody
from plana.database import db
from plana.errors import ApiError, FieldError, NotFoundError
from plana.invitations.models import IS_OPEN_INVITATION, Invitation
from plana.invitations.revocation import revoke_invitations
from plana.invitations.schemas import InvitationBody
from plana.invitations.sending import create_invitation
from plana.mail.queue import MailContent, queue_mail
from plana.members.directors import IS_CONTINUING_DIRECTOR, has_continuing_director
from plana.members.models import MemberRole, Membership, MemberStatus
from plana.programs.models import Program
from plana.sync.clock import lock_program

IS_ADMIN_INVITATION = Invitation.inviter_role.is_(None)


def get_program(program_id: UUID) -> Program:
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
    programs = select(Program.id, Program.name, Program.time_zone, member_count.label("member_count"))
    return [
        AdminProgram(
            **row._asdict(),
            directors=directors[row.id],
            needs_director=not directors[row.id],
            invitation=None if directors[row.id] else invitations.get(row.id),
        )
        for row in db.session.execute(programs.order_by(func.lower(Program.name)))
    ]


def announce_invitation(invitation: Invitation) -> None:
    """Mail every active member regardless of their preferences, so that no appointment goes unnoticed."""
    content = MailContent(
        subject=f"A new director is invited to {invitation.program.name}",
        paragraphs=[
            f"The Plana team has invited {invitation.faculty_name} ({invitation.email}) to become the director of "
            f"{invitation.program.name}. A director can see the program’s cases and feedback.",
            "If this isn’t the right person, tell the Plana team right away.",
        ],
    )
    members = select(User).join(Membership, Membership.user_id == User.id)
    is_active = (Membership.program_id == invitation.program_id) & (Membership.status == MemberStatus.ACTIVE)
    for user in db.session.scalars(members.where(is_active, User.email != invitation.email)).all():
        queue_mail(user.email, content, user.id)


def invite_director(admin: User, program: Program, body: DirectorInvitationBody) -> None:
    """Replace the admin's earlier invitation to `program`, and any other to the same address."""
    lock_program(program.id)
    if has_continuing_director(program.id):
        raise ApiError(409, "has_director", "This program has a director. Only they can add another.")
    if db.session.scalar(select(User.is_admin).where(User.email == body.director_email)):
        raise FieldError("directorEmail", "A Plana team account can’t direct a program.")
    revoke_invitations(program.id, IS_ADMIN_INVITATION | (Invitation.email == body.director_email))
    details = InvitationBody(email=body.director_email, role=MemberRole.DIRECTOR, faculty_name=body.director_name)
    announce_invitation(create_invitation(program, details, admin, inviter_role=None))


def revoke_director_invitation(program: Program) -> None:
    lock_program(program.id)
    revoke_invitations(program.id, IS_ADMIN_INVITATION)
