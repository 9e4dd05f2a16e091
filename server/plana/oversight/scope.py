"""The conditions that limit every staff query of cases and activities."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, and_, bindparam, case, cast, func

from plana.core.date_range import InclusiveDateRange
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case

# The attending key of the cases that were returned as "Not my case". A normalized name has no punctuation.
UNASSIGNED_KEY = "(unassigned)"
# The attending key of a case that has no linked member.
UNLINKED_KEY = case((Case.has_attending_override, UNASSIGNED_KEY), else_=Case.normalized_attending_name)


def build_attending_key(
    member_id: SQLColumnExpression[UUID | None], normalized_name: SQLColumnExpression[str]
) -> ColumnElement[str]:
    """All spellings that are linked to one member have the same key."""
    return func.coalesce(cast(member_id, Text), normalized_name)


def build_scope_condition(
    model: type[Case | Activity], date_column: SQLColumnExpression[date], values: Mapping[str, Any]
) -> ColumnElement[bool]:
    return and_(
        model.program_id == values["program_id"],
        model.fellow_id.in_(values["fellow_ids"]),
        model.deleted_at.is_(None),
        date_column.between(values["first_date"], values["last_date"]),
    )


@dataclass(frozen=True)
class LogScope:
    """The undeleted records that `fellow_ids` logged in `program_id`, dated within `date_range`."""

    program_id: UUID
    fellow_ids: list[UUID]
    date_range: InclusiveDateRange

    @property
    def parameters(self) -> dict[str, object]:
        return {
            "program_id": self.program_id,
            "fellow_ids": self.fellow_ids,
            "first_date": self.date_range.first_date,
            "last_date": self.date_range.last_date,
        }

    def match_cases(self) -> ColumnElement[bool]:
        return build_scope_condition(Case, Case.surgery_date, self.parameters)

    def match_activities(self) -> ColumnElement[bool]:
        return build_scope_condition(Activity, Activity.date, self.parameters)


# For a query that is built once, and executed with LogScope.parameters.
PLACEHOLDERS: dict[str, Any] = {
    name: bindparam(name) for name in ("program_id", "fellow_ids", "first_date", "last_date")
}
IS_CASE_IN_SCOPE = build_scope_condition(Case, Case.surgery_date, PLACEHOLDERS)
IS_ACTIVITY_IN_SCOPE = build_scope_condition(Activity, Activity.date, PLACEHOLDERS)
