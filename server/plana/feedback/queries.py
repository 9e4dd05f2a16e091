"""The query that all views of feedback requests share."""

from sqlalchemy.orm import aliased

from plana.directory.memberships import Membership
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.logbook.cases.models import Case
from plana.logbook.cases.view import OPERATION_VIEW_QUERY

IS_ANSWERED = FeedbackRequest.status == FeedbackStatus.ANSWERED
IS_PENDING = FeedbackRequest.status == FeedbackStatus.PENDING

recipient = aliased(Membership)

# It has no diagnosis or patient code. A response schema selects which of the other columns a caller receives.
REQUESTS_QUERY = (
    OPERATION_VIEW_QUERY.add_columns(
        FeedbackRequest.id,
        FeedbackRequest.case_id,
        FeedbackRequest.program_id,
        FeedbackRequest.fellow_id,
        FeedbackRequest.status,
        FeedbackRequest.note,
        FeedbackRequest.zwisch_level,
        FeedbackRequest.comment,
        recipient.user_id.label("attending_user_id"),
        recipient.faculty_name.label("attending_name"),
    )
    .join(FeedbackRequest, FeedbackRequest.case_id == Case.id)
    .outerjoin(recipient, recipient.id == FeedbackRequest.attending_member_id)
)
