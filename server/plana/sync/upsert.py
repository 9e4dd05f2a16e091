"""The set-based write of pushed rows."""

from functools import cache

from pydantic_core import to_json
from sqlalchemy import TextClause, text

from plana.core.database import db
from plana.logbook.clock import MICROSECOND, SyncClock
from plana.logbook.models import SyncedEntity
from plana.sync.collections.base import RowValues


@cache
def build_upsert_statement(model: type[SyncedEntity]) -> TextClause:
    """Build a statement that takes all rows as one JSON parameter, which is faster than a parameter per value."""
    table_name = model.__tablename__
    assignments = ", ".join(f'"{column.name}" = excluded."{column.name}"' for column in model.__table__.columns)
    return text(
        f"INSERT INTO {table_name} SELECT * FROM json_populate_recordset(NULL::{table_name}, :rows) "
        f"ON CONFLICT (id) DO UPDATE SET {assignments} "
        # The caller has checked ownership and versions. This guards against a concurrent insert by another program.
        f"WHERE {table_name}.{model.owner_column} = excluded.{model.owner_column}"
    )


def upsert_rows(clock: SyncClock, model: type[SyncedEntity], rows: list[RowValues]) -> None:
    """Insert or replace `rows`. A column that a row omits becomes NULL."""
    first_timestamp = clock.reserve_timestamps(len(rows))
    stamped_rows = [{**row, "synced_at": first_timestamp + index * MICROSECOND} for index, row in enumerate(rows)]
    db.session.execute(build_upsert_statement(model), {"rows": to_json(stamped_rows).decode()})
