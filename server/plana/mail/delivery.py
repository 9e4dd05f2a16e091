"""Delivery of queued mail over SMTP."""

from datetime import timedelta

from flask import current_app
from flask_mail import Mail, Message
from sqlalchemy import select

from plana.database import db
from plana.dates import get_now
from plana.mail.models import QueuedMail

FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 15 * 60

mail = Mail()


def claim_due_mail() -> QueuedMail | None:
    return db.session.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_now())
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def schedule_retry(queued: QueuedMail) -> None:
    delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**queued.attempt_count, MAX_RETRY_DELAY_SECONDS)
    queued.attempt_count += 1
    queued.next_attempt_at = get_now() + timedelta(seconds=delay_seconds)


def send_due_mail() -> None:
    while queued := claim_due_mail():
        try:
            mail.send(Message(queued.subject, [queued.recipient], body=queued.text_body, html=queued.html_body))
        except OSError as error:
            current_app.logger.warning("Delivery of mail %s raised %s", queued.id, type(error).__name__)
            schedule_retry(queued)
        else:
            db.session.delete(queued)
        db.session.commit()
