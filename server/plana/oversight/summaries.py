"""Grouped counts per fellow. The number of SQL statements does not depend on the number of fellows."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from plana.core.database import Query, db
from plana.oversight.schemas import CaseCounts, LogSummary
from plana.oversight.scope import LogScope
from plana.oversight.summary_queries import (
    ACTIVITY_COUNTS_QUERY,
    ATTENDING_COUNTS_QUERY,
    DATES_QUERY,
    MONTH_COUNTS_QUERY,
    PROCEDURE_COUNTS_QUERY,
)

DATES_OF_EMPTY_LOG: dict[str, Any] = {"surgery_dates": [], "timely_dates": [], "last_logged_date": None}


def load_rows_by_fellow(query: Query, scope: LogScope) -> defaultdict[UUID, list[dict[str, Any]]]:
    return defaultdict(list, db.session.execute(query, scope.parameters).all())


def load_case_counts(scope: LogScope) -> dict[UUID, CaseCounts]:
    procedure_counts = load_rows_by_fellow(PROCEDURE_COUNTS_QUERY, scope)
    attending_counts = load_rows_by_fellow(ATTENDING_COUNTS_QUERY, scope)
    return {
        fellow_id: CaseCounts(
            procedure_counts=procedure_counts[fellow_id], attending_counts=attending_counts[fellow_id]
        )
        for fellow_id in scope.fellow_ids
    }


def load_log_summaries(scope: LogScope, case_counts: dict[UUID, CaseCounts]) -> dict[UUID, LogSummary]:
    """Complete the `case_counts` of `scope`."""
    month_counts = load_rows_by_fellow(MONTH_COUNTS_QUERY, scope)
    activity_counts = load_rows_by_fellow(ACTIVITY_COUNTS_QUERY, scope)
    dates = {fellow_id: row for fellow_id, [row] in load_rows_by_fellow(DATES_QUERY, scope).items()}
    return {
        fellow_id: LogSummary(
            procedure_counts=counts.procedure_counts,
            attending_counts=counts.attending_counts,
            month_counts=month_counts[fellow_id],
            activity_counts=activity_counts[fellow_id],
            **dates.get(fellow_id, DATES_OF_EMPTY_LOG),
        )
        for fellow_id, counts in case_counts.items()
    }
