"""The query and the paging that all views of feedback requests share."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import RowMapping, Select, func, select, tuple_
from sqlalchemy.orm import aliased

from plana.accounts.models import User
from plana.cases.models import Case
from plana.database import db
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.members.models import Membership
from plana.pagination import PAGE_SIZE
from plana.procedures.models import Procedure

IS_ANSWERED = FeedbackRequest.status == FeedbackStatus.ANSWERED
IS_PENDING = FeedbackRequest.status == FeedbackStatus.PENDING

recipient = aliased(Membership)
cursor_case = aliased(Case)

# It has no diagnosis or patient code. A response schema selects which of the other columns a caller receives.
REQUESTS_QUERY = (
    select(
        FeedbackRequest.id,
        FeedbackRequest.case_id,
        FeedbackRequest.program_id,
        FeedbackRequest.fellow_id,
        FeedbackRequest.status,
        FeedbackRequest.note,
        FeedbackRequest.zwisch_level,
        FeedbackRequest.comment,
        User.display_name.label("fellow_name"),
        Procedure.name.label("procedure_name"),
        Case.role,
        Case.surgery_date,
        recipient.user_id.label("attending_user_id"),
        recipient.faculty_name.label("attending_name"),
    )
    .join(Case, Case.id == FeedbackRequest.case_id)
    .join(Procedure, Procedure.id == Case.procedure_id)
    .join(User, User.id == FeedbackRequest.fellow_id)
    .outerjoin(recipient, recipient.id == FeedbackRequest.attending_member_id)
    .where(Case.deleted_at.is_(None))
)


def count_rows(query: Select[*tuple[Any, ...]]) -> int:
    return db.session.scalars(select(func.count()).select_from(query.subquery())).one()


def load_page(query: Select[*tuple[Any, ...]], cursor: UUID | None) -> tuple[Sequence[RowMapping], UUID | None]:
    """Return the rows after the case `cursor`, latest case first, and the next cursor.

    `query` selects from Case, has at most one row for each case, and has a `case_id` column.
    """
    if cursor:
        query = query.join(cursor_case, (cursor_case.id == cursor) & (cursor_case.program_id == Case.program_id)).where(
            tuple_(Case.surgery_date, Case.logged_at, Case.id)
            < tuple_(cursor_case.surgery_date, cursor_case.logged_at, cursor_case.id)
        )
    ordered = query.order_by(Case.surgery_date.desc(), Case.logged_at.desc(), Case.id.desc())
    rows = db.session.execute(ordered.limit(PAGE_SIZE + 1)).mappings().all()
    return rows[:PAGE_SIZE], rows[PAGE_SIZE - 1]["case_id"] if len(rows) > PAGE_SIZE else None
