from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.deidentification import Deidentified
from plana.core.schemas import CalendarDate, Distinct, Schema, Text, Timestamp
from plana.logbook.cases.models import CaseRole, ComplicationKey, Eye, StepKey
from plana.logbook.procedures.schemas import ProcedureView
from plana.logbook.schemas import RequiredText, SyncItem

MAX_NOTE_LENGTH = 280


class CaseItem(SyncItem):
    procedure_id: UUID
    step_keys: Annotated[list[StepKey], Field(max_length=len(StepKey)), Distinct] = Field(default_factory=list)
    eye: Eye | None = None
    diagnosis: RequiredText
    role: CaseRole
    location_id: UUID
    attending_name: RequiredText
    surgery_date: CalendarDate
    patient_code: Annotated[Text, Deidentified, Field(max_length=12)] | None = None
    complication_keys: Annotated[list[ComplicationKey], Field(max_length=len(ComplicationKey)), Distinct] = Field(
        default_factory=list
    )
    private_note: Annotated[Text, Deidentified, Field(max_length=MAX_NOTE_LENGTH)] | None = None
    logged_at: Timestamp
    logged_local_date: CalendarDate | None = Field(None, description="Defaults to the date part of `loggedAt`.")
    import_batch_id: UUID | None = None


class CaseRecord(CaseItem):
    # Stored text is not validated again, so a stricter rule cannot make an old case unreadable.
    diagnosis: str
    attending_name: str
    patient_code: str | None
    private_note: Annotated[Text, Field(max_length=MAX_NOTE_LENGTH)] | None = None
    surgery_date: date
    logged_local_date: date
    fellow_id: UUID
    program_id: UUID
    attending_member_id: UUID | None
    has_attending_override: bool = Field(False, description="Routing or “Not my case” set `attendingMemberId`.")


class OperationView(Schema):
    """Who did which operation, and when. It has no diagnosis or patient code."""

    fellow_name: str
    procedure: ProcedureView
    step_keys: list[StepKey]
    eye: Eye | None
    role: CaseRole
    surgery_date: date


class CaseView(OperationView):
    """A case as everyone but its owner sees it. It has no complications or private note."""

    id: UUID
    fellow_id: UUID
    diagnosis: str
    location_name: str
    attending_name: str
    patient_code: str | None
