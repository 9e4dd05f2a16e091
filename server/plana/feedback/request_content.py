"""The text that describes requests in notifications and mail. It has no note, diagnosis or patient code."""

from collections.abc import Sequence

from sqlalchemy import RowMapping

from plana.core.mail.queue import MailItem, MailLink
from plana.core.text import format_single_line
from plana.feedback.links import create_link
from plana.logbook.cases.models import Eye
from plana.notifications.service import NotificationContent

EYE_LABELS = {Eye.RIGHT: "right eye", Eye.LEFT: "left eye", Eye.BOTH: "both eyes"}


def describe_case(request: RowMapping) -> str:
    surgery_date = request["surgery_date"]
    # Sync stores a custom procedure's name as typed, line breaks included.
    return f"{format_single_line(request['procedure'].name)} on {surgery_date:%B} {surgery_date.day}"


def describe_request(request: RowMapping) -> str:
    """For example: PPV on July 14. Primary, left eye, case 2 of 3 logged with you that day."""
    details = [request["role"].capitalize()]
    if request["eye"]:
        details.append(EYE_LABELS[request["eye"]])
    if request["day_case_count"] > 1:
        details.append(f"case {request['day_case_number']} of {request['day_case_count']} logged with you that day")
    return f"{describe_case(request)}. {', '.join(details)}."


def create_answer_link(request: RowMapping) -> MailLink:
    return MailLink("Give feedback", create_link(request["id"]))


def create_request_content(requests: Sequence[RowMapping]) -> NotificationContent:
    """Return one message about `requests`, which have the same recipient. Its mail has an answer link for each."""
    if len(requests) > 1:
        return NotificationContent(
            title=f"{len(requests)} feedback requests are waiting for you",
            body="For each, choose a level and add a comment if you like.",
            screen_path="inbox",
            mail_items=[
                MailItem(request["fellow_name"], describe_request(request), create_answer_link(request))
                for request in requests
            ],
        )
    [request] = requests
    return NotificationContent(
        title=f"{request['fellow_name']} asked for your feedback",
        body=f"{describe_request(request)} Choose a level and add a comment if you like.",
        screen_path=f"inbox/{request['id']}",
        subject_user_id=request["fellow_id"],
        mail_button=create_answer_link(request),
    )
