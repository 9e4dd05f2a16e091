"""The link that stops feedback request emails. Its token grants nothing else, so it does not expire."""

from hmac import compare_digest
from uuid import UUID

from plana.core.database import db
from plana.core.errors import ApiError
from plana.core.hashing import compute_keyed_hash
from plana.core.mail.queue import MailLink
from plana.core.website_urls import build_website_url
from plana.directory.users import User


class InvalidUnsubscribeLinkError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "link_inactive", "This link doesn’t work. Use the one in your newest email from Plana.")


def build_token(user_id: UUID, email: str) -> str:
    """The signature covers `email`, so mail to a previous address has no effect on the account."""
    return f"{user_id.hex}.{compute_keyed_hash('unsubscribe', user_id.hex, email)}"


def build_unsubscribe_link(user_id: UUID, email: str) -> MailLink:
    return MailLink("Stop these emails", build_website_url(f"stop-emails#{build_token(user_id, email)}"))


def load_subscriber_id(token: str) -> UUID:
    try:
        user_id = UUID(token.partition(".")[0])
    except ValueError as error:
        raise InvalidUnsubscribeLinkError() from error
    user = db.session.get(User, user_id)
    if user is None or not compare_digest(token.encode(), build_token(user.id, user.email).encode()):
        raise InvalidUnsubscribeLinkError()
    return user_id
