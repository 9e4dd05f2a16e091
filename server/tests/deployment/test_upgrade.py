"""An upgrade of a database of release 1.1.0. Unless a test names a changed rule, it expects that release's figures."""

from pathlib import Path

import pytest
from flask_migrate import downgrade, upgrade

from plana.core.database import db
from plana.directory.users import find_user
from tests.factories import Actor
from tests.feedback.attendings.support import get_directory
from tests.oversight.support import get_view
from tests.responses import list_field, list_items, pick_fields
from tests.restore.support import Backup, sign_in_again

STORED_ROWS_PATH = Path(__file__).with_name("schema_0011.sql")


@pytest.fixture(scope="module")
def upgraded_backup(migrated_app):
    with migrated_app.app_context():
        empty_backup = Backup()
        downgrade(revision="0011")
        db.session.connection().exec_driver_sql(STORED_ROWS_PATH.read_text(encoding="utf-8"))
        db.session.commit()
        upgrade()
        backup = Backup()
        empty_backup.restore_rows()
        db.session.commit()
    return backup


@pytest.fixture
def sign_in(app, upgraded_backup):
    upgraded_backup.restore_rows()
    return lambda email: sign_in_again(Actor(find_user(email), None, app.test_client(), ""))


@pytest.fixture
def director(sign_in):
    return sign_in("ada.okafor@example.org")


@pytest.fixture
def attending(sign_in):
    return sign_in("luis.munoz@example.org")


@pytest.fixture
def fellow(sign_in):
    return sign_in("maya.raman@example.org")


@pytest.fixture
def summary(director, fellow):
    return get_view(director, f"fellows/{fellow.user.id}")["log"]["summary"]


def list_sorted_rows(records, *fields):
    return sorted(pick_fields(record, *fields) for record in records)


def test_procedure_counts_are_unchanged(summary):
    assert list_sorted_rows(summary["procedureCounts"], "name", "primary", "assisting", "requirementKeys") == [
        ("Optic pit repair", 1, 0, ["vitrectomy"]),
        ("PPV", 2, 0, ["vitrectomy"]),
        ("PPV + SB", 0, 1, ["vitrectomy", "scleral_buckle", "rd_repair"]),
    ]


def test_month_counts_are_unchanged(summary):
    expected = [("2026-07", 3, 0), ("2026-08", 0, 1)]
    assert list_sorted_rows(summary["monthCounts"], "month", "primary", "assisting") == expected


def test_activity_counts_are_unchanged(summary):
    assert list_sorted_rows(summary["activityCounts"], "type", "count") == [("injection", 2), ("laser", 1)]


def test_streak_dates_are_unchanged(summary):
    assert pick_fields(summary, "surgeryDates", "timelyDates") == (["2026-08-03", "2026-07-14"], ["2026-07-14"])


def test_changed_rule_counts_a_returned_case_as_unassigned(summary):
    expected = [("JL", 1, 0), ("Luis Muñoz", 1, 1), ("Unassigned", 1, 0)]
    assert list_sorted_rows(summary["attendingCounts"], "name", "primary", "assisting") == expected


def test_changed_rule_dates_the_last_case_by_its_surgery(summary):
    assert summary["lastLoggedDate"] == "2026-08-03"


def test_response_counts_are_unchanged(director):
    counts = director.client.get("/feedback/review/summary").json["responseCounts"]
    assert list_sorted_rows(counts, "attendingName", "answeredCount", "pendingCount") == [("Luis Muñoz", 1, 1)]


def test_unlinked_names_are_unchanged(director):
    names = get_directory(director)["unlinkedNames"]
    assert list_sorted_rows(names, "name", "caseCount", "requestCount") == [("JL", 1, 1)]


def test_unrouted_requests_keep_their_reasons(director):
    requests = list_items(director, "/feedback/unrouted")
    assert list_sorted_rows(requests, "typedName", "reason") == [("Ada Okafor", "returned"), ("JL", "no_match")]


def test_pending_request_stays_in_the_inbox(attending):
    assert list_field(attending, "/feedback/inbox", "surgeryDate") == ["2026-08-03"]


def test_invitation_stays_open(director):
    assert list_field(director, "/program/invitations", "email") == ["pat.lee@example.org"]


def test_fellow_pulls_every_record(fellow):
    records = pick_fields(fellow.pull(), "procedures", "cases", "activities", "feedbackRequests")
    assert list(map(len, records)) == [1, 5, 3, 4]


def test_answer_rates_the_operation_of_its_case(fellow):
    [answer] = [request for request in fellow.pull()["feedbackRequests"] if request["status"] == "answered"]
    assert (answer["zwischLevel"], answer["ratedOperation"]["procedure"]["name"]) == ("passive_help", "PPV")
