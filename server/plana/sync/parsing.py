"""Validation of pushed items. An item for a stored record is completed from that record first."""

from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field, TypeAdapter, ValidationError

from plana.core.errors import ApiError, FieldError, convert_validation_error
from plana.logbook.schemas import SyncItem
from plana.sync.collections.base import Collection, PushContext, RowValues
from plana.sync.edits import Edit, JsonFields, StoredVersion, keep_unchanged_fields

IDS_ADAPTER = TypeAdapter(list[Annotated[UUID | str | None, Field(union_mode="left_to_right")]])


@dataclass(slots=True)
class ParsedItem:
    item: SyncItem


@dataclass(slots=True)
class ParsedEdit(ParsedItem):
    """An item for a stored record of the caller."""

    pushed_fields: JsonFields
    edit: Edit
    stored: StoredVersion


@dataclass(slots=True)
class ParsedDeletion:
    """A tombstone whose content is not validated."""

    pushed_fields: JsonFields
    edit: Edit


def get_raw_id(raw_item: object) -> str | None:
    raw_id = raw_item.get("id") if isinstance(raw_item, dict) else None
    return raw_id if isinstance(raw_id, str) and raw_id.isascii() else None


def parse_ids(raw_ids: list[str | None]) -> list[UUID | None]:
    return [value if isinstance(value, UUID) else None for value in IDS_ADAPTER.validate_python(raw_ids)]


def parse_deletion(raw_item: Any) -> ParsedDeletion | None:
    try:
        edit = Edit.model_validate(raw_item)
    except ValidationError:
        return None
    return ParsedDeletion(raw_item, edit) if edit.deleted_at else None


def parse_item(
    collection_class: type[Collection[Any]], context: PushContext, raw_item: object, stored: RowValues | None
) -> ParsedItem:
    if not isinstance(raw_item, dict):
        raise FieldError(None, "Each item must be a JSON object")
    try:
        if stored is None or stored[collection_class.model.owner_column] != context.user_id:
            return ParsedItem(collection_class.item_schema.model_validate(raw_item))
        edit = Edit.model_validate(raw_item)
        stored_fields = collection_class.dump_item_fields(stored)
        # After a restore, the stored record can lack changes that the device has already uploaded.
        pushed_fields = raw_item if context.is_epoch_stale else keep_unchanged_fields(edit, raw_item, stored_fields)
        fields = collection_class.fill_omitted_fields(pushed_fields, stored_fields)
        version = StoredVersion(stored_fields, stored["field_changed_at"] or {}, stored["synced_at"])
        return ParsedEdit(collection_class.item_schema.model_validate(fields, context=stored), raw_item, edit, version)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def iterate_valid_items(
    collection_class: type[Collection[Any]],
    context: PushContext,
    raw_items: list[Any],
    stored_versions: list[RowValues | None],
) -> Iterator[SyncItem]:
    for raw_item, stored in zip(raw_items, stored_versions, strict=True):
        with suppress(ApiError):
            yield parse_item(collection_class, context, raw_item, stored).item
