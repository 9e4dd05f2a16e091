"""What an attending or a director does with one request. Each action reads the request under the program lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from plana.auth.models import ClientType
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import NotFoundError
from plana.directory.memberships import Membership
from plana.feedback.attendings.linking import get_faculty_member
from plana.feedback.links import AlreadyAnsweredError, load_linked_request
from plana.feedback.messages import notify_answer
from plana.feedback.models import FeedbackRequest, FeedbackStatus, WithdrawalReason
from plana.feedback.queries import IS_ANSWERED
from plana.feedback.routing import CAN_RECEIVE_REQUESTS, IS_OPEN, RECIPIENT_ID, reroute_requests, withdraw_requests
from plana.feedback.schemas import AnswerBody
from plana.logbook.cases.models import Case
from plana.logbook.clock import SyncClock, lock_program


def get_request(request_id: UUID, *conditions: ColumnElement[bool]) -> FeedbackRequest:
    request = db.session.scalar(
        select(FeedbackRequest)
        .join(Case)
        .where(FeedbackRequest.id == request_id, FeedbackRequest.deleted_at.is_(None), Case.deleted_at.is_(None))
        .where(*conditions)
    )
    if request is None:
        raise NotFoundError("This request is no longer open.")
    return request


def lock_received_request(member: Membership, request_id: UUID) -> tuple[SyncClock, FeedbackRequest]:
    """Return a request of `member` whose case has no answer. It may be withdrawn: an answer beats a withdrawal."""
    clock = lock_program(member.program_id)
    has_current_recipient = FeedbackRequest.attending_member_id == RECIPIENT_ID
    request = get_request(request_id, FeedbackRequest.attending_member_id == member.id, has_current_recipient)
    if db.session.scalar(select(exists().where(FeedbackRequest.case_id == request.case_id, IS_ANSWERED))):
        raise AlreadyAnsweredError()
    return clock, request


def lock_linked_request(token: str) -> tuple[SyncClock, FeedbackRequest]:
    clock = lock_program(load_linked_request(token).program_id)
    # The request can change while this transaction waits for the lock.
    return clock, load_linked_request(token)


def record_answer(clock: SyncClock, request: FeedbackRequest, answer: AnswerBody, client: ClientType) -> None:
    values = {
        "status": FeedbackStatus.ANSWERED,
        "withdrawal_reason": None,
        "zwisch_level": answer.zwisch_level,
        "comment": answer.comment or None,
        "answered_at": get_now(),
        "answered_via": client,
    }
    clock.update_rows(FeedbackRequest, FeedbackRequest.id == request.id, values)
    # The fellow may have withdrawn this request and made another one.
    withdraw_requests(clock, FeedbackRequest.case_id == request.case_id, WithdrawalReason.DUPLICATE)
    notify_answer(request.id)


def override_attending(clock: SyncClock, request: FeedbackRequest, member_id: UUID | None) -> None:
    """Attach only the case of `request` to `member_id`, or detach it, until its typed name changes."""
    values = {"attending_member_id": member_id, "has_attending_override": True}
    clock.update_rows(Case, Case.id == request.case_id, values)
    reroute_requests(clock, FeedbackRequest.case_id == request.case_id)


def route_request(program_id: UUID, request_id: UUID, member_id: UUID) -> None:
    clock = lock_program(program_id)
    request = get_request(request_id, FeedbackRequest.program_id == program_id, IS_OPEN)
    override_attending(clock, request, get_faculty_member(program_id, member_id, CAN_RECEIVE_REQUESTS).id)
