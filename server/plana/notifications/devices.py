"""Registered devices, which fetch their notifications because no push vendor delivers them."""

from sqlalchemy import ColumnElement, exists, literal, select
from sqlalchemy.dialects.postgresql import insert

from plana.auth.models import AuthSession
from plana.core.database import db, match_any_id
from plana.core.errors import NotFoundError
from plana.notifications.listing import match_unread
from plana.notifications.models import Device, DevicePlatform, Notification, NotificationDelivery


def save_device(auth_session: AuthSession, platform: DevicePlatform) -> None:
    db.session.execute(
        insert(Device)
        .values(user_id=auth_session.user_id, auth_session_id=auth_session.id, platform=platform)
        .on_conflict_do_nothing()
    )


def find_device(auth_session: AuthSession) -> Device | None:
    return db.session.scalar(select(Device).where(Device.auth_session_id == auth_session.id))


def match_deliverable(device: Device) -> ColumnElement[bool]:
    return match_unread(device.user_id) & (Notification.created_at >= device.registered_at)


def is_delivery_due(auth_session: AuthSession) -> bool:
    """Whether the device of `auth_session` is unregistered or has notifications to fetch."""
    device = find_device(auth_session)
    if device is None:
        return True
    delivered_ids = select(NotificationDelivery.notification_id).where(NotificationDelivery.device_id == device.id)
    has_undelivered = exists().where(match_deliverable(device), Notification.id.not_in(delivered_ids))
    return db.session.scalars(select(has_undelivered)).one()


def claim_undelivered(auth_session: AuthSession) -> list[Notification]:
    """Return, oldest first, the unread notifications since registration that this device has not fetched."""
    device = find_device(auth_session)
    if device is None:
        raise NotFoundError("This device isn’t registered for notifications.")
    unread = select(literal(device.id), Notification.id).where(match_deliverable(device))
    # The primary key gives each notification to one request, even when browser tabs share the session.
    claimed_ids = db.session.scalars(
        insert(NotificationDelivery)
        .from_select(["device_id", "notification_id"], unread.order_by(Notification.id))
        .on_conflict_do_nothing()
        .returning(NotificationDelivery.notification_id)
    )
    claimed = select(Notification).where(match_any_id(Notification.id, claimed_ids))
    return list(db.session.scalars(claimed.order_by(Notification.created_at)))
