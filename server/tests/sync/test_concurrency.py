from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Event

import pytest
from sqlalchemy import event

from plana.core.database import db
from plana.logbook.cases.models import Case
from plana.logbook.clock import lock_program
from tests.concurrency import run_concurrently
from tests.factories import build_activity, build_case, create_member
from tests.responses import list_values
from tests.sync.support import LATER, block_activity_writes, build_procedure, pull_all_pages, wait_for_blocked_backend

WRITER_COUNT = 3
BATCH_COUNT = 10


def list_record_ids(pages):
    return sorted(record["id"] for page in pages for record in page["cases"] + page["activities"])


@pytest.mark.usefixtures("small_pages")
def test_paged_pulls_during_concurrent_pushes_return_every_record_once(fellow):
    batches = [
        {"cases": [build_case(fellow)], "activities": [build_activity()]} for _ in range(WRITER_COUNT * BATCH_COUNT)
    ]
    finish_events = [Event() for _ in range(WRITER_COUNT)]

    def push_batches(writer_index):
        try:
            for batch in batches[writer_index::WRITER_COUNT]:
                fellow.push(**batch)
        finally:
            finish_events[writer_index].set()

    def pull_until_finished():
        pages = [fellow.pull()]
        while not all(finish_event.is_set() for finish_event in finish_events):
            pages.append(fellow.pull(pages[-1]["nextCursor"]))
        return pages + pull_all_pages(fellow, pages[-1]["nextCursor"])

    pages, *_ = run_concurrently(pull_until_finished, *(partial(push_batches, index) for index in range(WRITER_COUNT)))
    assert list_record_ids(pages) == list_record_ids(batches)


def test_latest_of_concurrent_versions_wins(fellow):
    case = build_case(fellow)
    versions = [case | {"diagnosis": f"Edit {day}", "updatedAt": f"2026-08-0{day}T00:00:00Z"} for day in (2, 4, 1, 3)]
    run_concurrently(*(partial(fellow.push, cases=[version]) for version in versions))
    assert list_values(fellow.pull()["cases"], "diagnosis") == ["Edit 4"]


def test_cursor_does_not_pass_an_uncommitted_write(fellow, program):
    fellow.push(cases=[build_case(fellow)])
    lock_program(program.id).update_rows(Case, Case.program_id == program.id, {})
    writer_session = db.session()

    def pull_then_commit():
        try:
            wait_for_blocked_backend()
            return fellow.pull()["nextCursor"]
        finally:
            writer_session.commit()

    cursor, _ = run_concurrently(pull_then_commit, partial(fellow.push, activities=[build_activity()]))
    page = fellow.pull(cursor)
    assert (len(page["cases"]), len(page["activities"])) == (1, 1)


def test_pull_reads_all_collections_from_one_snapshot(fellow):
    case, activity = build_case(fellow), build_activity()
    fellow.push(cases=[case], activities=[activity])
    edits = [{"cases": [case | {"updatedAt": LATER}], "activities": [activity | {"updatedAt": LATER}]}]

    def push_after_first_read(_connection, _cursor, statement, *_):
        if edits and "FROM cases" in statement:
            run_concurrently(partial(fellow.push, **edits.pop()))

    event.listen(db.engine, "after_cursor_execute", push_after_first_read)
    try:
        page = fellow.pull()
    finally:
        event.remove(db.engine, "after_cursor_execute", push_after_first_read)
    assert edits == []
    assert list_values(page["cases"] + page["activities"], "updatedAt") == ["2026-07-14T18:00:00.000Z"] * 2


@pytest.fixture
def outside_fellow(other_program):
    return create_member(other_program, "fellow", "Noor Haddad")


def push_in_own_context(actor, batch):
    with actor.client.application.app_context():
        return actor.client.post("/sync/push", json=batch)


@pytest.fixture
def colliding_push(fellow, outside_fellow):
    """Push a case id while the insert of that id by `fellow` is uncommitted. Return the batch and the response."""
    case = build_case(fellow, diagnosis="Macular hole")
    batch = {"procedures": [build_procedure()], "cases": [build_case(outside_fellow, id=case["id"], updatedAt=LATER)]}
    with ThreadPoolExecutor(2) as executor, block_activity_writes():
        executor.submit(push_in_own_context, fellow, {"cases": [case], "activities": [build_activity()]})
        wait_for_blocked_backend()
        future = executor.submit(push_in_own_context, outside_fellow, batch)
        wait_for_blocked_backend(backend_count=2)
    return batch, future.result()


def test_concurrent_insert_of_an_id_by_another_program_fails_without_details(colliding_push):
    _, response = colliding_push
    expected_error = {"code": "internal_server_error", "message": "Something went wrong on our side."}
    assert (response.status_code, response.json) == (500, expected_error)


@pytest.mark.usefixtures("colliding_push")
def test_push_with_a_colliding_id_stores_nothing(outside_fellow):
    page = outside_fellow.pull()
    assert page["procedures"] + page["cases"] == []


def test_retry_of_a_push_with_a_colliding_id_refuses_only_that_item(outside_fellow, colliding_push):
    batch, _ = colliding_push
    assert outside_fellow.push(**batch) == [
        {"id": batch["procedures"][0]["id"], "status": 200},
        {"id": batch["cases"][0]["id"], "status": 403, "message": "This record belongs to someone else."},
    ]


def test_colliding_id_does_not_overwrite_the_first_record(fellow, outside_fellow, colliding_push):
    batch, _ = colliding_push
    outside_fellow.push(**batch)
    assert list_values(fellow.pull()["cases"], "diagnosis") == ["Macular hole"]
