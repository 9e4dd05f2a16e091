"""Checks that every staff write to a program shares."""

from plana.attendings.service import get_accountless_attending
from plana.auth.caller import Caller
from plana.auth.permissions import Permission
from plana.database import db
from plana.errors import ForbiddenError
from plana.members.models import MemberRole
from plana.members.schemas import RoleAssignment
from plana.programs.models import Program
from plana.sync.clock import lock_program


def lock_caller_program(caller: Caller) -> Program:
    """Take the program lock, and refuse a `caller` who was removed or given another role while waiting for it.

    Nobody changes their own role, so a director who passes this check is still one at commit. That is why two
    directors cannot demote each other.
    """
    authorized_role = caller.active_membership.role
    lock_program(caller.program.id)
    db.session.expire_all()
    if caller.active_membership.role != authorized_role:
        raise ForbiddenError()
    return caller.program


def check_role_access(caller: Caller, role: MemberRole) -> None:
    """Refuse a `caller` who may not grant, change or remove `role`."""
    if role == MemberRole.DIRECTOR and Permission.MANAGE_DIRECTORS not in caller.permissions:
        raise ForbiddenError("Only a program director can add, change or remove a director.")


def check_assignment(caller: Caller, assignment: RoleAssignment) -> None:
    """Refuse a role that `caller` may not grant, and a claim of anyone but their attendings without an account."""
    check_role_access(caller, assignment.role)
    if assignment.claimed_member_id:
        get_accountless_attending(caller.program.id, assignment.claimed_member_id)
