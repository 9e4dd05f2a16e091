"""Creation and mailing of invitations. Callers hold the program lock."""

from datetime import timedelta
from urllib.parse import urlencode
from uuid import UUID

from sqlalchemy import exists, select

from plana.core.codes import generate_code
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import FieldError
from plana.core.mail.queue import MailContent, MailLink, queue_mail
from plana.core.rate_limits.service import RateLimit
from plana.core.website_urls import build_website_url
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation, hash_code
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User, find_account_holder
from plana.enrollment.faculty.invited import add_invited_attending
from plana.enrollment.invitations.schemas import InvitationBody
from plana.notifications.program_updates import ROLE_PHRASES

CODE_LIFETIME = timedelta(days=14)
EMAIL_REQUESTS_OFFER = (
    "You don’t need a password or the app. Open the invitation and press “Email me requests” to answer your "
    "fellows’ feedback requests from your email."
)
INVITATION_MAIL_LIMIT = RateLimit("invitation_mail", max_attempts=100, window=timedelta(hours=1))


def build_invitation_mail(invitation: Invitation, code: str) -> MailContent:
    # A fragment is not sent to the server, so the code stays out of access logs.
    fragment = urlencode({"email": invitation.email, "code": code})
    offers_email_requests = invitation.role == MemberRole.ATTENDING and not find_account_holder(invitation.email)
    return MailContent(
        subject=f"You’re invited to {invitation.program.name}",
        paragraphs=[
            f"{invitation.program.name} uses Plana for case logs and feedback, and has invited you to join as "
            f"{ROLE_PHRASES[invitation.role]}.",
            *([EMAIL_REQUESTS_OFFER] if offers_email_requests else []),
            f"Use the button, or enter this code in the Plana app. It works once, only for {invitation.email}, "
            f"and expires in {CODE_LIFETIME.days} days.",
        ],
        code=code,
        button=MailLink("Accept invitation", build_website_url(f"invitation#{fragment}")),
    )


def send_new_code(invitation: Invitation) -> None:
    """Replace the code of `invitation`, restart its lifetime and queue its mail."""
    code = generate_code()
    invitation.code_hash = hash_code(code)
    invitation.expires_at = get_now() + CODE_LIFETIME
    content = build_invitation_mail(invitation, code)
    queue_mail(invitation.email, content, db.session.scalar(select(User.id).where(User.email == invitation.email)))


def has_active_member(program_id: UUID, email: str) -> bool:
    is_member = exists().where(
        Membership.program_id == program_id,
        Membership.status == MemberStatus.ACTIVE,
        Membership.user.has(User.email == email),
    )
    return db.session.scalars(select(is_member)).one()


def check_invitee(program_id: UUID, email: str) -> None:
    if has_active_member(program_id, email):
        raise FieldError("email", "This person is already in your program.")
    is_invited = exists().where(Invitation.program_id == program_id, Invitation.email == email, IS_OPEN_INVITATION)
    if db.session.scalar(select(is_invited)):
        raise FieldError("email", "This address already has an invitation. Resend or revoke that one.")


def create_invitation(
    program: Program, body: InvitationBody, inviter: User | None, inviter_role: MemberRole | None
) -> Invitation:
    invitation = Invitation(
        program=program,
        inviter_id=inviter.id if inviter else None,
        inviter_role=inviter_role,
        is_confirmed=inviter_role != MemberRole.COORDINATOR,
        **body.model_dump(by_alias=False),
    )
    send_new_code(invitation)
    db.session.add(invitation)
    db.session.flush()
    if inviter_role and body.faculty_name:
        add_invited_attending(invitation, body.faculty_name)
    return invitation
