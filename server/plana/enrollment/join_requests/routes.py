from datetime import timedelta

from plana.auth.access import require_permission, require_user
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.core.errors import FieldError
from plana.core.rate_limits.credentials import limit_failures
from plana.core.rate_limits.service import RateLimit, check_rate_limit
from plana.directory.memberships import Membership, MemberStatus
from plana.enrollment.accounts.schemas import OwnMembership
from plana.enrollment.invitations.service import check_invitation, redeem_invitation
from plana.enrollment.join_requests.messages import send_approval, send_refusal
from plana.enrollment.join_requests.schemas import JoinBody
from plana.enrollment.join_requests.service import cancel_join_request, create_join_request
from plana.enrollment.members.schemas import MemberPath, ProgramMemberList, RoleAssignment
from plana.enrollment.members.service import grant_role, load_managed_member, load_members

JOIN_REQUEST_LIMIT = RateLimit("join_request", max_attempts=10, window=timedelta(hours=1))

blueprint = create_blueprint("join_requests")


@blueprint.post("/join", responses={200: OwnMembership})
@require_user
def join_program(body: JoinBody) -> OwnMembership:
    """Redeem an invitation code, or ask to join a program."""
    user = get_caller().user
    if body.code is not None and body.program_id is None:
        with limit_failures("code", user.email):
            check_invitation(body.code, user.email)
        return OwnMembership.model_validate(redeem_invitation(body.code, user, body.leave_current_program))
    if body.program_id is not None and body.code is None:
        check_rate_limit(JOIN_REQUEST_LIMIT, user.id)
        return OwnMembership.model_validate(create_join_request(user, body.program_id, body.role))
    raise FieldError(None, "Exactly one of code and programId is required")


@blueprint.delete("/join", responses={204: None})
@require_user
def delete_join_request() -> None:
    """Cancel the caller's pending join request."""
    cancel_join_request(get_caller().user)


@blueprint.get("/program/join-requests", responses={200: ProgramMemberList})
@require_permission(Permission.MANAGE_PROGRAM)
def list_join_requests() -> ProgramMemberList:
    """List the pending members."""
    return load_members(get_caller().program, Membership.status == MemberStatus.PENDING)


@blueprint.post("/program/join-requests/<memberId>/approve", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def approve_join_request(path: MemberPath, body: RoleAssignment) -> None:
    """Admit a pending member. The role can differ from the requested one."""
    member = load_managed_member(get_caller(), path.member_id, MemberStatus.PENDING)
    grant_role(get_caller(), member, body)
    send_approval(member)


@blueprint.post("/program/join-requests/<memberId>/decline", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def decline_join_request(path: MemberPath) -> None:
    """Decline a pending member, who can ask again."""
    member = load_managed_member(get_caller(), path.member_id, MemberStatus.PENDING)
    member.status = MemberStatus.DECLINED
    send_refusal(member)
