"""Keyset pagination. A cursor holds the sort key of a page's last row, so it stays valid if that row changes."""

from collections.abc import Sequence
from typing import Annotated, Any
from uuid import UUID

from pydantic import BeforeValidator, WithJsonSchema
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from plana.database import db
from plana.schemas import Timestamp

PAGE_SIZE = 50
SEPARATOR = "|"


def split_cursor(cursor: object) -> list[str]:
    return str(cursor).split(SEPARATOR)


CURSOR_PARSER = BeforeValidator(split_cursor)
CURSOR_JSON_SCHEMA = WithJsonSchema({"type": "string", "description": "The `nextCursor` of the previous page."})
# The cursor of a list that is sorted by a timestamp and the id.
TimestampCursor = Annotated[tuple[Timestamp, UUID], CURSOR_PARSER, CURSOR_JSON_SCHEMA]


def load_page(
    query: Select[*tuple[Any, ...]],
    sort_columns: Sequence[InstrumentedAttribute[Any]],
    cursor: tuple[object, ...] | None,
    page_size: int = PAGE_SIZE,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return the rows after `cursor` in descending order of `sort_columns`, and the cursor of the next page."""
    if cursor:
        query = query.where(tuple_(*sort_columns) < cursor)
    rows = db.session.execute(query.order_by(*(column.desc() for column in sort_columns)).limit(page_size + 1)).all()
    if len(rows) <= page_size:
        return rows, None
    last_row = rows[page_size - 1]
    return rows[:page_size], SEPARATOR.join(str(getattr(last_row, column.key)) for column in sort_columns)
