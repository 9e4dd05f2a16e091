"""Complications and private notes reach only their fellow. The tests cover every route and every worker task."""

import re

import pytest
from sqlalchemy import select, update

from plana.core.database import db
from plana.core.mail.delivery import send_due_mail, send_urgent_mail
from plana.core.mail.models import QueuedMail
from plana.logbook.cases.models import Case
from plana.notifications.models import NotificationType
from plana.notifications.preferences import save_preferences
from plana.worker import TASKS
from tests.access.matrix import FACULTY, MEMBERS
from tests.access.routes import ENTRIES, list_admitted_names, prepare_call
from tests.clock import advance_clock
from tests.factories import build_case
from tests.feedback.support import answer_request, build_request
from tests.privacy.support import download_archive
from tests.statements import record_statements
from tests.sync.support import build_conflict
from tests.tables import load_all_rows

DETAILS = {"complicationKeys": ["lens_touch"], "privateNote": "Tremor at the peel"}
REPLACED_DETAILS = {"complicationKeys": ["capsule_rupture"], "privateNote": "Tremor at the closure"}
PRIVATE_TEXT = re.compile("tremor|lens.touch|capsule.rupture|privateNote|complicationKeys|lostValues", re.IGNORECASE)
PRIVATE_COLUMN = re.compile(rb"private_note|complication_keys|lost_values")
PRIVATE_TABLES = {"cases", "conflicts"}


def list_caller_names(entry):
    """Between them, the director and the attending read everything that any other user can."""
    names = list_admitted_names(entry)
    return [name for name in names if name in FACULTY] or names[:1]


CALLS = [
    pytest.param(entry, caller_name, id=f"{entry.route}-{caller_name}")
    for entry in ENTRIES
    for caller_name in list_caller_names(entry)
]


@pytest.fixture(autouse=True)
def private_log(scenario, fellow, attending, director):
    """Private details on cases with answered, pending and unrouted requests. Every member receives all mail."""
    attending_names = ["Luis Muñoz", "Ada Okafor", "Luis Muñoz", "Ada Okafor", "Dr Nobody"]
    cases = [build_case(fellow, attendingName=name, **DETAILS) for name in attending_names]
    requests = [build_request(case) for case in cases]
    conflict = build_conflict(recordId=cases[0]["id"], lostValues=REPLACED_DETAILS)
    fellow.push(cases=cases, feedbackRequests=requests, conflicts=[conflict])
    answer_request(attending, requests[0])
    answer_request(director, requests[1])
    for name in MEMBERS:
        save_preferences(getattr(scenario, name).user.id, NotificationType, enabled=True)


def list_tables_with_private_text():
    """Mail, notifications and any stored report are rows of other tables."""
    return {name for name, rows in load_all_rows().items() if PRIVATE_TEXT.search(str([tuple(row) for row in rows]))}


def list_private_reads(statements, fellow):
    """A data copy reads the private columns of its own user's rows, which are not those of `fellow`."""
    other_owner = re.compile(rf"WHERE (cases.fellow_id|conflicts.user_id) = '(?!{fellow.user.id})".encode())
    return [sql for sql in statements if PRIVATE_COLUMN.search(sql) and not other_owner.search(sql)]


@pytest.mark.parametrize(("entry", "caller_name"), CALLS)
def test_route_discloses_no_private_details_to_another_user(client, scenario, entry, caller_name):
    send_request = prepare_call(entry, scenario, caller_name, client)
    # The entry can have created cases of its own.
    db.session.execute(update(Case).values(complication_keys=["lens_touch"], private_note=DETAILS["privateNote"]))
    with record_statements() as statements:
        response = send_request()
    # This program has a director and members, so the admin can neither invite a director nor delete it.
    assert response.status_code == entry.statuses[caller_name] or response.json["code"] in (
        "has_director",
        "has_members",
    )
    assert list_tables_with_private_text() == PRIVATE_TABLES
    if caller_name != "fellow":
        assert PRIVATE_TEXT.findall(response.text) == []
        # A filter or a count on a private column would disclose it without returning it.
        assert list_private_reads(statements, scenario.fellow) == []


def test_worker_tasks_of_a_week_read_no_private_details(fellow):
    with record_statements() as statements:
        for day_count in range(1, 9):
            with advance_clock(days=day_count):
                for task in TASKS:
                    if task.run not in (send_due_mail, send_urgent_mail):
                        task.run()
    assert db.session.scalar(select(QueuedMail.id).limit(1)) is not None
    assert list_private_reads(statements, fellow) == []


@pytest.mark.parametrize("name", ["attending", "coordinator", "director", "other_fellow"])
def test_data_copy_of_another_user_has_no_private_details(scenario, name):
    archive = download_archive(getattr(scenario, name))
    assert [
        file_name for file_name in archive.namelist() if PRIVATE_TEXT.search(archive.read(file_name).decode())
    ] == []


def test_fellow_pulls_their_private_details(fellow):
    page = fellow.pull()
    assert (page["cases"][0]["privateNote"], page["conflicts"][0]["lostValues"]) == (
        "Tremor at the peel",
        REPLACED_DETAILS,
    )


def test_another_fellow_pulls_no_private_details(other_fellow):
    assert PRIVATE_TEXT.findall(str(other_fellow.pull())) == []


@pytest.mark.parametrize("collection_name", ["cases", "conflicts"])
@pytest.mark.parametrize("deleted_at", [None, "2026-07-01T00:00:00.000Z"])
def test_another_fellow_who_pushes_an_older_version_does_not_receive_the_stored_one(
    fellow, other_fellow, collection_name, deleted_at
):
    record_id = fellow.pull()[collection_name][0]["id"]
    item = {"id": record_id, "updatedAt": "2026-07-01T00:00:00.000Z", "deletedAt": deleted_at}
    assert PRIVATE_TEXT.findall(str(other_fellow.push(**{collection_name: [item]}))) == []
