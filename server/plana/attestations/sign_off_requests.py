"""A fellow's requests for sign-off."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from plana.attestations.messages import notify_decline, notify_request
from plana.attestations.models import SignOffRequest
from plana.attestations.schemas import SignOffRequestBody, SignOffRequestView
from plana.attestations.snapshots import load_extent
from plana.auth.caller import Caller
from plana.auth.permissions import Permission
from plana.core.database import db
from plana.core.dates import EARLIEST_TIME_ZONE, get_today
from plana.core.errors import ApiError, FieldError, ForbiddenError, NotFoundError
from plana.core.rate_limits.service import RateLimit, check_rate_limit
from plana.directory.fellowships import Fellowship, list_fellowships
from plana.directory.memberships import MemberRole, Membership
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.clock import lock_program
from plana.notifications.program_updates import list_active_user_ids

# Each request can send mail to the directors.
REQUEST_LIMIT = RateLimit("sign_off_requests", 20, timedelta(hours=1))
IS_WAITING = SignOffRequest.decline_reason.is_(None)


def list_requests(*conditions: ColumnElement[bool]) -> list[SignOffRequestView]:
    query = select(SignOffRequest).where(*conditions).order_by(SignOffRequest.requested_at)
    return [SignOffRequestView.model_validate(request) for request in db.session.scalars(query)]


def list_signable_requests(caller: Caller) -> list[SignOffRequestView]:
    if Permission.SIGN_LOGS not in caller.permissions:
        return []
    is_in_program = SignOffRequest.program_id == caller.program.id
    return list_requests(is_in_program, IS_WAITING, SignOffRequest.fellow_id != caller.user.id)


def load_signable_request(caller: Caller, request_id: UUID) -> SignOffRequest:
    query = select(SignOffRequest).filter_by(id=request_id, program_id=caller.program.id).where(IS_WAITING)
    request = db.session.scalar(query)
    if request is None:
        raise NotFoundError("This request is no longer waiting. It was signed, declined or withdrawn.")
    if request.fellow_id == caller.user.id:
        raise ForbiddenError("Another director has to sign your own log.")
    return request


def load_fellowship(fellow_id: UUID, program_id: UUID) -> Fellowship:
    for fellowship in list_fellowships(fellow_id):
        if fellowship.program_id == program_id:
            return fellowship
    raise NotFoundError("You weren’t a fellow in this program.")


def load_signer_ids(request: SignOffRequest) -> Sequence[UUID]:
    is_signer = (Membership.role == MemberRole.DIRECTOR) & (Membership.user_id != request.fellow_id)
    signer_ids = list_active_user_ids(request.program_id, is_signer)
    if not signer_ids:
        raise ApiError(409, "no_signer", "This program has no director who can sign your log. Nobody signs their own.")
    return signer_ids


def check_period(body: SignOffRequestBody, fellowship: Fellowship, record_dates: list[date]) -> None:
    """A period can exceed the fellowship only to reach a record that was logged before staff moved its dates."""
    if body.end_date < body.start_date:
        raise FieldError("endDate", "The end date can’t be before the start date.")
    if body.end_date > get_today(EARLIEST_TIME_ZONE):
        raise FieldError("endDate", "The period can’t end in the future.")
    if body.start_date < min([fellowship.start, *record_dates]):
        raise FieldError("startDate", "The period can’t start before your fellowship.")
    if body.end_date > max([fellowship.last_date, *record_dates]):
        raise FieldError("endDate", "The period can’t end after your fellowship.")


def check_record_counts(body: SignOffRequestBody, case_count: int, activity_count: int) -> None:
    if (body.case_count, body.activity_count) != (case_count, activity_count):
        message = "This device and the server have different records for this period. Sync, then ask again."
        raise ApiError(409, "log_not_synced", message)
    if case_count == 0:
        raise FieldError(None, "You have no cases in this period.")


def create_request(fellow_id: UUID, body: SignOffRequestBody) -> SignOffRequest:
    """Store a request, which replaces the fellow's earlier one to the same program."""
    fellowship = load_fellowship(fellow_id, body.program_id)
    check_rate_limit(REQUEST_LIMIT, fellow_id)
    lock_program(body.program_id)
    request = SignOffRequest(
        fellow_id=fellow_id,
        program_id=body.program_id,
        start_date=body.start_date,
        end_date=body.end_date,
        case_count=body.case_count,
    )
    cases, activities = load_extent(Case, Case.surgery_date, request), load_extent(Activity, Activity.date, request)
    check_period(body, fellowship, cases.boundary_dates + activities.boundary_dates)
    check_record_counts(body, cases.count, activities.count)
    signer_ids = load_signer_ids(request)
    db.session.execute(delete(SignOffRequest).filter_by(fellow_id=fellow_id, program_id=body.program_id))
    db.session.add(request)
    db.session.flush()
    notify_request(request, signer_ids)
    return request


def withdraw_request(fellow_id: UUID, request_id: UUID) -> None:
    """The lock orders a withdrawal before or after a concurrent signature."""
    is_request = (SignOffRequest.id == request_id) & (SignOffRequest.fellow_id == fellow_id)
    if program_id := db.session.scalar(select(SignOffRequest.program_id).where(is_request)):
        lock_program(program_id)
        db.session.execute(delete(SignOffRequest).where(is_request))


def decline_request(request: SignOffRequest, reason: str) -> None:
    request.decline_reason = reason
    notify_decline(request)
