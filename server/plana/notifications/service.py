"""Delivery of notifications to the in-app list and by mail, in the current transaction."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select

from plana.core.database import db, match_any_id
from plana.core.mail.queue import MailContent, MailItem, MailLink, queue_mail
from plana.core.website_urls import build_website_url
from plana.directory.users import User
from plana.notifications.models import Notification, NotificationPreference, NotificationType
from plana.notifications.unsubscribe_links import build_unsubscribe_link

SETTINGS_SCREEN_PATH = "notifications/settings"


@dataclass(frozen=True)
class NotificationContent:
    """Plain text that appears on lock screens and in mail. It must not contain a patient code or a diagnosis."""

    title: str
    body: str
    # The screen that a tap opens, without a leading slash, such as "inbox" or "cases/<id>".
    screen_path: str
    # The user whom the text names. Erasing that user erases the notification and its queued mail.
    subject_user_id: UUID | None = None
    # The remaining fields appear only in the mail. The default button opens `screen_path` on the website.
    mail_button: MailLink | None = None
    mail_figures: Sequence[tuple[str, str]] = ()
    # Rows with their own links, which replace the button.
    mail_items: Sequence[MailItem] = ()


def load_subscriber_emails(user_ids: Iterable[UUID], notification_type: NotificationType) -> dict[UUID, str]:
    """Return the email address of each of `user_ids` who enabled `notification_type`."""
    rows = db.session.execute(
        select(User.id, User.email)
        .join(NotificationPreference)
        .where(
            match_any_id(User.id, user_ids),
            NotificationPreference.type == notification_type,
            NotificationPreference.enabled,
        )
    )
    return {row.id: row.email for row in rows}


def build_footer_link(notification_type: NotificationType, user_id: UUID, email: str) -> MailLink:
    """A recipient of feedback requests may have no password, so that type's link needs no sign-in."""
    if notification_type == NotificationType.FEEDBACK_REQUEST:
        return build_unsubscribe_link(user_id, email)
    return MailLink("Notification settings", build_website_url(SETTINGS_SCREEN_PATH))


def build_mail_content(content: NotificationContent, footer_link: MailLink) -> MailContent:
    button = content.mail_button or MailLink("Open Plana", build_website_url(content.screen_path))
    return MailContent(
        subject=content.title,
        paragraphs=[content.body],
        figures=content.mail_figures,
        linked_items=content.mail_items,
        button=None if content.mail_items else button,
        footer_link=footer_link,
    )


def notify_each_user(messages: Sequence[tuple[UUID, NotificationContent]], notification_type: NotificationType) -> None:
    """Deliver each `(user_id, content)` whose user enabled `notification_type`. The statement count is constant."""
    emails = load_subscriber_emails({user_id for user_id, _ in messages}, notification_type)
    for user_id, content in messages:
        if user_id not in emails:
            continue
        db.session.add(
            Notification(
                user_id=user_id,
                subject_user_id=content.subject_user_id,
                type=notification_type,
                title=content.title,
                body=content.body,
                screen_path=content.screen_path,
            )
        )
        footer_link = build_footer_link(notification_type, user_id, emails[user_id])
        queue_mail(emails[user_id], build_mail_content(content, footer_link), content.subject_user_id or user_id)


def notify_users(user_ids: Iterable[UUID], notification_type: NotificationType, content: NotificationContent) -> None:
    """Deliver the same `content` once to each of `user_ids` who enabled `notification_type`."""
    notify_each_user([(user_id, content) for user_id in set(user_ids)], notification_type)
