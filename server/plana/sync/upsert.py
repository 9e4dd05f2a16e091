"""The set-based writes of synced rows."""

from plana.core.bulk_writes import Rows, run_bulk_insert, run_bulk_upsert
from plana.logbook.clock import MICROSECOND, SyncClock
from plana.logbook.models import SyncedEntity


def assign_synced_at(clock: SyncClock, rows: Rows) -> Rows:
    first_timestamp = clock.reserve_timestamps(len(rows))
    return [{**row, "synced_at": first_timestamp + index * MICROSECOND} for index, row in enumerate(rows)]


def insert_rows(clock: SyncClock, model: type[SyncedEntity], rows: Rows) -> None:
    if rows:
        run_bulk_insert(model, assign_synced_at(clock, rows))


def upsert_rows(clock: SyncClock, model: type[SyncedEntity], rows: Rows) -> None:
    if rows:
        run_bulk_upsert(model, assign_synced_at(clock, rows))
