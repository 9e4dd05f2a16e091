from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from plana.auth.models import ClientType
from plana.core.date_range import InclusiveDateRange
from plana.core.deidentification import Deidentified
from plana.core.schemas import Schema, Text, Timestamp
from plana.feedback.models import FeedbackStatus, WithdrawalReason, ZwischLevel
from plana.logbook.cases.ordering import CaseCursorQuery
from plana.logbook.cases.schemas import OperationView
from plana.logbook.schemas import SyncItem

FeedbackText = Annotated[Text, Deidentified, Field(max_length=280)]


class FeedbackRequestItem(SyncItem):
    case_id: UUID
    note: FeedbackText | None = None
    status: FeedbackStatus = Field(FeedbackStatus.PENDING, description="Only `withdrawn` has an effect in a push.")
    created_at: Timestamp | None = Field(None, description="Defaults to `updatedAt`.")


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


class FeedbackRequestPath(Schema):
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


class InboxRequest(LinkedRequest):
    diagnosis: str
    patient_code: str | None


class InboxPage(Schema):
    items: list[InboxRequest]
    next_cursor: str | None
    total_count: int


class SentRequest(LinkedRequest):
    """A pending or answered request. Its author may have lost access to the case, so it has no diagnosis."""

    status: FeedbackStatus
    attending_name: str | None = Field(description="Null after the deletion of the author's account.")
    zwisch_level: ZwischLevel | None
    comment: str | None


class SentRequestPage(Schema):
    items: list[SentRequest]
    next_cursor: str | None


class UnroutedReason(StrEnum):
    NO_MATCH = "no_match"
    RETURNED = "returned"
    NO_ACCOUNT = "no_account"
    # The attending has left the faculty, or waits for the director's confirmation.
    INACTIVE = "inactive"


class UnroutedRequest(RequestHeading):
    typed_name: str
    variant: str
    reason: UnroutedReason


class UnroutedRequestPage(Schema):
    items: list[UnroutedRequest]
    next_cursor: str | None
    total_count: int


class ReviewFilter(InclusiveDateRange):
    fellow_id: UUID | None = None
    attending_id: UUID | None = Field(None, description="A membership id.")


class ReviewPageQuery(ReviewFilter, CaseCursorQuery):
    pass


class ReviewedFellow(Schema):
    id: UUID
    name: str


class ReviewedFellowList(Schema):
    items: list[ReviewedFellow]


class MonthlyLevelCount(Schema):
    fellow_id: UUID
    surgery_date: date = Field(description="The first day of the month.")
    zwisch_level: ZwischLevel
    count: int


class ResponseCount(Schema):
    attending_id: UUID | None
    attending_name: str | None
    answered_count: int
    pending_count: int


class ReviewSummary(Schema):
    level_counts: list[MonthlyLevelCount]
    response_counts: list[ResponseCount]
