"""Registered devices, which fetch their notifications because no push vendor delivers them."""

from sqlalchemy import literal, select
from sqlalchemy.dialects.postgresql import insert

from plana.auth.models import AuthSession
from plana.core.database import db, match_any_id
from plana.core.errors import NotFoundError
from plana.notifications.models import Device, DevicePlatform, Notification, NotificationDelivery


def save_device(auth_session: AuthSession, platform: DevicePlatform) -> None:
    db.session.execute(
        insert(Device)
        .values(user_id=auth_session.user_id, auth_session_id=auth_session.id, platform=platform)
        .on_conflict_do_nothing()
    )


def claim_undelivered(auth_session: AuthSession) -> list[Notification]:
    """Return, oldest first, the unread notifications since registration that this device has not fetched."""
    device = db.session.scalar(select(Device).where(Device.auth_session_id == auth_session.id))
    if device is None:
        raise NotFoundError("This device isn’t registered for notifications.")
    unread = select(literal(device.id), Notification.id).where(
        Notification.user_id == device.user_id,
        Notification.created_at >= device.registered_at,
        Notification.read_at.is_(None),
    )
    # The primary key gives each notification to one request, even when browser tabs share the session.
    claimed_ids = db.session.scalars(
        insert(NotificationDelivery)
        .from_select(["device_id", "notification_id"], unread.order_by(Notification.id))
        .on_conflict_do_nothing()
        .returning(NotificationDelivery.notification_id)
    )
    claimed = select(Notification).where(match_any_id(Notification.id, claimed_ids))
    return list(db.session.scalars(claimed.order_by(Notification.created_at)))
