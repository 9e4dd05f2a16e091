"""Delivery of queued mail over SMTP."""

from datetime import timedelta
from email.header import Header
from smtplib import SMTPDataError, SMTPRecipientsRefused

from flask import current_app
from flask_mail import Mail, Message
from sqlalchemy import ColumnElement, select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.mail.addresses import encode_email
from plana.core.mail.models import QueuedMail
from plana.core.mail.smtp import SmtpConnection

FIRST_RETRY_DELAY_SECONDS = 5
MAX_RETRY_DELAY_SECONDS = 15 * 60
MAX_QUEUE_AGE = timedelta(days=5)
MAX_MESSAGES_PER_RUN = 100
MAX_ENCODED_LINE_LENGTH = 76

mail = Mail()


def claim_due_mail(*conditions: ColumnElement[bool]) -> QueuedMail | None:
    """Urgent mail is first. A message that has failed can hang again, so it follows those that have not."""
    return db.session.scalar(
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_now(), *conditions)
        .order_by(QueuedMail.is_urgent.desc(), QueuedMail.attempt_count, QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def encode_subject(subject: str) -> str:
    """Return `subject` as RFC 2047 encoded words, in lines that need no further folding.

    Flask-Mail leaves an ASCII subject unencoded. Folding would then decode any encoded word that a user typed, and a
    line break inside it would start another header.
    """
    return Header(subject, "utf-8", header_name="Subject").encode(maxlinelen=MAX_ENCODED_LINE_LENGTH, linesep="\r\n")


def send_message(queued: QueuedMail) -> None:
    message = Message(
        encode_subject(queued.subject), [encode_email(queued.recipient)], body=queued.text_body, html=queued.html_body
    )
    with SmtpConnection(mail) as connection:
        connection.send(message)


def is_permanent_refusal(error: Exception) -> bool:
    """A 5xx reply to the login or the sender is not permanent, because the operator can correct those settings."""
    if isinstance(error, SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    return isinstance(error, SMTPDataError) and error.smtp_code >= 500


def handle_failure(queued: QueuedMail, error: Exception) -> None:
    # The error's message can quote the recipient, so only its class is logged.
    error_name = type(error).__name__
    if is_permanent_refusal(error) or get_now() - queued.created_at > MAX_QUEUE_AGE:
        current_app.logger.error("Mail %s is discarded after %s", queued.id, error_name)
        db.session.delete(queued)
        return
    delay_seconds = min(FIRST_RETRY_DELAY_SECONDS * 2**queued.attempt_count, MAX_RETRY_DELAY_SECONDS)
    current_app.logger.warning("Mail %s is retried in %d seconds after %s", queued.id, delay_seconds, error_name)
    queued.attempt_count += 1
    queued.next_attempt_at = get_now() + timedelta(seconds=delay_seconds)


def send_due_mail(*conditions: ColumnElement[bool]) -> None:
    """Send the due messages that match `conditions`. A run ends at its first failure, so the worker can stop."""
    for _ in range(MAX_MESSAGES_PER_RUN):
        queued = claim_due_mail(*conditions)
        if queued is None:
            return
        try:
            send_message(queued)
        except Exception as error:
            handle_failure(queued, error)
            db.session.commit()
            return
        db.session.delete(queued)
        db.session.commit()


def send_urgent_mail() -> None:
    send_due_mail(QueuedMail.is_urgent.is_(True))
