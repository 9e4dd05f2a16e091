"""The times of a fellow's logging reminders. The device schedules them, and omits the days that have a case."""

from datetime import datetime
from zoneinfo import ZoneInfo

from plana.core.dates import get_today
from plana.directory.leaves import exclude_leave_days
from plana.directory.memberships import Membership
from plana.notifications.schedule import get_weekday, is_fellow_on, list_days
from plana.notifications.schemas import Reminder

# iOS keeps at most 64 scheduled notifications per app.
SCHEDULED_DAY_COUNT = 28


def list_reminders(membership: Membership) -> list[Reminder]:
    program = membership.program
    today = get_today(program.time_zone)
    days = exclude_leave_days(membership.id, list_days(today, SCHEDULED_DAY_COUNT))
    return [
        Reminder(date=day, due_at=datetime.combine(day, program.reminder_time, ZoneInfo(program.time_zone)))
        for day in days
        if get_weekday(day) in program.reminder_days and is_fellow_on(membership, day)
    ]
