"""How a pushed version combines with the stored one. Both are JSON data with camelCase field names."""

from dataclasses import dataclass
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
    changed_at: dict[str, Timestamp] = Field(
        default_factory=dict, description="For each changed field, the `updatedAt` of the user's latest change to it."
    )
    pull_cursor: Timestamp | None = Field(
        None, description="The cursor up to which this version includes the server's changes."
    )


@dataclass(frozen=True)
class StoredVersion:
    fields: JsonFields
    # The columns of the same names in SyncedEntity.
    field_changed_at: dict[str, str]
    synced_at: datetime


def keep_unchanged_fields(edit: Edit, pushed: JsonFields, stored: JsonFields) -> JsonFields:
    """Return `pushed`, with the `stored` value in each field that `edit` did not change."""
    if edit.changed_fields is None:
        return pushed
    replaced_fields = {*VERSION_FIELDS, *edit.changed_fields}
    return {field: value if field in replaced_fields else stored.get(field) for field, value in pushed.items()}


def revert_changes(edit: Edit, pushed: JsonFields) -> JsonFields:
    """Return `pushed`, with the content that its record had before the device's unsynced edits."""
    prior_values = edit.prior_values or {}
    return pushed | {
        field: values[0] for field, values in prior_values.items() if values and field not in VERSION_FIELDS
    }


def list_differing_fields(stored: StoredVersion, fields: JsonFields) -> list[str]:
    """Compare the values that `fields` supplies, except VERSION_FIELDS."""
    return [
        name for name, value in stored.fields.items() if name not in VERSION_FIELDS and value != fields.get(name, value)
    ]


def list_later_fields(edit: Edit, stored: StoredVersion) -> list[str]:
    """Return the changed fields of `edit` that another device changed afterwards, possibly back to a prior value."""
    return [
        field
        for field, changed_at in edit.changed_at.items()
        if field in stored.field_changed_at and datetime.fromisoformat(stored.field_changed_at[field]) > changed_at
    ]


def build_field_changed_at(stored: StoredVersion, merged: JsonFields) -> dict[str, str]:
    updated_at: str = merged["updatedAt"]
    return stored.field_changed_at | dict.fromkeys(list_differing_fields(stored, merged), updated_at)


def find_lost_values(edit: Edit, stored: StoredVersion, pushed: JsonFields, merged: JsonFields) -> JsonFields:
    """Return the values of `stored` that `merged` replaces without the user's knowledge."""
    prior_values = edit.prior_values
    if prior_values is None:
        return {}
    was_pulled = edit.pull_cursor is not None and stored.synced_at <= edit.pull_cursor
    later_fields = list_later_fields(edit, stored)

    def is_known(field: str) -> bool:
        if field not in prior_values:
            return was_pulled
        return stored.fields[field] in prior_values[field] and field not in later_fields

    lost_fields = [field for field in list_differing_fields(stored, merged) if not is_known(field)]
    was_deleted, is_deleted = stored.fields["deletedAt"] is not None, merged["deletedAt"] is not None
    if was_deleted and not is_deleted and stored.fields["deletedAt"] not in prior_values.get("deletedAt", []):
        lost_fields.append("deletedAt")
    if is_deleted and not was_deleted:
        # The conflict holds the values that a deletion hides, because a restore can remove them from the tombstone.
        unseen_fields = [field for field in list_differing_fields(stored, pushed) if not is_known(field)]
        if unseen_fields:
            lost_fields += [*unseen_fields, "deletedAt"]
    return {field: stored.fields[field] for field in lost_fields}
