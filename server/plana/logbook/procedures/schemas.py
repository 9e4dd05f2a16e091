from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.schemas import Distinct, Schema
from plana.logbook.procedures.models import ProcedureCategory, ProcedureGroup
from plana.logbook.schemas import RequiredText, SyncItem

RequirementKey = Annotated[str, Field(pattern="^[a-z0-9_-]{1,64}$")]


class ProcedureItem(SyncItem):
    name: RequiredText
    category: ProcedureCategory
    group: ProcedureGroup | None = Field(None, description="Defaults to that of `category`.")
    requirement_keys: Annotated[list[RequirementKey], Field(max_length=64), Distinct] | None = Field(
        None, description="Defaults to those of `category`."
    )


class ProcedureRecord(ProcedureItem):
    name: str
    group: ProcedureGroup
    requirement_keys: list[str]
    custom: bool
    owner_id: UUID


class ProcedureView(Schema):
    name: str
    category: ProcedureCategory
    group: ProcedureGroup
    cpt_code: str | None


class FavoriteItem(SyncItem):
    procedure_id: UUID


class FavoriteRecord(FavoriteItem):
    user_id: UUID
