"""Rendering and queueing of mail."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from flask import render_template

from plana.core.database import db
from plana.core.mail.models import QueuedMail
from plana.core.text import format_single_line


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class MailItem:
    """A row of a list, with its own button."""

    title: str
    description: str
    link: MailLink


@dataclass(frozen=True)
class MailContent:
    """Plain text for the branded templates, which escape it. It must not contain a patient code or a diagnosis."""

    subject: str
    paragraphs: Sequence[str]
    # Pairs of a label and a value, shown as a table.
    figures: Sequence[tuple[str, str]] = ()
    linked_items: Sequence[MailItem] = ()
    code: str | None = None
    button: MailLink | None = None
    footer_link: MailLink | None = None
    # True if the recipient is waiting on a screen for this message.
    is_urgent: bool = False


def queue_mail(recipient: str, content: MailContent, user_id: UUID | None = None) -> None:
    """Queue a message in the current transaction, so that it is sent only if that transaction commits."""
    db.session.add(
        QueuedMail(
            recipient=recipient,
            # A line break in a header would start another header.
            subject=format_single_line(content.subject),
            text_body=render_template("message.txt", content=content),
            html_body=render_template("message.html", content=content),
            user_id=user_id,
            is_urgent=content.is_urgent,
        )
    )
