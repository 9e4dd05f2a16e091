"""Program-update notifications."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from plana.auth.permissions import ROLE_PERMISSIONS, Permission
from plana.core.database import db
from plana.core.dates import get_today
from plana.directory.admissions import list_admissions
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.notifications.models import NotificationType
from plana.notifications.service import NotificationContent, notify_users

ROLE_PHRASES = {
    MemberRole.FELLOW: "a fellow",
    MemberRole.ATTENDING: "an attending",
    MemberRole.COORDINATOR: "a coordinator",
    MemberRole.DIRECTOR: "a program director",
}
HOME_SCREEN_PATHS = {
    MemberRole.FELLOW: "dashboard",
    MemberRole.ATTENDING: "inbox",
    MemberRole.COORDINATOR: "today",
    MemberRole.DIRECTOR: "today",
}
IS_STAFF = Membership.role.in_(
    [role for role, permissions in ROLE_PERMISSIONS.items() if Permission.MANAGE_PROGRAM in permissions]
)


def list_active_user_ids(program_id: UUID, condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Return the user ids of the active members of `program_id` who match `condition`."""
    return db.session.scalars(
        select(User.id)
        .join(Membership)
        .where(Membership.program_id == program_id, Membership.status == MemberStatus.ACTIVE, condition)
    ).all()


def notify_members(program_id: UUID, condition: ColumnElement[bool], content: NotificationContent) -> None:
    notify_users(list_active_user_ids(program_id, condition), NotificationType.PROGRAM_UPDATE, content)


def notify_current_fellows(program: Program, content: NotificationContent) -> None:
    is_fellow = (Membership.role == MemberRole.FELLOW) & (Membership.fellowship_end >= get_today(program.time_zone))
    notify_members(program.id, is_fellow, content)


def notify_join_request(membership: Membership, user: User) -> None:
    body = f"{user.display_name} asked to join as {ROLE_PHRASES[membership.role]}."
    content = NotificationContent("New join request", body, "program/requests", subject_user_id=user.id)
    notify_members(membership.program_id, IS_STAFF, content)


def notify_waiting_faculty(program_id: UUID) -> None:
    waiting_count = len(list_admissions(program_id))
    subject = "1 attending is" if waiting_count == 1 else f"{waiting_count} attendings are"
    content = NotificationContent("Confirm your attendings", f"{subject} waiting for your confirmation.", "attendings")
    notify_members(program_id, Membership.role == MemberRole.DIRECTOR, content)


def build_new_role_content(member: Membership, title: str) -> NotificationContent:
    body = f"You’re now {ROLE_PHRASES[member.role]} in {member.program.name}."
    return NotificationContent(title, body, HOME_SCREEN_PATHS[member.role])


def notify_role_change(member: Membership) -> None:
    notify_members(member.program_id, Membership.id == member.id, build_new_role_content(member, "Your role changed"))


def notify_requirements_change(program: Program, editor: User) -> None:
    """Notify the current fellows, and the staff other than `editor`."""
    title = "Requirements updated"
    body = f"{program.name} has updated its requirement targets."
    notify_current_fellows(program, NotificationContent(title, body, "stats"))
    is_other_staff = IS_STAFF & (Membership.user_id != editor.id)
    notify_members(program.id, is_other_staff, NotificationContent(title, body, "program/requirements"))
