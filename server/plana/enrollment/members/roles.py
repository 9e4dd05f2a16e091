"""Admission, role changes and removal. Callers hold the program lock and have checked permissions."""

from sqlalchemy import select

from plana.core.dates import get_now, get_today
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.directory.invitations import Invitation
from plana.directory.memberships import FACULTY_ROLES, MemberRole, Membership, MemberStatus
from plana.directory.users import User
from plana.enrollment.members.schemas import RoleAssignment
from plana.enrollment.revocation import revoke_invitations
from plana.feedback.attendings.service import admit_faculty, release_faculty
from plana.notifications.preferences import reopen_offer

# By the next role. A promotion to director has no event, because a restore repeats only losses of access.
ROLE_END_EVENT_KINDS = {
    None: EventKind.MEMBER_REMOVED,
    MemberRole.FELLOW: EventKind.ROLE_CHANGED_TO_FELLOW,
    MemberRole.ATTENDING: EventKind.ROLE_CHANGED_TO_ATTENDING,
    MemberRole.COORDINATOR: EventKind.ROLE_CHANGED_TO_COORDINATOR,
}


def end_role(member: Membership, next_role: MemberRole | None) -> None:
    """Withdraw what the current role of `member` grants and `next_role` does not. None means removal."""
    reopen_offer(member)
    if member.role == MemberRole.FELLOW:
        member.fellowship_exit_date = get_today(member.program.time_zone)
    if member.role in FACULTY_ROLES and next_role not in FACULTY_ROLES:
        release_faculty(member)
    if next_role != MemberRole.DIRECTOR:
        record_event(ROLE_END_EVENT_KINDS[next_role], member.id)
        # An invitation to a second address of their own would give them back the access that they are losing.
        revoke_invitations(
            member.program_id, Invitation.inviter_id == member.user_id, Invitation.role != MemberRole.FELLOW
        )


def revoke_received_invitations(member: Membership) -> None:
    """A leftover code would let `member` back in after a removal."""
    email = select(User.email).where(User.id == member.user_id).scalar_subquery()
    revoke_invitations(member.program_id, (Invitation.email == email) | (Invitation.claimed_member_id == member.id))


def assign_role(member: Membership, assignment: RoleAssignment | Invitation, is_confirmed: bool) -> None:
    """Admit a pending `member` or update an active one. Unless `is_confirmed`, new faculty wait for the director."""
    was_faculty = member.is_active_faculty
    is_admission = member.status != MemberStatus.ACTIVE
    if is_admission:
        member.status = MemberStatus.ACTIVE
        member.joined_at = get_now()
    elif member.role != assignment.role:
        end_role(member, assignment.role)
    member.role = assignment.role
    if assignment.role == MemberRole.FELLOW:
        member.fellowship_start = assignment.fellowship_start
        member.fellowship_end = assignment.fellowship_end
        member.fellowship_exit_date = None
    if assignment.faculty_name and (is_confirmed or not was_faculty):
        admit_faculty(member, assignment.faculty_name, is_confirmed, assignment.claimed_member_id)
    if is_admission:
        # After the claim, because a revocation deletes an invited attending whom nobody claims.
        revoke_received_invitations(member)


def remove_member(member: Membership) -> None:
    end_role(member, next_role=None)
    member.status = MemberStatus.REMOVED
    member.former_role = member.role
    revoke_received_invitations(member)
