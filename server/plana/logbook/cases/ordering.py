"""The order of every list of cases: by surgery date, then by the time of logging."""

from typing import Annotated
from uuid import UUID

from sqlalchemy import ColumnElement, any_, func, select, tuple_

from plana.core.pagination import CURSOR_JSON_SCHEMA, CURSOR_PARSER, PAGE_SIZE
from plana.core.schemas import CalendarDate, Schema, Timestamp
from plana.logbook.cases.models import Case

CASE_SORT_COLUMNS = (Case.surgery_date, Case.logged_at, Case.id)

CaseCursor = Annotated[tuple[CalendarDate, Timestamp, UUID], CURSOR_PARSER, CURSOR_JSON_SCHEMA]


class CaseCursorQuery(Schema):
    cursor: CaseCursor | None = None


LATEST_CASE_FIRST = [column.desc() for column in CASE_SORT_COLUMNS]


def match_case_page(condition: ColumnElement[bool], cursor: CaseCursor | None) -> ColumnElement[bool]:
    """Match, by their ids, the cases that meet `condition` and that load_page reads for `cursor`.

    A query then joins only those cases. With outdated statistics, PostgreSQL otherwise joins all cases before sorting.
    """
    if cursor:
        condition &= tuple_(*CASE_SORT_COLUMNS) < cursor
    case_ids = select(Case.id).where(condition).order_by(*LATEST_CASE_FIRST).limit(PAGE_SIZE + 1).correlate(None)
    return Case.id == any_(func.array(case_ids.scalar_subquery()))
