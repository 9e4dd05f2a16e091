from plana.auth.access import require_user
from plana.auth.caller import get_caller
from plana.core.blueprint import create_blueprint
from plana.notifications.devices import claim_undelivered, save_device
from plana.notifications.listing import count_unread, load_notifications, mark_all_read, mark_read
from plana.notifications.preferences import load_preferences
from plana.notifications.schemas import (
    DeviceBody,
    DeviceDeliveries,
    NotificationPage,
    NotificationPageQuery,
    NotificationPath,
    NotificationPreferences,
    UnreadNotificationCount,
)

blueprint = create_blueprint("notifications")


@blueprint.get("/notifications", responses={200: NotificationPage})
@require_user
def list_notifications(query: NotificationPageQuery) -> NotificationPage:
    """List the caller's notifications, latest first."""
    return load_notifications(get_caller().user.id, query.cursor)


@blueprint.get("/notifications/unread-count", responses={200: UnreadNotificationCount})
@require_user
def count_unread_notifications() -> UnreadNotificationCount:
    """Count the caller's unread notifications."""
    return UnreadNotificationCount(unread_count=count_unread(get_caller().user.id))


@blueprint.post("/notifications/read", responses={204: None})
@require_user
def mark_all_notifications_read() -> None:
    """Mark all of the caller's notifications as read."""
    mark_all_read(get_caller().user.id)


@blueprint.post("/notifications/<id>/read", responses={204: None})
@require_user
def mark_notification_read(path: NotificationPath) -> None:
    """Mark one of the caller's notifications as read."""
    mark_read(get_caller().user.id, path.id)


@blueprint.get("/notification-preferences", responses={200: NotificationPreferences})
@require_user
def get_notification_preferences() -> NotificationPreferences:
    """Return the notification types that the caller enabled."""
    return load_preferences(get_caller())


@blueprint.post("/devices", responses={204: None})
@require_user
def register_device(body: DeviceBody) -> None:
    """Register the caller's sign-in session for notifications. Repeating the request changes nothing."""
    save_device(get_caller().auth_session, body.platform)


@blueprint.post("/devices/current/deliveries", responses={200: DeviceDeliveries})
@require_user
def claim_device_deliveries() -> DeviceDeliveries:
    """Return the unread notifications that this device has not fetched before."""
    return DeviceDeliveries(items=claim_undelivered(get_caller().auth_session))
