import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from plana.attestations.schemas import SignOffRequestView
from plana.core.pagination import CURSOR_JSON_SCHEMA, CURSOR_PARSER, CountedPage, Page
from plana.core.schemas import CalendarDate, Schema
from plana.directory.fellowships import Fellowship
from plana.feedback.models import ZwischLevel
from plana.logbook.activities.models import ActivityType
from plana.logbook.cases.models import CaseRole, StepKey
from plana.logbook.cases.schemas import CaseView, OperationView
from plana.logbook.catalog.schemas import CatalogRequirement
from plana.logbook.log_records import LogRecords
from plana.logbook.procedures.schemas import ProcedureView

RosterGroup = Literal["current", "alumni"]


class FellowPath(Schema):
    fellow_id: UUID


class RosterQuery(Schema):
    group: RosterGroup = "current"


class ActivityGroupQuery(Schema):
    cursor: Annotated[tuple[CalendarDate, ActivityType], CURSOR_PARSER, CURSOR_JSON_SCHEMA] | None = None


class RoleCounts(Schema):
    primary: int
    assisting: int


class StepCounts(RoleCounts):
    step_keys: list[StepKey]


class ProcedureCounts(RoleCounts, ProcedureView):
    procedure_id: UUID
    requirement_keys: list[str]
    step_counts: list[StepCounts] = Field(description="The same cases, by their combination of steps.")


class MonthCounts(RoleCounts):
    month: str = Field(description="YYYY-MM.")


class AttendingCounts(RoleCounts):
    key: str = Field(description="The linked member's id, or else the normalized typed name.")
    name: str


class ActivityCount(Schema):
    type: ActivityType
    count: int


class CaseCounts(Schema):
    procedure_counts: list[ProcedureCounts]
    attending_counts: list[AttendingCounts]


class LogSummary(CaseCounts):
    """The grouped counts that js/domain/progress/logSummary.js computes from a fellow's own records."""

    month_counts: list[MonthCounts]
    activity_counts: list[ActivityCount]
    surgery_dates: list[datetime.date] = Field(description="Distinct, latest first.")
    timely_dates: list[datetime.date] = Field(description="Those with a non-imported case logged that day or the next.")
    last_logged_date: datetime.date | None = Field(
        None, description="The first of `surgeryDates`, for app release 1.1.0."
    )


class OperationDates(Schema):
    procedure_id: UUID
    requirement_keys: list[str] = Field(description="Those of the procedure.")
    step_keys: list[StepKey]
    role: CaseRole
    dates: list[datetime.date]


class ActivityDates(Schema):
    type: ActivityType
    dates: list[datetime.date]


class LogHistory(Schema):
    """One date per record, in any order. js/domain/progress/logHistory.js builds the same from a fellow's records."""

    operations: list[OperationDates]
    activities: list[ActivityDates]


class FellowProfile(Schema):
    id: UUID = Field(description="The user id, which is the `fellowId` of a case.")
    name: str
    is_current: bool = Field(description="False after graduation, removal or a change of role.")
    joined_date: datetime.date = Field(description="In the program's time zone.")
    fellowship: Fellowship


class FellowLog(Schema):
    fellow: FellowProfile
    summary: LogSummary


class FellowPeriod(Schema):
    fellow: FellowProfile
    period: CaseCounts = Field(description="The cases within the date range.")


class ReportedLog(FellowPeriod):
    summary: LogSummary = Field(description="Cumulative to the end of the date range.")


class ProgramCaseList(Schema):
    items: list[CaseView]


class ProgramCasePage(CountedPage):
    items: list[CaseView]


class ActivityGroup(ActivityCount):
    id: str
    date: datetime.date


class ActivityGroupPage(Page):
    items: list[ActivityGroup]


class StaffTasks(Schema):
    """Work that waits for the caller. A count is 0 if the caller lacks the permission for that work."""

    unrouted_request_count: int
    unrouted_names: list[str] = Field(description="The typed attending names of those requests, most frequent first.")
    faculty_admission_count: int
    join_request_count: int
    inbox_count: int
    sign_off_requests: list[SignOffRequestView]


class ReviewAnswer(OperationView):
    attending_name: str | None = Field(description="Null if the author's account was deleted.")
    zwisch_level: ZwischLevel
    comment: str | None


class ProgramDate(Schema):
    today: datetime.date = Field(description="The date in the program's time zone.")


class ProgressContext(ProgramDate):
    """What the app needs, besides a LogSummary, to compute progress and pace."""

    requirements: list[CatalogRequirement]


class Roster(ProgressContext):
    logs: list[FellowLog]


class TodayOverview(Roster):
    latest_cases: list[CaseView]
    tasks: StaffTasks


class FellowOverview(ProgressContext):
    log: FellowLog
    history: LogHistory


class FellowHistory(Schema):
    fellow: FellowProfile
    history: LogHistory


class EarlierFellowList(Schema):
    items: list[FellowHistory] = Field(description="Latest fellowship start first.")


class ProgramInsights(ProgramDate):
    logs: list[FellowPeriod]


class CohortReport(ProgressContext):
    program_name: str
    logs: list[ReportedLog]


class LogDocument(ProgressContext):
    log: ReportedLog
    records: LogRecords = Field(description="The matching cases, and the activities within the date range.")


class ReviewReport(ProgressContext):
    log: ReportedLog
    history: LogHistory = Field(description="Up to the end of the date range.")
    answers: list[ReviewAnswer] | None = Field(
        description="Up to the end of the date range, latest first. Null for a caller who cannot review feedback."
    )
