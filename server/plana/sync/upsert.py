"""The set-based write of pushed rows."""

from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ARRAY, ColumnElement, TextClause, text

from plana.core.database import db
from plana.logbook.clock import MICROSECOND, SyncClock
from plana.logbook.models import SyncedEntity
from plana.sync.collections.base import RowValues


def build_cast_expression(column: ColumnElement[Any]) -> str:
    """Return the SQL that converts the text of a JSON value to the type of `column`."""
    name, type_name = f'"{column.name}"', column.type.compile(db.engine.dialect)
    if isinstance(column.type, ARRAY):
        return (
            f"CASE WHEN {name} IS NOT NULL THEN ARRAY(SELECT json_array_elements_text({name}::json))::{type_name} END"
        )
    return f"{name}::{type_name}"


@cache
def build_upsert_statement(model: type[SyncedEntity]) -> TextClause:
    """Build a statement that takes one JSON array per column, which is faster than an object or parameters per row."""
    table_name, columns = model.__tablename__, model.__table__.columns
    names = ", ".join(f'"{column.name}"' for column in columns)
    arrays = ", ".join(f"json_array_elements_text(:{column.name})" for column in columns)
    assignments = ", ".join(f'"{column.name}" = excluded."{column.name}"' for column in columns)
    return text(
        f"INSERT INTO {table_name} ({names}) SELECT {', '.join(map(build_cast_expression, columns))} "
        f"FROM ROWS FROM ({arrays}) AS pushed ({names}) "
        f"ON CONFLICT (id) DO UPDATE SET {assignments} "
        # The caller has checked ownership and versions. This guards against a concurrent insert by another program.
        f"WHERE {table_name}.{model.owner_column} = excluded.{model.owner_column}"
    )


def upsert_rows(clock: SyncClock, model: type[SyncedEntity], rows: list[RowValues]) -> None:
    """Insert or replace `rows`. A column that a row omits becomes NULL."""
    first_timestamp = clock.reserve_timestamps(len(rows))
    column_names = model.__table__.columns.keys()
    values_by_column: dict[str, list[Any]] = {name: [row.get(name) for row in rows] for name in map(str, column_names)}
    values_by_column["synced_at"] = [first_timestamp + index * MICROSECOND for index in range(len(rows))]
    parameters = {name: to_json(values).decode() for name, values in values_by_column.items()}
    db.session.execute(build_upsert_statement(model), parameters)
