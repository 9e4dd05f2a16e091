import re

from sqlalchemy import select

from plana.database import db
from plana.mail.models import QueuedMail

NEW_EMAIL = "sam@example.org"
NEW_PASSWORD = "a new password"


def get_latest_mail(recipient):
    query = select(QueuedMail).where(QueuedMail.recipient == recipient).order_by(QueuedMail.created_at.desc())
    return db.session.scalar(query)


def read_code(recipient):
    match = re.search(r"^Your code: (\w+)$", get_latest_mail(recipient).text_body, re.MULTILINE)
    return match and match[1]


def request_code(client, path, email, **fields):
    """POST to `path`, and return the code that is mailed to `email`."""
    response = client.post(path, json={"email": email} | fields)
    assert response.status_code in (200, 204), response.text
    return read_code(email)


def request_registration_code(client, email=NEW_EMAIL):
    return request_code(client, "/auth/register/code", email)


def request_reset_code(client, email):
    return request_code(client, "/auth/password-reset/code", email)


def request_invitation_code(director, email=NEW_EMAIL):
    return request_code(director.client, "/program/invitations", email, role="coordinator")


def build_registration(code, **fields):
    return {"email": NEW_EMAIL, "code": code, "displayName": "Sam Doe", "password": NEW_PASSWORD} | fields


def reset_password(client, email, code, password=NEW_PASSWORD):
    return client.post("/auth/password-reset", json={"email": email, "code": code, "password": password})
