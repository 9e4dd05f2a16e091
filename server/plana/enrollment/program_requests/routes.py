from datetime import timedelta

from plana.auth.access import require_permission, require_user
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.core.rate_limits.service import RateLimit, check_rate_limit
from plana.enrollment.admin_programs.schemas import NewProgramBody
from plana.enrollment.program_requests.models import ProgramRequest
from plana.enrollment.program_requests.schemas import OpenProgramRequestList, ProgramRequestPath
from plana.enrollment.program_requests.service import (
    approve_request,
    cancel_request,
    decline_request,
    list_requests,
    replace_request,
)

PROGRAM_REQUEST_LIMIT = RateLimit("program_request", max_attempts=10, window=timedelta(hours=1))

blueprint = create_blueprint("program_requests")


@blueprint.get("/program-requests", responses={200: OpenProgramRequestList})
@require_user
def list_own_program_requests() -> OpenProgramRequestList:
    """List the caller's open request, if they have one."""
    return list_requests(ProgramRequest.user_id == get_caller().user.id)


@blueprint.post("/program-requests", responses={204: None})
@require_user
def request_program(body: NewProgramBody) -> None:
    """Ask the app team to add a program. This replaces the caller's open request."""
    check_rate_limit(PROGRAM_REQUEST_LIMIT, get_caller().user.id)
    replace_request(get_caller().user, body)


@blueprint.delete("/program-requests", responses={204: None})
@require_user
def cancel_program_request() -> None:
    """Cancel the caller's open request."""
    cancel_request(get_caller().user)


@blueprint.get("/admin/program-requests", responses={200: OpenProgramRequestList})
@require_permission(Permission.ADMINISTER_APP)
def list_program_requests() -> OpenProgramRequestList:
    """List all open requests, oldest first."""
    return list_requests()


@blueprint.post("/admin/program-requests/<requestId>/approve", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def approve_program_request(path: ProgramRequestPath, body: NewProgramBody) -> None:
    """Create the program, invite its director and mail the requester. The details can differ from the request's."""
    approve_request(path.request_id, body, get_caller().user)


@blueprint.post("/admin/program-requests/<requestId>/decline", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def decline_program_request(path: ProgramRequestPath) -> None:
    """Delete the request and mail the requester."""
    decline_request(path.request_id)
