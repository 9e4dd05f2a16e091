from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from plana.core.bulk_writes import run_bulk_insert, run_bulk_upsert
from plana.core.database import db
from plana.logbook.conflicts.models import Conflict
from plana.logbook.procedures.models import Procedure

TIMESTAMP = datetime(2026, 7, 14, 18, 0, 0, 123456, tzinfo=UTC)

for_each_write = pytest.mark.parametrize("write_rows", [run_bulk_insert, run_bulk_upsert])
for_each_text = pytest.mark.parametrize(
    "text", ["", " ", "null", "NULL", "\\N", "a\\", '\\"', '"a","b"', "{a,b}", "a\n\\.\nb", "a\r\n\tb", "%s :id '", "👁"]
)


def build_row(**values):
    return {"id": uuid4(), "updated_at": TIMESTAMP, "synced_at": TIMESTAMP} | values


def build_procedure_row(fellow, **values):
    defaults = {"name": "Biopsy", "category": "other", "group": "other", "requirement_keys": [], "custom": True}
    return build_row(owner_id=fellow.user.id, **defaults | values)


@for_each_write
@for_each_text
def test_text_is_stored_unchanged(fellow, write_rows, text):
    row = build_procedure_row(fellow, name=text)
    write_rows(Procedure, [row])
    assert db.session.get(Procedure, row["id"]).name == text


@for_each_write
@for_each_text
def test_array_is_stored_unchanged(fellow, write_rows, text):
    row = build_procedure_row(fellow, diagnoses=[text, "ERM"])
    write_rows(Procedure, [row])
    assert db.session.get(Procedure, row["id"]).diagnoses == [text, "ERM"]


@for_each_write
@for_each_text
def test_json_is_stored_unchanged(fellow, write_rows, text):
    row = build_row(user_id=fellow.user.id, collection="cases", record_id=uuid4(), lost_values={"diagnosis": text})
    write_rows(Conflict, [row])
    assert db.session.get(Conflict, row["id"]).lost_values == {"diagnosis": text}


@for_each_write
def test_omitted_column_is_null(fellow, write_rows):
    row = build_procedure_row(fellow)
    write_rows(Procedure, [row])
    procedure = db.session.get(Procedure, row["id"])
    assert (procedure.cpt_code, procedure.diagnoses, procedure.deleted_at) == (None, None, None)


@for_each_write
def test_timestamp_keeps_its_microseconds(fellow, write_rows):
    row = build_procedure_row(fellow)
    write_rows(Procedure, [row])
    assert db.session.get(Procedure, row["id"]).synced_at == TIMESTAMP


@pytest.mark.parametrize("row_count", [100, 101, 220])
def test_insert_stores_the_rows_of_every_chunk(fellow, row_count):
    rows = [build_procedure_row(fellow, name=f"Biopsy {index}") for index in range(row_count)]
    run_bulk_insert(Procedure, rows)
    stored_rows = db.session.execute(select(Procedure.id, Procedure.name).where(Procedure.custom))
    assert set(map(tuple, stored_rows)) == {(row["id"], row["name"]) for row in rows}


def test_insert_of_a_stored_id_raises_an_integrity_error(fellow):
    row = build_procedure_row(fellow)
    run_bulk_insert(Procedure, [row])
    with pytest.raises(IntegrityError):
        run_bulk_insert(Procedure, [row])
