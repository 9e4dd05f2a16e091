from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.directory.program_creation import create_program
from plana.enrollment.admin_programs.director_invitations import invite_director, revoke_director_invitation
from plana.enrollment.admin_programs.schemas import (
    AdminProgramList,
    DirectorInvitationBody,
    NewProgramBody,
    ProgramPath,
)
from plana.enrollment.admin_programs.service import get_program, load_programs
from plana.enrollment.programs.schemas import ProgramReference
from plana.enrollment.programs.search import check_program_name

blueprint = create_blueprint("admin_programs")


@blueprint.get("/admin/programs", responses={200: AdminProgramList})
@require_permission(Permission.ADMINISTER_APP)
def list_programs() -> AdminProgramList:
    """List all programs with their directors."""
    return AdminProgramList(items=load_programs())


@blueprint.post("/admin/programs", responses={200: ProgramReference})
@require_permission(Permission.ADMINISTER_APP)
def add_program(body: NewProgramBody) -> ProgramReference:
    """Create a program with its starter data, and invite its director."""
    check_program_name(body.name)
    program = create_program(body.name, body.time_zone)
    invite_director(program, body, get_caller().user)
    return ProgramReference.model_validate(program)


@blueprint.post("/admin/programs/<programId>/director-invitation", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def replace_director_invitation(path: ProgramPath, body: DirectorInvitationBody) -> None:
    """Invite a director to a program that needs one. This resends, corrects an address or names a successor."""
    invite_director(get_program(path.program_id), body, get_caller().user)


@blueprint.delete("/admin/programs/<programId>/director-invitation", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def delete_director_invitation(path: ProgramPath) -> None:
    """Revoke the admin's open invitation to a program."""
    revoke_director_invitation(get_program(path.program_id))
