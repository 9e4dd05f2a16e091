"""The answer to a join request. The applicant asked for it, so it is mailed whatever their preferences are."""

from plana.core.database import db
from plana.core.mail.queue import MailContent, MailLink, queue_mail
from plana.core.website_urls import build_website_url
from plana.directory.memberships import Membership
from plana.directory.users import User
from plana.notifications.models import NotificationType
from plana.notifications.program_updates import build_new_role_content
from plana.notifications.service import NotificationContent, load_subscriber_emails, notify_users


def send_answer(applicant: Membership, content: NotificationContent) -> None:
    """Queue one mail. A subscriber to program updates gets it with their notification."""
    user = db.session.get_one(User, applicant.user_id)
    if load_subscriber_emails([user.id], NotificationType.PROGRAM_UPDATE):
        notify_users([user.id], NotificationType.PROGRAM_UPDATE, content)
    else:
        button = MailLink("Open Plana", build_website_url(content.screen_path))
        queue_mail(user.email, MailContent(content.title, [content.body], button=button), user.id)


def send_approval(applicant: Membership) -> None:
    send_answer(applicant, build_new_role_content(applicant, "Your request was approved"))


def send_refusal(applicant: Membership) -> None:
    body = (
        f"Your request to join {applicant.program.name} wasn’t approved. If that’s a mistake, check with the program."
    )
    send_answer(applicant, NotificationContent("Your request wasn’t approved", body, "join"))
