"""The part of a log that a document can hold. It has no diagnosis, patient code, feedback or private detail."""

import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema
from sqlalchemy import ColumnElement, case, select
from typing_extensions import TypedDict

from plana.core.database import load_json_rows, match_any_id
from plana.core.schemas import Schema
from plana.directory.programs import Location
from plana.logbook.activities.models import Activity, ActivityType, LaserType
from plana.logbook.cases.models import Case, CaseRole, StepKey
from plana.logbook.procedures.models import Procedure
from plana.logbook.procedures.schemas import ProcedureView

# A log has tens of thousands of ids, and a UUID object is slow to construct, hash and serialize.
UuidText = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]

# The title of any other activity is about a patient's visit, so it can name a diagnosis.
IS_SCHOLARLY = Activity.type.in_(
    [ActivityType.PRESENTATION, ActivityType.PUBLICATION, ActivityType.CONFERENCE, ActivityType.DIDACTIC]
)
CASES_QUERY = select(
    Case.id,
    Case.surgery_date,
    Case.procedure_id,
    Case.step_keys,
    Case.role,
    Case.location_id,
    Case.attending_name,
).order_by(Case.surgery_date.desc(), Case.logged_at.desc(), Case.id.desc())
ACTIVITIES_QUERY = select(
    Activity.id,
    Activity.date,
    Activity.type,
    case((IS_SCHOLARLY, Activity.title)).label("title"),
    case((IS_SCHOLARLY, Activity.venue)).label("venue"),
    Activity.laser_type,
).order_by(Activity.date.desc(), Activity.created_at.desc(), Activity.id.desc())
PROCEDURES_QUERY = select(
    Procedure.id,
    Procedure.name,
    Procedure.category,
    Procedure.group,
    Procedure.cpt_code,
    Procedure.custom,
    Procedure.requirement_keys,
).order_by(Procedure.id)
LOCATIONS_QUERY = select(Location.id, Location.name).order_by(Location.id)


class LogProcedure(ProcedureView):
    id: UUID
    custom: bool
    requirement_keys: list[str]


class LogLocation(Schema):
    id: UUID
    name: str


# A dict is several times faster to validate and to serialize than a Schema.
class LogCase(TypedDict):
    id: UuidText
    surgery_date: datetime.date
    procedure_id: UuidText
    step_keys: list[StepKey]
    role: CaseRole
    location_id: UuidText
    attending_name: str


class LogActivity(TypedDict):
    id: UuidText
    date: datetime.date
    type: ActivityType
    title: str | None
    venue: str | None
    laser_type: LaserType | None


class LogRecords(Schema):
    """Signed logs store this shape, so a new field needs a default."""

    cases: list[LogCase] = Field(description="Latest first.")
    activities: list[LogActivity] = Field(description="Latest first.")
    procedures: list[LogProcedure] = Field(description="Those of `cases`.")
    locations: list[LogLocation] = Field(description="Those of `cases`.")


def load_log_records(case_condition: ColumnElement[bool], activity_condition: ColumnElement[bool]) -> LogRecords:
    """Equal data gives an equal result, because every list has a total order."""
    cases = load_json_rows(CASES_QUERY.where(case_condition))
    procedure_ids = map(UUID, {row["procedure_id"] for row in cases})
    location_ids = map(UUID, {row["location_id"] for row in cases})
    return LogRecords(
        cases=cases,
        activities=load_json_rows(ACTIVITIES_QUERY.where(activity_condition)),
        procedures=load_json_rows(PROCEDURES_QUERY.where(match_any_id(Procedure.id, procedure_ids))),
        locations=load_json_rows(LOCATIONS_QUERY.where(match_any_id(Location.id, location_ids))),
    )
