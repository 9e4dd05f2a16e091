"""Helpers that write and read the mail queue."""

import re

from sqlalchemy import select

from plana.core.database import db
from plana.core.mail.models import QueuedMail
from plana.core.mail.queue import MailContent, queue_mail


def queue_message(recipient="maya@example.org", subject="Welcome", paragraph="Hello."):
    queue_mail(recipient, MailContent(subject, [paragraph]))
    db.session.commit()


def get_latest_mail(recipient):
    query = select(QueuedMail).where(QueuedMail.recipient == recipient).order_by(QueuedMail.created_at.desc())
    return db.session.scalar(query)


def read_code(recipient):
    match = re.search(r"^Your code: (\w+)$", get_latest_mail(recipient).text_body, re.MULTILINE)
    return match and match[1]


def list_mail(actor):
    return db.session.scalars(select(QueuedMail).where(QueuedMail.recipient == actor.user.email)).all()
