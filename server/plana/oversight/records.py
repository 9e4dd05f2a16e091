"""Lists of a program's cases and activities."""

from uuid import UUID

from sqlalchemy import func, select, true

from plana.core.database import db, load_dicts, match_any_id
from plana.core.pagination import load_page
from plana.directory.users import User
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS, LATEST_CASE_FIRST, match_case_page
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
    total_count = db.session.scalar(select(func.count()).select_from(Case).where(condition))
    query = CASE_VIEW_QUERY.where(match_case_page(condition, search.cursor))
    return load_page(ProgramCasePage, query, CASE_SORT_COLUMNS, search.cursor, total_count=total_count)


def list_all_cases(scope: LogScope, case_filter: FellowCaseFilter) -> ProgramCaseList:
    query = CASE_VIEW_QUERY.where(match_filter(scope, case_filter)).order_by(*LATEST_CASE_FIRST)
    return ProgramCaseList(items=load_dicts(query))


def list_latest_case_ids(scope: LogScope) -> list[UUID]:
    """Merge each fellow's latest cases, which are adjacent in the counts index."""
    candidates = (
        select(*CASE_SORT_COLUMNS)
        .where(
            Case.program_id == scope.program_id,
            Case.fellow_id == User.id,
            Case.deleted_at.is_(None),
            scope.date_range.match_dates(Case.surgery_date),
        )
        .order_by(*LATEST_CASE_FIRST)
        .limit(LATEST_CASE_COUNT)
        .lateral()
    )
    query = select(candidates.c.id).join_from(User, candidates, true()).where(User.id.in_(scope.fellow_ids))
    latest_first = [column.desc() for column in candidates.columns]
    return list(db.session.scalars(query.order_by(*latest_first).limit(LATEST_CASE_COUNT)))


def list_latest_cases(scope: LogScope) -> list[CaseView]:
    is_latest = match_any_id(Case.id, list_latest_case_ids(scope))
    rows = load_dicts(CASE_VIEW_QUERY.where(is_latest).order_by(*LATEST_CASE_FIRST))
    return [CaseView.model_validate(row) for row in rows]


def list_activity_groups(scope: LogScope, query: ActivityGroupQuery) -> ActivityGroupPage:
    group_columns = (Activity.date, Activity.type)
    groups = (
        select(*group_columns, func.concat_ws("/", *group_columns).label("id"), func.count().label("count"))
        .where(scope.match_activities())
        .group_by(*group_columns)
    )
    return load_page(ActivityGroupPage, groups, group_columns, query.cursor)
