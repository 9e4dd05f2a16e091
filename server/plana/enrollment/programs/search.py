"""Search for programs by name, which needs names to be unique."""

from uuid import UUID

from sqlalchemy import exists, func, select

from plana.core.database import db
from plana.core.errors import FieldError
from plana.core.text import fold_text
from plana.directory.programs import Program
from plana.enrollment.programs.schemas import ProgramReference

MAX_SEARCH_RESULTS = 20


def find_programs(search: str) -> list[ProgramReference]:
    """Match every word of `search`, ignoring case and accents. It scans all names: there are a few hundred."""
    terms = fold_text(search).split()
    rows = db.session.execute(select(Program.id, Program.name).order_by(func.lower(Program.name)))
    matches = [row for row in rows if all(term in fold_text(row.name) for term in terms)]
    return [ProgramReference.model_validate(row) for row in matches[:MAX_SEARCH_RESULTS]]


def check_program_name(name: str, program_id: UUID | None = None) -> None:
    """Refuse a `name` that a program other than `program_id` has, because search could not tell the two apart."""
    # Concurrent requests for one name wait here until the first one commits.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(func.lower(name)))))
    if db.session.scalar(
        select(exists().where(func.lower(Program.name) == func.lower(name), Program.id != program_id))
    ):
        raise FieldError("name", "Another program already has this name.")
