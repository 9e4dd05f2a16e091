"""The order of every list of cases: by surgery date, then by the time of logging."""

from typing import Annotated
from uuid import UUID

from plana.core.pagination import CURSOR_JSON_SCHEMA, CURSOR_PARSER
from plana.core.schemas import CalendarDate, Schema, Timestamp
from plana.logbook.cases.models import Case

CASE_SORT_COLUMNS = (Case.surgery_date, Case.logged_at, Case.id)

CaseCursor = Annotated[tuple[CalendarDate, Timestamp, UUID], CURSOR_PARSER, CURSOR_JSON_SCHEMA]


class CaseCursorQuery(Schema):
    cursor: CaseCursor | None = None
