"""Notifications about feedback. They reach lock screens and mail, so they contain no note, level or comment."""

from collections import defaultdict
from dataclasses import replace
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select

from plana.core.database import db, match_any_id
from plana.core.dates import get_now
from plana.directory.memberships import MemberRole, Membership
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_PENDING, IS_UNROUTED, NUMBERED_REQUESTS_QUERY, REQUESTS_QUERY
from plana.feedback.request_content import create_request_content, describe_case
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS
from plana.logbook.clock import SyncClock
from plana.notifications.models import NotificationPreference, NotificationType
from plana.notifications.program_updates import list_active_user_ids
from plana.notifications.service import NotificationContent, notify_each_user, notify_users

IS_SUBSCRIBED = (
    exists()
    .where(
        NotificationPreference.user_id == Membership.user_id,
        NotificationPreference.type == NotificationType.FEEDBACK_REQUEST,
        NotificationPreference.enabled,
    )
    .correlate(Membership)
)
HAS_SUBSCRIBED_RECIPIENT = FeedbackRequest.attending_member_id.in_(select(Membership.id).where(IS_SUBSCRIBED))


def notify_recipients(clock: SyncClock, condition: ColumnElement[bool], *, is_reminder: bool = False) -> None:
    """Send each subscribed recipient one message about their pending requests that match `condition`."""
    is_deliverable = IS_PENDING & HAS_SUBSCRIBED_RECIPIENT & condition
    query = NUMBERED_REQUESTS_QUERY.where(is_deliverable).order_by(*CASE_SORT_COLUMNS)
    requests_by_user_id = defaultdict(list)
    for request in db.session.execute(query).mappings():
        requests_by_user_id[request["attending_user_id"]].append(request)
    if not requests_by_user_id:
        return
    messages = [(user_id, create_request_content(requests)) for user_id, requests in requests_by_user_id.items()]
    timestamps = {"emailed_at": get_now()}
    if is_reminder:
        messages = [(user_id, replace(content, title=f"Reminder: {content.title}")) for user_id, content in messages]
        timestamps["reminded_at"] = get_now()
    notify_each_user(messages, NotificationType.FEEDBACK_REQUEST)
    clock.update_rows(FeedbackRequest, is_deliverable, timestamps)


def notify_directors(condition: ColumnElement[bool]) -> None:
    """Tell the directors of each program how many of the requests that match `condition` are unrouted."""
    query = select(FeedbackRequest.program_id, func.count()).where(IS_UNROUTED, condition)
    for program_id, count in db.session.execute(query.group_by(FeedbackRequest.program_id)):
        subject = "A feedback request needs" if count == 1 else f"{count} feedback requests need"
        content = NotificationContent(f"{subject} an attending", "Choose who should answer.", "attendings")
        director_ids = list_active_user_ids(program_id, Membership.role == MemberRole.DIRECTOR)
        notify_users(director_ids, NotificationType.FEEDBACK_REQUEST, content)


def notify_routed_requests(clock: SyncClock, request_ids: list[UUID]) -> None:
    """Notify the recipient of each pending request, and the directors of each unrouted one."""
    is_routed = match_any_id(FeedbackRequest.id, request_ids)
    notify_directors(is_routed)
    notify_recipients(clock, is_routed)


def notify_answer(request_id: UUID) -> None:
    request = db.session.execute(REQUESTS_QUERY.where(FeedbackRequest.id == request_id)).mappings().one()
    content = NotificationContent(
        title=f"{request['attending_name']} sent you feedback",
        body=f"{describe_case(request)}.",
        screen_path=f"cases/{request['case_id']}",
        subject_user_id=request["attending_user_id"],
    )
    notify_users([request["fellow_id"]], NotificationType.FEEDBACK_ANSWER, content)
