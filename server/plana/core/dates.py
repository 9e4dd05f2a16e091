"""The current time and calendar date."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

# UTC+14, where each calendar date starts first.
EARLIEST_TIME_ZONE = "Pacific/Kiritimati"


def get_now() -> datetime:
    return datetime.now(UTC)


def get_today(time_zone: str) -> date:
    return datetime.now(ZoneInfo(time_zone)).date()


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()
