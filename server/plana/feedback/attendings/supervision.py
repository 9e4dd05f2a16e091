"""The cases that are attached to a faculty member."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, func, select
from sqlalchemy.orm import aliased

from plana.core.database import Query, db
from plana.core.errors import NotFoundError
from plana.core.pagination import load_page
from plana.directory.faculty import FacultyAdmission
from plana.directory.users import User
from plana.feedback.attendings.schemas import (
    SupervisedCase,
    SupervisedCasePage,
    SupervisedCaseQuery,
    SupervisedFellowList,
)
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.feedback.queries import match_confirmed_member
from plana.logbook.cases.models import Case, CaseRole
from plana.logbook.cases.ordering import CASE_SORT_COLUMNS, match_case_page
from plana.logbook.cases.view import CASE_VIEW_QUERY

any_request = aliased(FeedbackRequest)
HAS_ANSWER = exists().where(any_request.case_id == Case.id, any_request.status == FeedbackStatus.ANSWERED)


def match_supervised_cases(member_id: UUID) -> ColumnElement[bool]:
    return match_confirmed_member(Case.attending_member_id, member_id) & Case.deleted_at.is_(None)


def build_cases_query(condition: ColumnElement[bool]) -> Query:
    is_sent_to_member = and_(
        FeedbackRequest.case_id == Case.id,
        # Unlike "=", this cannot use the member's index, through which each case could scan all of their requests.
        FeedbackRequest.attending_member_id.is_not_distinct_from(Case.attending_member_id),
        FeedbackRequest.status != FeedbackStatus.WITHDRAWN,
    )
    return (
        CASE_VIEW_QUERY.add_columns(
            FeedbackRequest.id.label("request_id"),
            FeedbackRequest.note,
            FeedbackRequest.zwisch_level,
            FeedbackRequest.comment,
            FeedbackRequest.rated_operation,
            HAS_ANSWER.label("has_answer"),
        )
        .outerjoin(FeedbackRequest, is_sent_to_member)
        .where(condition)
    )


def load_supervised_cases(member_id: UUID, case_query: SupervisedCaseQuery) -> SupervisedCasePage:
    condition = match_supervised_cases(member_id)
    if case_query.fellow_id:
        condition &= Case.fellow_id == case_query.fellow_id
    query = build_cases_query(match_case_page(condition, case_query.cursor))
    return load_page(SupervisedCasePage, query, CASE_SORT_COLUMNS, case_query.cursor)


def load_supervised_case(member_id: UUID, case_id: UUID) -> SupervisedCase:
    row = db.session.execute(build_cases_query(match_supervised_cases(member_id) & (Case.id == case_id))).first()
    if row is None:
        raise NotFoundError("This case was deleted or is no longer linked to you.")
    return SupervisedCase.model_validate(row)


def load_supervised_fellows(member_id: UUID) -> SupervisedFellowList:
    rows = db.session.execute(
        select(
            User.id,
            User.display_name.label("name"),
            func.count().label("case_count"),
            func.count().filter(Case.role == CaseRole.PRIMARY).label("primary_count"),
        )
        .join(Case, Case.fellow_id == User.id)
        .where(match_supervised_cases(member_id))
        .group_by(User.id)
        .order_by(User.display_name)
    )
    return SupervisedFellowList(items=rows.all())


def load_supervision_state(member_id: UUID) -> Sequence[object]:
    """Return values that change when the member is confirmed, or when one of their cases is added, edited or lost."""
    is_unconfirmed = exists().where(FacultyAdmission.member_id == member_id)
    query = select(func.count(), func.max(Case.synced_at), is_unconfirmed).where(Case.attending_member_id == member_id)
    return db.session.execute(query).one()
