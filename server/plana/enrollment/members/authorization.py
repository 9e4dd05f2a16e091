"""Checks that every staff write to a program shares."""

from sqlalchemy import select

from plana.auth.caller import Caller
from plana.auth.permissions import Permission
from plana.core.database import db
from plana.core.errors import ForbiddenError
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import MemberRole
from plana.enrollment.faculty.namesakes import check_identity
from plana.enrollment.members.schemas import RoleAssignment


def check_role_access(caller: Caller, role: MemberRole) -> None:
    """Refuse a `caller` who may not grant, change or remove `role`."""
    if role == MemberRole.DIRECTOR and Permission.MANAGE_DIRECTORS not in caller.permissions:
        raise ForbiddenError("Only a program director can add, change or remove a director.")


def check_assignment(caller: Caller, email: str, assignment: RoleAssignment) -> None:
    """Refuse a role that `caller` may not grant, and a faculty name or claim that the person `email` cannot have."""
    check_role_access(caller, assignment.role)
    if assignment.faculty_name:
        check_identity(caller.program.id, email, assignment.faculty_name, assignment.claimed_member_id, "facultyName")
    if assignment.claimed_member_id:
        # The claim revokes these invitations.
        is_replaced = (Invitation.claimed_member_id == assignment.claimed_member_id) & IS_OPEN_INVITATION
        for role in db.session.scalars(select(Invitation.role).where(is_replaced)):
            check_role_access(caller, role)
