"""Checks that every staff write to a program shares."""

from plana.auth.caller import Caller
from plana.auth.permissions import Permission
from plana.core.errors import ForbiddenError
from plana.directory.memberships import MemberRole
from plana.enrollment.members.schemas import RoleAssignment
from plana.feedback.attendings.service import get_accountless_attending


def check_role_access(caller: Caller, role: MemberRole) -> None:
    """Refuse a `caller` who may not grant, change or remove `role`."""
    if role == MemberRole.DIRECTOR and Permission.MANAGE_DIRECTORS not in caller.permissions:
        raise ForbiddenError("Only a program director can add, change or remove a director.")


def check_assignment(caller: Caller, assignment: RoleAssignment) -> None:
    """Refuse a role that `caller` may not grant, and a claim of anyone but their attendings without an account."""
    check_role_access(caller, assignment.role)
    if assignment.claimed_member_id:
        get_accountless_attending(caller.program.id, assignment.claimed_member_id)
