"""Notifications about sign-off. A director's reason is free text, so it stays out of them."""

from collections.abc import Iterable
from uuid import UUID

from plana.attestations.models import Attestation, LogPeriod, SignOffRequest
from plana.notifications.models import NotificationType
from plana.notifications.service import NotificationContent, notify_users

SIGNED_LOG_SCREEN_PATH = "signed-log"


def format_period(period: LogPeriod) -> str:
    return " to ".join(f"{day:%B} {day.day}, {day.year}" for day in (period.start_date, period.end_date))


def notify_request(request: SignOffRequest, signer_ids: Iterable[UUID]) -> None:
    body = f"{request.fellow_name} asked you to sign their log from {format_period(request)}."
    content = NotificationContent("A log to sign", body, f"sign-off/{request.id}", subject_user_id=request.fellow_id)
    notify_users(signer_ids, NotificationType.PROGRAM_UPDATE, content)


def notify_fellow(period: LogPeriod, title: str, action: str, screen_path: str) -> None:
    body = f"Your program director {action} your log from {format_period(period)}."
    notify_users([period.fellow_id], NotificationType.PROGRAM_UPDATE, NotificationContent(title, body, screen_path))


def get_screen_path(attestation: Attestation) -> str:
    return f"{SIGNED_LOG_SCREEN_PATH}?attestationId={attestation.id}"


def notify_signature(attestation: Attestation) -> None:
    notify_fellow(attestation, "Your log is signed", "signed", get_screen_path(attestation))


def notify_decline(request: SignOffRequest) -> None:
    notify_fellow(request, "Your log wasn’t signed", "declined to sign", SIGNED_LOG_SCREEN_PATH)


def notify_revocation(attestation: Attestation) -> None:
    notify_fellow(attestation, "A signature was revoked", "revoked the signature on", get_screen_path(attestation))
