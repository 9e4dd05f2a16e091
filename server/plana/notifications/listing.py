"""The in-app notification list and its unread state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, update

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import NotFoundError
from plana.core.pagination import TimestampCursor, load_page
from plana.notifications.models import Notification
from plana.notifications.schemas import NotificationPage

RETENTION_PERIOD = timedelta(days=90)


def load_own_notification(user_id: UUID, notification_id: UUID) -> Notification:
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("This notification no longer exists.")
    return notification


def load_notifications(user_id: UUID, cursor: TimestampCursor | None) -> NotificationPage:
    query = select(Notification.__table__).where(Notification.user_id == user_id)
    return load_page(NotificationPage, query, [Notification.created_at, Notification.id], cursor)


def match_unread(user_id: UUID) -> ColumnElement[bool]:
    return (Notification.user_id == user_id) & Notification.read_at.is_(None)


def count_unread(user_id: UUID) -> int:
    return db.session.scalars(select(func.count()).where(match_unread(user_id))).one()


def mark_read(user_id: UUID, notification_id: UUID) -> None:
    notification = load_own_notification(user_id, notification_id)
    notification.read_at = notification.read_at or get_now()


def mark_all_read(user_id: UUID) -> None:
    db.session.execute(update(Notification).where(match_unread(user_id)).values(read_at=get_now()))


def delete_expired_notifications() -> None:
    db.session.execute(delete(Notification).where(Notification.created_at < get_now() - RETENTION_PERIOD))
    db.session.commit()
