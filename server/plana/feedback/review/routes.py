from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.feedback.review.schemas import (
    FellowReviewFilter,
    RatingList,
    ReviewFilter,
    ReviewOptionList,
    ReviewPageQuery,
    ReviewSummary,
    SentRequestList,
)
from plana.feedback.review.service import (
    load_ratings,
    load_review_export,
    load_review_page,
    load_review_summary,
    load_reviewed_fellows,
    load_reviewed_procedures,
)
from plana.feedback.schemas import SentRequestPage

blueprint = create_blueprint("feedback_review")


@blueprint.get("/feedback/review", responses={200: SentRequestPage})
@require_permission(Permission.REVIEW_FEEDBACK)
def list_program_feedback(query: ReviewPageQuery) -> SentRequestPage:
    """List the program's open and answered requests."""
    return load_review_page(get_caller().program.id, query)


@blueprint.get("/feedback/review/export", responses={200: SentRequestList})
@require_permission(Permission.REVIEW_FEEDBACK)
def export_program_feedback(query: ReviewFilter) -> SentRequestList:
    """List every request that matches the filter, for a CSV file."""
    return load_review_export(get_caller().program.id, query)


@blueprint.get("/feedback/review/summary", responses={200: ReviewSummary})
@require_permission(Permission.REVIEW_FEEDBACK)
def get_feedback_summary(query: ReviewFilter) -> ReviewSummary:
    """Count answers by level and by fellow, and requests by attending."""
    return load_review_summary(get_caller().program.id, query)


@blueprint.get("/feedback/review/ratings", responses={200: RatingList})
@require_permission(Permission.REVIEW_FEEDBACK)
def list_fellow_ratings(query: FellowReviewFilter) -> RatingList:
    """List the level of each answer to one fellow, latest case first."""
    return load_ratings(get_caller().program.id, query)


@blueprint.get("/feedback/review/fellows", responses={200: ReviewOptionList})
@require_permission(Permission.REVIEW_FEEDBACK)
def list_reviewed_fellows() -> ReviewOptionList:
    """List the fellows who have an open or answered request."""
    return load_reviewed_fellows(get_caller().program.id)


@blueprint.get("/feedback/review/procedures", responses={200: ReviewOptionList})
@require_permission(Permission.REVIEW_FEEDBACK)
def list_reviewed_procedures() -> ReviewOptionList:
    """List the procedures that have an open or answered request, most frequent first."""
    return load_reviewed_procedures(get_caller().program.id)
