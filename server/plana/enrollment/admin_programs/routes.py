from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.core.database import db
from plana.enrollment.admin_programs.director_invitations import invite_director, revoke_director_invitation
from plana.enrollment.admin_programs.lifecycle import create_program_with_director, delete_unused_program
from plana.enrollment.admin_programs.schemas import (
    AdminProgramList,
    DirectorInvitationBody,
    NewProgramBody,
    ProgramNameBody,
    ProgramPath,
)
from plana.enrollment.admin_programs.service import load_program, load_programs
from plana.enrollment.programs.schemas import ProgramReference
from plana.enrollment.programs.search import check_program_name
from plana.enrollment.stale_forms import check_unchanged
from plana.logbook.clock import lock_program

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
    return ProgramReference.model_validate(create_program_with_director(body, get_caller().user))


@blueprint.patch("/admin/programs/<programId>", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def rename_program(path: ProgramPath, body: ProgramNameBody) -> None:
    """Change a program's name."""
    program = load_program(path.program_id)
    lock_program(program.id)
    db.session.refresh(program)
    check_unchanged(body, ProgramReference.model_validate(program))
    check_program_name(body.name, program.id)
    program.name = body.name


@blueprint.delete("/admin/programs/<programId>", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def delete_program(path: ProgramPath) -> None:
    """Delete a program that has never had a member."""
    delete_unused_program(load_program(path.program_id))


@blueprint.post("/admin/programs/<programId>/director-invitation", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def replace_director_invitation(path: ProgramPath, body: DirectorInvitationBody) -> None:
    """Invite a director to a program that needs one. This resends, corrects an address or names a successor."""
    invite_director(load_program(path.program_id), body, get_caller().user)


@blueprint.delete("/admin/programs/<programId>/director-invitation", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def delete_director_invitation(path: ProgramPath) -> None:
    """Revoke the admin's open invitation to a program."""
    revoke_director_invitation(load_program(path.program_id))
