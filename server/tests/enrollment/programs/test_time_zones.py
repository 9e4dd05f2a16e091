from zoneinfo import ZoneInfo

import pytest
import time_machine

from plana.enrollment.programs.time_zones import get_utc_offset_minutes, load_time_zone_names
from tests.responses import list_field


def test_every_listed_time_zone_is_accepted(director):
    assert {"America/Chicago"} < set(list_field(director, "/time-zones", "name")) <= load_time_zone_names()


@pytest.mark.parametrize(("date", "expected_offset"), [("2027-01-15", -360), ("2027-07-15", -300)])
def test_utc_offset_follows_daylight_saving(date, expected_offset):
    with time_machine.travel(date):
        assert get_utc_offset_minutes(ZoneInfo("America/Chicago")) == expected_offset
