"""What an attending does with one request or supervised case. Each action reads it under the program lock."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, select

from plana.auth.models import ClientType
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ApiError, NotFoundError
from plana.directory.memberships import Membership
from plana.directory.programs import Program
from plana.feedback.attendings.schemas import SupervisedCase
from plana.feedback.attendings.supervision import load_supervised_case
from plana.feedback.links import AlreadyAnsweredError, load_linked_request
from plana.feedback.messages import notify_answer
from plana.feedback.models import FeedbackRequest, FeedbackStatus, WithdrawalReason
from plana.feedback.queries import IS_ANSWERED
from plana.feedback.routing import RECIPIENT_ID, override_attending, withdraw_requests
from plana.feedback.schemas import AnswerBody, RatedOperation
from plana.logbook.cases.models import Case
from plana.logbook.cases.view import OPERATION_VIEW_QUERY
from plana.logbook.clock import SyncClock, lock_program


def load_request(request_id: UUID, *conditions: ColumnElement[bool]) -> FeedbackRequest:
    request = db.session.scalar(
        select(FeedbackRequest)
        .join(Case)
        .where(FeedbackRequest.id == request_id, FeedbackRequest.deleted_at.is_(None), Case.deleted_at.is_(None))
        .where(*conditions)
    )
    if request is None:
        raise NotFoundError("This request is no longer open.")
    return request


def check_unanswered(case_id: UUID) -> None:
    if db.session.scalar(select(exists().where(FeedbackRequest.case_id == case_id, IS_ANSWERED))):
        raise AlreadyAnsweredError()


def lock_received_request(member: Membership, request_id: UUID) -> tuple[SyncClock, FeedbackRequest]:
    """Return a request of `member` whose case has no answer. It may be withdrawn, because an answer has precedence."""
    clock = lock_program(member.program_id)
    has_current_recipient = FeedbackRequest.attending_member_id == RECIPIENT_ID
    request = load_request(request_id, FeedbackRequest.attending_member_id == member.id, has_current_recipient)
    check_unanswered(request.case_id)
    return clock, request


def lock_linked_request(token: str) -> tuple[SyncClock, FeedbackRequest]:
    clock = lock_program(load_linked_request(token).program_id)
    # The request can change while this transaction waits for the lock.
    return clock, load_linked_request(token)


def load_rated_operation(case_id: UUID) -> RatedOperation:
    query = OPERATION_VIEW_QUERY.add_columns(Case.procedure_id).where(Case.id == case_id)
    return RatedOperation.model_validate(db.session.execute(query).one())


def record_answer(clock: SyncClock, request: FeedbackRequest, answer: AnswerBody, client: ClientType) -> None:
    values = {
        "status": FeedbackStatus.ANSWERED,
        "withdrawal_reason": None,
        "zwisch_level": answer.zwisch_level,
        "comment": answer.comment or None,
        "answered_at": get_now(),
        "answered_via": client,
        "rated_operation": load_rated_operation(request.case_id).model_dump(mode="json"),
    }
    clock.update_rows(FeedbackRequest, FeedbackRequest.id == request.id, values)
    # The fellow may have withdrawn this request and made another one.
    withdraw_requests(clock, FeedbackRequest.case_id == request.case_id, WithdrawalReason.DUPLICATE)
    notify_answer(request.id)


def create_unrequested_feedback(clock: SyncClock, member: Membership, case: SupervisedCase) -> FeedbackRequest:
    if not db.session.scalar(select(Program.feedback_enabled).where(Program.id == member.program_id)):
        raise ApiError(409, "feedback_off", "Your program has turned feedback off.")
    now = get_now()
    request = FeedbackRequest(
        case_id=case.id,
        fellow_id=case.fellow_id,
        program_id=member.program_id,
        attending_member_id=member.id,
        status=FeedbackStatus.PENDING,
        is_unrequested=True,
        created_at=now,
        # A device compares `updated_at` at millisecond precision.
        updated_at=now.replace(microsecond=0),
        synced_at=clock.reserve_timestamps(1),
    )
    db.session.add(request)
    db.session.flush()
    return request


def answer_case(member: Membership, case_id: UUID, answer: AnswerBody, client: ClientType) -> None:
    """Answer the pending request of a case that `member` supervised, or give feedback without a request."""
    clock = lock_program(member.program_id)
    case = load_supervised_case(member.id, case_id)
    check_unanswered(case_id)
    request = load_request(case.request_id) if case.request_id else create_unrequested_feedback(clock, member, case)
    record_answer(clock, request, answer, client)


def decline_case(member: Membership, case_id: UUID) -> None:
    clock = lock_program(member.program_id)
    if load_supervised_case(member.id, case_id).zwisch_level:
        raise AlreadyAnsweredError()
    override_attending(clock, case_id, member_id=None)
