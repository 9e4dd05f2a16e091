"""The current content of a period, and its comparison with the signed content."""

from dataclasses import dataclass
from datetime import date
from hashlib import sha256
from typing import TypeVar

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, select

from plana.attestations.models import Attestation, LogPeriod, SignOffRequest
from plana.attestations.schemas import LogChanges, LogSnapshot
from plana.attestations.totals import compute_totals
from plana.core.database import db
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.log_records import LogActivity, LogCase, LogRecords, load_log_records

ContentKey = tuple[object, ...]
RecordT = TypeVar("RecordT", LogCase, LogActivity)


@dataclass(frozen=True)
class RecordExtent:
    count: int
    # The first and the last date, or none if `count` is 0.
    boundary_dates: list[date]


def match_period(
    model: type[Case | Activity], date_column: SQLColumnExpression[date], period: LogPeriod
) -> ColumnElement[bool]:
    return and_(
        model.program_id == period.program_id,
        model.fellow_id == period.fellow_id,
        model.deleted_at.is_(None),
        date_column.between(period.start_date, period.end_date),
    )


def load_extent(
    model: type[Case | Activity], date_column: SQLColumnExpression[date], period: LogPeriod
) -> RecordExtent:
    query = select(func.count(), func.min(date_column), func.max(date_column))
    count, first_date, last_date = db.session.execute(query.where(match_period(model, date_column, period))).one()
    return RecordExtent(count, [first_date, last_date] if count else [])


def load_period_records(period: LogPeriod) -> LogRecords:
    """The caller holds the program lock or reads from one snapshot, because this takes several statements."""
    return load_log_records(
        match_period(Case, Case.surgery_date, period), match_period(Activity, Activity.date, period)
    )


def load_snapshot(request: SignOffRequest) -> LogSnapshot:
    records = load_period_records(request)
    return LogSnapshot(
        fellow_name=request.fellow_name,
        program_name=request.program_name,
        start_date=request.start_date,
        end_date=request.end_date,
        totals=compute_totals(records),
        records=records,
    )


def compute_digest(snapshot: LogSnapshot) -> str:
    return sha256(snapshot.model_dump_json().encode()).hexdigest()


def index_cases(records: LogRecords) -> dict[ContentKey, LogCase]:
    """The fellow's edit of a custom procedure changes its cases. The program's renaming of a location does not."""
    procedures = {str(row.id): (row.name, frozenset(row.requirement_keys)) for row in records.procedures}
    return {
        (
            case["id"],
            case["surgeryDate"],
            procedures[case["procedureId"]],
            frozenset(case["stepKeys"]),
            case["role"],
            case["locationId"],
            case["attendingName"],
        ): case
        for case in records.cases
    }


def index_activities(records: LogRecords) -> dict[ContentKey, LogActivity]:
    return {
        (row["id"], row["date"], row["type"], row["title"], row["venue"], row["laserType"]): row
        for row in records.activities
    }


def list_differences(
    signed: dict[ContentKey, RecordT], current: dict[ContentKey, RecordT]
) -> tuple[list[RecordT], list[RecordT]]:
    """Return the records that only `signed` has, and those that only `current` has."""
    return (
        [record for key, record in signed.items() if key not in current],
        [record for key, record in current.items() if key not in signed],
    )


def load_changes(attestation: Attestation) -> LogChanges:
    signed, current = LogRecords.model_validate(attestation.records), load_period_records(attestation)
    signed.cases, current.cases = list_differences(index_cases(signed), index_cases(current))
    signed.activities, current.activities = list_differences(index_activities(signed), index_activities(current))
    return LogChanges(signed=signed, current=current)
