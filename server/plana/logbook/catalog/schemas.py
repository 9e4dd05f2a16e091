from uuid import UUID

from plana.core.schemas import Schema
from plana.directory.programs import RequirementBody, RequirementRole
from plana.logbook.procedures.schemas import ProcedureView


class CatalogProcedure(ProcedureView):
    id: UUID
    requirement_keys: list[str]
    custom: bool
    abbreviations: list[str]
    diagnoses: list[str]


class CatalogLocation(Schema):
    id: UUID
    program_id: UUID
    name: str
    archived: bool


class CatalogAttending(Schema):
    """`id` is the membership id, and `variations` are the normalized names that match it."""

    id: UUID
    program_id: UUID
    name: str
    is_active: bool
    variations: list[str]


class CatalogRequirement(Schema):
    program_id: UUID
    key: str
    body: RequirementBody
    label: str
    minimum: int
    role: RequirementRole


class Catalog(Schema):
    procedures: list[CatalogProcedure]
    locations: list[CatalogLocation]
    attendings: list[CatalogAttending]
    requirements: list[CatalogRequirement]
