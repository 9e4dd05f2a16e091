"""Changes of locations. Callers hold the program lock. Cases reference locations, so none is ever deleted."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from plana.core.database import db
from plana.core.errors import ApiError, FieldError, NotFoundError
from plana.directory.programs import Location
from plana.enrollment.locations.schemas import MAX_LOCATIONS, LocationChangeBody
from plana.enrollment.stale_forms import check_unchanged
from plana.logbook.catalog.schemas import CatalogLocation


def load_locations(program_id: UUID) -> Sequence[Location]:
    return db.session.scalars(
        select(Location).filter_by(program_id=program_id).order_by(func.lower(Location.name))
    ).all()


def check_location_name(name: str, other_locations: Sequence[Location]) -> None:
    for location in other_locations:
        if location.name.casefold() == name.casefold():
            advice = " Restore it from Archived." if location.archived else ""
            raise FieldError("name", f"You already have a location with this name.{advice}")


def create_missing_locations(program_id: UUID, names: list[str]) -> list[Location]:
    """Create each of `names` that the program does not have yet, ignoring case."""
    locations = load_locations(program_id)
    known_names = {location.name.casefold() for location in locations}
    new_names = {name.casefold(): name for name in names if name.casefold() not in known_names}
    if len(locations) + len(new_names) > MAX_LOCATIONS:
        raise ApiError(409, "too_many_locations", f"A program can have up to {MAX_LOCATIONS} locations.")
    new_locations = [Location(program_id=program_id, name=name) for name in new_names.values()]
    db.session.add_all(new_locations)
    db.session.flush()
    return new_locations


def create_location(program_id: UUID, name: str) -> Location:
    check_location_name(name, load_locations(program_id))
    [location] = create_missing_locations(program_id, [name])
    return location


def change_location(program_id: UUID, location_id: UUID, changes: LocationChangeBody) -> Location:
    locations = {location.id: location for location in load_locations(program_id)}
    location = locations.pop(location_id, None)
    if location is None:
        raise NotFoundError("This location isn’t in your program.")
    check_unchanged(changes, CatalogLocation.model_validate(location))
    other_locations = list(locations.values())
    if changes.name is not None:
        check_location_name(changes.name, other_locations)
        location.name = changes.name
    if changes.archived and all(other.archived for other in other_locations):
        raise ApiError(409, "last_location", "Fellows need a location to log a case. Add another one first.")
    if changes.archived is not None:
        location.archived = changes.archived
    return location
