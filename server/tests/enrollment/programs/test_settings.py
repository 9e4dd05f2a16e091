import pytest

from tests.enrollment.members.support import get_account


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
