"""The decision about each valid item of a push, and the set-based write of the accepted ones."""

from enum import Enum, auto
from typing import Any
from uuid import UUID, uuid4

from plana.core.errors import ForbiddenError
from plana.logbook.conflicts.models import Conflict, EditableCollection
from plana.sync.collections.base import Collection, RowValues
from plana.sync.edits import Edit, find_lost_values
from plana.sync.parsing import ParsedItem
from plana.sync.upsert import upsert_rows


class MergeOutcome(Enum):
    CREATED = auto()
    UPDATED = auto()
    # The stored version has an equal or later `updated_at`.
    SUPERSEDED = auto()


class BatchWriter:
    """Merges one collection's items with its `stored_rows`, then writes the changed rows together."""

    def __init__(self, collection: Collection[Any], stored_rows: dict[UUID, RowValues]) -> None:
        self.collection = collection
        self.stored_rows = stored_rows
        self.changed_rows: dict[UUID, RowValues] = {}
        self.conflict_rows: list[RowValues] = []

    def merge_item(self, parsed: ParsedItem) -> tuple[MergeOutcome, RowValues]:
        """Return the outcome and the row to keep. Raise ApiError to refuse the item."""
        item = parsed.item
        user_id = self.collection.context.user_id
        owner_column = self.collection.model.owner_column
        current = self.changed_rows.get(item.id) or self.stored_rows.get(item.id)
        if current and current[owner_column] != user_id:
            raise ForbiddenError("This record belongs to someone else.")
        if current and current["updated_at"] >= item.updated_at:
            return MergeOutcome.SUPERSEDED, current
        row = {**vars(item), owner_column: user_id, **self.collection.resolve_columns(item, current)}
        self.changed_rows[item.id] = row
        if parsed.edit and self.collection.name in list(EditableCollection):
            self.record_conflict(parsed.edit, row)
        return MergeOutcome.UPDATED if current else MergeOutcome.CREATED, row

    def record_conflict(self, edit: Edit, row: RowValues) -> None:
        stored = self.stored_rows[edit.id]
        stored_fields, merged_fields = map(self.collection.dump_item_fields, (stored, row))
        if lost_values := find_lost_values(edit, stored_fields, merged_fields, stored["synced_at"]):
            conflict_row = {
                "id": uuid4(),
                "user_id": self.collection.context.user_id,
                "collection": self.collection.name,
                "record_id": edit.id,
                "lost_values": lost_values,
                "updated_at": edit.updated_at,
            }
            self.conflict_rows.append(conflict_row)

    def write_rows(self) -> None:
        clock = self.collection.context.clock
        if rows := list(self.changed_rows.values()):
            upsert_rows(clock, self.collection.model, rows)
            self.collection.handle_written_rows(rows)
        if self.conflict_rows:
            upsert_rows(clock, Conflict, self.conflict_rows)
