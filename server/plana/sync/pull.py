"""GET /sync/pull: one page of the caller's records, in `synced_at` order across all collections."""

from datetime import UTC, datetime
from itertools import chain
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Select, bindparam, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import aggregate_order_by

from plana.auth.caller import Caller
from plana.core.database import db, start_snapshot
from plana.core.schemas import format_timestamp
from plana.sync.collections.base import Collection
from plana.sync.epoch import build_sync_epoch
from plana.sync.registry import COLLECTIONS
from plana.sync.schemas import PullPage, PullQuery

PAGE_SIZE = 1000
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

changes = union_all(
    *(
        select(literal(collection.name).label("collection_name"), collection.model.synced_at).where(
            collection.build_owner_condition(bindparam("user_id")),
            collection.model.synced_at > bindparam("since"),
        )
        for collection in COLLECTIONS
    )
).subquery()
page_changes = select(changes).order_by(changes.c.synced_at).limit(bindparam("page_size")).subquery()
# One row per collection that has changes in the page: its name, its latest change in the page, and the latest overall.
PAGE_BOUNDS_QUERY = select(
    page_changes.c.collection_name,
    func.max(page_changes.c.synced_at).label("page_end"),
    select(func.max(changes.c.synced_at)).scalar_subquery().label("log_end"),
).group_by(page_changes.c.collection_name)
collection_ends = (
    select(func.max(collection.model.synced_at)).where(collection.build_owner_condition(bindparam("user_id")))
    for collection in COLLECTIONS
)
LOG_END_QUERY = select(func.greatest(*(query.scalar_subquery() for query in collection_ends)))


def format_column(column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Format a timestamp column like plana.core.schemas.format_timestamp. Other types need no conversion."""
    if isinstance(column.type, DateTime):
        return func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    return column


def build_records_query(collection: type[Collection[Any]]) -> Select[Any]:
    """Select a page's records as one JSON array, which is several times faster than a schema instance per row."""
    columns = collection.model.__table__.c
    fields = [(to_camel(name), format_column(columns[name])) for name in collection.record_schema.model_fields]
    record = func.json_build_object(*chain.from_iterable(fields))
    return select(func.json_agg(aggregate_order_by(record, columns.synced_at))).where(
        collection.build_owner_condition(bindparam("user_id")),
        columns.synced_at > bindparam("since"),
        columns.synced_at <= bindparam("page_end"),
    )


RECORDS_QUERIES = {collection.name: build_records_query(collection) for collection in COLLECTIONS}


def format_cursor(synced_at: datetime) -> str:
    return format_timestamp(synced_at, "microseconds")


def load_latest_cursor(user_id: UUID) -> str:
    """Return the `nextCursor` of the last page of the records of `user_id`."""
    return format_cursor(db.session.scalar(LOG_END_QUERY, {"user_id": user_id}) or INITIAL_CURSOR)


def pull_records(caller: Caller, query: PullQuery) -> dict[str, Any]:
    """Return a PullPage as JSON data."""
    start_snapshot()
    cursor = query.since or INITIAL_CURSOR
    parameters = {"user_id": caller.user.id, "since": cursor}
    bounds = db.session.execute(
        PAGE_BOUNDS_QUERY, parameters | {"page_size": min(query.limit or PAGE_SIZE, PAGE_SIZE)}
    ).all()
    page_end = max((row.page_end for row in bounds), default=cursor)
    page = PullPage(
        next_cursor=format_cursor(page_end),
        has_more=any(row.log_end > page_end for row in bounds),
        sync_epoch=build_sync_epoch(caller),
    ).model_dump()
    for row in bounds:
        records_query = RECORDS_QUERIES[row.collection_name]
        page[to_camel(row.collection_name)] = db.session.scalar(records_query, parameters | {"page_end": page_end})
    return page
