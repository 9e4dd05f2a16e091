from uuid import UUID

from sqlalchemy import select

from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.core.database import db
from plana.core.errors import ApiError, NotFoundError
from plana.core.rate_limits.service import check_rate_limit
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.enrollment.invitations.schemas import (
    InvitationBatchBody,
    InvitationBody,
    InvitationPath,
    OpenInvitation,
    OpenInvitationList,
)
from plana.enrollment.invitations.sending import INVITATION_MAIL_LIMIT, check_invitee, create_invitation, send_new_code
from plana.enrollment.members.authorization import check_assignment, check_role_access
from plana.enrollment.revocation import revoke_invitations
from plana.notifications.program_updates import notify_waiting_faculty

blueprint = create_blueprint("invitations")


def load_managed_invitation(invitation_id: UUID) -> Invitation:
    """Return the open invitation `invitation_id` if the caller may manage it."""
    caller = get_caller()
    program = caller.program
    invitation = db.session.scalar(
        select(Invitation).where(
            Invitation.id == invitation_id, Invitation.program_id == program.id, IS_OPEN_INVITATION
        )
    )
    if invitation is None:
        raise NotFoundError("This invitation has already been accepted or revoked.")
    check_role_access(caller, invitation.role)
    return invitation


def invite_person(body: InvitationBody) -> Invitation:
    caller = get_caller()
    check_invitee(caller.program.id, body.email)
    check_assignment(caller, body.email, body)
    return create_invitation(caller.program, body, caller.user, caller.active_membership.role)


def finish_invitations(invitations: list[Invitation]) -> None:
    """Count `invitations` toward the caller's mail limit, and notify the director once if any needs confirmation."""
    check_rate_limit(INVITATION_MAIL_LIMIT, get_caller().user.id, attempt_count=len(invitations))
    if any(invitation.faculty_name and not invitation.is_confirmed for invitation in invitations):
        notify_waiting_faculty(get_caller().program.id)


@blueprint.get("/program/invitations", responses={200: OpenInvitationList})
@require_permission(Permission.MANAGE_PROGRAM)
def list_invitations() -> OpenInvitationList:
    """List the invitations that are neither used nor revoked, most recently sent first."""
    invitations = db.session.scalars(
        select(Invitation)
        .where(Invitation.program_id == get_caller().program.id, IS_OPEN_INVITATION)
        .order_by(Invitation.expires_at.desc())
    )
    return OpenInvitationList(items=invitations.all())


@blueprint.post("/program/invitations", responses={200: OpenInvitation})
@require_permission(Permission.MANAGE_PROGRAM)
def invite_member(body: InvitationBody) -> OpenInvitation:
    """Mail an invitation code. Only a director can invite a director."""
    invitation = invite_person(body)
    finish_invitations([invitation])
    return OpenInvitation.model_validate(invitation)


@blueprint.post("/program/invitation-batches", responses={200: OpenInvitationList})
@require_permission(Permission.MANAGE_PROGRAM)
def invite_members(body: InvitationBatchBody) -> OpenInvitationList:
    """Mail all of the invitations or none. The `field` of a refusal has the form `items.<index>.<name>`."""
    invitations = []
    for index, item in enumerate(body.items):
        try:
            invitations.append(invite_person(item))
        except ApiError as error:
            error.field = f"items.{index}.{error.field or 'role'}"
            raise
    finish_invitations(invitations)
    return OpenInvitationList(items=invitations)


@blueprint.post("/program/invitations/<invitationId>/resend", responses={200: OpenInvitation})
@require_permission(Permission.MANAGE_PROGRAM)
def resend_invitation(path: InvitationPath) -> OpenInvitation:
    """Mail a new code, which replaces the previous one."""
    check_rate_limit(INVITATION_MAIL_LIMIT, get_caller().user.id)
    invitation = load_managed_invitation(path.invitation_id)
    send_new_code(invitation)
    return OpenInvitation.model_validate(invitation)


@blueprint.delete("/program/invitations/<invitationId>", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def revoke_invitation(path: InvitationPath) -> None:
    """Invalidate an invitation's code."""
    invitation = load_managed_invitation(path.invitation_id)
    revoke_invitations(invitation.program_id, Invitation.id == invitation.id)
