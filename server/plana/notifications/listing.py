"""The in-app notification list and its unread state."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select, tuple_, update

from plana.database import db
from plana.dates import get_now
from plana.errors import NotFoundError
from plana.notifications.models import Notification
from plana.notifications.schemas import NotificationPage

PAGE_SIZE = 50
RETENTION_PERIOD = timedelta(days=90)


def load_own_notification(user_id: UUID, notification_id: UUID) -> Notification:
    notification = db.session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("This notification no longer exists.")
    return notification


def load_page(user_id: UUID, cursor: UUID | None) -> NotificationPage:
    """Return the notifications that are older than the one whose id is `cursor`, latest first."""
    query = select(Notification).where(Notification.user_id == user_id)
    if cursor:
        previous = load_own_notification(user_id, cursor)
        query = query.where(tuple_(Notification.created_at, Notification.id) < (previous.created_at, previous.id))
    query = query.order_by(Notification.created_at.desc(), Notification.id.desc())
    rows = db.session.scalars(query.limit(PAGE_SIZE + 1)).all()
    items = rows[:PAGE_SIZE]
    return NotificationPage(items=items, next_cursor=items[-1].id if len(rows) > PAGE_SIZE else None)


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
