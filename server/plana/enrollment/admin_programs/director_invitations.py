"""A director reads cases and feedback, so the admin's choice of one is limited."""

from sqlalchemy import exists, select

from plana.core.database import db
from plana.core.errors import ApiError, FieldError
from plana.core.mail.queue import MailContent, queue_mail
from plana.directory.invitations import IS_ADMIN_INVITATION, Invitation
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.admin_programs.schemas import DirectorInvitationBody
from plana.enrollment.invitations.schemas import InvitationBody
from plana.enrollment.invitations.sending import create_invitation, has_active_member
from plana.enrollment.members.directors import has_continuing_director
from plana.enrollment.revocation import revoke_invitations
from plana.logbook.clock import lock_program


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


def check_successor(program: Program, email: str) -> None:
    """Refuse a non-member once `program` has case logs, because `email` could be a second address of the admin."""
    has_fellowships = exists().where(Membership.program_id == program.id, Membership.fellowship_start.is_not(None))
    if db.session.scalar(select(has_fellowships)) and not has_active_member(program.id, email):
        raise FieldError(
            "directorEmail", "This program has case logs, so the successor must already be a member of it."
        )


def invite_director(program: Program, body: DirectorInvitationBody, admin: User | None) -> None:
    """Replace the admin's earlier invitation to `program`, and any other to the same address.

    `admin` is None for the operator, who can read the database anyway and so may invite anyone.
    """
    lock_program(program.id)
    if has_continuing_director(program.id):
        raise ApiError(409, "has_director", "This program has a director. Only they can add another.")
    if db.session.scalar(select(User.is_admin).where(User.email == body.director_email)):
        raise FieldError("directorEmail", "A Plana team account can’t direct a program.")
    if admin:
        check_successor(program, body.director_email)
    revoke_invitations(program.id, IS_ADMIN_INVITATION | (Invitation.email == body.director_email))
    details = InvitationBody(email=body.director_email, role=MemberRole.DIRECTOR, faculty_name=body.director_name)
    announce_invitation(create_invitation(program, details, admin, inviter_role=None))


def revoke_director_invitation(program: Program) -> None:
    lock_program(program.id)
    revoke_invitations(program.id, IS_ADMIN_INVITATION)
