"""The ZIP file of a data copy."""

import csv
from base64 import b64encode
from collections.abc import Iterable
from datetime import datetime
from io import BytesIO, StringIO
from pathlib import Path
from typing import Any
from zipfile import ZIP_DEFLATED, ZipFile

from pydantic_core import to_json, to_jsonable_python

from plana.attestations.data_copy import build_attestation_tables
from plana.core.database import db
from plana.directory.users import User
from plana.privacy.case_table import build_case_tables
from plana.privacy.schemas import DataCopyFile
from plana.privacy.user_data import build_user_queries

# The same prefixes as in js/domain/cases/caseCsv.js.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "'")
README_PATH = Path(__file__).with_name("archive_readme.txt")


def escape_formula(value: object) -> object:
    return f"'{value}" if isinstance(value, str) and value.startswith(FORMULA_PREFIXES) else value


def build_csv(column_names: Iterable[str], rows: list[dict[str, Any]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows([column_names, *(map(escape_formula, row.values()) for row in rows)])
    return output.getvalue().encode("utf-8-sig")


def build_archive(user: User) -> bytes:
    """Return a ZIP file with all data sets in data.json, each non-empty one also as CSV, and an explanation."""
    data_sets = {
        name: to_jsonable_python([dict(row) for row in db.session.execute(query).mappings()])
        for name, query in build_user_queries(user).items()
    }
    tables = data_sets | build_case_tables(data_sets["cases"]) | build_attestation_tables(data_sets["attestations"])
    output = BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED) as archive:
        archive.writestr("data.json", to_json(data_sets, indent=2))
        archive.writestr("README.txt", README_PATH.read_bytes())
        for name, rows in tables.items():
            if rows:
                archive.writestr(f"{name}.csv", build_csv(rows[0], rows))
    return output.getvalue()


def build_archive_file(archive: bytes, created_at: datetime) -> DataCopyFile:
    return DataCopyFile(file_name=f"plana-data-{created_at:%Y-%m-%d}.zip", content=b64encode(archive))
