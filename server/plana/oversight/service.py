"""The data that staff views combine."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, select

from plana.core.database import db, load_dicts
from plana.core.date_range import ALL_DATES, InclusiveDateRange
from plana.core.dates import get_today
from plana.directory.memberships import Membership
from plana.directory.programs import Program, Requirement
from plana.enrollment.members.fellows import build_log_condition
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_ANSWERED, LATEST_REQUEST_FIRST, REQUESTS_QUERY, SURGERY_DATE
from plana.logbook.cases.models import Case
from plana.oversight.fellows import list_fellows, load_fellow
from plana.oversight.histories import load_histories
from plana.oversight.schemas import (
    FellowHistory,
    FellowLog,
    FellowPeriod,
    FellowProfile,
    LogHistory,
    ReportedLog,
    ReviewAnswer,
    RosterGroup,
)
from plana.oversight.scope import LogScope
from plana.oversight.summaries import load_case_counts, load_log_summaries

# More curves than this cannot be told apart in one chart.
MAX_EARLIER_FELLOW_COUNT = 12


class ProgramReader:
    """Reads one program, as of the current date in its time zone."""

    def __init__(self, program: Program) -> None:
        self.program = program
        self.today = get_today(program.time_zone)

    def build_scope(self, fellows: list[FellowProfile], date_range: InclusiveDateRange = ALL_DATES) -> LogScope:
        return LogScope(self.program.id, [fellow.id for fellow in fellows], date_range)

    def load_fellow(self, fellow_id: UUID) -> FellowProfile:
        return load_fellow(self.program, self.today, fellow_id)

    def list_all_fellows(self) -> list[FellowProfile]:
        return list_fellows(self.program, self.today)

    def list_group(self, group: RosterGroup) -> list[FellowProfile]:
        is_current = group == "current"
        return [fellow for fellow in self.list_all_fellows() if fellow.is_current == is_current]

    def list_requirements(self) -> Sequence[Requirement]:
        query = select(Requirement).where(Requirement.program_id == self.program.id).order_by(Requirement.sort_index)
        return db.session.scalars(query).all()

    def load_logs(self, fellows: list[FellowProfile]) -> list[FellowLog]:
        scope = self.build_scope(fellows)
        summaries = load_log_summaries(scope, load_case_counts(scope))
        return [FellowLog(fellow=fellow, summary=summaries[fellow.id]) for fellow in fellows]

    def load_history(self, fellow: FellowProfile, date_range: InclusiveDateRange = ALL_DATES) -> LogHistory:
        return load_histories(self.build_scope([fellow], date_range))[fellow.id]

    def list_earlier_fellows(self, fellow: FellowProfile) -> list[FellowHistory]:
        """Return the most recent fellows who started before `fellow` and have a case in the program."""
        # With outdated statistics, PostgreSQL reads all of the program's cases for an EXISTS in this position.
        has_case = select(func.min(Case.surgery_date)).where(build_log_condition(Case)).scalar_subquery().is_not(None)
        candidates = list_fellows(
            self.program, self.today, Membership.fellowship_start < fellow.fellowship.start, has_case
        )
        fellows = sorted(candidates, key=lambda other: other.fellowship.start, reverse=True)[:MAX_EARLIER_FELLOW_COUNT]
        histories = load_histories(self.build_scope(fellows))
        return [FellowHistory(fellow=other, history=histories[other.id]) for other in fellows]

    def load_periods(self, fellows: list[FellowProfile], date_range: InclusiveDateRange) -> list[FellowPeriod]:
        case_counts = load_case_counts(self.build_scope(fellows, date_range))
        return [FellowPeriod(fellow=fellow, period=case_counts[fellow.id]) for fellow in fellows]

    def load_cohort(self, date_range: InclusiveDateRange) -> list[FellowPeriod]:
        """Cover each fellow who trained during `date_range`, or who has a case in it since their dates were moved."""
        periods = self.load_periods(self.list_all_fellows(), date_range)
        return [log for log in periods if log.period.procedure_counts or self.has_trained(log.fellow, date_range)]

    def has_trained(self, fellow: FellowProfile, date_range: InclusiveDateRange) -> bool:
        start, last_date = fellow.fellowship.start, fellow.fellowship.last_date
        return max(start, date_range.first_date) <= min(last_date, date_range.last_date, self.today)

    def add_progress(self, periods: list[FellowPeriod], date_range: InclusiveDateRange) -> list[ReportedLog]:
        scope = self.build_scope([log.fellow for log in periods], date_range.remove_start())
        # The counts of a range without a start are already cumulative.
        period_counts = {log.fellow.id: log.period for log in periods}
        summaries = load_log_summaries(scope, load_case_counts(scope) if date_range.from_date else period_counts)
        return [ReportedLog(fellow=log.fellow, period=log.period, summary=summaries[log.fellow.id]) for log in periods]

    def list_answers(self, fellow: FellowProfile, date_range: InclusiveDateRange) -> list[ReviewAnswer]:
        query = REQUESTS_QUERY.where(
            FeedbackRequest.program_id == self.program.id,
            date_range.match_dates(SURGERY_DATE),
            FeedbackRequest.fellow_id == fellow.id,
            IS_ANSWERED,
        ).order_by(*LATEST_REQUEST_FIRST)
        return [ReviewAnswer.model_validate(row) for row in load_dicts(query)]
