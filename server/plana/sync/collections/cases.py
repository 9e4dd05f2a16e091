"""Sync rules of cases."""

from collections.abc import Iterable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from plana.core.database import db, match_any_id
from plana.core.errors import FieldError
from plana.directory.faculty import NameVariation
from plana.directory.fellowships import Fellowship
from plana.directory.names import normalize_name
from plana.directory.programs import Location
from plana.feedback.models import FeedbackRequest, WithdrawalReason
from plana.feedback.routing import reroute_requests, withdraw_requests
from plana.logbook.cases.models import Case
from plana.logbook.cases.schemas import CaseItem, CaseRecord
from plana.sync.collections.base import Collection, PushContext, RowValues, is_date_changed
from plana.sync.collections.procedures import check_procedure_id, load_procedure_ids
from plana.sync.limits import RecordLimit

IMMUTABLE_COLUMNS = ("logged_at", "logged_local_date", "import_batch_id")
LOCATIONS_QUERY = select(Location.id, Location.program_id).where(Location.program_id.in_(bindparam("program_ids")))
VARIATIONS_QUERY = select(NameVariation.program_id, NameVariation.variant, NameVariation.member_id).where(
    NameVariation.program_id.in_(bindparam("program_ids"))
)


class CaseCollection(Collection[CaseItem]):
    name = "cases"
    model = Case
    item_schema = CaseItem
    record_schema = CaseRecord
    record_limit = RecordLimit(100_000, "cases")

    def __init__(self, context: PushContext, items: Iterable[CaseItem]) -> None:
        super().__init__(context, items)
        fellowships = {fellowship.program_id: fellowship for fellowship in context.fellowships}
        parameters = {"program_ids": list(fellowships)}
        locations = db.session.execute(LOCATIONS_QUERY, parameters)
        self.fellowships_by_location = {location.id: fellowships[location.program_id] for location in locations}
        variations = db.session.execute(VARIATIONS_QUERY, parameters)
        self.member_ids = {(variation.program_id, variation.variant): variation.member_id for variation in variations}
        self.normalize_name = cache(normalize_name)
        self.procedure_ids = load_procedure_ids(context.user_id)
        # A new case cannot have a feedback request yet, so only these have side effects.
        self.edited_case_ids: set[UUID] = set()
        # Cases with a new attending in a program that the fellow has left. Rerouting would send a new request.
        self.unroutable_case_ids: set[UUID] = set()

    def resolve_columns(self, item: CaseItem, stored: RowValues | None) -> RowValues:
        check_procedure_id(item.procedure_id, self.procedure_ids)
        fellowship = self.get_fellowship(item, stored)
        if is_date_changed(item, stored, "surgery_date"):
            self.context.check_record_date(item.surgery_date, fellowship, "surgeryDate")
        columns = self.match_attending(item, stored, fellowship.program_id)
        columns["program_id"] = fellowship.program_id
        columns["logged_local_date"] = item.logged_local_date or item.logged_at.date()
        if stored:
            columns |= {column: stored[column] for column in IMMUTABLE_COLUMNS}
            self.edited_case_ids.add(item.id)
            is_attending_changed = columns["attending_member_id"] != stored["attending_member_id"]
            if is_attending_changed and fellowship.program_id != self.context.active_program_id:
                self.unroutable_case_ids.add(item.id)
        return columns

    def handle_written_rows(self, rows: list[RowValues]) -> None:
        if not self.edited_case_ids:
            return
        clock = self.context.clock
        if deleted_ids := [row["id"] for row in rows if row["deleted_at"]]:
            withdraw_requests(clock, match_any_id(FeedbackRequest.case_id, deleted_ids), WithdrawalReason.CASE_DELETED)
        if self.unroutable_case_ids:
            is_unroutable = match_any_id(FeedbackRequest.case_id, self.unroutable_case_ids)
            withdraw_requests(clock, is_unroutable, WithdrawalReason.LEFT_PROGRAM)
        reroute_requests(clock, match_any_id(FeedbackRequest.case_id, self.edited_case_ids))

    def get_fellowship(self, item: CaseItem, stored: RowValues | None) -> Fellowship:
        """A case belongs to the program of its location, and never moves to another program."""
        fellowship = self.fellowships_by_location.get(item.location_id)
        if fellowship is None or (stored and stored["program_id"] != fellowship.program_id):
            raise FieldError("locationId", "This location isn’t in your program. Choose another one.")
        return fellowship

    def match_attending(self, item: CaseItem, stored: RowValues | None, program_id: UUID) -> dict[str, Any]:
        name = self.normalize_name(item.attending_name)
        if stored and stored["has_attending_override"] and stored["normalized_attending_name"] == name:
            member_id, has_override = stored["attending_member_id"], True
        else:
            member_id, has_override = self.member_ids.get((program_id, name)), False
        return {
            "normalized_attending_name": name,
            "attending_member_id": member_id,
            "has_attending_override": has_override,
        }
