from uuid import UUID

from pydantic import StrictBool

from plana.core.schemas import Schema, SingleLineName
from plana.logbook.catalog.schemas import CatalogLocation


class NewLocationBody(Schema):
    name: SingleLineName


class LocationChangeBody(Schema):
    """A field that is omitted or null keeps its value."""

    name: SingleLineName | None = None
    archived: StrictBool | None = None


class LocationPath(Schema):
    location_id: UUID


class LocationList(Schema):
    items: list[CatalogLocation]
