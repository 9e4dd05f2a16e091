from uuid import UUID

from pydantic import Field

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
    procedure_ids: list[UUID] = Field([], description="The procedures that credit a program's own requirement.")
    step_keys: list[str] = Field([], description="The steps that credit a program's own requirement.")


class Catalog(Schema):
    procedures: list[CatalogProcedure]
    locations: list[CatalogLocation]
    attendings: list[CatalogAttending]
    requirements: list[CatalogRequirement]
