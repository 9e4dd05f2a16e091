"""Writes of many rows with one statement, which are several times faster than bound parameters for each row.

A column that a row omits becomes NULL. Values are quoted here because psycopg2 has no encoder for COPY, and the csv
module is three times slower and writes NULL like an empty string.
"""

from collections.abc import Mapping, Sequence
from functools import cache
from typing import Any

from pydantic_core import to_json
from sqlalchemy import ARRAY, JSON, ColumnElement, Engine, String, TextClause, text
from sqlalchemy.engine.interfaces import ExecutionContext
from sqlalchemy.event import listens_for

from plana.core.database import Entity, db

Rows = Sequence[Mapping[str, Any]]

COPY_INPUT_OPTION = "copy_input"
# With these options, a CSV field has the syntax of an element of an array literal.
COPY_FORMAT = r"FORMAT csv, NULL 'null', ESCAPE E'\\'"
COPY_CHUNK_ROW_COUNT = 100


def quote_text(value: str) -> str:
    escaped = value.replace("\\", "\\\\").replace('"', '\\"')
    return f'"{escaped}"'


def format_array(elements: list[str]) -> str:
    return "{" + ",".join(elements) + "}"


def quote_text_array(values: list[str]) -> str:
    return quote_text(format_array([quote_text(value) for value in values])) if values else '"{}"'


def quote_json(value: object) -> str:
    return quote_text(to_json(value).decode())


def format_values(column: ColumnElement[Any], values: Sequence[Any]) -> list[str]:
    """Return each of `values` as an element of an array literal."""
    for column_type, quote_value in ((String, quote_text), (ARRAY, quote_text_array), (JSON, quote_json)):
        if isinstance(column.type, column_type):
            return ["null" if value is None else quote_value(value) for value in values]
    # The JSON of an id, a date, a number or a boolean has that syntax, and contains no comma.
    return to_json(values).decode().strip("[]").split(",")


def format_columns(model: type[Entity], rows: Rows) -> dict[str, list[str]]:
    """Return the formatted values of `rows`, which is not empty, by column name."""
    columns = model.__table__.columns
    names = [str(column.name) for column in columns]
    values_by_column = zip(*(map(row.get, names) for row in rows), strict=True)
    return {name: format_values(columns[name], values) for name, values in zip(names, values_by_column, strict=True)}


def format_column_names(model: type[Entity]) -> str:
    return ", ".join(f'"{column.name}"' for column in model.__table__.columns)


class CopyInput:
    """The file that the driver sends to COPY. PostgreSQL inserts one chunk while `read` formats the next."""

    def __init__(self, model: type[Entity], rows: Rows) -> None:
        self.model = model
        self.rows = rows

    def read(self, _size: int) -> str:
        chunk, self.rows = self.rows[:COPY_CHUNK_ROW_COUNT], self.rows[COPY_CHUNK_ROW_COUNT:]
        if not chunk:
            return ""
        fields_by_column = format_columns(self.model, chunk).values()
        return "\n".join(map(",".join, zip(*fields_by_column, strict=True))) + "\n"


@listens_for(Engine, "do_execute")
def execute_copy(cursor: Any, statement: str, _parameters: object, context: ExecutionContext) -> bool:
    """Run COPY within SQLAlchemy's error handling. Returning False leaves any other statement to SQLAlchemy."""
    copy_input = context.execution_options.get(COPY_INPUT_OPTION)
    if copy_input is None:
        return False
    cursor.copy_expert(statement, copy_input)
    return True


def run_bulk_insert(model: type[Entity], rows: Rows) -> None:
    statement = text(f"COPY {model.__tablename__} ({format_column_names(model)}) FROM STDIN ({COPY_FORMAT})")
    db.session.execute(statement, execution_options={COPY_INPUT_OPTION: CopyInput(model, rows)})


@cache
def build_upsert_statement(model: type[Entity]) -> TextClause:
    columns, names = model.__table__.columns, format_column_names(model)
    casts = ", ".join(f'"{column.name}"::{column.type.compile(db.engine.dialect)}' for column in columns)
    arrays = ", ".join(f"CAST(:{column.name} AS text[])" for column in columns)
    assignments = ", ".join(f'"{column.name}" = excluded."{column.name}"' for column in columns)
    return text(
        f"INSERT INTO {model.__tablename__} ({names}) SELECT {casts} FROM unnest({arrays}) AS new_rows ({names}) "
        f"ON CONFLICT (id) DO UPDATE SET {assignments}"
    )


def run_bulk_upsert(model: type[Entity], rows: Rows) -> None:
    """Unlike the faster `run_bulk_insert`, this replaces a stored row that has the same id."""
    arrays = {name: format_array(elements) for name, elements in format_columns(model, rows).items()}
    db.session.execute(build_upsert_statement(model), arrays)
