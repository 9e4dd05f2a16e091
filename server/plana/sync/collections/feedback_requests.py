"""Sync rules of feedback requests. A case has at most one request that is open or answered."""

from collections.abc import Iterable
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import RowMapping, select

from plana.core.database import db, load_dicts, match_any_id
from plana.core.errors import ApiError
from plana.directory.memberships import Membership
from plana.directory.programs import Program
from plana.feedback.messages import notify_routed_requests
from plana.feedback.models import OPEN_STATUSES, FeedbackRequest, FeedbackStatus, WithdrawalReason
from plana.feedback.routing import IS_CASE_RECIPIENT
from plana.feedback.schemas import FeedbackRequestItem, FeedbackRequestRecord
from plana.logbook.cases.models import Case
from plana.sync.collections.base import Collection, PushContext, RowValues
from plana.sync.limits import RecordLimit


def is_withdrawal(item: FeedbackRequestItem) -> bool:
    return item.status == FeedbackStatus.WITHDRAWN or item.deleted_at is not None


def merge_with_stored(item: FeedbackRequestItem, stored: RowValues, *, can_change_note: bool) -> RowValues:
    """Apply the note and the withdrawal of `item`. An answer and a withdrawal are both final."""
    merged = {**stored, "note": item.note if can_change_note else stored["note"], "updated_at": item.updated_at}
    if stored["status"] == FeedbackStatus.ANSWERED:
        return merged
    if stored["status"] in OPEN_STATUSES and is_withdrawal(item):
        merged |= {"status": FeedbackStatus.WITHDRAWN, "withdrawal_reason": WithdrawalReason.FELLOW}
    return merged | {"deleted_at": item.deleted_at}


class FeedbackRequestCollection(Collection[FeedbackRequestItem]):
    name = "feedback_requests"
    model = FeedbackRequest
    item_schema = FeedbackRequestItem
    record_schema = FeedbackRequestRecord
    record_limit = RecordLimit(50_000, "feedback requests")
    returns_accepted_records = True

    def __init__(self, context: PushContext, items: Iterable[FeedbackRequestItem]) -> None:
        super().__init__(context, items)
        self.items = list(items)
        self.cases = self.load_cases()
        self.requested_case_ids = self.load_requested_case_ids()
        self.opened_request_ids: list[UUID] = []

    def load_cases(self) -> dict[UUID, RowMapping]:
        result = db.session.execute(
            select(
                Case.id, Case.program_id, Case.deleted_at, Program.feedback_enabled, Membership.id.label("recipient_id")
            )
            .join(Program, Program.id == Case.program_id)
            .outerjoin(Membership, IS_CASE_RECIPIENT)
            .where(Case.fellow_id == self.context.user_id, match_any_id(Case.id, {item.case_id for item in self.items}))
        )
        return {row["id"]: row for row in result.mappings()}

    def load_requested_case_ids(self) -> set[UUID]:
        """Return the cases that keep an open or answered request after the withdrawals anywhere in this push."""
        withdrawal_times = {item.id: item.updated_at for item in self.items if is_withdrawal(item)}

        def is_withdrawn_by_push(row: RowValues) -> bool:
            is_withdrawable = row["status"] in OPEN_STATUSES and row["id"] in withdrawal_times
            return is_withdrawable and withdrawal_times[row["id"]] > row["updated_at"]

        query = select(FeedbackRequest.__table__).where(
            match_any_id(FeedbackRequest.case_id, self.cases), FeedbackRequest.status != FeedbackStatus.WITHDRAWN
        )
        return {row["case_id"] for row in load_dicts(query) if not is_withdrawn_by_push(row)}

    def resolve_columns(self, item: FeedbackRequestItem, stored: RowValues | None) -> RowValues:
        if stored:
            is_active_fellow = stored["program_id"] == self.context.active_program_id
            return merge_with_stored(item, stored, can_change_note=is_active_fellow)
        case = self.cases.get(item.case_id)
        if case is None:
            # The device keeps the request pending, so it uploads with the corrected case.
            raise ApiError(
                HTTPStatus.FAILED_DEPENDENCY, "case_missing", "This request’s case hasn’t synced yet.", "caseId"
            )
        withdrawal_reason = self.get_withdrawal_reason(item, case)
        if withdrawal_reason:
            status, recipient_id = FeedbackStatus.WITHDRAWN, None
        else:
            recipient_id = case["recipient_id"]
            status = FeedbackStatus.PENDING if recipient_id else FeedbackStatus.UNROUTED
            self.requested_case_ids.add(item.case_id)
            self.opened_request_ids.append(item.id)
        return {
            "program_id": case["program_id"],
            "created_at": item.created_at or item.updated_at,
            "status": status,
            "attending_member_id": recipient_id,
            "withdrawal_reason": withdrawal_reason,
            "is_unrequested": False,
            **dict.fromkeys(("zwisch_level", "comment", "answered_at", "answered_via")),
        }

    def get_withdrawal_reason(self, new_item: FeedbackRequestItem, case: RowMapping) -> WithdrawalReason | None:
        if case["deleted_at"]:
            return WithdrawalReason.CASE_DELETED
        if is_withdrawal(new_item):
            return WithdrawalReason.FELLOW
        if new_item.is_unrequested:
            return WithdrawalReason.NEVER_REQUESTED
        if new_item.case_id in self.requested_case_ids:
            return WithdrawalReason.DUPLICATE
        if case["program_id"] != self.context.active_program_id:
            return WithdrawalReason.LEFT_PROGRAM
        if not case["feedback_enabled"]:
            return WithdrawalReason.FEEDBACK_OFF
        return None

    def handle_written_rows(self, rows: list[RowValues]) -> None:
        if self.opened_request_ids:
            notify_routed_requests(self.context.clock, self.opened_request_ids)
