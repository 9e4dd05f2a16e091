"""The link to an attending's email settings. It replaces a password, so it is mailed on request and expires soon.

No other mail contains it, because a request is often forwarded.
"""

from secrets import token_urlsafe

from sqlalchemy import select

from plana.auth.models import VerificationCode, VerificationPurpose
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ApiError
from plana.core.hashing import compute_keyed_hash
from plana.core.mail.queue import MailContent, MailLink, queue_mail
from plana.core.website_urls import build_website_url
from plana.directory.users import User, find_user
from plana.enrollment.accounts.messages import IGNORE_NOTICE
from plana.enrollment.accounts.verification import CODE_LIFETIME, limit_code_requests
from plana.notifications.service import SETTINGS_SCREEN_PATH

REQUEST_NOTICE = "Someone asked for the Plana email settings of this address."


def hash_token(token: str) -> str:
    return compute_keyed_hash(VerificationPurpose.EMAIL_SETTINGS, token)


def create_link_mail(user: User) -> MailContent:
    token = token_urlsafe(32)
    db.session.add(VerificationCode(code_hash=hash_token(token), user_id=user.id, expires_at=get_now() + CODE_LIFETIME))
    explanation = (
        "Use this link to turn request emails on or off, download your data or have it erased. "
        "It expires in an hour. Please don’t forward it."
    )
    button = MailLink("Open email settings", build_website_url(f"email-settings#{token}"))
    return MailContent(
        "Your Plana email settings", [explanation, f"{REQUEST_NOTICE} {IGNORE_NOTICE}"], button=button, is_urgent=True
    )


def build_sign_in_mail() -> MailContent:
    explanation = f"{REQUEST_NOTICE} It has an account, so sign in to change your emails or manage your data."
    button = MailLink("Sign in", build_website_url(SETTINGS_SCREEN_PATH))
    return MailContent("Your Plana email settings", [explanation, IGNORE_NOTICE], button=button)


def build_unknown_address_mail() -> MailContent:
    explanation = f"{REQUEST_NOTICE} Plana sends it no requests. Your program may have invited a different address."
    return MailContent("Plana has no settings for this address", [explanation, IGNORE_NOTICE])


def send_settings_link(email: str) -> None:
    limit_code_requests(VerificationPurpose.EMAIL_SETTINGS, email)
    if user := find_user(email):
        queue_mail(email, build_sign_in_mail() if user.has_password else create_link_mail(user), user.id)
    else:
        queue_mail(email, build_unknown_address_mail())


def load_linked_user(token: str) -> User:
    """Return the user of a settings link. Setting a password ends all of their links."""
    user = db.session.scalar(
        select(User)
        .join(VerificationCode)
        .where(
            VerificationCode.code_hash == hash_token(token),
            VerificationCode.expires_at > get_now(),
            User.password_hash.is_(None),
        )
    )
    if user is None:
        raise ApiError(404, "link_inactive", "This link has expired. Ask for a new one.")
    return user
