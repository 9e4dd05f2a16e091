from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from plana.auth.models import ClientType
from plana.core.deidentification import Deidentified
from plana.core.pagination import CountedPage, Page
from plana.core.schemas import Schema, Text, Timestamp
from plana.feedback.models import FeedbackStatus, WithdrawalReason, ZwischLevel
from plana.logbook.cases.models import CaseRole, Eye, StepKey
from plana.logbook.cases.ordering import CaseCursorQuery
from plana.logbook.cases.schemas import OperationView
from plana.logbook.procedures.schemas import ProcedureView
from plana.logbook.schemas import SyncItem

FeedbackText = Annotated[Text, Deidentified, Field(max_length=280)]


class FeedbackRequestItem(SyncItem):
    case_id: UUID
    note: FeedbackText | None = None
    status: FeedbackStatus = Field(FeedbackStatus.PENDING, description="Only `withdrawn` has an effect in a push.")
    created_at: Timestamp | None = Field(None, description="Defaults to `updatedAt`.")
    is_unrequested: bool = Field(False, description="The attending answered unasked, so a push opens no request.")


class RatedOperation(Schema):
    """The case as it was when the attending answered."""

    procedure_id: UUID
    procedure: ProcedureView
    step_keys: list[StepKey]
    eye: Eye | None
    role: CaseRole
    surgery_date: date


class FeedbackRequestRecord(FeedbackRequestItem):
    note: str | None
    created_at: Timestamp
    fellow_id: UUID
    attending_member_id: UUID | None
    withdrawal_reason: WithdrawalReason | None
    zwisch_level: ZwischLevel | None
    comment: str | None
    answered_at: Timestamp | None
    answered_via: ClientType | None
    rated_operation: RatedOperation | None = None
    emailed_at: Timestamp | None = Field(None, description="When the current recipient was last mailed the request.")


class FeedbackRequestPath(Schema):
    id: UUID


class CasePath(Schema):
    id: UUID


class AnswerBody(Schema):
    zwisch_level: ZwischLevel
    comment: FeedbackText | None = None


class AnswerLinkHeader(Schema):
    token: str = Field(alias="X-Answer-Token", max_length=200, description="The fragment of the link's URL.")


class RoutingBody(Schema):
    member_id: UUID


class FeedbackSwitchBody(Schema):
    feedback_enabled: StrictBool


class RequestHeading(OperationView):
    """Identifies a request without any note, level, comment, diagnosis or patient code."""

    id: UUID


class LinkedRequest(RequestHeading):
    note: str | None
    day_case_number: int = Field(description="The case's position among `dayCaseCount`, in order of logging, from 1.")
    day_case_count: int = Field(description="The fellow's cases with this attending on the surgery date.")


class InboxRequest(LinkedRequest):
    diagnosis: str
    patient_code: str | None


class InboxPage(CountedPage):
    items: list[InboxRequest]
    is_awaiting_confirmation: bool = Field(False, description="The caller reads nothing until the director confirms.")


class SentRequest(RequestHeading):
    """An open or answered request. Its author may have lost access to the case, so it has no diagnosis."""

    status: FeedbackStatus
    is_unrequested: bool
    emailed_at: Timestamp | None
    attending_id: UUID | None
    attending_name: str | None = Field(description="Null if unrouted, or after the deletion of the author's account.")
    note: str | None
    zwisch_level: ZwischLevel | None
    comment: str | None


class SentRequestPage(Page):
    items: list[SentRequest]


class UnroutedReason(StrEnum):
    NO_MATCH = "no_match"
    RETURNED = "returned"
    NO_ACCOUNT = "no_account"
    # The attending has no password, and has stopped request emails.
    UNSUBSCRIBED = "unsubscribed"
    # The attending has left the faculty, or waits for the director's confirmation.
    INACTIVE = "inactive"


class UnroutedRequest(RequestHeading):
    typed_name: str
    variant: str
    reason: UnroutedReason


class UnroutedRequestPage(CountedPage):
    items: list[UnroutedRequest]


class PendingRequest(RequestHeading):
    attending_id: UUID
    attending_name: str
    emailed_at: Timestamp | None = Field(description="Null if the request waits only in the recipient's inbox.")


class PendingRequestPage(CountedPage):
    items: list[PendingRequest]


class ReassignedCaseQuery(CaseCursorQuery):
    is_unassigned: bool = Field(False, description="Selects the returned cases instead of the routed ones.")


class ReassignedCase(OperationView):
    id: UUID
    typed_name: str
    attending_id: UUID | None
    attending_name: str | None


class ReassignedCasePage(CountedPage):
    items: list[ReassignedCase]
