from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.directory.memberships import Membership, MemberStatus
from plana.enrollment.members.roles import remove_member
from plana.enrollment.members.schemas import ClaimableAttendingList, MemberPath, ProgramMemberList, RoleAssignment
from plana.enrollment.members.service import grant_role, load_claimable_attendings, load_members, lock_member
from plana.notifications.program_updates import notify_new_role

blueprint = create_blueprint("members")


@blueprint.get("/program/members", responses={200: ProgramMemberList})
@require_permission(Permission.MANAGE_PROGRAM)
def list_members() -> ProgramMemberList:
    """List the current and former members who have an account."""
    return load_members(get_caller().program, Membership.joined_at.is_not(None))


@blueprint.get("/program/claimable-attendings", responses={200: ClaimableAttendingList})
@require_permission(Permission.MANAGE_PROGRAM)
def list_claimable_attendings() -> ClaimableAttendingList:
    """List the attendings without an account, whose ids are valid as `claimedMemberId`."""
    return load_claimable_attendings(get_caller().program.id)


@blueprint.put("/program/members/<memberId>", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def update_member(path: MemberPath, body: RoleAssignment) -> None:
    """Change another member's role or fellowship dates."""
    member = lock_member(get_caller(), path.member_id, MemberStatus.ACTIVE)
    previous_role = member.role
    grant_role(get_caller(), member, body)
    if member.role != previous_role:
        notify_new_role(member, title="Your role changed")


@blueprint.delete("/program/members/<memberId>", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def delete_member(path: MemberPath) -> None:
    """Remove another member from the program. A fellow keeps access to their own log."""
    remove_member(lock_member(get_caller(), path.member_id, MemberStatus.ACTIVE))
