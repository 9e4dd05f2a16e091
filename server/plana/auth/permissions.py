"""The permission table. GET /me returns the caller's permissions, so the app holds no copy of it."""

from enum import StrEnum

from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.users import User


class Permission(StrEnum):
    SYNC_OWN_LOG = "sync_own_log"
    LOG_CASES = "log_cases"
    ANSWER_FEEDBACK = "answer_feedback"
    VIEW_PROGRAM = "view_program"
    MANAGE_PROGRAM = "manage_program"
    REVIEW_FEEDBACK = "review_feedback"
    TOGGLE_FEEDBACK = "toggle_feedback"
    LINK_ATTENDINGS = "link_attendings"
    EDIT_REQUIREMENTS = "edit_requirements"
    MANAGE_DIRECTORS = "manage_directors"
    SIGN_LOGS = "sign_logs"
    PLAY_GAMES = "play_games"
    ADMINISTER_APP = "administer_app"


ROLE_PERMISSIONS = {
    MemberRole.FELLOW: {Permission.PLAY_GAMES, Permission.LOG_CASES},
    MemberRole.ATTENDING: {Permission.PLAY_GAMES, Permission.ANSWER_FEEDBACK},
    MemberRole.COORDINATOR: {Permission.PLAY_GAMES, Permission.VIEW_PROGRAM, Permission.MANAGE_PROGRAM},
    MemberRole.DIRECTOR: {
        Permission.PLAY_GAMES,
        Permission.ANSWER_FEEDBACK,
        Permission.VIEW_PROGRAM,
        Permission.MANAGE_PROGRAM,
        Permission.REVIEW_FEEDBACK,
        Permission.TOGGLE_FEEDBACK,
        Permission.LINK_ATTENDINGS,
        Permission.EDIT_REQUIREMENTS,
        Permission.MANAGE_DIRECTORS,
        Permission.SIGN_LOGS,
    },
}


def get_permissions(user: User, membership: Membership | None, has_fellowship: bool) -> set[Permission]:
    """`has_fellowship` is true for anyone who is or was a fellow, in any program."""
    permissions: set[Permission] = set()
    if membership and membership.status == MemberStatus.ACTIVE:
        permissions |= ROLE_PERMISSIONS[membership.role]
    if has_fellowship:
        permissions.add(Permission.SYNC_OWN_LOG)
    if user.is_admin:
        permissions.add(Permission.ADMINISTER_APP)
    return permissions
