from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.deidentification import Deidentified
from plana.core.schemas import Text
from plana.logbook.procedures.models import ProcedureCategory
from plana.logbook.schemas import SyncItem


class ProcedureItem(SyncItem):
    name: Annotated[Text, Field(min_length=1, max_length=80), Deidentified]
    category: ProcedureCategory


class ProcedureRecord(ProcedureItem):
    name: str
    requirement_keys: list[str]
    custom: bool
    owner_id: UUID


class FavoriteItem(SyncItem):
    procedure_id: UUID


class FavoriteRecord(FavoriteItem):
    user_id: UUID
