"""The conditions that limit every staff query of cases and activities."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, Text, and_, cast, func

from plana.activities.models import Activity
from plana.cases.models import Case
from plana.date_range import InclusiveDateRange

# All spellings that are linked to one member have the same key.
ATTENDING_KEY = func.coalesce(cast(Case.attending_member_id, Text), Case.normalized_attending_name)


@dataclass(frozen=True)
class LogScope:
    """The undeleted records that `fellow_ids` logged in `program_id`, dated within `date_range`."""

    program_id: UUID
    fellow_ids: list[UUID]
    date_range: InclusiveDateRange

    def match_cases(self) -> ColumnElement[bool]:
        return self.match_owners(Case) & self.date_range.match_dates(Case.surgery_date)

    def match_activities(self) -> ColumnElement[bool]:
        return self.match_owners(Activity) & self.date_range.match_dates(Activity.date)

    def match_owners(self, model: type[Case | Activity]) -> ColumnElement[bool]:
        return and_(
            model.program_id == self.program_id,
            model.fellow_id.in_(self.fellow_ids),
            model.deleted_at.is_(None),
        )
