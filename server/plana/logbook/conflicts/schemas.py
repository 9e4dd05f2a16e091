from typing import Any
from uuid import UUID

from pydantic import Field

from plana.logbook.conflicts.models import EditableCollection
from plana.logbook.schemas import SyncItem


class ConflictItem(SyncItem):
    collection: EditableCollection
    record_id: UUID
    lost_values: dict[str, Any] = Field(description="The replaced values, by field name of the record.")


class ConflictRecord(ConflictItem):
    user_id: UUID
