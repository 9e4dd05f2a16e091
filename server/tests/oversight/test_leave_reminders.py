from tests.notifications.support import enable_notifications, get_preferences
from tests.oversight.support import record_leave


def test_reminders_pause_from_the_first_through_the_last_day_of_leave(director, fellow):
    enable_notifications(fellow, "reminder")
    record_leave(director, fellow, "2027-01-15", "2027-02-09")
    assert [reminder["date"] for reminder in get_preferences(fellow)["reminders"]] == ["2027-01-14", "2027-02-10"]
