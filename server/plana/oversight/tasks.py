"""The counts behind the shortcuts on Today."""

from sqlalchemy import ColumnElement, func, select

from plana.attestations.sign_off_requests import list_signable_requests
from plana.auth.caller import Caller
from plana.auth.permissions import Permission
from plana.core.database import db
from plana.directory.admissions import list_admissions
from plana.directory.memberships import Membership, MemberStatus
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_PENDING, IS_UNROUTED, REQUESTS_WITH_CASES
from plana.logbook.cases.models import Case
from plana.oversight.schemas import StaffTasks

UNROUTED_NAMES_QUERY = (
    select(func.min(Case.attending_name), func.count())
    .select_from(REQUESTS_WITH_CASES)
    .where(IS_UNROUTED)
    .group_by(Case.normalized_attending_name)
    .order_by(func.count().desc(), Case.normalized_attending_name)
)


def count_unrouted_requests(caller: Caller) -> dict[str, int]:
    """Return the number of unrouted requests for each typed attending name."""
    if Permission.LINK_ATTENDINGS not in caller.permissions:
        return {}
    return dict(db.session.execute(UNROUTED_NAMES_QUERY.where(FeedbackRequest.program_id == caller.program.id)).all())


def count_tasks(caller: Caller, permission: Permission, *conditions: ColumnElement[bool]) -> int:
    if permission not in caller.permissions:
        return 0
    return db.session.scalars(select(func.count()).where(*conditions)).one()


def load_tasks(caller: Caller) -> StaffTasks:
    unrouted_counts = count_unrouted_requests(caller)
    is_in_program = Membership.program_id == caller.program.id
    return StaffTasks(
        unrouted_request_count=sum(unrouted_counts.values()),
        unrouted_names=list(unrouted_counts),
        faculty_admission_count=len(list_admissions(caller.program.id))
        if Permission.LINK_ATTENDINGS in caller.permissions
        else 0,
        join_request_count=count_tasks(
            caller, Permission.MANAGE_PROGRAM, is_in_program, Membership.status == MemberStatus.PENDING
        ),
        inbox_count=count_tasks(
            caller,
            Permission.ANSWER_FEEDBACK,
            FeedbackRequest.attending_member_id == caller.active_membership.id,
            IS_PENDING,
        ),
        sign_off_requests=list_signable_requests(caller),
    )
