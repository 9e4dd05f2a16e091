from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.feedback.attendings.directory import load_directory
from plana.feedback.attendings.linking import link_name, unlink_name
from plana.feedback.attendings.schemas import (
    AccountlessAttendingBody,
    AttendingDirectory,
    AttendingPath,
    SupervisedCase,
    SupervisedCasePage,
    SupervisedCasePath,
    SupervisedCaseQuery,
    SupervisedFellowList,
    VariationBody,
    VariationPath,
)
from plana.feedback.attendings.service import add_accountless_attending, remove_accountless_attending
from plana.feedback.attendings.supervision import load_supervised_case, load_supervised_cases, load_supervised_fellows

blueprint = create_blueprint("attendings")


@blueprint.get("/attendings", responses={200: AttendingDirectory})
@require_permission(Permission.VIEW_PROGRAM)
def get_attending_directory() -> AttendingDirectory:
    """Return the typed names with the records that a link would move, the faculty, and the unconfirmed admissions."""
    return load_directory(get_caller().program.id)


@blueprint.post("/attendings", responses={204: None})
@require_permission(Permission.MANAGE_PROGRAM)
def create_accountless_attending(body: AccountlessAttendingBody) -> None:
    """Add an attending who has no account. Their full name becomes their first variation."""
    add_accountless_attending(get_caller().program.id, body.full_name)


@blueprint.delete("/attendings/<id>", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def delete_accountless_attending(path: AttendingPath) -> None:
    """Remove an attending who has no account, and unlink their names."""
    remove_accountless_attending(get_caller().program.id, path.id)


@blueprint.post("/attendings/<id>/variations", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def create_name_variation(path: AttendingPath, body: VariationBody) -> None:
    """Link a name to a faculty member, with its past cases and open requests."""
    link_name(get_caller().program.id, path.id, body.name)


@blueprint.delete("/name-variations/<id>", responses={204: None})
@require_permission(Permission.LINK_ATTENDINGS)
def delete_name_variation(path: VariationPath) -> None:
    """Unlink a name, which detaches its cases and returns its open requests to the director."""
    unlink_name(get_caller().program.id, path.id)


@blueprint.get("/supervised-cases", responses={200: SupervisedCasePage})
@require_permission(Permission.ANSWER_FEEDBACK)
def list_supervised_cases(query: SupervisedCaseQuery) -> SupervisedCasePage:
    """List the cases that are attached to the caller, latest first."""
    return load_supervised_cases(get_caller().active_membership.id, query)


@blueprint.get("/supervised-cases/<id>", responses={200: SupervisedCase})
@require_permission(Permission.ANSWER_FEEDBACK)
def get_supervised_case(path: SupervisedCasePath) -> SupervisedCase:
    """Return one case that is attached to the caller."""
    return load_supervised_case(get_caller().active_membership.id, path.id)


@blueprint.get("/supervised-fellows", responses={200: SupervisedFellowList})
@require_permission(Permission.ANSWER_FEEDBACK)
def list_supervised_fellows() -> SupervisedFellowList:
    """Count the caller's supervised cases by fellow."""
    return load_supervised_fellows(get_caller().active_membership.id)
