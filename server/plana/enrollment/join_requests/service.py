"""A user's own join request."""

from uuid import UUID

from plana.core.database import db
from plana.core.errors import ApiError, FieldError, NotFoundError
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.members.transfer import discard_join_request, lock_current_membership, switch_membership
from plana.notifications.program_updates import notify_join_request


def create_join_request(user: User, program_id: UUID, role: MemberRole) -> Membership:
    """Replace any pending request of `user`. Repeating a request does not notify the staff again."""
    if db.session.get(Program, program_id) is None:
        raise FieldError("programId", "We couldn’t find this program.")
    current = lock_current_membership(user, program_id)
    if current and current.status == MemberStatus.ACTIVE:
        raise ApiError(409, "already_member", "You’re already in a program. To move, ask the new one to invite you.")
    is_repeated = current and current.status == MemberStatus.PENDING and current.program_id == program_id
    membership = switch_membership(user, current, program_id, role)
    if not is_repeated:
        notify_join_request(membership, user)
    return membership


def cancel_join_request(user: User) -> None:
    current = lock_current_membership(user)
    if current is None or current.status != MemberStatus.PENDING:
        raise NotFoundError("Your request has already been answered or canceled.")
    discard_join_request(current)
