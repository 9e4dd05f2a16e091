"""The lock that every staff write to a program takes."""

from plana.auth.access import enforce_access_rule, find_write_rule
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.database import db
from plana.core.errors import ForbiddenError
from plana.logbook.clock import lock_program

# These permissions allow no change to the caller's program. Sync and the admin's routes choose their own lock.
UNLOCKED_PERMISSIONS = {Permission.SYNC_OWN_LOG, Permission.PLAY_GAMES, Permission.ADMINISTER_APP}


def authorize_write_under_lock() -> None:
    """Before a view that writes by virtue of a role, take the program lock and authorize the caller again.

    The caller can be removed or given another role while waiting for the lock. Role changes need the same lock, so a
    caller who passes keeps their permissions until commit. That is why two directors cannot demote each other.
    """
    rule = find_write_rule()
    if rule is None or rule.permission is None or rule.permission in UNLOCKED_PERMISSIONS:
        return
    program_id = get_caller().program.id
    lock_program(program_id)
    db.session.expire_all()
    enforce_access_rule()
    if get_caller().program.id != program_id:
        raise ForbiddenError()
