"""The queries behind a LogSummary. Each takes LogScope.parameters, and returns a fellow id and JSON per fellow.

They group by stored columns first, and then join and format only the groups.
"""

from datetime import date
from typing import Any

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, case, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from plana.core.database import Query
from plana.directory.memberships import Membership
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case, CaseRole
from plana.logbook.procedures.models import Procedure
from plana.oversight.scope import (
    IS_ACTIVITY_IN_SCOPE,
    IS_CASE_IN_SCOPE,
    UNASSIGNED_KEY,
    UNLINKED_KEY,
    build_attending_key,
)

ROLE_COUNTS = [func.count().filter(Case.role == role).label(role.value) for role in CaseRole]
IS_NOT_IMPORTED = Case.import_batch_id.is_(None)
IS_TIMELY = IS_NOT_IMPORTED & Case.logged_local_date.between(Case.surgery_date, Case.surgery_date + 1)


def group_cases(*columns: SQLColumnExpression[Any]) -> Query:
    """Count the cases by role, for each fellow and each value of `columns`."""
    return select(Case.fellow_id, *columns, *ROLE_COUNTS).where(IS_CASE_IN_SCOPE).group_by(Case.fellow_id, *columns)


def aggregate_by_fellow(query: Query) -> Query:
    """Select each fellow's rows of `query` as one JSON array, which decodes faster than typed columns."""
    rows = query.subquery()
    return select(rows.c.fellow_id, func.json_agg(rows.table_valued())).group_by(rows.c.fellow_id)


def build_procedure_query() -> Query:
    groups = group_cases(Case.procedure_id, Case.step_keys).subquery()
    step_counts = func.json_build_object(
        "step_keys", groups.c.step_keys, "primary", groups.c.primary, "assisting", groups.c.assisting
    )
    return (
        select(
            groups.c.fellow_id,
            *(func.sum(groups.c[role]).label(role.value) for role in CaseRole),
            func.json_agg(step_counts).label("step_counts"),
            Procedure.id.label("procedure_id"),
            Procedure.name,
            Procedure.category,
            Procedure.group,
            Procedure.cpt_code,
            Procedure.requirement_keys,
        )
        .join(Procedure, Procedure.id == groups.c.procedure_id)
        .group_by(groups.c.fellow_id, Procedure.id)
    )


def build_attending_query() -> Query:
    # All spellings that are linked to one member are one group.
    unlinked_name = case((Case.attending_member_id.is_(None), UNLINKED_KEY)).label("unlinked_name")
    # The "C" collation picks the same spelling as the app's string comparison.
    spelling = func.min(Case.attending_name.collate("C")).label("spelling")
    groups = group_cases(Case.attending_member_id, unlinked_name).add_columns(spelling).subquery()
    unlinked_label = case((groups.c.unlinked_name == UNASSIGNED_KEY, "Unassigned"), else_=groups.c.spelling)
    return select(
        groups,
        build_attending_key(groups.c.attending_member_id, groups.c.unlinked_name).label("key"),
        func.coalesce(Membership.faculty_name, unlinked_label).label("name"),
    ).outerjoin(Membership, Membership.id == groups.c.attending_member_id)


def build_month_query() -> Query:
    month_start = func.date_trunc("month", cast(Case.surgery_date, DateTime)).label("month_start")
    groups = group_cases(month_start).subquery()
    return select(groups, func.to_char(groups.c.month_start, "YYYY-MM").label("month"))


def build_activity_query() -> Query:
    columns = (Activity.fellow_id, Activity.type)
    return select(*columns, func.count().label("count")).where(IS_ACTIVITY_IN_SCOPE).group_by(*columns)


def aggregate_surgery_dates(condition: ColumnElement[bool]) -> ColumnElement[list[date]]:
    latest_first = aggregate_order_by(Case.surgery_date.distinct(), Case.surgery_date.desc())
    return func.coalesce(func.array_agg(latest_first).filter(condition), [])


def build_dates_query() -> Query:
    return (
        select(
            Case.fellow_id,
            aggregate_surgery_dates(true()).label("surgery_dates"),
            aggregate_surgery_dates(IS_TIMELY).label("timely_dates"),
            func.max(Case.surgery_date).label("last_logged_date"),
        )
        .where(IS_CASE_IN_SCOPE)
        .group_by(Case.fellow_id)
    )


PROCEDURE_COUNTS_QUERY = aggregate_by_fellow(build_procedure_query())
ATTENDING_COUNTS_QUERY = aggregate_by_fellow(build_attending_query())
MONTH_COUNTS_QUERY = aggregate_by_fellow(build_month_query())
ACTIVITY_COUNTS_QUERY = aggregate_by_fellow(build_activity_query())
DATES_QUERY = aggregate_by_fellow(build_dates_query())
