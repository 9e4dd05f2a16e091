"""POST /sync/push: validate each item, then write the rows of each collection together."""

from dataclasses import replace
from http import HTTPStatus
from typing import Any
from uuid import UUID

from plana.auth.caller import Caller
from plana.core.errors import ApiError
from plana.directory.fellowships import list_fellowships
from plana.logbook.clock import lock_program
from plana.sync.collections.base import Collection, PushContext, RowValues
from plana.sync.edits import JsonFields, list_later_fields, revert_changes
from plana.sync.epoch import build_sync_epoch, is_epoch_stale
from plana.sync.merging import BatchWriter
from plana.sync.parsing import (
    ParsedDeletion,
    ParsedEdit,
    ParsedItem,
    get_raw_id,
    iterate_valid_items,
    parse_deletion,
    parse_ids,
    parse_item,
)
from plana.sync.registry import COLLECTIONS
from plana.sync.schemas import PushBody, PushResult, PushResults

MAX_PUSH_ITEMS = 500
CONTENT_REFUSAL_STATUSES = {HTTPStatus.UNPROCESSABLE_ENTITY, HTTPStatus.FAILED_DEPENDENCY}


def push_records(caller: Caller, body: PushBody) -> PushResults:
    batches = [(collection_class, getattr(body, collection_class.name)) for collection_class in COLLECTIONS]
    item_count = sum(len(raw_items) for _, raw_items in batches)
    if item_count > MAX_PUSH_ITEMS:
        raise ApiError(413, "too_many_items", f"The push has {item_count} items; the limit is {MAX_PUSH_ITEMS}")
    sync_epoch = build_sync_epoch(caller)
    fellowships = list_fellowships(caller.user.id)
    clock = lock_program(fellowships[0].program_id)
    context = PushContext(caller.user.id, fellowships, clock, is_epoch_stale(body.sync_epoch, sync_epoch))
    results = []
    for collection_class, raw_items in batches:
        if raw_items:
            results += push_collection(collection_class, context, raw_items)
    return PushResults.model_construct(results=results, sync_epoch=sync_epoch)


def push_collection(
    collection_class: type[Collection[Any]], context: PushContext, raw_items: list[Any]
) -> list[PushResult]:
    """Return one result per item, in the order of `raw_items`."""
    results = write_items(collection_class, context, raw_items)
    # A user cannot correct a record that they have deleted, so invalid content never blocks a deletion.
    deletions = {
        index: deletion
        for index, result in enumerate(results)
        if result["status"] in CONTENT_REFUSAL_STATUSES and (deletion := parse_deletion(raw_items[index]))
    }
    if deletions:
        results_by_id = write_tombstones(collection_class, context, list(deletions.values()))
        for index, deletion in deletions.items():
            results[index] = results_by_id[deletion.edit.id]
    return results


def write_tombstones(
    collection_class: type[Collection[Any]], context: PushContext, deletions: list[ParsedDeletion]
) -> dict[UUID, PushResult]:
    """Apply each of `deletions` to the stored content, or else to the content before the refused edit."""
    deletions_by_id = {deletion.edit.id: deletion for deletion in deletions}
    stored_ids = collection_class.load_rows_by_id(deletions_by_id).keys()
    tombstones: list[JsonFields] = [
        deletions_by_id[record_id].pushed_fields | {"changedFields": []} for record_id in stored_ids
    ]
    # A stale epoch would override `changedFields`.
    stored_results = write_items(collection_class, replace(context, is_epoch_stale=False), tombstones)
    # After a restore, another device can still upload such a record. One that was never valid needs no tombstone.
    reverted = [
        revert_changes(deletion.edit, deletion.pushed_fields)
        for deletion in deletions
        if deletion.edit.id not in stored_ids
    ]
    if reverted:
        write_items(collection_class, context, reverted)
    results = {record_id: PushResult(id=str(record_id), status=200) for record_id in deletions_by_id}
    return results | dict(zip(stored_ids, stored_results, strict=True))


def write_items(
    collection_class: type[Collection[Any]], context: PushContext, raw_items: list[Any]
) -> list[PushResult]:
    """Each item is parsed and merged before the next, which is faster than keeping hundreds of them in memory."""
    raw_ids = [get_raw_id(raw_item) for raw_item in raw_items]
    record_ids = parse_ids(raw_ids)
    stored_rows = collection_class.load_rows_by_id(filter(None, record_ids))
    stored_versions = [stored_rows.get(record_id) if record_id else None for record_id in record_ids]
    valid_items = iterate_valid_items(collection_class, context, raw_items, stored_versions)
    writer = BatchWriter(collection_class(context, valid_items), stored_rows)
    results = []
    for raw_id, raw_item, stored in zip(raw_ids, raw_items, stored_versions, strict=True):
        try:
            parsed = parse_item(collection_class, context, raw_item, stored)
            row, is_superseded = writer.merge_item(parsed, stored)
            results.append(build_acceptance(raw_id, collection_class, parsed, row, is_superseded))
        except ApiError as error:
            results.append(build_refusal(raw_id, error))
    writer.write_rows()
    return results


def build_refusal(item_id: str | None, error: ApiError) -> PushResult:
    result = PushResult(id=item_id, status=error.status, message=error.message)
    if error.field:
        result["field"] = error.field
    return result


def build_acceptance(
    item_id: str | None,
    collection_class: type[Collection[Any]],
    parsed: ParsedItem,
    row: RowValues,
    is_superseded: bool,
) -> PushResult:
    """The result includes the stored record if that is not the pushed version."""
    result: PushResult = {"id": item_id, "status": 200}
    if is_superseded:
        result["later_fields"] = list_later_fields(parsed.edit, parsed.stored) if isinstance(parsed, ParsedEdit) else []
    if is_superseded or collection_class.returns_accepted_records or is_merged(collection_class, parsed, row):
        record: Any = collection_class.record_schema.model_validate(row)
        result["record"] = record
    return result


def is_merged(collection_class: type[Collection[Any]], parsed: ParsedItem, row: RowValues) -> bool:
    """Whether `row` holds a stored value that the pushed item lacks."""
    return isinstance(parsed, ParsedEdit) and any(
        value != parsed.pushed_fields.get(field) for field, value in collection_class.dump_item_fields(row).items()
    )
