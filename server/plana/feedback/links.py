"""Tokens of the answer links in mail. Only their hashes are stored."""

from datetime import timedelta
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import delete, select

from plana.database import db, match_any_id
from plana.dates import get_now
from plana.errors import ApiError
from plana.feedback.models import AnswerLink, FeedbackRequest, FeedbackStatus
from plana.hashing import compute_keyed_hash
from plana.website.urls import build_website_url

LINK_LIFETIME = timedelta(days=14)


def create_link(request_id: UUID) -> str:
    """Return the URL. The token is in its fragment, which a browser never sends to a server."""
    token = token_urlsafe(32)
    expires_at = get_now() + LINK_LIFETIME
    db.session.add(AnswerLink(request_id=request_id, token_hash=compute_keyed_hash(token), expires_at=expires_at))
    return build_website_url(f"answer/{request_id}#{token}")


def delete_links(request_ids: list[UUID]) -> None:
    db.session.execute(delete(AnswerLink).where(match_any_id(AnswerLink.request_id, request_ids)))


def load_linked_request(token: str) -> FeedbackRequest:
    """Return the current state of the pending request that `token` answers."""
    request = db.session.scalar(
        select(FeedbackRequest)
        .join(AnswerLink)
        .where(AnswerLink.token_hash == compute_keyed_hash(token), AnswerLink.expires_at > get_now())
        .execution_options(populate_existing=True)
    )
    if request and request.status == FeedbackStatus.ANSWERED:
        raise ApiError(409, "already_answered", "This request already has an answer.")
    if request is None or request.status != FeedbackStatus.PENDING:
        raise ApiError(404, "link_inactive", "This link has expired, or its request was withdrawn or reassigned.")
    return request
