from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.directory.memberships import Membership, MemberStatus
from plana.enrollment.members.roles import remove_member
from plana.enrollment.members.schemas import MemberChangeBody, MemberPath, ProgramMemberList
from plana.enrollment.members.service import grant_role, load_managed_member, load_members
from plana.enrollment.stale_forms import check_unchanged
from plana.notifications.program_updates import notify_role_change

blueprint = create_blueprint("members")


@blueprint.get("/program/members", responses={200: ProgramMemberList})
@require_permission(Permission.MANAGE_PROGRAM)
def list_members() -> ProgramMemberList:
    """List the current and former members who have an account."""
    return load_members(get_caller().program, Membership.joined_at.is_not(None))


@blueprint.put("/program/members/<memberId>", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def update_member(path: MemberPath, body: MemberChangeBody) -> None:
    """Change another member's role or fellowship dates."""
    member = load_managed_member(get_caller(), path.member_id, MemberStatus.ACTIVE)
    [stored] = load_members(member.program, Membership.id == member.id).items
    check_unchanged(body, stored)
    previous_role = member.role
    grant_role(get_caller(), member, body)
    if member.role != previous_role:
        notify_role_change(member)


@blueprint.delete("/program/members/<memberId>", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def delete_member(path: MemberPath) -> None:
    """Remove another member from the program. A fellow keeps access to their own log."""
    remove_member(load_managed_member(get_caller(), path.member_id, MemberStatus.ACTIVE))
