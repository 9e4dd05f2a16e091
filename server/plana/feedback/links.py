"""Tokens of the answer links in mail. Only their hashes are stored."""

from datetime import timedelta
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import delete, select

from plana.core.database import db, match_any_id
from plana.core.dates import get_now
from plana.core.errors import ApiError
from plana.core.hashing import compute_keyed_hash
from plana.core.website_urls import build_website_url
from plana.feedback.models import AnswerLink, FeedbackRequest, FeedbackStatus
from plana.feedback.queries import NUMBERED_REQUESTS_QUERY
from plana.feedback.schemas import LinkedRequest

LINK_LIFETIME = timedelta(days=14)


class AlreadyAnsweredError(ApiError):
    def __init__(self) -> None:
        super().__init__(409, "already_answered", "This case already has feedback.")


class InactiveLinkError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "link_inactive", "This link has expired, or its request was withdrawn or reassigned.")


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
        raise AlreadyAnsweredError()
    if request is None or request.status != FeedbackStatus.PENDING:
        raise InactiveLinkError()
    return request


def load_link_preview(token: str) -> LinkedRequest:
    request_id = load_linked_request(token).id
    row = db.session.execute(NUMBERED_REQUESTS_QUERY.where(FeedbackRequest.id == request_id)).first()
    if row is None:
        raise InactiveLinkError()
    return LinkedRequest.model_validate(row)
