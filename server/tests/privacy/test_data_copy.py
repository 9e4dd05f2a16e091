import csv
import json

import pytest

from plana.core.database import Base, db
from plana.privacy.models import DataCopy
from plana.privacy.processing import delete_expired_data_copies
from tests.clock import advance_clock
from tests.factories import build_case, create_member
from tests.privacy.support import TABLES_WITHOUT_USER_DATA, download_archive

pytestmark = pytest.mark.usefixtures("populated_users")

# Credentials, delivery bookkeeping and the copy itself.
UNEXPORTED_TABLES = {"answer_links", "verification_codes", "queued_mail", "notification_deliveries", "data_copies"}


def download_json(actor):
    return download_archive(actor).read("data.json").decode()


def test_copies_have_rows_from_every_table_with_user_data(fellow, attending):
    names = {name for actor in (fellow, attending) for name, rows in json.loads(download_json(actor)).items() if rows}
    assert names == {*Base.metadata.tables, "feedback_answers"} - TABLES_WITHOUT_USER_DATA - UNEXPORTED_TABLES


def test_copy_of_a_fellow_has_nothing_of_other_users(program, fellow, attending):
    other_fellow = create_member(program, "fellow", "Hana Cho")
    other_fellow.push(cases=[build_case(other_fellow, diagnosis="Giant tear")])
    content = download_json(fellow)
    foreign_texts = ["Hana", "Giant tear", attending.user.email, str(attending.user.id), str(other_fellow.user.id)]
    assert [text for text in foreign_texts if text in content] == []


def test_copy_of_an_attending_has_their_answer_but_not_the_case_or_note(attending):
    content = download_json(attending)
    assert [text for text in ["Steady hands", "How was my peel", "ZQ-17", "+PVD"] if text in content] == [
        "Steady hands"
    ]


def test_copy_has_no_credentials(fellow):
    content = download_json(fellow)
    assert [text for text in ["_hash", fellow.user.auth_subject] if text in content] == []


def test_csv_cell_that_looks_like_a_formula_stays_text(fellow):
    lines = download_archive(fellow).read("cases.csv").decode("utf-8-sig").splitlines()
    assert [row["Diagnosis"] for row in csv.DictReader(lines)] == ["'+PVD", "'+PVD"]


def test_copy_is_deleted_after_7_days(fellow):
    with advance_clock(days=7):
        delete_expired_data_copies()
    assert db.session.get(DataCopy, fellow.user.id) is None
