"""Changes of a user's current membership."""

from uuid import UUID

from sqlalchemy import select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ForbiddenError
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.users import User
from plana.logbook.clock import lock_program


def lock_current_membership(user: User, *other_program_ids: UUID) -> Membership | None:
    """Lock `user`, their current program and `other_program_ids`, and return their current membership."""
    db.session.refresh(user, with_for_update={"key_share": True})
    is_current = (Membership.user_id == user.id) & Membership.is_current
    for program_id in sorted(
        {*db.session.scalars(select(Membership.program_id).where(is_current)), *other_program_ids}
    ):
        lock_program(program_id)
    return db.session.scalar(select(Membership).where(is_current).execution_options(populate_existing=True))


def discard_join_request(membership: Membership) -> None:
    """Delete a pending `membership`. A former member's row is kept, because it holds their fellowship and links."""
    if membership.joined_at:
        membership.status = MemberStatus.REMOVED
        membership.role = membership.former_role or membership.role
    else:
        db.session.delete(membership)


def switch_membership(user: User, current: Membership | None, program_id: UUID, role: MemberRole) -> Membership:
    """Make the row of `user` in `program_id` their current one. Unless it is active, it becomes pending for `role`."""
    if user.is_admin:
        raise ForbiddenError("A Plana team account can’t join a program.")
    if current and current.program_id != program_id:
        current.is_current = False
        if current.status == MemberStatus.PENDING:
            discard_join_request(current)
    membership = db.session.scalar(select(Membership).filter_by(user_id=user.id, program_id=program_id))
    if membership is None:
        membership = Membership(user_id=user.id, program_id=program_id)
        db.session.add(membership)
    if membership.status != MemberStatus.ACTIVE:
        membership.role = role
        membership.status = MemberStatus.PENDING
        membership.requested_at = get_now()
    membership.is_current = True
    db.session.flush()
    return membership
