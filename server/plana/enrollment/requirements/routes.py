from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.enrollment.requirements.schemas import RequirementOptions, RequirementTargetsBody
from plana.enrollment.requirements.service import confirm_targets, load_requirement_options

blueprint = create_blueprint("requirements")


@blueprint.get("/program/requirements", responses={200: RequirementOptions})
@require_permission(Permission.VIEW_PROGRAM)
def list_requirements() -> RequirementOptions:
    """List every requirement that the program can track."""
    return load_requirement_options(get_caller().program)


@blueprint.put("/program/requirements", responses={204: None})
@require_permission(Permission.EDIT_REQUIREMENTS)
def replace_requirements(body: RequirementTargetsBody) -> None:
    """Replace the program's targets, and mark them as confirmed."""
    caller = get_caller()
    confirm_targets(caller.program, body, caller.user)
