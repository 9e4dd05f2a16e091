from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.enrollment.faculty.confirmation import confirm_as_listed, confirm_with_corrections
from plana.enrollment.faculty.listing import load_claimable_attendings
from plana.enrollment.faculty.renaming import correct_name
from plana.enrollment.faculty.schemas import (
    BatchConfirmationBody,
    ClaimableAttendingList,
    FacultyConfirmationBody,
    FacultyName,
    NameCorrectionBody,
)
from plana.enrollment.stale_forms import check_unchanged
from plana.feedback.attendings.linking import load_faculty_member
from plana.feedback.attendings.schemas import AttendingPath

blueprint = create_blueprint("faculty")


@blueprint.get("/program/claimable-attendings", responses={200: ClaimableAttendingList})
@require_permission(Permission.MANAGE_PROGRAM)
def list_claimable_attendings() -> ClaimableAttendingList:
    """List the attendings whom a new faculty member could be, or be mistaken for."""
    return load_claimable_attendings(get_caller().program.id)


@blueprint.post("/attendings/<id>/confirmation", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def confirm_faculty_admission(path: AttendingPath, body: FacultyConfirmationBody) -> None:
    """Confirm a faculty member whom a coordinator admitted, invited or renamed."""
    confirm_with_corrections(get_caller().program.id, path.id, body)


@blueprint.post("/faculty-confirmations", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def confirm_faculty_admissions(body: BatchConfirmationBody) -> None:
    """Confirm `admissions` of GET /attendings as they were listed, all or none."""
    confirm_as_listed(get_caller().program.id, body.items)


@blueprint.put("/attendings/<id>/name", responses={200: FacultyName})
@require_permission(Permission.MANAGE_PROGRAM)
def correct_faculty_name(path: AttendingPath, body: NameCorrectionBody) -> FacultyName:
    """Correct a faculty name, the caller's own included, and return the name in effect.

    A coordinator's correction waits for the director if it would link a new name.
    """
    caller = get_caller()
    attending = load_faculty_member(caller.program.id, path.id)
    check_unchanged(body, FacultyName(full_name=attending.faculty_name))
    correct_name(attending, body.full_name, is_confirmed=Permission.LINK_ATTENDINGS in caller.permissions)
    return FacultyName(full_name=attending.faculty_name)
