"""The data that staff views combine."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from plana.core.database import db, load_dicts
from plana.core.date_range import ALL_DATES, InclusiveDateRange
from plana.core.dates import get_today
from plana.directory.programs import Program, Requirement
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_ANSWERED, LATEST_REQUEST_FIRST, REQUESTS_QUERY, SURGERY_DATE
from plana.oversight.fellows import list_fellows, load_fellow
from plana.oversight.schemas import FellowLog, FellowPeriod, FellowProfile, ReportedLog, ReviewAnswer, RosterGroup
from plana.oversight.scope import LogScope
from plana.oversight.summaries import load_case_counts, load_log_summaries


class ProgramReader:
    """Reads one program, as of the current date in its time zone."""

    def __init__(self, program: Program) -> None:
        self.program = program
        self.today = get_today(program.time_zone)

    def build_scope(self, fellows: list[FellowProfile], date_range: InclusiveDateRange = ALL_DATES) -> LogScope:
        return LogScope(self.program.id, [fellow.id for fellow in fellows], date_range)

    def load_fellow(self, fellow_id: UUID) -> FellowProfile:
        return load_fellow(self.program, self.today, fellow_id)

    def list_group(self, group: RosterGroup) -> list[FellowProfile]:
        is_current = group == "current"
        return [fellow for fellow in list_fellows(self.program, self.today) if fellow.is_current == is_current]

    def list_requirements(self) -> Sequence[Requirement]:
        query = select(Requirement).where(Requirement.program_id == self.program.id).order_by(Requirement.sort_index)
        return db.session.scalars(query).all()

    def load_logs(self, fellows: list[FellowProfile]) -> list[FellowLog]:
        scope = self.build_scope(fellows)
        summaries = load_log_summaries(scope, load_case_counts(scope))
        return [FellowLog(fellow=fellow, summary=summaries[fellow.id]) for fellow in fellows]

    def load_periods(self, fellows: list[FellowProfile], date_range: InclusiveDateRange) -> list[FellowPeriod]:
        case_counts = load_case_counts(self.build_scope(fellows, date_range))
        return [FellowPeriod(fellow=fellow, period=case_counts[fellow.id]) for fellow in fellows]

    def load_cohort(self, date_range: InclusiveDateRange) -> list[FellowPeriod]:
        """Cover each fellow who trained during `date_range`, or who has a case in it since their dates were moved."""
        periods = self.load_periods(list_fellows(self.program, self.today), date_range)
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
            self.build_scope([fellow]).match_cases(),
            date_range.match_dates(SURGERY_DATE),
            FeedbackRequest.fellow_id == fellow.id,
            IS_ANSWERED,
        ).order_by(*LATEST_REQUEST_FIRST)
        return [ReviewAnswer.model_validate(row) for row in load_dicts(query)]
