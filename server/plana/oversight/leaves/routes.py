from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.directory.memberships import Membership
from plana.oversight.leaves import service
from plana.oversight.leaves.schemas import LeaveDates, LeavePath
from plana.oversight.schemas import FellowPath

blueprint = create_blueprint("leaves")


def load_member(path: FellowPath) -> Membership:
    return service.load_fellow_membership(get_caller().program.id, path.fellow_id)


@blueprint.post("/oversight/fellows/<fellowId>/leaves", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def create_leave(path: FellowPath, body: LeaveDates) -> None:
    """Record a past, current or planned leave within the fellowship."""
    service.create_leave(load_member(path), body)


@blueprint.put("/oversight/fellows/<fellowId>/leaves/<leaveId>", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def update_leave(path: LeavePath, body: LeaveDates) -> None:
    """Change the dates of a leave."""
    service.update_leave(load_member(path), path.leave_id, body)


@blueprint.delete("/oversight/fellows/<fellowId>/leaves/<leaveId>", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def delete_leave(path: LeavePath) -> None:
    """Remove a leave. Removing it again changes nothing."""
    service.delete_leave(load_member(path), path.leave_id)
