"""Each test reads the summary of January 11 to 17, 2027."""

import re

import pytest

from tests.core.mail.support import list_mail
from tests.notifications.support import enable_notifications, run_summary_task
from tests.oversight.support import record_leave


def send_summary(recipient):
    enable_notifications(recipient, "weekly_summary")
    run_summary_task("2027-01-18T13:00Z")
    return list_mail(recipient)


@pytest.mark.parametrize(("leave_end", "expected_count"), [("2027-01-17", 0), ("2027-01-16", 1)])
def test_a_fellow_gets_a_summary_unless_leave_covers_every_day(director, fellow, leave_end, expected_count):
    record_leave(director, fellow, "2027-01-11", leave_end)
    assert len(send_summary(fellow)) == expected_count


def test_staff_read_that_a_fellow_is_on_leave_and_not_that_they_have_no_case(director, fellow):
    record_leave(director, fellow, "2027-01-12", "2027-02-28")
    [mail] = send_summary(director)
    assert re.findall("Fellows .*", mail.text_body) == ["Fellows with no case: 0", "Fellows on leave: 1"]
