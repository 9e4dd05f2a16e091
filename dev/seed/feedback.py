"""The server-owned state of the generated feedback."""

from sqlalchemy import select, update

from plana.core.database import db
from plana.feedback.answers import load_rated_operation
from plana.feedback.messages import HAS_SUBSCRIBED_RECIPIENT
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_ANSWERED, IS_PENDING


def seed_feedback_state() -> None:
    for answer in db.session.scalars(select(FeedbackRequest).where(IS_ANSWERED)).all():
        answer.rated_operation = load_rated_operation(answer.case_id).model_dump(mode="json")
    is_emailed = IS_PENDING & HAS_SUBSCRIBED_RECIPIENT
    db.session.execute(update(FeedbackRequest).where(is_emailed).values(emailed_at=FeedbackRequest.created_at))
