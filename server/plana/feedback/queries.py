"""The query that all views of feedback requests share."""

from sqlalchemy import select
from sqlalchemy.orm import aliased

from plana.directory.memberships import Membership
from plana.directory.users import User
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.logbook.cases.models import Case
from plana.logbook.procedures.models import Procedure

IS_ANSWERED = FeedbackRequest.status == FeedbackStatus.ANSWERED
IS_PENDING = FeedbackRequest.status == FeedbackStatus.PENDING

recipient = aliased(Membership)

# It has no diagnosis or patient code. A response schema selects which of the other columns a caller receives.
REQUESTS_QUERY = (
    select(
        FeedbackRequest.id,
        FeedbackRequest.case_id,
        FeedbackRequest.program_id,
        FeedbackRequest.fellow_id,
        FeedbackRequest.status,
        FeedbackRequest.note,
        FeedbackRequest.zwisch_level,
        FeedbackRequest.comment,
        User.display_name.label("fellow_name"),
        Procedure.name.label("procedure_name"),
        Case.role,
        Case.surgery_date,
        recipient.user_id.label("attending_user_id"),
        recipient.faculty_name.label("attending_name"),
    )
    .join(Case, Case.id == FeedbackRequest.case_id)
    .join(Procedure, Procedure.id == Case.procedure_id)
    .join(User, User.id == FeedbackRequest.fellow_id)
    .outerjoin(recipient, recipient.id == FeedbackRequest.attending_member_id)
    .where(Case.deleted_at.is_(None))
)
