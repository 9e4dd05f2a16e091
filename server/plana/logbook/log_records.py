"""The part of a log that a document can hold. It has no diagnosis, patient code, feedback or private detail."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, WithJsonSchema
from sqlalchemy import ColumnElement, case, select
from typing_extensions import TypedDict

from plana.core.database import load_json_rows, match_any_id
from plana.core.schemas import Schema, TrustedJson
from plana.directory.programs import Location
from plana.logbook.activities.models import Activity, ActivityType, LaserType
from plana.logbook.cases.models import Case, CaseRole, StepKey
from plana.logbook.procedures.models import Procedure
from plana.logbook.procedures.schemas import ProcedureView

UuidText = Annotated[str, WithJsonSchema({"type": "string", "format": "uuid"})]
DateText = Annotated[str, WithJsonSchema({"type": "string", "format": "date"})]

# The title of any other activity is about a patient's visit, so it can name a diagnosis.
IS_SCHOLARLY = Activity.type.in_(
    [ActivityType.PRESENTATION, ActivityType.PUBLICATION, ActivityType.CONFERENCE, ActivityType.DIDACTIC]
)
CASES_QUERY = select(
    Case.id,
    Case.surgery_date.label("surgeryDate"),
    Case.procedure_id.label("procedureId"),
    Case.step_keys.label("stepKeys"),
    Case.role,
    Case.location_id.label("locationId"),
    Case.attending_name.label("attendingName"),
).order_by(Case.surgery_date.desc(), Case.logged_at.desc(), Case.id.desc())
ACTIVITIES_QUERY = select(
    Activity.id,
    Activity.date,
    Activity.type,
    case((IS_SCHOLARLY, Activity.title)).label("title"),
    case((IS_SCHOLARLY, Activity.venue)).label("venue"),
    Activity.laser_type.label("laserType"),
).order_by(Activity.date.desc(), Activity.created_at.desc(), Activity.id.desc())
PROCEDURES_QUERY = select(
    Procedure.id,
    Procedure.name,
    Procedure.category,
    Procedure.group,
    Procedure.cpt_code,
    Procedure.custom,
    Procedure.requirement_keys,
)
LOCATIONS_QUERY = select(Location.id, Location.name)


class LogProcedure(ProcedureView):
    id: UUID
    custom: bool
    requirement_keys: list[str]


class LogLocation(Schema):
    id: UUID
    name: str


# A log has thousands of cases and activities, so they stay the JSON data that PostgreSQL returns.
class LogCase(TypedDict):
    id: UuidText
    surgeryDate: DateText
    procedureId: UuidText
    stepKeys: list[StepKey]
    role: CaseRole
    locationId: UuidText
    attendingName: str


class LogActivity(TypedDict):
    id: UuidText
    date: DateText
    type: ActivityType
    title: str | None
    venue: str | None
    laserType: LaserType | None


class LogRecords(Schema):
    """Signed logs store this shape, so a new field needs a default."""

    cases: Annotated[list[LogCase], TrustedJson] = Field(description="Latest first.")
    activities: Annotated[list[LogActivity], TrustedJson] = Field(description="Latest first.")
    procedures: list[LogProcedure] = Field(description="Those of `cases`.")
    locations: list[LogLocation] = Field(description="Those of `cases`.")


def load_log_records(case_condition: ColumnElement[bool], activity_condition: ColumnElement[bool]) -> LogRecords:
    """Equal data gives an equal result, because every list has a total order."""
    cases = load_json_rows(CASES_QUERY.where(case_condition))
    procedure_ids = map(UUID, {row["procedureId"] for row in cases})
    location_ids = map(UUID, {row["locationId"] for row in cases})
    return LogRecords(
        cases=cases,
        activities=load_json_rows(ACTIVITIES_QUERY.where(activity_condition)),
        procedures=load_json_rows(
            PROCEDURES_QUERY.where(match_any_id(Procedure.id, procedure_ids)).order_by(Procedure.id)
        ),
        locations=load_json_rows(LOCATIONS_QUERY.where(match_any_id(Location.id, location_ids)).order_by(Location.id)),
    )
