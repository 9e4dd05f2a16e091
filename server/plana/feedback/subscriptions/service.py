"""Enabling and disabling of a user's notification types."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from plana.core.database import db
from plana.directory.memberships import Membership
from plana.feedback.messages import notify_recipients
from plana.feedback.models import FeedbackRequest
from plana.feedback.routing import CAN_RECEIVE_REQUESTS
from plana.logbook.clock import lock_program
from plana.notifications.models import NotificationType
from plana.notifications.preferences import save_preferences


def send_waiting_requests(user_id: UUID) -> None:
    """Send `user_id` one message about all their pending requests, if they have any and are subscribed."""
    if member := db.session.scalar(select(Membership).where(Membership.user_id == user_id, CAN_RECEIVE_REQUESTS)):
        notify_recipients(lock_program(member.program_id), FeedbackRequest.attending_member_id == member.id)


def update_subscriptions(user_id: UUID, notification_types: Collection[NotificationType], *, enabled: bool) -> None:
    changed_types = save_preferences(user_id, notification_types, enabled=enabled)
    if enabled and NotificationType.FEEDBACK_REQUEST in changed_types:
        send_waiting_requests(user_id)
