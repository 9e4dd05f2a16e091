"""Sync rules of conflicts. A device creates one when it adopts a later version over its own unsynced change."""

from typing import Any

from pydantic import TypeAdapter, ValidationError

from plana.core.errors import FieldError
from plana.logbook.activities.schemas import ActivityItem
from plana.logbook.cases.schemas import CaseItem
from plana.logbook.conflicts.models import Conflict, EditableCollection
from plana.logbook.conflicts.schemas import ConflictItem, ConflictRecord
from plana.logbook.procedures.schemas import ProcedureItem
from plana.logbook.schemas import SyncItem
from plana.sync.collections.base import Collection, RowValues
from plana.sync.limits import RecordLimit


def build_field_adapters(schema: type[SyncItem]) -> dict[str | None, TypeAdapter[Any]]:
    return {field.alias: TypeAdapter(field.rebuild_annotation()) for field in schema.model_fields.values()}


FIELD_ADAPTERS = {
    EditableCollection.CASES: build_field_adapters(CaseItem),
    EditableCollection.ACTIVITIES: build_field_adapters(ActivityItem),
    EditableCollection.PROCEDURES: build_field_adapters(ProcedureItem),
}


def check_lost_values(item: ConflictItem) -> None:
    """Refuse a value that the record itself could not hold."""
    try:
        for field, value in item.lost_values.items():
            FIELD_ADAPTERS[item.collection][field].validate_python(value)
    except (KeyError, ValidationError) as error:
        raise FieldError("lostValues", "This replaced value can’t be kept.") from error


class ConflictCollection(Collection[ConflictItem]):
    name = "conflicts"
    model = Conflict
    item_schema = ConflictItem
    record_schema = ConflictRecord
    record_limit = RecordLimit(100_000, "replaced edits")

    def resolve_columns(self, item: ConflictItem, stored: RowValues | None) -> RowValues:
        if item.deleted_at:
            return {"lost_values": {}}
        check_lost_values(item)
        return {}
