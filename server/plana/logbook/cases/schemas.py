from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.deidentification import Deidentified
from plana.core.schemas import CalendarDate, Text, Timestamp
from plana.logbook.cases.models import CaseRole
from plana.logbook.schemas import SyncItem


class CaseItem(SyncItem):
    procedure_id: UUID
    diagnosis: Annotated[Text, Field(min_length=1, max_length=80), Deidentified]
    role: CaseRole
    location_id: UUID
    attending_name: Annotated[Text, Field(min_length=1, max_length=80)]
    surgery_date: CalendarDate
    patient_code: Annotated[Text, Field(max_length=12), Deidentified] | None = None
    logged_at: Timestamp
    logged_local_date: CalendarDate | None = Field(None, description="Defaults to the date part of `loggedAt`.")
    import_batch_id: UUID | None = None


class CaseRecord(CaseItem):
    # Stored text is not validated again, so a stricter rule cannot make an old case unreadable.
    diagnosis: str
    attending_name: str
    patient_code: str | None
    surgery_date: date
    logged_local_date: date
    fellow_id: UUID
    program_id: UUID
    attending_member_id: UUID | None
