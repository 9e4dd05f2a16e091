"""POST /sync/push: validate each item, then write each collection with one statement."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from plana.core.database import match_any_id
from plana.core.errors import ApiError, FieldError, ForbiddenError, convert_validation_error
from plana.directory.fellowships import list_fellowships
from plana.logbook.clock import lock_program
from plana.logbook.schemas import SyncItem
from plana.sync.collections.base import Collection, PushContext, RowValues
from plana.sync.registry import COLLECTIONS
from plana.sync.schemas import PushBody, PushResult
from plana.sync.upsert import upsert_rows

MAX_PUSH_ITEMS = 500
CONTENT_REFUSAL_STATUSES = {HTTPStatus.UNPROCESSABLE_ENTITY, HTTPStatus.FAILED_DEPENDENCY}


def push_records(user_id: UUID, body: PushBody) -> list[PushResult]:
    item_count = sum(len(raw_items) for _, raw_items in body)
    if item_count > MAX_PUSH_ITEMS:
        raise ApiError(413, "too_many_items", f"The push has {item_count} items; the limit is {MAX_PUSH_ITEMS}")
    fellowships = list_fellowships(user_id)
    context = PushContext(user_id, fellowships, lock_program(fellowships[0].program_id))
    results = []
    for collection_class in COLLECTIONS:
        if raw_items := getattr(body, collection_class.name):
            results += push_collection(collection_class, context, raw_items)
    return results


def push_collection(
    collection_class: type[Collection[Any]], context: PushContext, raw_items: list[Any]
) -> list[PushResult]:
    """Return one result per item, in the order of `raw_items`."""
    results: dict[int, PushResult] = {}
    items: dict[int, SyncItem] = {}
    for index, raw_item in enumerate(raw_items):
        try:
            items[index] = parse_item(collection_class, raw_item)
        except ApiError as error:
            results[index] = build_refusal(get_raw_id(raw_item), error)
    collection = collection_class(context, list(items.values()))
    results.update(zip(items, write_items(collection), strict=True))
    # A user cannot correct a record that they have deleted, so invalid content never blocks a deletion.
    deletions = {
        index: deletion
        for index, result in results.items()
        if result.status in CONTENT_REFUSAL_STATUSES and (deletion := parse_deletion(raw_items[index]))
    }
    if deletions:
        results_by_id = delete_stored_records(collection_class, context, list(deletions.values()))
        results.update({index: results_by_id[deletion.id] for index, deletion in deletions.items()})
    return [results[index] for index in range(len(raw_items))]


def parse_item(collection_class: type[Collection[Any]], raw_item: object) -> SyncItem:
    if not isinstance(raw_item, dict):
        raise FieldError(None, "Each item must be a JSON object")
    try:
        return collection_class.item_schema.model_validate(raw_item)
    except ValidationError as error:
        raise convert_validation_error(error) from error


def parse_deletion(raw_item: object) -> SyncItem | None:
    """Return the id and timestamps of `raw_item` if it is a tombstone, whatever its other fields hold."""
    try:
        item = SyncItem.model_validate(raw_item)
    except ValidationError:
        return None
    return item if item.deleted_at else None


def delete_stored_records(
    collection_class: type[Collection[Any]], context: PushContext, deletions: list[SyncItem]
) -> dict[UUID, PushResult]:
    """Apply each of `deletions` to the stored content. A record that was never stored has nothing left to delete."""
    changes = {deletion.id: vars(deletion) for deletion in deletions}
    records = collection_class.load_records(context.user_id, match_any_id(collection_class.model.id, changes))
    tombstones = {record.id: record.model_copy(update=changes[record.id]) for record in records}
    results = {record_id: PushResult(id=str(record_id), status=200) for record_id in changes}
    results.update(zip(tombstones, write_items(collection_class(context, list(tombstones.values()))), strict=True))
    return results


def get_raw_id(raw_item: object) -> str | None:
    raw_id = raw_item.get("id") if isinstance(raw_item, dict) else None
    return raw_id if isinstance(raw_id, str) and raw_id.isascii() else None


def build_refusal(item_id: str | None, error: ApiError) -> PushResult:
    return PushResult(id=item_id, status=error.status, field=error.field, message=error.message)


def write_items(collection: Collection[Any]) -> list[PushResult]:
    item_ids = [item.id for item in collection.items]
    current_rows = {row["id"]: row for row in collection.load_rows(match_any_id(collection.model.id, item_ids))}
    changed_rows: dict[UUID, RowValues] = {}
    results = []
    for item in collection.items:
        stored = current_rows.get(item.id)
        try:
            row = merge_item(collection, item, stored)
        except ApiError as error:
            results.append(build_refusal(str(item.id), error))
            continue
        if row is not stored:
            current_rows[item.id] = changed_rows[item.id] = row
        returns_record = row is stored or collection.returns_accepted_records
        record = collection.record_schema.model_validate(row) if returns_record else None
        results.append(PushResult(id=str(item.id), status=200, record=record))
    if changed_rows:
        upsert_rows(collection.context.clock, collection.model, list(changed_rows.values()))
        collection.handle_written_rows(list(changed_rows.values()))
    return results


def merge_item(collection: Collection[Any], item: SyncItem, stored: RowValues | None) -> RowValues:
    """Return the row to keep: a new one if `item` has the later `updated_at`, otherwise `stored` itself."""
    user_id = collection.context.user_id
    owner_column = collection.model.owner_column
    if stored and stored[owner_column] != user_id:
        raise ForbiddenError("This record belongs to someone else.")
    if stored and stored["updated_at"] >= item.updated_at:
        return stored
    return {**vars(item), owner_column: user_id, **collection.resolve_columns(item, stored)}
