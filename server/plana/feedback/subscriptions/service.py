"""Enabling and disabling of a user's notification types."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from plana.core.database import db
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.directory.memberships import Membership
from plana.feedback.messages import notify_recipients
from plana.feedback.models import FeedbackRequest
from plana.feedback.routing import IS_CONFIRMED_FACULTY, reroute_requests
from plana.logbook.clock import lock_program
from plana.notifications.models import NotificationType
from plana.notifications.preferences import save_preferences


def find_faculty_membership(user_id: UUID) -> Membership | None:
    return db.session.scalar(select(Membership).where(Membership.user_id == user_id, IS_CONFIRMED_FACULTY))


def send_waiting_requests(user_id: UUID) -> None:
    """Send `user_id` one message about all their pending requests, if they have any and are subscribed."""
    if member := find_faculty_membership(user_id):
        notify_recipients(lock_program(member.program_id), FeedbackRequest.attending_member_id == member.id)


def reroute_user_requests(user_id: UUID) -> None:
    """Update the routing after a change in whether requests can reach `user_id`."""
    if member := find_faculty_membership(user_id):
        reroute_requests(lock_program(member.program_id), FeedbackRequest.program_id == member.program_id)


def update_subscriptions(user_id: UUID, notification_types: Collection[NotificationType], *, enabled: bool) -> None:
    changed_types = save_preferences(user_id, notification_types, enabled=enabled)
    if NotificationType.FEEDBACK_REQUEST not in changed_types:
        return
    if enabled:
        send_waiting_requests(user_id)
    else:
        record_event(EventKind.REQUEST_EMAILS_STOPPED, user_id)
    # Rerouting mails the requests that it delivers, so it comes last and no request is mailed twice.
    reroute_user_requests(user_id)
