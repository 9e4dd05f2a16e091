"""Replay of the events that reduce a member's access. Each function ignores a subject that the backup lacks."""

from plana.core.database import db
from plana.core.dates import get_local_date
from plana.core.events.storage import LoggedEvent
from plana.directory.faculty import NameVariation
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.enrollment.members.roles import end_role, remove_member
from plana.feedback.attendings.linking import unlink_name
from plana.feedback.attendings.service import delete_attending
from plana.feedback.routing import override_attending
from plana.logbook.cases.models import Case
from plana.logbook.clock import lock_program


def find_active_member(event: LoggedEvent) -> Membership | None:
    member = db.session.get(Membership, event.subject_id)
    return member if member and member.status == MemberStatus.ACTIVE else None


def replay_removal(event: LoggedEvent) -> None:
    member = find_active_member(event)
    if member is None:
        return
    if member.user_id is None:
        delete_attending(member)
        return
    lock_program(member.program_id)
    remove_member(member)
    if member.role == MemberRole.FELLOW:
        member.fellowship_exit_date = get_local_date(event.recorded_at, member.program.time_zone)


def replay_role_change(event: LoggedEvent, role: MemberRole) -> None:
    """Demote a director to `role`. Any other change would also grant new access, so that member is removed instead."""
    member = find_active_member(event)
    if member is None or member.role == role:
        return
    if member.role == MemberRole.DIRECTOR and role != MemberRole.FELLOW:
        lock_program(member.program_id)
        end_role(member, role)
        member.role = role
    else:
        replay_removal(event)


def replay_unlinking(event: LoggedEvent) -> None:
    if variation := db.session.get(NameVariation, event.subject_id):
        unlink_name(variation.program_id, variation.id)


def replay_reassignment(event: LoggedEvent) -> None:
    """Detach the case from its attending. The director routes its open request again."""
    case = db.session.get(Case, event.subject_id)
    if case and case.attending_member_id:
        override_attending(lock_program(case.program_id), case.id, member_id=None)
