from datetime import date

import pytest
import time_machine

from tests.factories import build_activity, build_case, create_member
from tests.responses import list_values
from tests.sync.support import LATER, TOMBSTONE

ACCEPTED = [None, None]


def push_dated_records(fellow, record_date):
    """Push a case and an activity, and return their error messages."""
    case, activity = build_case(fellow, surgeryDate=record_date), build_activity(date=record_date)
    return list_values(fellow.push(cases=[case], activities=[activity]), "message")


@pytest.mark.parametrize(
    ("now", "expected_messages"),
    [("2026-09-14T09:59:59Z", ["The date can’t be in the future."] * 2), ("2026-09-14T10:00:00Z", ACCEPTED)],
)
def test_date_is_accepted_once_it_has_started_in_utc_plus_14(program, now, expected_messages):
    with time_machine.travel(now, tick=False):
        fellow = create_member(program, "fellow", "Maya Raman")
        assert push_dated_records(fellow, "2026-09-15") == expected_messages


@pytest.mark.parametrize(
    ("record_date", "expected_messages"),
    [
        ("2024-06-30", ["The date is before your fellowship started."] * 2),
        ("2024-07-01", ACCEPTED),
        ("2026-06-30", ACCEPTED),
        ("2026-07-01", ["The date is after your fellowship ended."] * 2),
    ],
)
def test_date_must_be_within_the_fellowship(fellow, record_date, expected_messages):
    fellow.membership.fellowship_start, fellow.membership.fellowship_end = date(2024, 7, 1), date(2026, 6, 30)
    assert push_dated_records(fellow, record_date) == expected_messages


@pytest.mark.parametrize(("column", "value"), [("status", "removed"), ("role", "attending")])
def test_former_fellow_can_sync_records_up_to_their_exit_date(fellow, column, value):
    setattr(fellow.membership, column, value)
    fellow.membership.fellowship_exit_date = date(2026, 8, 31)
    assert push_dated_records(fellow, "2026-08-31") == ACCEPTED
    assert push_dated_records(fellow, "2026-09-01") == ["The date is after your fellowship ended."] * 2


@pytest.mark.parametrize(
    ("change", "expected_field"),
    [({"diagnosis": "Macular hole"}, None), (TOMBSTONE, None), ({"surgeryDate": "2026-07-15"}, "surgeryDate")],
    ids=["edit", "deletion", "date change"],
)
def test_moved_fellowship_start_refuses_only_a_changed_date(fellow, change, expected_field):
    case = build_case(fellow)
    fellow.push(cases=[case])
    fellow.membership.fellowship_start = date(2026, 8, 1)
    assert list_values(fellow.push(cases=[case | change | {"updatedAt": LATER}]), "field") == [expected_field]


@pytest.mark.parametrize(
    "surgery_date", ["2026-02-30", "07/14/2026", "2026-07-14T23:30:00-07:00", "0001-01-01", 1783987200, "1783987200"]
)
def test_surgery_date_must_be_a_calendar_date(fellow, surgery_date):
    assert list_values(fellow.push(cases=[build_case(fellow, surgeryDate=surgery_date)]), "field") == ["surgeryDate"]


@pytest.mark.parametrize(
    "logged_at", ["2026-07-15T06:30:00.000Z", "2026-07-13T12:15:00.000Z"], ids=["Los Angeles 23:30", "Auckland 00:15"]
)
def test_calendar_dates_do_not_follow_the_utc_date(fellow, logged_at):
    fellow.push(cases=[build_case(fellow, loggedAt=logged_at)])
    [record] = fellow.pull()["cases"]
    assert (record["surgeryDate"], record["loggedLocalDate"]) == ("2026-07-14", "2026-07-14")


def test_logged_local_date_defaults_to_the_date_part_of_logged_at(fellow):
    fellow.push(cases=[build_case(fellow, loggedAt="2026-07-14T23:30:00-07:00", loggedLocalDate=None)])
    assert list_values(fellow.pull()["cases"], "loggedLocalDate") == ["2026-07-14"]


@pytest.mark.parametrize(
    ("pushed", "expected"),
    [
        ("2026-07-14T23:30:00-07:00", "2026-07-15T06:30:00.000Z"),
        ("2026-07-15T08:00:00+14:00", "2026-07-14T18:00:00.000Z"),
        ("2026-07-14T23:45:00+0545", "2026-07-14T18:00:00.000Z"),
        ("2026-07-14T18:00:00.999999Z", "2026-07-14T18:00:00.999Z"),
    ],
)
def test_timestamp_is_pulled_in_utc_with_milliseconds(fellow, pushed, expected):
    fellow.push(cases=[build_case(fellow, updatedAt=pushed)])
    assert list_values(fellow.pull()["cases"], "updatedAt") == [expected]


@pytest.mark.parametrize(
    "timestamp",
    ["2026-07-14T18:00:00", "2026-07-14T18:00:00+14:01", "1970-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"],
)
def test_timestamp_without_a_zone_or_out_of_range_is_refused(fellow, timestamp):
    assert list_values(fellow.push(cases=[build_case(fellow, updatedAt=timestamp)]), "field") == ["updatedAt"]
