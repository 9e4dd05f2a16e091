"""The mail about a privacy request. It is sent regardless of notification preferences."""

from datetime import UTC, datetime

from plana.core.mail.queue import MailContent, MailLink
from plana.core.website_urls import build_website_url
from plana.directory.privacy_requests import PrivacyRequest
from plana.directory.users import User
from plana.privacy.models import DataCopy

SCREEN_PATH = "privacy"


def format_deadline(timestamp: datetime) -> str:
    deadline = timestamp.astimezone(UTC)
    return f"{deadline:%B} {deadline.day}, {deadline:%Y at %H:%M} UTC"


def build_review_url(user: User) -> str:
    """An attending without a password cannot sign in, and asks that page for a settings link instead."""
    return build_website_url(SCREEN_PATH if user.has_password else "email-settings")


def build_deletion_mail(request: PrivacyRequest, user: User) -> MailContent:
    return MailContent(
        subject="We received your request to delete your account",
        paragraphs=[
            f"Your Plana account and its data will be erased on {format_deadline(request.process_after)}. "
            "Until then, you can still download your data or cancel the request.",
            f"Deletion is complete, backups included, by {format_deadline(request.due_at)}.",
        ],
        button=MailLink("Review the request", build_review_url(user)),
    )


def build_cancellation_mail(user: User) -> MailContent:
    return MailContent(
        subject="Your account will not be deleted",
        paragraphs=[
            "Your deletion request is canceled. Your Plana account and its data stay as they are.",
            "If you didn’t cancel it, you can request the deletion again.",
        ],
        button=MailLink("Review your account", build_review_url(user)),
    )


def build_erasure_mail(request: PrivacyRequest) -> MailContent:
    return MailContent(
        subject="Your account has been deleted",
        paragraphs=[
            "We have erased your Plana account and its data, as you asked.",
            f"It is also gone from our backups by {format_deadline(request.due_at)}.",
        ],
    )


def build_data_copy_mail(data_copy: DataCopy) -> MailContent:
    return MailContent(
        subject="Your data copy is ready",
        paragraphs=[f"Sign in to download it before {format_deadline(data_copy.expires_at)}."],
        button=MailLink("Download your data", build_website_url(SCREEN_PATH)),
    )
