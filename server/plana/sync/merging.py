"""The decision about each valid item of a push, and the set-based write of the accepted ones."""

from typing import Any
from uuid import UUID, uuid4

from plana.core.errors import ForbiddenError
from plana.logbook.conflicts.models import Conflict, EditableCollection
from plana.sync.collections.base import Collection, RowValues
from plana.sync.collections.conflicts import ConflictCollection
from plana.sync.edits import JsonFields, build_field_changed_at, find_lost_values
from plana.sync.limits import RecordQuota
from plana.sync.parsing import ParsedEdit, ParsedItem
from plana.sync.upsert import MutableRow, insert_rows, upsert_rows


class BatchWriter:
    """Merges one collection's items with its `stored_rows`, then writes the changed rows together."""

    def __init__(self, collection: Collection[Any], stored_rows: dict[UUID, RowValues]) -> None:
        self.collection = collection
        self.user_id = collection.context.user_id
        self.owner_column = collection.model.owner_column
        self.stored_rows = stored_rows
        self.changed_rows: dict[UUID, MutableRow] = {}
        self.conflict_rows: list[MutableRow] = []
        self.quota = RecordQuota(collection.model, collection.record_limit, self.user_id)
        self.conflict_quota = RecordQuota(Conflict, ConflictCollection.record_limit, self.user_id)

    def merge_item(self, parsed: ParsedItem, stored: RowValues | None) -> tuple[RowValues, bool]:
        """Return the row to keep, and whether it supersedes the item. Raise ApiError to refuse the item."""
        item = parsed.item
        current = self.changed_rows.get(item.id) or stored
        if current and current[self.owner_column] != self.user_id:
            raise ForbiddenError("This record belongs to someone else.")
        if current and current["updated_at"] >= item.updated_at:
            return current, True
        row = {**vars(item), self.owner_column: self.user_id, **self.collection.resolve_columns(item, current)}
        if current is None:
            self.quota.reserve_row()
        elif isinstance(parsed, ParsedEdit) and self.collection.name in list(EditableCollection):
            merged_fields = self.collection.dump_item_fields(row)
            row["field_changed_at"] = build_field_changed_at(parsed.stored, merged_fields)
            self.record_conflict(parsed, merged_fields)
        self.changed_rows[item.id] = row
        return row, False

    def record_conflict(self, parsed: ParsedEdit, merged_fields: JsonFields) -> None:
        if lost_values := find_lost_values(parsed.edit, parsed.stored, parsed.pushed_fields, merged_fields):
            self.conflict_quota.reserve_row()
            conflict_row = {
                "id": uuid4(),
                "user_id": self.user_id,
                "collection": self.collection.name,
                "record_id": parsed.item.id,
                "lost_values": lost_values,
                "updated_at": parsed.item.updated_at,
            }
            self.conflict_rows.append(conflict_row)

    def write_rows(self) -> None:
        """If another program inserts one of the new ids concurrently, the push fails, and its retry is refused."""
        clock, model = self.collection.context.clock, self.collection.model
        new_rows = self.changed_rows.copy()
        edited_rows = [new_rows.pop(row_id) for row_id in self.stored_rows if row_id in new_rows]
        upsert_rows(clock, model, edited_rows)
        insert_rows(clock, model, list(new_rows.values()))
        self.collection.handle_written_rows(list(self.changed_rows.values()))
        insert_rows(clock, Conflict, self.conflict_rows)
