"""Grouped counts per fellow. The number of SQL statements does not depend on the number of fellows."""

from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Index, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from plana.activities.models import Activity
from plana.cases.models import Case, CaseRole
from plana.database import Query, db
from plana.members.models import Membership
from plana.oversight.schemas import CaseCounts, LogSummary
from plana.oversight.scope import ATTENDING_KEY, LogScope
from plana.procedures.models import Procedure

# All programs' cases share the table's pages. This index holds every case column that the queries below read, so
# their cost depends only on the size of one program.
CASE_COUNTS_INDEX = Index(
    "ix_cases_counts",
    Case.program_id,
    Case.fellow_id,
    Case.surgery_date,
    postgresql_include=[
        "procedure_id",
        "role",
        "attending_member_id",
        "normalized_attending_name",
        "attending_name",
        "logged_local_date",
        "import_batch_id",
    ],
    postgresql_where=Case.deleted_at.is_(None),
)

ROLE_COUNTS = [func.count().filter(Case.role == role).label(role.value) for role in CaseRole]
IS_NOT_IMPORTED = Case.import_batch_id.is_(None)
IS_TIMELY = IS_NOT_IMPORTED & Case.logged_local_date.between(Case.surgery_date, Case.surgery_date + 1)
DATES_OF_EMPTY_LOG: dict[str, Any] = {"surgery_dates": [], "timely_dates": [], "last_logged_date": None}


def aggregate_surgery_dates(condition: ColumnElement[bool]) -> ColumnElement[list[date]]:
    latest_first = aggregate_order_by(Case.surgery_date.distinct(), Case.surgery_date.desc())
    return func.coalesce(func.array_agg(latest_first).filter(condition), [])


PROCEDURE_COUNTS_QUERY = (
    select(
        Case.fellow_id,
        Procedure.id.label("procedure_id"),
        Procedure.name,
        Procedure.category,
        Procedure.requirement_keys,
        *ROLE_COUNTS,
    )
    .join(Procedure, Procedure.id == Case.procedure_id)
    .group_by(Case.fellow_id, Procedure.id)
)
# The "C" collation picks the same spelling as the app's string comparison.
ATTENDING_NAME = func.min(func.coalesce(Membership.faculty_name, Case.attending_name).collate("C"))
ATTENDING_COUNTS_QUERY = (
    select(Case.fellow_id, ATTENDING_KEY.label("key"), ATTENDING_NAME.label("name"), *ROLE_COUNTS)
    .outerjoin(Membership, Membership.id == Case.attending_member_id)
    .group_by(Case.fellow_id, ATTENDING_KEY)
)
MONTH = func.to_char(Case.surgery_date, "YYYY-MM").label("month")
MONTH_COUNTS_QUERY = select(Case.fellow_id, MONTH, *ROLE_COUNTS).group_by(Case.fellow_id, MONTH)
DATES_QUERY = select(
    Case.fellow_id,
    aggregate_surgery_dates(true()).label("surgery_dates"),
    aggregate_surgery_dates(IS_TIMELY).label("timely_dates"),
    func.max(Case.logged_local_date).filter(IS_NOT_IMPORTED).label("last_logged_date"),
).group_by(Case.fellow_id)
ACTIVITY_COUNTS_QUERY = select(Activity.fellow_id, Activity.type, func.count().label("count")).group_by(
    Activity.fellow_id, Activity.type
)


def load_rows_by_fellow(query: Query) -> defaultdict[UUID, list[dict[str, Any]]]:
    rows_by_fellow = defaultdict(list)
    for row in db.session.execute(query):
        rows_by_fellow[row.fellow_id].append(row._asdict())
    return rows_by_fellow


def load_case_counts(scope: LogScope) -> dict[UUID, CaseCounts]:
    procedure_counts = load_rows_by_fellow(PROCEDURE_COUNTS_QUERY.where(scope.match_cases()))
    attending_counts = load_rows_by_fellow(ATTENDING_COUNTS_QUERY.where(scope.match_cases()))
    return {
        fellow_id: CaseCounts(
            procedure_counts=procedure_counts[fellow_id], attending_counts=attending_counts[fellow_id]
        )
        for fellow_id in scope.fellow_ids
    }


def load_log_summaries(scope: LogScope) -> dict[UUID, LogSummary]:
    month_counts = load_rows_by_fellow(MONTH_COUNTS_QUERY.where(scope.match_cases()))
    activity_counts = load_rows_by_fellow(ACTIVITY_COUNTS_QUERY.where(scope.match_activities()))
    dates = {row.fellow_id: row._asdict() for row in db.session.execute(DATES_QUERY.where(scope.match_cases()))}
    return {
        fellow_id: LogSummary(
            procedure_counts=case_counts.procedure_counts,
            attending_counts=case_counts.attending_counts,
            month_counts=month_counts[fellow_id],
            activity_counts=activity_counts[fellow_id],
            **dates.get(fellow_id, DATES_OF_EMPTY_LOG),
        )
        for fellow_id, case_counts in load_case_counts(scope).items()
    }
