from plana.auth.access import require_permission, require_user
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.enrollment.accounts.schemas import OwnProgram
from plana.enrollment.programs.schemas import (
    ProgramSearchQuery,
    ProgramSearchResults,
    ProgramSettingsBody,
    ProgramSetup,
    TimeZoneList,
    TimeZoneOption,
)
from plana.enrollment.programs.search import check_program_name, find_programs
from plana.enrollment.programs.setup import load_setup
from plana.enrollment.programs.time_zones import get_utc_offset_minutes, load_city_time_zones
from plana.enrollment.stale_forms import EditBody, check_unchanged

blueprint = create_blueprint("programs")


@blueprint.get("/programs", responses={200: ProgramSearchResults})
@require_user
def search_programs(query: ProgramSearchQuery) -> ProgramSearchResults:
    """Return the first 20 programs whose name contains every word of `search`."""
    return ProgramSearchResults(items=find_programs(query.search))


@blueprint.get("/program/settings", responses={200: OwnProgram})
@require_permission(Permission.MANAGE_PROGRAM)
def get_program_settings() -> OwnProgram:
    """Return the settings of the caller's program."""
    return OwnProgram.model_validate(get_caller().program)


@blueprint.patch("/program/settings", responses={200: OwnProgram})
@require_permission(Permission.MANAGE_PROGRAM)
def update_program_settings(body: ProgramSettingsBody) -> OwnProgram:
    """Change the name, time zone, reminder schedule, weekly summary or notification defaults."""
    program = get_caller().program
    check_unchanged(body, OwnProgram.model_validate(program))
    if body.name is not None:
        check_program_name(body.name, program.id)
    for column_name, value in body:
        if value is not None and column_name not in EditBody.model_fields:
            setattr(program, column_name, value)
    return OwnProgram.model_validate(program)


@blueprint.get("/program/setup", responses={200: ProgramSetup})
@require_permission(Permission.MANAGE_PROGRAM)
def get_program_setup() -> ProgramSetup:
    """Return which steps of the setup checklist are done."""
    return load_setup(get_caller().program.id)


@blueprint.get("/time-zones", responses={200: TimeZoneList})
@require_user
def list_time_zones() -> TimeZoneList:
    """List the time zones with their current UTC offsets."""
    return TimeZoneList(
        items=[
            TimeZoneOption(name=zone.key, utc_offset_minutes=get_utc_offset_minutes(zone))
            for zone in load_city_time_zones()
        ]
    )
