"""The memberships that staff see as fellows or alumni."""

from sqlalchemy import ColumnElement, and_, exists, or_

from plana.directory.fellowships import LAST_FELLOWSHIP_DATE
from plana.directory.memberships import Membership
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case


def build_log_condition(model: type[Case | Activity]) -> ColumnElement[bool]:
    """Match the undeleted records of the enclosing query's Membership row."""
    return and_(
        model.program_id == Membership.program_id, model.fellow_id == Membership.user_id, model.deleted_at.is_(None)
    )


# Someone who left early without a record was admitted as a fellow by mistake. Their dates stay stored, because a
# record that is still on their device must be accepted, and then lists them again.
IS_FELLOW_OR_ALUMNUS = Membership.fellowship_start.is_not(None) & or_(
    Membership.fellowship_end == LAST_FELLOWSHIP_DATE,
    exists(Case.id).where(build_log_condition(Case)),
    exists(Activity.id).where(build_log_condition(Activity)),
)
