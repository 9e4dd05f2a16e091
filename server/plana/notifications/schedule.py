"""The calendar rules that reminders and weekly summaries share."""

from datetime import date, timedelta

from plana.directory.memberships import MemberRole, Membership


def get_weekday(day: date) -> int:
    """Number `day` as programs do: from 0 (Sunday) to 6 (Saturday)."""
    return day.isoweekday() % 7


def list_days(first_date: date, day_count: int) -> list[date]:
    return [first_date + timedelta(days=offset) for offset in range(day_count)]


def is_fellow_on(membership: Membership, day: date) -> bool:
    start, end = membership.fellowship_start, membership.fellowship_end
    return membership.role == MemberRole.FELLOW and start is not None and end is not None and start <= day <= end
