from uuid import uuid4

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from plana.core.database import db
from plana.logbook.cases.models import Case
from tests.factories import build_case


@pytest.fixture(autouse=True)
def stored_case(fellow):
    fellow.push(cases=[build_case(fellow)])


@pytest.mark.parametrize("column", ["program_id", "location_id"])
def test_case_cannot_reference_a_missing_row(column):
    with pytest.raises(IntegrityError):
        db.session.execute(update(Case).values({column: uuid4()}))


def test_case_cannot_be_in_another_program_than_its_location(other_program):
    with pytest.raises(IntegrityError):
        db.session.execute(update(Case).values(program_id=other_program.id))
