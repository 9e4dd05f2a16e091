"""Notification state of the demo members, who have all accepted their program's defaults."""

from datetime import timedelta

from sqlalchemy import select

from plana.core.database import db
from plana.core.dates import get_now
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.users import User
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.notifications.models import Notification, NotificationType
from plana.notifications.preferences import record_offer, save_preferences

ACCEPTED_TYPES = {
    MemberRole.FELLOW: [NotificationType.FEEDBACK_ANSWER],
    MemberRole.ATTENDING: [NotificationType.FEEDBACK_REQUEST],
    MemberRole.DIRECTOR: [NotificationType.FEEDBACK_REQUEST],
    MemberRole.COORDINATOR: [],
}
LISTED_PERIOD = timedelta(days=30)
UNREAD_PERIOD = timedelta(days=10)


def build_notification(request: FeedbackRequest, attending: Membership) -> Notification:
    if request.status == FeedbackStatus.ANSWERED:
        return Notification(
            user_id=request.fellow_id,
            subject_user_id=attending.user_id,
            type=NotificationType.FEEDBACK_ANSWER,
            title=f"{attending.faculty_name} sent you feedback",
            body="Open the case to read it.",
            screen_path=f"cases/{request.case_id}",
            created_at=request.answered_at,
        )
    return Notification(
        user_id=attending.user_id,
        subject_user_id=request.fellow_id,
        type=NotificationType.FEEDBACK_REQUEST,
        title=f"{db.session.get(User, request.fellow_id).display_name} asked for your feedback",
        body="Choose a level and add a short comment.",
        screen_path="inbox",
        created_at=request.created_at,
    )


def seed_notifications() -> None:
    has_account = Membership.user_id.is_not(None)
    for member in db.session.scalars(select(Membership).where(Membership.status == MemberStatus.ACTIVE, has_account)):
        record_offer(member.user_id, member.program_id)
        save_preferences(member.user_id, ACCEPTED_TYPES[member.role], enabled=True)

    recent_requests = (
        select(FeedbackRequest, Membership)
        .join(Membership, Membership.id == FeedbackRequest.attending_member_id)
        .where(FeedbackRequest.created_at > get_now() - LISTED_PERIOD, has_account)
    )
    for request, attending in db.session.execute(recent_requests):
        notification = build_notification(request, attending)
        if notification.created_at < get_now() - UNREAD_PERIOD:
            notification.read_at = notification.created_at
        db.session.add(notification)
