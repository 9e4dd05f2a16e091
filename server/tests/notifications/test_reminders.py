from datetime import UTC, date, datetime, time

import pytest

from tests.factories import create_member
from tests.notifications.support import enable_notifications, get_preferences


@pytest.fixture(autouse=True)
def _start_on_the_thursday_before_daylight_saving(time_machine):
    time_machine.move_to(datetime(2027, 3, 11, 18, tzinfo=UTC))


def list_enabled_reminders(actor):
    enable_notifications(actor, "reminder")
    return get_preferences(actor)["reminders"]


def test_a_new_fellow_has_no_reminders(fellow):
    assert get_preferences(fellow)["reminders"] == []


def test_reminders_keep_the_local_time_across_a_daylight_saving_change(fellow):
    assert list_enabled_reminders(fellow)[:3] == [
        {"date": "2027-03-11", "dueAt": "2027-03-12T00:00:00.000Z"},
        {"date": "2027-03-12", "dueAt": "2027-03-13T00:00:00.000Z"},
        {"date": "2027-03-15", "dueAt": "2027-03-15T23:00:00.000Z"},
    ]


def test_reminders_follow_the_days_of_the_program(program, fellow):
    program.reminder_days = [0]
    dates = [reminder["date"] for reminder in list_enabled_reminders(fellow)]
    assert dates == ["2027-03-14", "2027-03-21", "2027-03-28", "2027-04-04"]


def test_reminders_follow_the_time_and_time_zone_of_the_program(program, fellow):
    program.time_zone, program.reminder_time = "Asia/Tokyo", time(17, 30)
    assert list_enabled_reminders(fellow)[0] == {"date": "2027-03-12", "dueAt": "2027-03-12T08:30:00.000Z"}


def test_reminders_end_with_the_fellowship(program):
    fellow = create_member(program, "fellow", "Elena Petrova", fellowship_end=date(2027, 3, 12))
    assert [reminder["date"] for reminder in list_enabled_reminders(fellow)] == ["2027-03-11", "2027-03-12"]


def test_a_removed_fellow_has_no_reminders(program):
    assert list_enabled_reminders(create_member(program, "fellow", "Hana Cho", status="removed")) == []


def test_a_fellow_who_became_faculty_has_no_reminders(fellow):
    fellow.membership.role = "attending"
    assert list_enabled_reminders(fellow) == []
