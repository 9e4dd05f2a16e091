"""Notifications about feedback. They reach lock screens and mail, so they contain no note, level or comment."""

from collections import Counter, defaultdict
from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import RowMapping

from plana.core.database import db, match_any_id
from plana.core.mail.queue import MailLink
from plana.core.text import format_single_line
from plana.directory.memberships import MemberRole, Membership
from plana.feedback.links import create_link
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.feedback.queries import REQUESTS_QUERY
from plana.notifications.models import NotificationType
from plana.notifications.program_updates import list_active_user_ids
from plana.notifications.service import NotificationContent, notify_each_user, notify_users

# A recipient of more requests than this in one transaction gets one summary and no answer links.
MAX_MESSAGES_PER_RECIPIENT = 10

Message = tuple[UUID, NotificationContent]


def load_requests(request_ids: list[UUID]) -> Sequence[RowMapping]:
    return db.session.execute(REQUESTS_QUERY.where(match_any_id(FeedbackRequest.id, request_ids))).mappings().all()


def describe_case(request: RowMapping) -> str:
    surgery_date = request["surgery_date"]
    # Sync stores a custom procedure's name as typed, line breaks included.
    return f"{format_single_line(request['procedure'].name)} on {surgery_date:%B} {surgery_date.day}"


def create_request_content(request: RowMapping) -> NotificationContent:
    return NotificationContent(
        title=f"{request['fellow_name']} asked for your feedback",
        body=f"{describe_case(request)}. Choose a level and add a comment if you like.",
        screen_path=f"inbox/{request['id']}",
        subject_user_id=request["fellow_id"],
        mail_button=MailLink("Give feedback", create_link(request["id"])),
    )


def create_recipient_messages(pending_requests: list[RowMapping]) -> Iterator[Message]:
    requests_by_user_id = defaultdict(list)
    for request in pending_requests:
        requests_by_user_id[request["attending_user_id"]].append(request)
    for user_id, requests in requests_by_user_id.items():
        if len(requests) > MAX_MESSAGES_PER_RECIPIENT:
            title = f"You have {len(requests)} new feedback requests"
            yield user_id, NotificationContent(title, "They are waiting in your inbox.", "inbox")
        else:
            yield from ((user_id, create_request_content(request)) for request in requests)


def build_director_messages(unrouted_requests: list[RowMapping]) -> Iterator[Message]:
    for program_id, count in Counter(request["program_id"] for request in unrouted_requests).items():
        subject = "A feedback request needs" if count == 1 else f"{count} feedback requests need"
        content = NotificationContent(f"{subject} an attending", "Choose who should answer.", "attendings")
        director_ids = list_active_user_ids(program_id, Membership.role == MemberRole.DIRECTOR)
        yield from ((user_id, content) for user_id in director_ids)


def notify_routed_requests(request_ids: list[UUID]) -> None:
    """Notify the recipient of each pending request, and the directors of each unrouted one."""
    requests = load_requests(request_ids)
    messages = [
        *build_director_messages([request for request in requests if request["status"] == FeedbackStatus.UNROUTED]),
        *create_recipient_messages([request for request in requests if request["status"] == FeedbackStatus.PENDING]),
    ]
    notify_each_user(messages, NotificationType.FEEDBACK_REQUEST)


def notify_answer(request_id: UUID) -> None:
    [request] = load_requests([request_id])
    content = NotificationContent(
        title=f"{request['attending_name']} sent you feedback",
        body=f"{describe_case(request)}.",
        screen_path=f"cases/{request['case_id']}",
        subject_user_id=request["attending_user_id"],
    )
    notify_users([request["fellow_id"]], NotificationType.FEEDBACK_ANSWER, content)
