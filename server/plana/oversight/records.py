"""Lists of a program's cases and activities."""

from sqlalchemy import func, select

from plana.core.database import db, load_dicts
from plana.core.pagination import load_page
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS
from plana.logbook.cases.schemas import CaseView
from plana.logbook.cases.view import CASE_VIEW_QUERY
from plana.oversight.case_search import match_filter
from plana.oversight.case_search_schemas import FellowCaseFilter, FellowCaseSearch
from plana.oversight.schemas import (
    ActivityGroupPage,
    ActivityGroupQuery,
    ProgramCaseList,
    ProgramCasePage,
)
from plana.oversight.scope import LogScope

LATEST_CASE_COUNT = 20


def search_cases(scope: LogScope, search: FellowCaseSearch) -> ProgramCasePage:
    condition = match_filter(scope, search)
    rows, next_cursor = load_page(CASE_VIEW_QUERY.where(condition), CASE_SORT_COLUMNS, search.cursor)
    total_count = db.session.scalar(select(func.count()).select_from(Case).where(condition))
    return ProgramCasePage(items=rows, next_cursor=next_cursor, total_count=total_count)


def list_all_cases(scope: LogScope, case_filter: FellowCaseFilter) -> ProgramCaseList:
    latest_first = [column.desc() for column in CASE_SORT_COLUMNS]
    query = CASE_VIEW_QUERY.where(match_filter(scope, case_filter)).order_by(*latest_first)
    return ProgramCaseList(items=load_dicts(query))


def list_latest_cases(scope: LogScope) -> list[CaseView]:
    rows, _ = load_page(CASE_VIEW_QUERY.where(scope.match_cases()), CASE_SORT_COLUMNS, None, LATEST_CASE_COUNT)
    return [CaseView.model_validate(row) for row in rows]


def list_activity_groups(scope: LogScope, query: ActivityGroupQuery) -> ActivityGroupPage:
    group_columns = (Activity.date, Activity.type)
    groups = (
        select(*group_columns, func.concat_ws("/", *group_columns).label("id"), func.count().label("count"))
        .where(scope.match_activities())
        .group_by(*group_columns)
    )
    rows, next_cursor = load_page(groups, group_columns, query.cursor)
    return ActivityGroupPage(items=rows, next_cursor=next_cursor)
