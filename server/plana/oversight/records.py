"""Lists of a program's cases and activities."""

from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from plana.core.database import db, load_dicts, match_any_id
from plana.core.pagination import load_page
from plana.core.text import fold_text
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS
from plana.logbook.cases.schemas import CaseView
from plana.logbook.cases.view import CASE_VIEW_QUERY
from plana.logbook.procedures.models import Procedure
from plana.oversight.schemas import (
    ActivityGroupPage,
    ActivityGroupQuery,
    FellowCaseFilter,
    FellowCaseSearch,
    ProgramCaseList,
    ProgramCasePage,
)
from plana.oversight.scope import UNLINKED_KEY, LogScope, build_attending_key

LATEST_CASE_COUNT = 20

SEARCHED_TEXT_QUERY = select(
    Case.id, Procedure.name, Case.diagnosis, Case.attending_name, func.coalesce(Case.patient_code, "")
).join(Procedure, Procedure.id == Case.procedure_id)


def find_case_ids(condition: ColumnElement[bool], terms: list[str]) -> list[UUID]:
    """Return the ids of the cases that match `condition` and contain all folded `terms`.

    The text is compared here and not in SQL, because fold_text is the folding of the fellow's own search.
    """
    get_folded_text = cache(fold_text)
    case_ids = []
    for case_id, *texts in db.session.execute(SEARCHED_TEXT_QUERY.where(condition)):
        folded_text = "\n".join(map(get_folded_text, texts))
        if all(term in folded_text for term in terms):
            case_ids.append(case_id)
    return case_ids


def match_filter(scope: LogScope, case_filter: FellowCaseFilter) -> ColumnElement[bool]:
    conditions = [scope.match_cases()]
    if case_filter.role:
        conditions.append(Case.role == case_filter.role)
    if case_filter.category:
        conditions.append(Case.procedure_id.in_(select(Procedure.id).filter_by(category=case_filter.category)))
    # A name without letters or digits has the empty key.
    if case_filter.attending_key is not None:
        attending_key = build_attending_key(Case.attending_member_id, UNLINKED_KEY)
        conditions.append(attending_key == case_filter.attending_key)
    if terms := fold_text(case_filter.query).split():
        conditions.append(match_any_id(Case.id, find_case_ids(and_(*conditions), terms)))
    return and_(*conditions)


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
