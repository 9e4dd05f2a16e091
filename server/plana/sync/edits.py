"""How a pushed version combines with the stored one. Both are JSON data with camelCase field names."""

from datetime import datetime
from typing import Any

from pydantic import Field

from plana.core.schemas import Timestamp
from plana.logbook.schemas import SyncItem

JsonFields = dict[str, Any]

# Every accepted version replaces these, so a later edit undoes an earlier deletion.
VERSION_FIELDS = ("id", "updatedAt", "deletedAt")


class Edit(SyncItem):
    """What the device changed in a record that the server may already have."""

    changed_fields: list[str] | None = Field(
        None, description="The only fields that replace stored values. Without it, every supplied field does."
    )
    prior_values: dict[str, list[Any]] | None = Field(
        None,
        description="For each changed field, the values that the user replaced. Replacing any other stored value "
        "creates a conflict. Without it, the item creates no conflict.",
    )
    pull_cursor: Timestamp | None = Field(
        None, description="The cursor up to which this version includes the server's changes."
    )


def keep_unchanged_fields(edit: Edit, pushed: JsonFields, stored: JsonFields) -> JsonFields:
    """Return `pushed`, with the `stored` value in each field that `edit` did not change."""
    if edit.changed_fields is None:
        return pushed
    replaced_fields = {*VERSION_FIELDS, *edit.changed_fields}
    return {field: value if field in replaced_fields else stored.get(field) for field, value in pushed.items()}


def find_lost_values(edit: Edit, stored: JsonFields, merged: JsonFields, synced_at: datetime) -> JsonFields:
    """Return the values of `stored`, written at `synced_at`, that `merged` replaces without the user's knowledge."""
    prior_values = edit.prior_values
    if prior_values is None:
        return {}
    was_pulled = edit.pull_cursor is not None and synced_at <= edit.pull_cursor

    def is_known(field: str) -> bool:
        return stored[field] in prior_values[field] if field in prior_values else was_pulled

    lost_values = {
        field: value
        for field, value in stored.items()
        if field not in VERSION_FIELDS and value != merged[field] and not is_known(field)
    }
    if stored["deletedAt"] and not merged["deletedAt"] and stored["deletedAt"] not in prior_values.get("deletedAt", []):
        lost_values["deletedAt"] = stored["deletedAt"]
    return lost_values
