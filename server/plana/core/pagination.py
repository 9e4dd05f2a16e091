"""Keyset pagination. A cursor holds the sort key of a page's last row, so it stays valid if that row changes."""

from collections.abc import Sequence
from typing import Annotated, Any, TypeVar
from uuid import UUID

from pydantic import BeforeValidator, WithJsonSchema
from sqlalchemy import Label, func, select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from plana.core.database import Query, db, load_dicts
from plana.core.schemas import Schema, Timestamp

PAGE_SIZE = 50
SEPARATOR = "|"


def split_cursor(cursor: object) -> list[str]:
    return str(cursor).split(SEPARATOR)


CURSOR_PARSER = BeforeValidator(split_cursor)
CURSOR_JSON_SCHEMA = WithJsonSchema({"type": "string", "description": "The `nextCursor` of the previous page."})
# The cursor of a list that is sorted by a timestamp and the id.
TimestampCursor = Annotated[tuple[Timestamp, UUID], CURSOR_PARSER, CURSOR_JSON_SCHEMA]


class Page(Schema):
    """A subclass declares the type of `items`."""

    items: list[Any]
    next_cursor: str | None


class CountedPage(Page):
    total_count: int


PageT = TypeVar("PageT", bound=Page)


def load_page(
    page_class: type[PageT],
    query: Query,
    sort_columns: Sequence[InstrumentedAttribute[Any] | Label[Any]],
    cursor: tuple[object, ...] | None,
    **other_fields: object,
) -> PageT:
    """Return the rows after `cursor`, in descending order of `sort_columns`, as a `page_class` with `other_fields`."""
    if cursor:
        query = query.where(tuple_(*sort_columns) < cursor)
    sort_key = [column.label(f"sort_{column.key}") for column in sort_columns]
    query = query.add_columns(*sort_key).order_by(*(column.desc() for column in sort_columns))
    rows = load_dicts(query.limit(PAGE_SIZE + 1))
    items = rows[:PAGE_SIZE]
    next_cursor = SEPARATOR.join(str(items[-1][label.name]) for label in sort_key) if len(rows) > PAGE_SIZE else None
    return page_class.model_validate({"items": items, "next_cursor": next_cursor, **other_fields})


def count_rows(query: Query) -> int:
    return db.session.scalars(select(func.count()).select_from(query.subquery())).one()
