from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, NonNegativeInt, StrictBool

from plana.attestations.models import SignatureStatus
from plana.auth.schemas import Password
from plana.core.deidentification import Deidentified
from plana.core.schemas import CalendarDate, Schema, Text, Timestamp
from plana.logbook.log_records import LogRecords

Reason = Annotated[Text, Deidentified, Field(min_length=1, max_length=280)]


class SignOffRequestPath(Schema):
    request_id: UUID


class AttestationPath(Schema):
    attestation_id: UUID


class SignedLogQuery(Schema):
    fellow_id: UUID


class SignOffRequestBody(Schema):
    program_id: UUID
    start_date: CalendarDate
    end_date: CalendarDate
    case_count: NonNegativeInt = Field(description="The device's count for the period. The server's must equal it.")
    activity_count: NonNegativeInt = Field(description="Like `caseCount`.")


class SignatureBody(Schema):
    password: Password
    digest: Annotated[Text, Field(max_length=64, description="That of the SignOffReview that the signer read.")]


class DeclineBody(Schema):
    reason: Reason


class RevocationBody(DeclineBody):
    password: Password


class VerificationLinkBody(Schema):
    is_enabled: StrictBool


class SignedTotal(Schema):
    label: str
    primary: int
    assisting: int


class NamedPeriod(Schema):
    fellow_name: str
    program_name: str
    start_date: date
    end_date: date


class SignOffRequestView(NamedPeriod):
    id: UUID
    program_id: UUID
    case_count: int = Field(description="At `requestedAt`.")
    requested_at: Timestamp
    decline_reason: str | None = Field(description="Null while the request is waiting.")


class LogSnapshot(NamedPeriod):
    totals: list[SignedTotal]
    records: LogRecords


class Verification(NamedPeriod):
    """All that the holder of a verification link can read."""

    signer_name: str
    signed_date: date
    totals: list[SignedTotal]
    status: SignatureStatus
    status_date: date | None = Field(description="When the signature was superseded or revoked.")


class SignedLog(Verification):
    id: UUID
    fellow_id: UUID
    program_id: UUID
    signed_at: Timestamp
    revocation_reason: str | None
    verification_url: str | None = Field(None, description="Null while the link is off, and always for staff.")


class SignedLogList(Schema):
    requests: list[SignOffRequestView]
    signed_logs: list[SignedLog] = Field(description="Latest signature first.")


class SignedLogDocument(Schema):
    signed_log: SignedLog
    records: LogRecords


class LogChanges(Schema):
    """The records that differ. An added one is only in `current`, and a removed one only in `signed`."""

    signed: LogRecords
    current: LogRecords


class SignedLogDetail(Schema):
    signed_log: SignedLog
    changes: LogChanges


class SignOffReview(Schema):
    request: SignOffRequestView
    snapshot: LogSnapshot
    digest: str = Field(description="The SHA-256 of `snapshot`.")
    overlapping_logs: list[SignedLog] = Field(description="The valid signatures that signing would supersede.")
