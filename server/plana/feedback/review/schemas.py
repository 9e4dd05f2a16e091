from datetime import date
from uuid import UUID

from pydantic import Field

from plana.core.date_range import InclusiveDateRange
from plana.core.schemas import Schema
from plana.feedback.models import ZwischLevel
from plana.feedback.schemas import SentRequest
from plana.logbook.cases.ordering import CaseCursorQuery
from plana.logbook.procedures.models import ProcedureGroup


class ReviewFilter(InclusiveDateRange):
    fellow_id: UUID | None = None
    attending_id: UUID | None = Field(None, description="A membership id.")
    group: ProcedureGroup | None = None
    procedure_id: UUID | None = None


class ReviewPageQuery(ReviewFilter, CaseCursorQuery):
    pass


class FellowReviewFilter(ReviewFilter):
    fellow_id: UUID


class ReviewOption(Schema):
    id: UUID
    name: str


class ReviewOptionList(Schema):
    items: list[ReviewOption]


class LevelCount(Schema):
    zwisch_level: ZwischLevel
    count: int


class RatedFellow(ReviewOption):
    answer_count: int


class ResponseCount(Schema):
    """The requests that reached one attending. Feedback without a request is not counted."""

    attending_id: UUID | None
    attending_name: str | None
    answered_count: int
    pending_count: int


class ReviewSummary(Schema):
    level_counts: list[LevelCount]
    rated_fellows: list[RatedFellow] = Field(description="The fellow with the latest rated case is first.")
    response_counts: list[ResponseCount]
    unrouted_count: int


class Rating(Schema):
    group: ProcedureGroup
    surgery_date: date
    zwisch_level: ZwischLevel


class RatingList(Schema):
    items: list[Rating]


class SentRequestList(Schema):
    items: list[SentRequest]
