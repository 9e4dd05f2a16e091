from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.enrollment.locations.schemas import (
    LocationBatchBody,
    LocationChangeBody,
    LocationList,
    LocationPath,
    NewLocationBody,
)
from plana.enrollment.locations.service import (
    change_location,
    create_location,
    create_missing_locations,
    load_locations,
)
from plana.logbook.catalog.schemas import CatalogLocation

blueprint = create_blueprint("locations")


@blueprint.get("/program/locations", responses={200: LocationList})
@require_permission(Permission.MANAGE_PROGRAM)
def list_locations() -> LocationList:
    """List the program's locations, archived ones included."""
    return LocationList(items=load_locations(get_caller().program.id))


@blueprint.post("/program/locations", responses={200: CatalogLocation})
@require_permission(Permission.MANAGE_PROGRAM)
def add_location(body: NewLocationBody) -> CatalogLocation:
    """Add a location. Names are unique within a program, ignoring case."""
    program = get_caller().program
    return CatalogLocation.model_validate(create_location(program.id, body.name))


@blueprint.post("/program/location-batches", responses={200: LocationList})
@require_permission(Permission.MANAGE_PROGRAM)
def add_locations(body: LocationBatchBody) -> LocationList:
    """Add and return the locations that the program does not have yet."""
    return LocationList(items=create_missing_locations(get_caller().program.id, body.names))


@blueprint.patch("/program/locations/<locationId>", responses={200: CatalogLocation})
@require_permission(Permission.MANAGE_PROGRAM)
def update_location(path: LocationPath, body: LocationChangeBody) -> CatalogLocation:
    """Rename, archive or restore a location. Sync still accepts an archived one."""
    program = get_caller().program
    return CatalogLocation.model_validate(change_location(program.id, path.location_id, body))
