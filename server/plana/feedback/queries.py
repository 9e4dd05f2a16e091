"""The query that all views of feedback requests share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Date, SQLColumnExpression, Uuid, cast, exists, func, outerjoin, select, tuple_
from sqlalchemy.orm import Bundle, aliased

from plana.directory.faculty import FacultyAdmission
from plana.directory.memberships import Membership
from plana.directory.users import User
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.logbook.cases.models import Case
from plana.logbook.procedures.models import Procedure

IS_ANSWERED = FeedbackRequest.status == FeedbackStatus.ANSWERED
IS_PENDING = FeedbackRequest.status == FeedbackStatus.PENDING
IS_UNROUTED = FeedbackRequest.status == FeedbackStatus.UNROUTED

recipient = aliased(Membership)

# An answer describes the operation that was rated. Any other request describes its case as it is now.
rated = FeedbackRequest.rated_operation
PROCEDURE_ID = func.coalesce(cast(rated["procedureId"].astext, Uuid), Case.procedure_id)
PROCEDURE_NAME = func.coalesce(rated["procedure"]["name"].astext, Procedure.name)
PROCEDURE_GROUP = func.coalesce(rated["procedure"]["group"].astext, Procedure.group)
SURGERY_DATE = func.coalesce(cast(rated["surgeryDate"].astext, Date), Case.surgery_date).label("surgery_date")
REQUEST_SORT_COLUMNS = (SURGERY_DATE, Case.logged_at, Case.id)
LATEST_REQUEST_FIRST = [column.desc() for column in REQUEST_SORT_COLUMNS]

# Every request has a case, but an outer join fixes the order of a nested loop: each request finds its case by id.
# With an inner join and outdated statistics, PostgreSQL can scan all of a program's requests once for each case.
REQUESTS_WITH_CASES = outerjoin(FeedbackRequest, Case, Case.id == FeedbackRequest.case_id)

# It has no diagnosis or patient code. A response schema selects which of the other columns a caller receives.
REQUESTS_QUERY = (
    select(FeedbackRequest.id)
    .select_from(REQUESTS_WITH_CASES)
    .outerjoin(User, User.id == FeedbackRequest.fellow_id)
    .outerjoin(Procedure, Procedure.id == Case.procedure_id)
    .outerjoin(recipient, recipient.id == FeedbackRequest.attending_member_id)
    .where(Case.deleted_at.is_(None))
    .with_only_columns(
        User.display_name.label("fellow_name"),
        Bundle[Any](
            "procedure",
            PROCEDURE_NAME.label("name"),
            func.coalesce(rated["procedure"]["category"].astext, Procedure.category).label("category"),
            PROCEDURE_GROUP.label("group"),
            func.coalesce(rated["procedure"]["cptCode"], func.to_jsonb(Procedure.cpt_code)).label("cpt_code"),
        ),
        func.coalesce(rated["stepKeys"], func.to_jsonb(Case.step_keys)).label("step_keys"),
        # The operands stay JSON, whose null is a value: an eye that was added after the answer must not show.
        func.coalesce(rated["eye"], func.to_jsonb(Case.eye)).label("eye"),
        func.coalesce(rated["role"].astext, Case.role).label("role"),
        SURGERY_DATE,
        FeedbackRequest.id,
        FeedbackRequest.case_id,
        FeedbackRequest.program_id,
        FeedbackRequest.fellow_id,
        FeedbackRequest.status,
        FeedbackRequest.is_unrequested,
        FeedbackRequest.emailed_at,
        FeedbackRequest.note,
        FeedbackRequest.zwisch_level,
        FeedbackRequest.comment,
        FeedbackRequest.attending_member_id.label("attending_id"),
        recipient.user_id.label("attending_user_id"),
        recipient.faculty_name.label("attending_name"),
    )
)

other_case = aliased(Case)
same_day_count = select(func.count(other_case.id)).where(
    other_case.attending_member_id == Case.attending_member_id,
    other_case.surgery_date == Case.surgery_date,
    other_case.fellow_id == Case.fellow_id,
    other_case.deleted_at.is_(None),
)
is_logged_no_later = tuple_(other_case.logged_at, other_case.id) <= tuple_(Case.logged_at, Case.id)

# Adds the case's position among that day's cases of the same two people, which distinguishes otherwise equal requests.
NUMBERED_REQUESTS_QUERY = REQUESTS_QUERY.add_columns(
    same_day_count.where(is_logged_no_later).scalar_subquery().label("day_case_number"),
    same_day_count.scalar_subquery().label("day_case_count"),
)


def match_confirmed_member(column: SQLColumnExpression[UUID | None], member_id: UUID) -> ColumnElement[bool]:
    """Match the rows whose `column` is `member_id`, and none while that member awaits the director's confirmation."""
    return (column == member_id) & ~exists().where(FacultyAdmission.member_id == member_id)
