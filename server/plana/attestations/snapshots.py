"""The current content of a period, and its comparison with the signed content."""

from datetime import date
from hashlib import sha256

from sqlalchemy import ColumnElement, SQLColumnExpression, and_

from plana.attestations.models import Attestation, LogPeriod, SignOffRequest
from plana.attestations.schemas import LogChanges, LogSnapshot
from plana.attestations.totals import compute_totals
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.log_records import LogActivity, LogCase, LogRecords, load_log_records

ContentKey = tuple[object, ...]


def match_period(
    model: type[Case | Activity], date_column: SQLColumnExpression[date], period: LogPeriod
) -> ColumnElement[bool]:
    return and_(
        model.program_id == period.program_id,
        model.fellow_id == period.fellow_id,
        model.deleted_at.is_(None),
        date_column.between(period.start_date, period.end_date),
    )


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
    procedures = {row.id: (row.name, frozenset(row.requirement_keys)) for row in records.procedures}
    return {
        (
            case.id,
            case.surgery_date,
            procedures[case.procedure_id],
            frozenset(case.step_keys),
            case.role,
            case.location_id,
            case.attending_name,
        ): case
        for case in records.cases
    }


def index_activities(records: LogRecords) -> dict[ContentKey, LogActivity]:
    return {(row.id, row.date, row.type, row.title, row.venue, row.laser_type): row for row in records.activities}


def subtract_records(records: LogRecords, other: LogRecords) -> LogRecords:
    """Return `records` without the cases and activities that `other` has with the same content."""
    other_cases, other_activities = index_cases(other), index_activities(other)
    return LogRecords(
        cases=[case for key, case in index_cases(records).items() if key not in other_cases],
        activities=[activity for key, activity in index_activities(records).items() if key not in other_activities],
        procedures=records.procedures,
        locations=records.locations,
    )


def load_changes(attestation: Attestation) -> LogChanges:
    signed, current = LogRecords.model_validate(attestation.records), load_period_records(attestation)
    return LogChanges(signed=subtract_records(signed, current), current=subtract_records(current, signed))
