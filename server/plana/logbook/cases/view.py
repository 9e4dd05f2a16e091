"""The query behind every view of a case by anyone but its owner."""

from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Bundle

from plana.directory.programs import Location
from plana.directory.users import User
from plana.logbook.cases.models import Case
from plana.logbook.procedures.models import Procedure

# The fields of OperationView, for each undeleted case.
OPERATION_VIEW_QUERY = (
    select(
        User.display_name.label("fellow_name"),
        Bundle[Any]("procedure", Procedure.name, Procedure.category, Procedure.group, Procedure.cpt_code),
        Case.step_keys,
        Case.eye,
        Case.role,
        Case.surgery_date,
    )
    .select_from(Case)
    .join(User, User.id == Case.fellow_id)
    .join(Procedure, Procedure.id == Case.procedure_id)
    .where(Case.deleted_at.is_(None))
)

CASE_VIEW_QUERY = OPERATION_VIEW_QUERY.add_columns(
    Case.id,
    Case.fellow_id,
    Case.diagnosis,
    Location.name.label("location_name"),
    Case.attending_name,
    Case.patient_code,
).join(Location, Location.id == Case.location_id)
