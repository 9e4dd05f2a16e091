"""The inbox, an attending's answers, and the open requests of a program."""

from uuid import UUID

from sqlalchemy import case

from plana.core.database import db
from plana.core.pagination import count_rows, load_page
from plana.directory.faculty import FacultyAdmission
from plana.directory.memberships import Membership
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import (
    IS_ANSWERED,
    IS_PENDING,
    IS_UNROUTED,
    NUMBERED_REQUESTS_QUERY,
    REQUEST_SORT_COLUMNS,
    REQUESTS_QUERY,
    match_confirmed_member,
)
from plana.feedback.routing import IS_CONFIRMED_FACULTY
from plana.feedback.schemas import InboxPage, PendingRequestPage, SentRequestPage, UnroutedReason, UnroutedRequestPage
from plana.logbook.cases.models import Case
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS, CaseCursor

UNROUTED_REASON = case(
    (IS_CONFIRMED_FACULTY, UnroutedReason.UNSUBSCRIBED.value),
    (Membership.user_id.is_not(None), UnroutedReason.INACTIVE.value),
    (Membership.id.is_not(None), UnroutedReason.NO_ACCOUNT.value),
    (Case.has_attending_override, UnroutedReason.RETURNED.value),
    else_=UnroutedReason.NO_MATCH.value,
)


def load_inbox(member_id: UUID, cursor: CaseCursor | None) -> InboxPage:
    query = NUMBERED_REQUESTS_QUERY.add_columns(Case.diagnosis, Case.patient_code).where(
        match_confirmed_member(FeedbackRequest.attending_member_id, member_id), IS_PENDING
    )
    return load_page(
        InboxPage,
        query,
        CASE_SORT_COLUMNS,
        cursor,
        total_count=count_rows(query),
        is_awaiting_confirmation=db.session.get(FacultyAdmission, member_id) is not None,
    )


def load_answers(member_id: UUID, cursor: CaseCursor | None) -> SentRequestPage:
    query = REQUESTS_QUERY.where(match_confirmed_member(FeedbackRequest.attending_member_id, member_id), IS_ANSWERED)
    return load_page(SentRequestPage, query, REQUEST_SORT_COLUMNS, cursor)


def load_unrouted_requests(program_id: UUID, cursor: CaseCursor | None) -> UnroutedRequestPage:
    query = (
        REQUESTS_QUERY.add_columns(
            Case.attending_name.label("typed_name"),
            Case.normalized_attending_name.label("variant"),
            UNROUTED_REASON.label("reason"),
        )
        .outerjoin(Membership, Membership.id == Case.attending_member_id)
        .where(FeedbackRequest.program_id == program_id, IS_UNROUTED)
    )
    return load_page(UnroutedRequestPage, query, CASE_SORT_COLUMNS, cursor, total_count=count_rows(query))


def load_pending_requests(program_id: UUID, cursor: CaseCursor | None) -> PendingRequestPage:
    query = REQUESTS_QUERY.where(FeedbackRequest.program_id == program_id, IS_PENDING)
    return load_page(PendingRequestPage, query, CASE_SORT_COLUMNS, cursor, total_count=count_rows(query))
