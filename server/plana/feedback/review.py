"""The director's review. It covers pending and answered requests, so a withdrawal never lowers a response rate."""

from uuid import UUID

from sqlalchemy import Date, cast, func

from plana.core.database import Query, load_dicts
from plana.core.pagination import load_page
from plana.directory.users import User
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_ANSWERED, IS_PENDING, REQUESTS_QUERY, recipient
from plana.feedback.schemas import ReviewedFellowList, ReviewFilter, ReviewPageQuery, ReviewSummary, SentRequestPage
from plana.logbook.cases.models import Case
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS


def build_review_query(program_id: UUID, review_filter: ReviewFilter) -> Query:
    query = REQUESTS_QUERY.where(
        FeedbackRequest.program_id == program_id, IS_ANSWERED | IS_PENDING, review_filter.match_dates(Case.surgery_date)
    )
    if review_filter.fellow_id:
        query = query.where(FeedbackRequest.fellow_id == review_filter.fellow_id)
    if review_filter.attending_id:
        query = query.where(FeedbackRequest.attending_member_id == review_filter.attending_id)
    return query


def load_review_page(program_id: UUID, page_query: ReviewPageQuery) -> SentRequestPage:
    items, next_cursor = load_page(build_review_query(program_id, page_query), CASE_SORT_COLUMNS, page_query.cursor)
    return SentRequestPage(items=items, next_cursor=next_cursor)


def load_reviewed_fellows(program_id: UUID) -> ReviewedFellowList:
    query = build_review_query(program_id, ReviewFilter())
    fellows = query.with_only_columns(User.id, User.display_name.label("name")).distinct().order_by("name")
    return ReviewedFellowList(items=load_dicts(fellows))


def load_review_summary(program_id: UUID, review_filter: ReviewFilter) -> ReviewSummary:
    query = build_review_query(program_id, review_filter)
    month = cast(func.date_trunc("month", Case.surgery_date), Date).label("surgery_date")
    level_columns = (FeedbackRequest.fellow_id, month, FeedbackRequest.zwisch_level)
    level_counts = (
        query.with_only_columns(*level_columns, func.count().label("count"))
        .where(IS_ANSWERED)
        .group_by(*level_columns)
        .order_by(*level_columns)
    )
    response_counts = (
        query.with_only_columns(
            recipient.id.label("attending_id"),
            recipient.faculty_name.label("attending_name"),
            func.count().filter(IS_ANSWERED).label("answered_count"),
            func.count().filter(IS_PENDING).label("pending_count"),
        )
        .group_by(recipient.id)
        .order_by(recipient.faculty_name)
    )
    return ReviewSummary(
        level_counts=load_dicts(level_counts),
        response_counts=load_dicts(response_counts),
    )
