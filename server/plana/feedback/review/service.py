"""The review covers open and answered requests, so a withdrawal never lowers a response rate."""

from uuid import UUID

from sqlalchemy import func

from plana.core.database import Query, load_dicts
from plana.core.pagination import count_rows, load_page
from plana.directory.users import User
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.feedback.queries import (
    IS_ANSWERED,
    IS_PENDING,
    IS_UNROUTED,
    LATEST_REQUEST_FIRST,
    PROCEDURE_GROUP,
    PROCEDURE_ID,
    PROCEDURE_NAME,
    REQUEST_SORT_COLUMNS,
    REQUESTS_QUERY,
    SURGERY_DATE,
    recipient,
)
from plana.feedback.review.schemas import (
    FellowReviewFilter,
    RatingList,
    ReviewFilter,
    ReviewOptionList,
    ReviewPageQuery,
    ReviewSummary,
    SentRequestList,
)
from plana.feedback.schemas import SentRequestPage


def build_review_query(program_id: UUID, review_filter: ReviewFilter) -> Query:
    query = REQUESTS_QUERY.where(
        FeedbackRequest.program_id == program_id, FeedbackRequest.status != FeedbackStatus.WITHDRAWN
    )
    if review_filter.from_date or review_filter.to_date:
        query = query.where(review_filter.match_dates(SURGERY_DATE))
    if review_filter.fellow_id:
        query = query.where(FeedbackRequest.fellow_id == review_filter.fellow_id)
    if review_filter.attending_id:
        query = query.where(FeedbackRequest.attending_member_id == review_filter.attending_id)
    if review_filter.group:
        query = query.where(PROCEDURE_GROUP.in_([review_filter.group]))
    if review_filter.procedure_id:
        query = query.where(PROCEDURE_ID.in_([review_filter.procedure_id]))
    return query


def load_review_page(program_id: UUID, page_query: ReviewPageQuery) -> SentRequestPage:
    return load_page(
        SentRequestPage, build_review_query(program_id, page_query), REQUEST_SORT_COLUMNS, page_query.cursor
    )


def load_review_export(program_id: UUID, review_filter: ReviewFilter) -> SentRequestList:
    query = build_review_query(program_id, review_filter).order_by(*LATEST_REQUEST_FIRST)
    return SentRequestList(items=load_dicts(query))


def load_ratings(program_id: UUID, review_filter: FellowReviewFilter) -> RatingList:
    query = build_review_query(program_id, review_filter).with_only_columns(
        PROCEDURE_GROUP.label("group"), SURGERY_DATE, FeedbackRequest.zwisch_level
    )
    return RatingList(items=load_dicts(query.where(IS_ANSWERED).order_by(*LATEST_REQUEST_FIRST)))


def load_reviewed_fellows(program_id: UUID) -> ReviewOptionList:
    query = build_review_query(program_id, ReviewFilter())
    fellows = query.with_only_columns(User.id, User.display_name.label("name")).distinct().order_by("name")
    return ReviewOptionList(items=load_dicts(fellows))


def load_reviewed_procedures(program_id: UUID) -> ReviewOptionList:
    procedure_id, name = PROCEDURE_ID.label("id"), func.min(PROCEDURE_NAME).label("name")
    query = build_review_query(program_id, ReviewFilter()).with_only_columns(procedure_id, name)
    return ReviewOptionList(items=load_dicts(query.group_by(PROCEDURE_ID).order_by(func.count().desc(), name)))


def load_review_summary(program_id: UUID, review_filter: ReviewFilter) -> ReviewSummary:
    query = build_review_query(program_id, review_filter)
    level_counts = (
        query.with_only_columns(FeedbackRequest.zwisch_level, func.count().label("count"))
        .where(IS_ANSWERED)
        .group_by(FeedbackRequest.zwisch_level)
        .order_by(FeedbackRequest.zwisch_level)
    )
    rated_fellows = (
        query.with_only_columns(User.id, User.display_name.label("name"), func.count().label("answer_count"))
        .where(IS_ANSWERED)
        .group_by(User.id)
        .order_by(func.max(SURGERY_DATE).desc(), User.display_name)
    )
    response_counts = (
        query.with_only_columns(
            recipient.id.label("attending_id"),
            recipient.faculty_name.label("attending_name"),
            func.count().filter(IS_ANSWERED).label("answered_count"),
            func.count().filter(IS_PENDING).label("pending_count"),
        )
        .where(~IS_UNROUTED, ~FeedbackRequest.is_unrequested)
        .group_by(recipient.id)
        .order_by(recipient.faculty_name)
    )
    return ReviewSummary(
        level_counts=load_dicts(level_counts),
        rated_fellows=load_dicts(rated_fellows),
        response_counts=load_dicts(response_counts),
        unrouted_count=count_rows(query.where(IS_UNROUTED)),
    )
