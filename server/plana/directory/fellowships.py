"""The periods in which a user is or was a fellow."""

from datetime import date
from uuid import UUID

from pydantic import Field
from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from plana.core.database import db
from plana.core.schemas import Schema
from plana.directory.leaves import Leave
from plana.directory.memberships import Membership
from plana.directory.programs import Program

LAST_FELLOWSHIP_DATE = func.least(Membership.fellowship_end, Membership.fellowship_exit_date)
LEAVE_JSON = func.json_build_object("id", Leave.id, "start", Leave.start_date, "end", Leave.end_date)
# The leaves of the enclosing query's Membership row, as a JSON array.
MEMBER_LEAVES = (
    select(func.coalesce(func.json_agg(aggregate_order_by(LEAVE_JSON, Leave.start_date)), func.json_build_array()))
    .where(Leave.member_id == Membership.id)
    .scalar_subquery()
    .label("leaves")
)
FELLOWSHIPS_QUERY = (
    select(
        Membership.program_id,
        Program.name.label("program_name"),
        Program.requirements_confirmed,
        Membership.fellowship_start.label("start"),
        Membership.fellowship_end.label("end"),
        LAST_FELLOWSHIP_DATE.label("last_date"),
        MEMBER_LEAVES,
    )
    .join(Program)
    .where(Membership.user_id == bindparam("user_id"), Membership.fellowship_start.is_not(None))
    .order_by(Membership.is_current.desc(), Membership.fellowship_start.desc())
)


class LeavePeriod(Schema):
    id: UUID
    start: date
    end: date


class Fellowship(Schema):
    program_id: UUID
    program_name: str
    requirements_confirmed: bool
    start: date
    end: date
    # The latest date that a record may have: `end`, or the exit date of a fellow who left early.
    last_date: date
    leaves: list[LeavePeriod] = Field([], description="Earliest first. They do not overlap.")


def list_fellowships(user_id: UUID) -> list[Fellowship]:
    """Return the fellowships of `user_id`, with the current or most recent one first."""
    return [Fellowship.model_validate(row) for row in db.session.execute(FELLOWSHIPS_QUERY, {"user_id": user_id})]
