"""The set-based writes of synced rows. Each write sets `synced_at` in the rows that it receives."""

from typing import Any

from plana.core.bulk_writes import run_bulk_insert, run_bulk_upsert
from plana.logbook.clock import MICROSECOND, SyncClock
from plana.logbook.models import SyncedEntity

MutableRow = dict[str, Any]


def assign_synced_at(clock: SyncClock, rows: list[MutableRow]) -> None:
    synced_at = clock.reserve_timestamps(len(rows))
    for row in rows:
        row["synced_at"] = synced_at
        synced_at += MICROSECOND


def insert_rows(clock: SyncClock, model: type[SyncedEntity], rows: list[MutableRow]) -> None:
    if rows:
        assign_synced_at(clock, rows)
        run_bulk_insert(model, rows)


def upsert_rows(clock: SyncClock, model: type[SyncedEntity], rows: list[MutableRow]) -> None:
    if rows:
        assign_synced_at(clock, rows)
        run_bulk_upsert(model, rows)
