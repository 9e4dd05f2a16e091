"""Checking and redeeming of invitation codes."""

from sqlalchemy import select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ApiError
from plana.directory.invitations import Invitation, hash_code
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.members.directors import has_continuing_director
from plana.enrollment.members.roles import assign_role, remove_member
from plana.enrollment.members.transfer import lock_current_membership, switch_membership


class InvitationError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(422, code, message, field="code")


def is_superseded(invitation: Invitation) -> bool:
    """The admin's invitation is valid only while the program needs a director."""
    return invitation.inviter_role is None and has_continuing_director(invitation.program_id)


def check_invitation(code: str, email: str) -> Invitation:
    """Return the invitation that `email` can redeem with `code`. Both arguments are normalized."""
    invitation = db.session.scalar(
        select(Invitation).where(Invitation.code_hash == hash_code(code)).execution_options(populate_existing=True)
    )
    if invitation is None:
        raise InvitationError("invitation_unknown", "That code isn’t right. Check your newest invitation email.")
    if invitation.email != email:
        raise InvitationError(
            "invitation_wrong_email",
            "This code was sent to a different email address. Use that address, or ask for your own invitation.",
        )
    if invitation.used_at:
        raise InvitationError("invitation_used", "This code has already been used.")
    if invitation.revoked_at or is_superseded(invitation):
        raise InvitationError("invitation_revoked", "This invitation was withdrawn. Ask your program for a new one.")
    if invitation.is_expired:
        raise InvitationError("invitation_expired", "This code has expired. Ask your program to resend it.")
    return invitation


def find_active_membership(user: User) -> Membership | None:
    return db.session.scalar(select(Membership).filter_by(user_id=user.id, status=MemberStatus.ACTIVE))


def check_same_program(user: User, invitation: Invitation) -> None:
    """Leaving a program needs the user's confirmation, which only a signed-in user can give."""
    membership = find_active_membership(user)
    if membership and membership.program_id != invitation.program_id:
        message = (
            "You already get another program’s requests. "
            "Choose “Create an account” on Plana’s sign-in page, then open this invitation again."
        )
        raise ApiError(409, "account_required", message)


def leave_program(membership: Membership, new_program: Program, is_confirmed: bool) -> None:
    program_name = membership.program.name
    is_director = membership.role == MemberRole.DIRECTOR
    if is_director and not has_continuing_director(membership.program_id, Membership.id != membership.id):
        message = f"You’re the only director of {program_name}. Make someone else a director there first."
        raise ApiError(409, "last_director", message)
    if not is_confirmed:
        raise ApiError(409, "leave_required", f"Joining {new_program.name} ends your membership in {program_name}.")
    remove_member(membership)


def redeem_invitation(code: str, user: User, leave_current_program: bool = False) -> Membership:
    """Admit `user` with `code`. An active member of another program must pass `leave_current_program`."""
    current = lock_current_membership(user, check_invitation(code, user.email).program_id)
    # A concurrent request can use or revoke the invitation while this one waits for the lock.
    invitation = check_invitation(code, user.email)
    if current and current.status == MemberStatus.ACTIVE:
        if current.program_id != invitation.program_id:
            leave_program(current, invitation.program, leave_current_program)
        # Otherwise staff could invite a second address of theirs, switch to it, and so change their own role.
        elif invitation.inviter_role is not None:
            raise ApiError(409, "already_member", "You’re already a member of this program.")
    invitation.used_at = get_now()
    invitation.invitee_id = user.id
    membership = switch_membership(user, current, invitation.program_id, invitation.role)
    assign_role(membership, invitation, invitation.is_confirmed)
    return membership
