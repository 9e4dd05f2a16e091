"""The worker task that reminds a recipient once of each request that they have not answered."""

from datetime import timedelta

from sqlalchemy import func, select

from plana.core.database import db
from plana.core.dates import get_now
from plana.feedback.messages import HAS_SUBSCRIBED_RECIPIENT, notify_recipients
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_PENDING
from plana.logbook.clock import lock_program

REMINDER_DELAY = timedelta(days=3)


def send_request_reminders() -> None:
    # The delay counts from the latest mail, so a rerouted request is not followed by an immediate reminder.
    waiting_since = func.coalesce(FeedbackRequest.emailed_at, FeedbackRequest.created_at)
    is_due = FeedbackRequest.reminded_at.is_(None) & (waiting_since <= get_now() - REMINDER_DELAY)
    program_ids = select(FeedbackRequest.program_id).where(IS_PENDING, HAS_SUBSCRIBED_RECIPIENT, is_due).distinct()
    for program_id in db.session.scalars(program_ids).all():
        # The requests are selected again under the lock, so concurrent workers send one reminder.
        clock = lock_program(program_id)
        notify_recipients(clock, (FeedbackRequest.program_id == program_id) & is_due, is_reminder=True)
        db.session.commit()
