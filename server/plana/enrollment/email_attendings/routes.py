from datetime import timedelta

from plana.auth.access import allow_anonymous
from plana.core.blueprint import create_blueprint
from plana.core.rate_limits.service import RateLimit, check_rate_limit
from plana.enrollment.accounts.schemas import EmailBody, EmailCodeBody
from plana.enrollment.email_attendings.schemas import EmailSettings
from plana.enrollment.email_attendings.service import enroll_by_email, load_email_settings
from plana.enrollment.email_attendings.settings_links import load_linked_user, send_settings_link
from plana.feedback.subscriptions.service import send_waiting_requests, update_subscriptions
from plana.notifications.models import NotificationType
from plana.notifications.schemas import LinkHeader, NotificationPreferenceBody

RESEND_LIMIT = RateLimit("request_resend", max_attempts=5, window=timedelta(hours=1))

blueprint = create_blueprint("email_attendings")


@blueprint.post("/email-attendings", responses={200: EmailSettings})
@allow_anonymous
def create_email_attending(body: EmailCodeBody) -> EmailSettings:
    """Accept an attending's invitation without a password, and enable request emails. It starts no session."""
    return load_email_settings(enroll_by_email(body.code, body.email))


@blueprint.post("/email-settings/link", responses={204: None})
@allow_anonymous
def request_settings_link(body: EmailBody) -> None:
    """Mail a link to the email settings. Any address but a passwordless attending's receives a notice instead."""
    send_settings_link(body.email)


@blueprint.get("/email-settings", responses={200: EmailSettings})
@allow_anonymous
def get_email_settings(header: LinkHeader) -> EmailSettings:
    """Return the settings of a settings link's attending."""
    return load_email_settings(load_linked_user(header.token))


@blueprint.put("/email-settings/subscription", responses={204: None})
@allow_anonymous
def set_email_subscription(header: LinkHeader, body: NotificationPreferenceBody) -> None:
    """Enable or disable the request emails of a settings link's attending."""
    update_subscriptions(load_linked_user(header.token).id, [NotificationType.FEEDBACK_REQUEST], enabled=body.enabled)


@blueprint.post("/email-settings/resend", responses={204: None})
@allow_anonymous
def resend_waiting_requests(header: LinkHeader) -> None:
    """Mail the pending requests again, with new answer links."""
    user_id = load_linked_user(header.token).id
    check_rate_limit(RESEND_LIMIT, user_id)
    send_waiting_requests(user_id)
