"""The director's assignment of single cases, which overrides the typed attending name."""

from uuid import UUID

from sqlalchemy import exists, select

from plana.core.database import db
from plana.core.errors import NotFoundError
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.core.pagination import count_rows, load_page
from plana.directory.faculty import NameVariation
from plana.directory.memberships import Membership
from plana.feedback.answers import load_request
from plana.feedback.attendings.linking import load_faculty_member
from plana.feedback.models import FeedbackRequest
from plana.feedback.routing import CAN_RECEIVE_REQUESTS, IS_OPEN, override_attending, reroute_requests
from plana.feedback.schemas import ReassignedCasePage, ReassignedCaseQuery
from plana.logbook.cases.models import Case
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS
from plana.logbook.cases.view import OPERATION_VIEW_QUERY
from plana.logbook.clock import SyncClock, lock_program

TYPED_NAME_OWNER_ID = (
    select(NameVariation.member_id)
    .where(NameVariation.program_id == Case.program_id, NameVariation.variant == Case.normalized_attending_name)
    .correlate(Case)
    .scalar_subquery()
)


def route_request(program_id: UUID, request_id: UUID, member_id: UUID) -> None:
    clock = lock_program(program_id)
    request = load_request(request_id, FeedbackRequest.program_id == program_id, IS_OPEN)
    override_attending(clock, request.case_id, load_faculty_member(program_id, member_id, CAN_RECEIVE_REQUESTS).id)


def lock_reassigned_case(program_id: UUID, case_id: UUID) -> SyncClock:
    clock = lock_program(program_id)
    is_reassigned = exists().where(
        Case.id == case_id, Case.program_id == program_id, Case.has_attending_override, Case.deleted_at.is_(None)
    )
    if not db.session.scalar(select(is_reassigned)):
        raise NotFoundError("This case was deleted, or its attending has already been changed.")
    return clock


def reassign_case(program_id: UUID, case_id: UUID, member_id: UUID) -> None:
    clock = lock_reassigned_case(program_id, case_id)
    override_attending(clock, case_id, load_faculty_member(program_id, member_id).id)


def reset_case_attending(program_id: UUID, case_id: UUID) -> None:
    """Remove the override of `case_id`, so that the case follows its typed name again."""
    clock = lock_reassigned_case(program_id, case_id)
    values = {"attending_member_id": TYPED_NAME_OWNER_ID, "has_attending_override": False}
    clock.update_rows(Case, Case.id == case_id, values)
    record_event(EventKind.CASE_REASSIGNED, case_id)
    reroute_requests(clock, FeedbackRequest.case_id == case_id)


def load_reassigned_cases(program_id: UUID, page_query: ReassignedCaseQuery) -> ReassignedCasePage:
    """Omit a case with an open request, because the lists of pending and unrouted requests have it."""
    is_unassigned = Case.attending_member_id.is_(None)
    query = (
        OPERATION_VIEW_QUERY.add_columns(
            Case.id,
            Case.attending_name.label("typed_name"),
            Case.attending_member_id.label("attending_id"),
            Membership.faculty_name.label("attending_name"),
        )
        .outerjoin(Membership, Membership.id == Case.attending_member_id)
        .where(
            Case.program_id == program_id,
            Case.has_attending_override,
            is_unassigned if page_query.is_unassigned else ~is_unassigned,
            ~exists().where(FeedbackRequest.case_id == Case.id, IS_OPEN),
        )
    )
    return load_page(ReassignedCasePage, query, CASE_SORT_COLUMNS, page_query.cursor, total_count=count_rows(query))
