"""Keyset pagination. A cursor holds the sort key of a page's last row, so it stays valid if that row changes."""

from collections.abc import Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, WithJsonSchema
from sqlalchemy import Label, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from plana.core.database import Query, db, load_dicts
from plana.core.schemas import Timestamp

PAGE_SIZE = 50
SEPARATOR = "|"


def split_cursor(cursor: object) -> list[str]:
    return str(cursor).split(SEPARATOR)


CURSOR_PARSER = BeforeValidator(split_cursor)
CURSOR_JSON_SCHEMA = WithJsonSchema({"type": "string", "description": "The `nextCursor` of the previous page."})
# The cursor of a list that is sorted by a timestamp and the id.
TimestampCursor = Annotated[tuple[Timestamp, UUID], CURSOR_PARSER, CURSOR_JSON_SCHEMA]


def load_page(
    query: Query,
    sort_columns: Sequence[InstrumentedAttribute[Any] | Label[Any]],
    cursor: tuple[object, ...] | None,
    page_size: int = PAGE_SIZE,
) -> tuple[list[dict[str, Any]], str | None]:
    """Return the rows after `cursor` in descending order of `sort_columns`, and the cursor of the next page."""
    if cursor:
        query = query.where(tuple_(*sort_columns) < cursor)
    sort_key = [column.label(f"sort_{column.key}") for column in sort_columns]
    query = query.add_columns(*sort_key).order_by(*(column.desc() for column in sort_columns))
    rows = load_dicts(query.limit(page_size + 1))
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    return rows[:page_size], SEPARATOR.join(str(last_row[label.name]) for label in sort_key)


def count_rows(query: Query) -> int:
    return db.session.scalars(select(func.count()).select_from(query.subquery())).one()
