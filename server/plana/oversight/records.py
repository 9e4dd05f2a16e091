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
LATEST_FIRST = [column.desc() for column in CASE_SORT_COLUMNS]


def search_cases(scope: LogScope, search: FellowCaseSearch) -> ProgramCasePage:
    condition = match_filter(scope, search)
    total_count = db.session.scalar(select(func.count()).select_from(Case).where(condition))
    return load_page(
        ProgramCasePage, CASE_VIEW_QUERY.where(condition), CASE_SORT_COLUMNS, search.cursor, total_count=total_count
    )


def list_all_cases(scope: LogScope, case_filter: FellowCaseFilter) -> ProgramCaseList:
    query = CASE_VIEW_QUERY.where(match_filter(scope, case_filter)).order_by(*LATEST_FIRST)
    return ProgramCaseList(items=load_dicts(query))


def list_latest_cases(scope: LogScope) -> list[CaseView]:
    rows = load_dicts(CASE_VIEW_QUERY.where(scope.match_cases()).order_by(*LATEST_FIRST).limit(LATEST_CASE_COUNT))
    return [CaseView.model_validate(row) for row in rows]


def list_activity_groups(scope: LogScope, query: ActivityGroupQuery) -> ActivityGroupPage:
    group_columns = (Activity.date, Activity.type)
    groups = (
        select(*group_columns, func.concat_ws("/", *group_columns).label("id"), func.count().label("count"))
        .where(scope.match_activities())
        .group_by(*group_columns)
    )
    return load_page(ActivityGroupPage, groups, group_columns, query.cursor)
