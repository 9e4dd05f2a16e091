"""The dates behind a fellow's counts, from which the app computes curves and projections."""

from uuid import UUID

from sqlalchemy import func, select

from plana.core.database import Query
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.procedures.models import Procedure
from plana.oversight.schemas import LogHistory
from plana.oversight.scope import IS_ACTIVITY_IN_SCOPE, IS_CASE_IN_SCOPE, LogScope
from plana.oversight.summaries import load_rows_by_fellow
from plana.oversight.summary_queries import aggregate_by_fellow


def build_operation_query() -> Query:
    columns = (Case.fellow_id, Case.procedure_id, Case.step_keys, Case.role)
    dates = func.array_agg(Case.surgery_date).label("dates")
    groups = select(*columns, dates).where(IS_CASE_IN_SCOPE).group_by(*columns).subquery()
    return select(groups, Procedure.requirement_keys).join(Procedure, Procedure.id == groups.c.procedure_id)


def build_activity_query() -> Query:
    columns = (Activity.fellow_id, Activity.type)
    return select(*columns, func.array_agg(Activity.date).label("dates")).where(IS_ACTIVITY_IN_SCOPE).group_by(*columns)


OPERATION_DATES_QUERY = aggregate_by_fellow(build_operation_query())
ACTIVITY_DATES_QUERY = aggregate_by_fellow(build_activity_query())


def load_histories(scope: LogScope) -> dict[UUID, LogHistory]:
    operations = load_rows_by_fellow(OPERATION_DATES_QUERY, scope)
    activities = load_rows_by_fellow(ACTIVITY_DATES_QUERY, scope)
    return {
        fellow_id: LogHistory(operations=operations[fellow_id], activities=activities[fellow_id])
        for fellow_id in scope.fellow_ids
    }
