"""The worker task that sends each program's weekly summaries."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from plana.core.database import db
from plana.core.dates import get_now, get_today
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.notifications.models import NotificationType, WeeklySummaryRun
from plana.notifications.schedule import get_weekday, is_fellow_on
from plana.notifications.service import notify_each_user
from plana.summaries.content import ProgramWeek, build_summary

DAY = timedelta(days=1)
WEEK = timedelta(days=7)
SEND_TIME = time(7)
# A worker that was stopped at SEND_TIME still sends within this period.
CATCH_UP_PERIOD = timedelta(days=2)


def get_due_date(program: Program) -> date | None:
    """Return the program's latest summary day, or None if its summaries are not due now."""
    today = get_today(program.time_zone)
    summary_date = today - timedelta(days=(get_weekday(today) - program.weekly_summary_day) % 7)
    due_at = datetime.combine(summary_date, SEND_TIME, ZoneInfo(program.time_zone))
    return summary_date if due_at <= get_now() < due_at + CATCH_UP_PERIOD else None


def claim_summary_date(program_id: UUID, summary_date: date) -> bool:
    """Return True for one transaction per week. A concurrent claim waits for the row lock, then fails the condition."""
    claim = (
        insert(WeeklySummaryRun)
        .values(program_id=program_id, summary_date=summary_date)
        .on_conflict_do_update(
            index_elements=["program_id"],
            set_={"summary_date": summary_date},
            where=WeeklySummaryRun.summary_date <= summary_date - WEEK,
        )
        .returning(WeeklySummaryRun.program_id)
    )
    return db.session.scalar(claim) is not None


def queue_summaries(week: ProgramWeek) -> None:
    members = db.session.scalars(select(Membership).where(week.match_members(MemberStatus.ACTIVE))).all()
    messages = [
        (member.user_id, build_summary(week, member))
        for member in members
        if member.user_id and (member.role != MemberRole.FELLOW or is_fellow_on(member, week.last_date))
    ]
    notify_each_user(messages, NotificationType.WEEKLY_SUMMARY)


def send_weekly_summaries() -> None:
    """Each program's claim and mail commit together, so an interrupted run is repeated and a finished one is not."""
    for program in db.session.scalars(select(Program).where(Program.weekly_summary_enabled)).all():
        summary_date = get_due_date(program)
        if summary_date and claim_summary_date(program.id, summary_date):
            queue_summaries(ProgramWeek(program, summary_date - WEEK, summary_date - DAY))
        db.session.commit()
