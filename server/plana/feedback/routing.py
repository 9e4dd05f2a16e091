"""Routing of open requests. The recipient is always the case's attending, if that member can answer."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, delete, exists, select

from plana.core.database import db, match_any_id
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.directory.faculty import FacultyAdmission
from plana.directory.memberships import FACULTY_ROLES, Membership, MemberStatus
from plana.directory.users import User
from plana.feedback.links import delete_links
from plana.feedback.messages import IS_SUBSCRIBED, notify_routed_requests
from plana.feedback.models import OPEN_STATUSES, FeedbackRequest, FeedbackStatus, WithdrawalReason
from plana.logbook.cases.models import Case
from plana.logbook.clock import SyncClock
from plana.notifications.models import Notification, NotificationType

IS_OPEN = FeedbackRequest.status.in_(OPEN_STATUSES)
IS_CONFIRMED_FACULTY = and_(
    Membership.user_id.is_not(None),
    Membership.status == MemberStatus.ACTIVE,
    Membership.role.in_(FACULTY_ROLES),
    ~exists().where(FacultyAdmission.member_id == Membership.id).correlate(Membership),
)
HAS_PASSWORD = exists().where(User.id == Membership.user_id, User.password_hash.is_not(None)).correlate(Membership)
# Email is the only way to reach a member who cannot sign in.
CAN_RECEIVE_REQUESTS = IS_CONFIRMED_FACULTY & (HAS_PASSWORD | IS_SUBSCRIBED)
# The join condition from a case to the recipient of its open request.
IS_CASE_RECIPIENT = and_(Membership.id == Case.attending_member_id, CAN_RECEIVE_REQUESTS)
RECIPIENT_ID = (
    select(Membership.id)
    .join(Case, IS_CASE_RECIPIENT)
    .where(Case.id == FeedbackRequest.case_id)
    .correlate(FeedbackRequest)
    .scalar_subquery()
)


def update_routing(clock: SyncClock, condition: ColumnElement[bool], values: dict[str, object]) -> None:
    if request_ids := list(db.session.scalars(select(FeedbackRequest.id).where(IS_OPEN, condition))):
        unsent_values = values | {"emailed_at": None, "reminded_at": None}
        clock.update_rows(FeedbackRequest, match_any_id(FeedbackRequest.id, request_ids), unsent_values)
        delete_links(request_ids)
        notify_routed_requests(clock, request_ids)


def reroute_requests(clock: SyncClock, condition: ColumnElement[bool]) -> None:
    """Bring the open requests that match `condition` up to date with their cases."""
    status = case((RECIPIENT_ID.is_(None), FeedbackStatus.UNROUTED.value), else_=FeedbackStatus.PENDING.value)
    is_outdated = FeedbackRequest.attending_member_id.is_distinct_from(RECIPIENT_ID)
    update_routing(clock, condition & is_outdated, {"attending_member_id": RECIPIENT_ID, "status": status})


def override_attending(clock: SyncClock, case_id: UUID, member_id: UUID | None) -> None:
    """Attach only `case_id` to `member_id`, or detach it, until its typed name changes."""
    clock.update_rows(Case, Case.id == case_id, {"attending_member_id": member_id, "has_attending_override": True})
    record_event(EventKind.CASE_REASSIGNED, case_id)
    reroute_requests(clock, FeedbackRequest.case_id == case_id)


def unroute_requests(clock: SyncClock, recipient: Membership) -> None:
    """Return the pending requests of `recipient` to the director, and delete the notifications that describe cases."""
    db.session.execute(
        delete(Notification).filter_by(user_id=recipient.user_id, type=NotificationType.FEEDBACK_REQUEST)
    )
    values: dict[str, object] = {"attending_member_id": None, "status": FeedbackStatus.UNROUTED}
    update_routing(clock, FeedbackRequest.attending_member_id == recipient.id, values)


def withdraw_requests(clock: SyncClock, condition: ColumnElement[bool], reason: WithdrawalReason) -> None:
    """Withdraw the open requests that match `condition`."""
    values = {"status": FeedbackStatus.WITHDRAWN, "withdrawal_reason": reason}
    clock.update_rows(FeedbackRequest, IS_OPEN & condition, values)
