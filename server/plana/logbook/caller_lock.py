"""The lock that every staff write to a program takes."""

from plana.auth.caller import Caller
from plana.core.database import db
from plana.core.errors import ForbiddenError
from plana.directory.programs import Program
from plana.logbook.clock import lock_program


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
