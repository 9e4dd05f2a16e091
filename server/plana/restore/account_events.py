"""Replay of the events of an account. Each function ignores a user whom the backup lacks."""

from secrets import token_urlsafe

from sqlalchemy import delete

from plana.auth.erased_subjects import save_erased_subject
from plana.auth.passwords import hash_password
from plana.core.database import db
from plana.core.events.storage import LoggedEvent
from plana.core.mail.queue import queue_mail
from plana.directory.privacy_requests import IS_OPEN_DELETION, PrivacyRequest, PrivacyRequestKind
from plana.directory.users import User, build_placeholder_email
from plana.enrollment.accounts.messages import build_lost_password_mail
from plana.feedback.subscriptions.service import update_subscriptions
from plana.notifications.models import NotificationType
from plana.privacy.erasure import erase_user
from plana.privacy.service import create_request, find_open_request


def replay_password_change(event: LoggedEvent) -> None:
    """The new password is lost, and someone else can know the previous one, so the user must choose another."""
    if user := db.session.get(User, event.subject_id):
        user.password_hash = hash_password(token_urlsafe())
        queue_mail(user.email, build_lost_password_mail(), user.id)


def replay_email_change(event: LoggedEvent) -> None:
    """Someone else can own the previous mailbox. The new address returns when the user enters it, as in a sign-in."""
    if user := db.session.get(User, event.subject_id):
        user.email = build_placeholder_email(event.email_hash)


def replay_unsubscription(event: LoggedEvent) -> None:
    if db.session.get(User, event.subject_id):
        update_subscriptions(event.subject_id, [NotificationType.FEEDBACK_REQUEST], enabled=False)


def replay_privacy_request(event: LoggedEvent, kind: PrivacyRequestKind) -> None:
    if db.session.get(User, event.subject_id) and find_open_request(event.subject_id, kind) is None:
        create_request(event.subject_id, kind, event.recorded_at)


def replay_cancellation(event: LoggedEvent) -> None:
    db.session.execute(delete(PrivacyRequest).where(PrivacyRequest.user_id == event.subject_id, IS_OPEN_DELETION))


def replay_erasure(event: LoggedEvent) -> None:
    if db.session.get(User, event.subject_id):
        erase_user(event.subject_id)


def replay_subject_erasure(event: LoggedEvent) -> None:
    save_erased_subject(event.subject_id)
