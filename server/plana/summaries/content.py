"""The text of weekly summaries. It holds counts only, and a coordinator's has none about feedback."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, exists, func, select

from plana.core.database import db
from plana.directory.leaves import Leave, match_overlapping_leaves
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.feedback.models import FeedbackRequest, FeedbackStatus
from plana.feedback.queries import match_confirmed_member
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case, CaseRole
from plana.notifications.service import NotificationContent

# A label, and the condition whose matching rows it counts.
Figures = dict[str, ColumnElement[bool]]

# This figure is omitted when it is 0.
ON_LEAVE_LABEL = "Fellows on leave"


@dataclass(frozen=True)
class ProgramWeek:
    """Builds conditions on the undeleted rows of `program`. Both dates are inclusive."""

    program: Program
    first_date: date
    last_date: date

    @property
    def day_count(self) -> int:
        """It differs from 7 once after the program changes its summary day."""
        return (self.last_date - self.first_date).days + 1

    def match_all_cases(self) -> ColumnElement[bool]:
        return (Case.program_id == self.program.id) & Case.deleted_at.is_(None)

    def match_cases(self) -> ColumnElement[bool]:
        return self.match_all_cases() & Case.surgery_date.between(self.first_date, self.last_date)

    def match_activities(self) -> ColumnElement[bool]:
        is_in_week = Activity.date.between(self.first_date, self.last_date)
        return (Activity.program_id == self.program.id) & Activity.deleted_at.is_(None) & is_in_week

    def match_requests(self, status: FeedbackStatus) -> ColumnElement[bool]:
        """An answer outlives its deleted case, but no screen lists it."""
        has_case = exists().where(Case.id == FeedbackRequest.case_id, Case.deleted_at.is_(None))
        return (FeedbackRequest.program_id == self.program.id) & (FeedbackRequest.status == status) & has_case

    def match_answers(self) -> ColumnElement[bool]:
        time_zone = ZoneInfo(self.program.time_zone)
        start = datetime.combine(self.first_date, time.min, time_zone)
        end = datetime.combine(self.last_date, time.max, time_zone)
        return self.match_requests(FeedbackStatus.ANSWERED) & FeedbackRequest.answered_at.between(start, end)

    def match_members(self, status: MemberStatus) -> ColumnElement[bool]:
        return (Membership.program_id == self.program.id) & Membership.is_current & (Membership.status == status)


def build_fellow_figures(week: ProgramWeek, member: Membership) -> Figures:
    is_own_case = Case.fellow_id == member.user_id
    return {
        "Cases": week.match_cases() & is_own_case,
        "Cases as primary": week.match_cases() & is_own_case & (Case.role == CaseRole.PRIMARY),
        "Activities": week.match_activities() & (Activity.fellow_id == member.user_id),
        "Feedback answers": week.match_answers() & (FeedbackRequest.fellow_id == member.user_id),
        "Cases in your fellowship so far": week.match_all_cases() & is_own_case,
    }


def build_attending_figures(week: ProgramWeek, member: Membership) -> Figures:
    is_own_request = match_confirmed_member(FeedbackRequest.attending_member_id, member.id)
    return {
        "Cases you supervised": week.match_cases() & match_confirmed_member(Case.attending_member_id, member.id),
        "Feedback requests you answered": week.match_answers() & is_own_request,
        "Feedback requests waiting for you": week.match_requests(FeedbackStatus.PENDING) & is_own_request,
    }


def build_coordinator_figures(week: ProgramWeek, _member: Membership) -> Figures:
    is_current_fellow = (
        week.match_members(MemberStatus.ACTIVE)
        & (Membership.role == MemberRole.FELLOW)
        & (Membership.fellowship_start <= week.last_date)
        & (Membership.fellowship_end >= week.last_date)
    )
    has_leave = Membership.id.in_(
        select(Leave.member_id).where(match_overlapping_leaves(week.first_date, week.last_date))
    )
    has_no_case = Membership.user_id.not_in(select(Case.fellow_id).where(week.match_cases()))
    return {
        "Cases in the program": week.match_cases(),
        "Cases with the fellow as primary": week.match_cases() & (Case.role == CaseRole.PRIMARY),
        "Fellows with no case": is_current_fellow & has_no_case & ~has_leave,
        ON_LEAVE_LABEL: is_current_fellow & has_leave,
        "Join requests waiting": week.match_members(MemberStatus.PENDING),
    }


def build_director_figures(week: ProgramWeek, member: Membership) -> Figures:
    unrouted = {"Feedback requests that need an attending": week.match_requests(FeedbackStatus.UNROUTED)}
    return build_coordinator_figures(week, member) | build_attending_figures(week, member) | unrouted


# For each role, the builder of its figures and the screen that its summary opens.
ROLE_SUMMARIES: dict[MemberRole, tuple[Callable[[ProgramWeek, Membership], Figures], str]] = {
    MemberRole.FELLOW: (build_fellow_figures, "stats"),
    MemberRole.ATTENDING: (build_attending_figures, "inbox"),
    MemberRole.COORDINATOR: (build_coordinator_figures, "today"),
    MemberRole.DIRECTOR: (build_director_figures, "today"),
}


def count_figures(figures: Figures) -> list[tuple[str, str]]:
    subqueries = [select(func.count()).where(condition).scalar_subquery() for condition in figures.values()]
    counts = db.session.execute(select(*subqueries)).one()
    return [
        (label, f"{count:,}") for label, count in zip(figures, counts, strict=True) if count or label != ON_LEAVE_LABEL
    ]


def format_day(day: date) -> str:
    return f"{day:%b} {day.day}"


def build_summary(week: ProgramWeek, member: Membership) -> NotificationContent:
    build_figures, screen_path = ROLE_SUMMARIES[member.role]
    figures = count_figures(build_figures(week, member))
    main_label, main_count = figures[0]
    period = "this past week" if week.day_count == 7 else "since the last summary"
    return NotificationContent(
        title=f"Your weekly summary: {format_day(week.first_date)} to {format_day(week.last_date)}",
        body=f"{main_label} {period}: {main_count}.",
        screen_path=screen_path,
        mail_figures=figures,
    )
