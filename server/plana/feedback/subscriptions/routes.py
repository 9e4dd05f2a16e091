from plana.auth.access import allow_anonymous, require_user
from plana.auth.caller import get_caller
from plana.core.blueprint import create_blueprint
from plana.feedback.subscriptions.service import update_subscriptions
from plana.notifications.models import NotificationType
from plana.notifications.preferences import load_preferences, record_offer
from plana.notifications.schemas import (
    LinkHeader,
    NotificationOfferBody,
    NotificationPreferenceBody,
    NotificationPreferencePath,
    NotificationPreferences,
)
from plana.notifications.unsubscribe_links import load_subscriber_id

blueprint = create_blueprint("subscriptions")


@blueprint.put("/notification-preferences/<type>", responses={200: NotificationPreferences})
@require_user
def set_notification_preference(
    path: NotificationPreferencePath, body: NotificationPreferenceBody
) -> NotificationPreferences:
    """Enable or disable one notification type."""
    caller = get_caller()
    update_subscriptions(caller.user.id, [path.type], enabled=body.enabled)
    return load_preferences(caller)


@blueprint.post("/notification-offer/answer", responses={200: NotificationPreferences})
@require_user
def answer_notification_offer(body: NotificationOfferBody) -> NotificationPreferences:
    """Enable the accepted types and end the offer of the program's defaults. An empty list declines it."""
    caller = get_caller()
    update_subscriptions(caller.user.id, body.accepted_types, enabled=True)
    record_offer(caller.user.id, caller.program.id)
    return load_preferences(caller)


@blueprint.post("/feedback/unsubscribe", responses={204: None})
@allow_anonymous
def stop_request_emails(header: LinkHeader) -> None:
    """Disable feedback request notifications for the recipient of an unsubscribe link."""
    update_subscriptions(load_subscriber_id(header.token), [NotificationType.FEEDBACK_REQUEST], enabled=False)
