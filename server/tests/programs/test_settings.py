from zoneinfo import ZoneInfo

import pytest
import time_machine

from plana.programs.time_zones import get_utc_offset_minutes, load_time_zone_names
from tests.factories import create_test_program, create_user
from tests.members.support import get_account, list_field, send_invitation


def update_settings(staff, **fields):
    return staff.client.patch("/program/settings", json=fields)


@pytest.mark.parametrize(
    "change",
    [
        {"name": "Lakeside Vitreoretinal Fellowship"},
        {"name": "LAKESIDE Retina Fellowship"},
        {"timeZone": "America/Los_Angeles"},
        {"reminderTime": "19:30", "reminderDays": [0, 6]},
        {"reminderDays": []},
        {"weeklySummaryEnabled": False, "weeklySummaryDay": 0},
        {"notificationDefaults": ["program_update", "reminder"]},
    ],
)
def test_change_reaches_members_and_keeps_the_other_settings(coordinator, fellow, change):
    original = get_account(fellow)["program"]
    update_settings(coordinator, **change)
    assert get_account(fellow)["program"] == original | change


def test_name_is_stored_on_one_line_without_control_characters(director):
    assert update_settings(director, name="Lakeside\n\u202eRetina\x07").json["name"] == "Lakeside Retina"


def test_reminder_days_are_sorted_and_unique(director):
    assert update_settings(director, reminderDays=[5, 1, 5]).json["reminderDays"] == [1, 5]


def test_settings_cannot_toggle_feedback_or_confirm_requirements(coordinator):
    program = update_settings(coordinator, feedbackEnabled=False, requirementsConfirmed=True).json
    assert (program["feedbackEnabled"], program["requirementsConfirmed"]) == (True, False)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "  "),
        ("timeZone", "Central"),
        ("reminderTime", "24:00"),
        ("reminderTime", "18:00+02:00"),
        ("weeklySummaryDay", 7),
        ("weeklySummaryDay", True),
        ("weeklySummaryEnabled", "no"),
    ],
)
def test_invalid_setting_names_its_field(director, field, value):
    assert update_settings(director, **{field: value}).json["field"] == field


def test_unknown_notification_type_is_refused(director):
    assert update_settings(director, notificationDefaults=["marketing"]).status_code == 422


def test_every_listed_time_zone_is_accepted(director):
    assert {"America/Chicago"} < set(list_field(director, "/time-zones", "name")) <= load_time_zone_names()


@pytest.mark.parametrize(("date", "expected_offset"), [("2027-01-15", -360), ("2027-07-15", -300)])
def test_utc_offset_follows_daylight_saving(date, expected_offset):
    with time_machine.travel(date):
        assert get_utc_offset_minutes(ZoneInfo("America/Chicago")) == expected_offset


@pytest.mark.usefixtures("program")
@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("RETINA lake", ["Lakeside Retina Fellowship"]),
        ("montreal", ["Montréal Retina"]),
        ("", ["Lakeside Retina Fellowship", "Montréal Retina"]),
        ("_", []),
    ],
)
def test_search_matches_every_word_ignoring_case_and_accents(search, expected_names):
    create_test_program("Montréal Retina")
    assert list_field(create_user(), f"/programs?search={search}", "name") == expected_names


def list_completed_steps(director):
    return [step for step, is_done in director.client.get("/program/setup").json.items() if is_done]


def test_new_program_has_no_completed_setup_step(director):
    assert list_completed_steps(director) == []


def test_new_location_completes_its_setup_step(director):
    director.client.post("/program/locations", json={"name": "Main OR"})
    assert list_completed_steps(director) == ["hasLocations"]


def test_open_invitation_completes_the_setup_step_of_its_role(director):
    send_invitation(director, "fellow")
    assert list_completed_steps(director) == ["hasFellows"]


@pytest.mark.usefixtures("attending")
def test_member_completes_the_setup_step_of_their_role(director):
    assert list_completed_steps(director) == ["hasAttendings"]
