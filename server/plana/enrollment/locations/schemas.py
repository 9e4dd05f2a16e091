from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from plana.core.schemas import Schema, SingleLineName
from plana.enrollment.stale_forms import EditBody
from plana.logbook.catalog.schemas import CatalogLocation

# Every device downloads all locations with its catalog.
MAX_LOCATIONS = 200


class NewLocationBody(Schema):
    name: SingleLineName


class LocationBatchBody(Schema):
    names: Annotated[list[SingleLineName], Field(min_length=1, max_length=MAX_LOCATIONS)]


class LocationChangeBody(EditBody):
    """A field that is omitted or null keeps its value."""

    name: SingleLineName | None = None
    archived: StrictBool | None = None


class LocationPath(Schema):
    location_id: UUID


class LocationList(Schema):
    items: list[CatalogLocation]
