"""The worker task that sends each program's weekly summaries."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from plana.core.database import db
from plana.core.dates import get_now, get_today
from plana.directory.leaves import exclude_leave_days
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.notifications.models import NotificationType, WeeklySummaryRun
from plana.notifications.schedule import get_weekday, is_fellow_on, list_days
from plana.notifications.service import notify_each_user
from plana.summaries.content import ProgramWeek, build_summary

DAY = timedelta(days=1)
WEEK = timedelta(days=7)
# After a longer interval, in which summaries were off, the next one covers one week.
MAX_PERIOD = timedelta(days=21)
SEND_TIME = time(7)
# A worker that was stopped at SEND_TIME still sends within this period.
CATCH_UP_PERIOD = timedelta(days=2)


def get_due_date(program: Program) -> date | None:
    """Return the program's latest summary day, or None if its summaries are not due now."""
    today = get_today(program.time_zone)
    summary_date = today - timedelta(days=(get_weekday(today) - program.weekly_summary_day) % 7)
    due_at = datetime.combine(summary_date, SEND_TIME, ZoneInfo(program.time_zone))
    return summary_date if due_at <= get_now() < due_at + CATCH_UP_PERIOD else None


def claim_period(program_id: UUID, summary_date: date) -> date | None:
    """Return the first date that the summary of `summary_date` covers, or None if another transaction has claimed it.

    The period continues from the previous summary, so a change of the program's day skips and repeats no date.
    """
    previous_date = db.session.scalar(select(WeeklySummaryRun.summary_date).filter_by(program_id=program_id))
    if previous_date and previous_date >= summary_date:
        return None
    # A concurrent claim waits for the row lock, then fails the condition.
    claim = (
        insert(WeeklySummaryRun)
        .values(program_id=program_id, summary_date=summary_date)
        .on_conflict_do_update(
            index_elements=["program_id"],
            set_={"summary_date": summary_date},
            where=WeeklySummaryRun.summary_date == previous_date,
        )
        .returning(WeeklySummaryRun.program_id)
    )
    if db.session.scalar(claim) is None:
        return None
    return previous_date if previous_date and summary_date - previous_date <= MAX_PERIOD else summary_date - WEEK


def is_recipient(member: Membership, week: ProgramWeek) -> bool:
    """A fellow who was on leave on every day of `week` gets no summary."""
    if member.role != MemberRole.FELLOW:
        return True
    days = list_days(week.first_date, week.day_count)
    return is_fellow_on(member, week.last_date) and bool(exclude_leave_days(member.id, days))


def queue_summaries(week: ProgramWeek) -> None:
    members = db.session.scalars(select(Membership).where(week.match_members(MemberStatus.ACTIVE))).all()
    messages = [
        (member.user_id, build_summary(week, member))
        for member in members
        if member.user_id and is_recipient(member, week)
    ]
    notify_each_user(messages, NotificationType.WEEKLY_SUMMARY)


def send_weekly_summaries() -> None:
    """Each program's claim and mail commit together, so an interrupted run is repeated and a finished one is not."""
    for program in db.session.scalars(select(Program).where(Program.weekly_summary_enabled)).all():
        summary_date = get_due_date(program)
        if summary_date and (first_date := claim_period(program.id, summary_date)):
            queue_summaries(ProgramWeek(program, first_date, summary_date - DAY))
        db.session.commit()
