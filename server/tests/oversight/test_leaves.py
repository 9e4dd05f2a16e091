from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.factories import create_member
from tests.oversight.support import get_view, record_leave


def list_own_leaves(fellow):
    return fellow.client.get("/me").json["fellowship"]["leaves"]


def list_own_dates(fellow):
    return [(leave["start"], leave["end"]) for leave in list_own_leaves(fellow)]


@pytest.fixture
def october_path(coordinator, fellow):
    """The URL of a leave that covers October 2026."""
    record_leave(coordinator, fellow, "2026-10-01", "2026-10-31")
    return f"/oversight/fellows/{fellow.user.id}/leaves/{list_own_leaves(fellow)[0]['id']}"


def test_the_fellow_receives_their_leaves_earliest_first(october_path, director, fellow):
    record_leave(director, fellow, "2026-09-30", "2026-09-30")
    assert list_own_dates(fellow) == [("2026-09-30", "2026-09-30"), ("2026-10-01", "2026-10-31")]


def test_the_roster_has_each_fellows_own_leaves(october_path, program, director, fellow):
    create_member(program, "fellow", "Noor Haddad")
    leaves = [log["fellow"]["fellowship"]["leaves"] for log in get_view(director, "fellows")["logs"]]
    assert leaves == [list_own_leaves(fellow), []]


def test_a_leave_can_be_extended(october_path, director, fellow):
    director.client.put(october_path, json={"start": "2026-10-01", "end": "2026-11-15"})
    assert list_own_dates(fellow) == [("2026-10-01", "2026-11-15")]


def test_a_leave_can_be_removed(october_path, director, fellow):
    director.client.delete(october_path)
    assert list_own_leaves(fellow) == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_a_leave_cannot_be_changed_through_another_fellow(october_path, other_director, fellow, method):
    other_fellow = create_member(other_director.membership.program, "fellow", "Owen Park")
    path = october_path.replace(str(fellow.user.id), str(other_fellow.user.id))
    other_director.client.open(path, method=method, json={"start": "2026-08-01", "end": "2026-08-02"})
    assert list_own_dates(fellow) == [("2026-10-01", "2026-10-31")]


@pytest.mark.parametrize(
    ("start", "end", "expected_field"),
    [
        ("2026-08-02", "2026-08-01", "end"),
        ("2026-06-30", "2026-07-05", "start"),
        ("2027-08-01", "2031-01-01", "end"),
        ("2026-10-31", "2026-11-05", "start"),
        ("2026-09-01", "2026-12-01", "start"),
        ("2026-11-01", "2026-11-31", "end"),
    ],
)
def test_invalid_dates_name_their_field(october_path, director, fellow, start, end, expected_field):
    assert record_leave(director, fellow, start, end).json["field"] == expected_field


def test_two_concurrent_requests_record_one_leave(director, coordinator, fellow):
    run_concurrently(
        *(partial(record_leave, staff, fellow, "2026-10-01", "2026-10-31") for staff in (director, coordinator))
    )
    assert len(list_own_leaves(fellow)) == 1
