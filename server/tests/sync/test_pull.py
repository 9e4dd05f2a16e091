from datetime import UTC, datetime

import pytest

from plana.logbook.cases.models import Case
from plana.logbook.clock import lock_program
from tests.factories import build_activity, build_case
from tests.responses import list_values
from tests.sync.support import LATER, pull_all_pages


def test_empty_log_has_one_empty_page(fellow):
    [page] = pull_all_pages(fellow)
    assert (page["cases"], page["nextCursor"]) == ([], "1970-01-01T00:00:00.000000Z")


def test_cursor_of_an_empty_log_returns_the_first_record(fellow):
    cursor = fellow.pull()["nextCursor"]
    fellow.push(cases=[build_case(fellow)])
    assert len(fellow.pull(cursor)["cases"]) == 1


def test_cursor_stays_when_nothing_has_changed(fellow):
    fellow.push(cases=[build_case(fellow)])
    cursor = fellow.pull()["nextCursor"]
    assert fellow.pull(cursor)["nextCursor"] == cursor


def test_page_holds_at_most_1000_records(fellow):
    for count in (500, 500, 1):
        fellow.push(activities=[build_activity() for _ in range(count)])
    assert [len(page["activities"]) for page in pull_all_pages(fellow)] == [1000, 1]


@pytest.mark.usefixtures("small_pages")
@pytest.mark.parametrize(("limit", "record_count"), [(2, 2), (4, 3)])
def test_limit_only_reduces_the_page_size(fellow, limit, record_count):
    fellow.push(activities=[build_activity() for _ in range(5)])
    page = fellow.client.get("/sync/pull", query_string={"limit": limit}).json
    assert len(page["activities"]) == record_count


@pytest.mark.usefixtures("small_pages")
def test_pages_follow_the_write_order_across_collections(fellow):
    fellow.push(activities=[build_activity(), build_activity()])
    fellow.push(cases=[build_case(fellow) for _ in range(3)], activities=[build_activity()])
    assert [(len(page["activities"]), len(page["cases"])) for page in pull_all_pages(fellow)] == [(2, 1), (1, 2)]


@pytest.mark.usefixtures("small_pages")
def test_record_edited_between_two_pages_is_pulled_again(fellow):
    cases = [build_case(fellow, diagnosis=diagnosis) for diagnosis in "ABCD"]
    fellow.push(cases=cases)
    cursor = fellow.pull()["nextCursor"]
    fellow.push(cases=[cases[0] | {"diagnosis": "Edited", "updatedAt": LATER}])
    assert list_values(fellow.pull(cursor)["cases"], "diagnosis") == ["D", "Edited"]


def test_record_from_a_slow_device_clock_is_pulled_after_the_cursor(fellow):
    fellow.push(cases=[build_case(fellow)])
    cursor = fellow.pull()["nextCursor"]
    fellow.push(cases=[build_case(fellow, updatedAt="2001-01-01T00:00:00.000Z")])
    assert list_values(fellow.pull(cursor)["cases"], "updatedAt") == ["2001-01-01T00:00:00.000Z"]


def test_cursor_advances_by_microseconds_after_the_server_clock_moves_back(fellow, program):
    program.last_synced_at = datetime(2099, 1, 1, tzinfo=UTC)
    fellow.push(cases=[build_case(fellow), build_case(fellow)], activities=[build_activity()])
    fellow.push(cases=[build_case(fellow)])
    assert fellow.pull()["nextCursor"] == "2099-01-01T00:00:00.000004Z"


@pytest.mark.usefixtures("small_pages")
def test_server_owned_change_is_paged_with_updated_at_unchanged(fellow, program, director):
    fellow.push(cases=[build_case(fellow) for _ in range(4)])
    cursor = pull_all_pages(fellow)[-1]["nextCursor"]
    change = {"attending_member_id": director.membership.id}
    lock_program(program.id).update_rows(Case, Case.program_id == program.id, change)
    timestamps = [list_values(page["cases"], "updatedAt") for page in pull_all_pages(fellow, cursor)]
    assert timestamps == [["2026-07-14T18:00:00.000Z"] * 3, ["2026-07-14T18:00:00.000Z"]]


@pytest.mark.parametrize("since", ["yesterday", "", "\x00", "2026-07-14T18:00:00", "2026-07-14T18:00:00+23:00"])
def test_malformed_cursor_is_refused(fellow, since):
    response = fellow.client.get("/sync/pull", query_string={"since": since})
    assert (response.status_code, response.json["field"]) == (422, "since")
