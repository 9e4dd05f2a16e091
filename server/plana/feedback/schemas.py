from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.auth.models import ClientType
from plana.deidentification import Deidentified
from plana.feedback.models import FeedbackStatus, WithdrawalReason, ZwischLevel
from plana.schemas import Text, Timestamp
from plana.sync.collection import SyncItem


class FeedbackRequestItem(SyncItem):
    case_id: UUID
    note: Annotated[Text, Field(max_length=280), Deidentified] | None = None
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
