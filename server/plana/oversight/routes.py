from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.core.database import start_snapshot
from plana.core.date_range import ALL_DATES, InclusiveDateRange
from plana.logbook.log_records import load_log_records
from plana.oversight import records
from plana.oversight.case_search import load_log_values, match_filter
from plana.oversight.case_search_schemas import FellowCaseFilter, FellowCaseSearch, LogValues
from plana.oversight.schemas import (
    ActivityGroupPage,
    ActivityGroupQuery,
    CohortReport,
    EarlierFellowList,
    FellowOverview,
    FellowPath,
    LogDocument,
    ProgramCaseList,
    ProgramCasePage,
    ProgramDate,
    ProgramInsights,
    ReviewReport,
    Roster,
    RosterQuery,
    TodayOverview,
)
from plana.oversight.scope import LogScope
from plana.oversight.service import ProgramReader
from plana.oversight.tasks import load_tasks

blueprint = create_blueprint("oversight")

require_staff = require_permission(Permission.VIEW_PROGRAM)


def open_reader() -> ProgramReader:
    """Read the caller's program from one snapshot, so that a concurrent sync cannot make two counts disagree."""
    start_snapshot()
    return ProgramReader(get_caller().program)


def open_fellow_scope(path: FellowPath, date_range: InclusiveDateRange) -> LogScope:
    reader = open_reader()
    return reader.build_scope([reader.load_fellow(path.fellow_id)], date_range)


@blueprint.get("/oversight/date", responses={200: ProgramDate})
@require_staff
def get_program_date() -> ProgramDate:
    """Return the program's current date, from which the app derives date range presets."""
    return ProgramDate(today=open_reader().today)


@blueprint.get("/oversight/today", responses={200: TodayOverview})
@require_staff
def get_today_overview() -> TodayOverview:
    """Return the current fellows' grouped counts, everyone's 20 latest cases, and the caller's open tasks."""
    reader = open_reader()
    fellows = reader.list_all_fellows()
    return TodayOverview(
        today=reader.today,
        requirements=reader.list_requirements(),
        logs=reader.load_logs([fellow for fellow in fellows if fellow.is_current]),
        latest_cases=records.list_latest_cases(reader.build_scope(fellows)),
        tasks=load_tasks(get_caller()),
    )


@blueprint.get("/oversight/fellows", responses={200: Roster})
@require_staff
def get_roster(query: RosterQuery) -> Roster:
    """Return the grouped counts of the current fellows or of the alumni."""
    reader = open_reader()
    logs = reader.load_logs(reader.list_group(query.group))
    return Roster(today=reader.today, requirements=reader.list_requirements(), logs=logs)


@blueprint.get("/oversight/fellows/<fellowId>", responses={200: FellowOverview})
@require_staff
def get_fellow_overview(path: FellowPath) -> FellowOverview:
    """Return one fellow's grouped counts, and the dates behind them."""
    reader = open_reader()
    [log] = reader.load_logs([reader.load_fellow(path.fellow_id)])
    history = reader.load_history(log.fellow)
    return FellowOverview(today=reader.today, requirements=reader.list_requirements(), log=log, history=history)


@blueprint.get("/oversight/fellows/<fellowId>/earlier-fellows", responses={200: EarlierFellowList})
@require_staff
def list_earlier_fellows(path: FellowPath) -> EarlierFellowList:
    """Return the record dates of the 12 most recent fellows who started before this one, to compare their curves."""
    reader = open_reader()
    return EarlierFellowList(items=reader.list_earlier_fellows(reader.load_fellow(path.fellow_id)))


@blueprint.post("/oversight/fellows/<fellowId>/cases/search", responses={200: ProgramCasePage})
@require_permission(Permission.VIEW_PROGRAM, is_read_only=True)
def search_fellow_cases(path: FellowPath, body: FellowCaseSearch) -> ProgramCasePage:
    """Return one page of a fellow's matching cases, latest first. It is a POST so that no URL holds search text."""
    return records.search_cases(open_fellow_scope(path, body), body)


@blueprint.post("/oversight/fellows/<fellowId>/cases/export", responses={200: ProgramCaseList})
@require_permission(Permission.VIEW_PROGRAM, is_read_only=True)
def export_fellow_cases(path: FellowPath, body: FellowCaseFilter) -> ProgramCaseList:
    """Return all of a fellow's matching cases, latest first, for a CSV file."""
    return records.list_all_cases(open_fellow_scope(path, body), body)


@blueprint.post("/oversight/fellows/<fellowId>/document", responses={200: LogDocument})
@require_permission(Permission.VIEW_PROGRAM, is_read_only=True)
def get_fellow_log_document(path: FellowPath, body: FellowCaseFilter) -> LogDocument:
    """Return the data of one fellow's case log summary, which the fellow's own app builds from its records."""
    reader = open_reader()
    fellow = reader.load_fellow(path.fellow_id)
    scope = reader.build_scope([fellow], body)
    [log] = reader.add_progress(reader.load_periods([fellow], body), body)
    log_records = load_log_records(match_filter(scope, body), scope.match_activities())
    return LogDocument(today=reader.today, requirements=reader.list_requirements(), log=log, records=log_records)


@blueprint.get("/oversight/fellows/<fellowId>/cases/values", responses={200: LogValues})
@require_staff
def get_fellow_log_values(path: FellowPath) -> LogValues:
    """Return the distinct procedures, diagnoses and locations of a fellow's cases, from which a search is built."""
    return load_log_values(open_fellow_scope(path, ALL_DATES))


@blueprint.get("/oversight/fellows/<fellowId>/activities", responses={200: ActivityGroupPage})
@require_staff
def list_fellow_activities(path: FellowPath, query: ActivityGroupQuery) -> ActivityGroupPage:
    """Return one page of a fellow's activity counts per date and type, latest first."""
    return records.list_activity_groups(open_fellow_scope(path, ALL_DATES), query)


@blueprint.get("/oversight/fellows/<fellowId>/review-report", responses={200: ReviewReport})
@require_staff
def get_review_report(path: FellowPath, query: InclusiveDateRange) -> ReviewReport:
    """Return the data of one fellow's review report."""
    reader = open_reader()
    fellow = reader.load_fellow(path.fellow_id)
    [log] = reader.add_progress(reader.load_periods([fellow], query), query)
    can_read_feedback = Permission.REVIEW_FEEDBACK in get_caller().permissions
    answers = reader.list_answers(fellow, query.remove_start()) if can_read_feedback else None
    return ReviewReport(
        today=reader.today,
        requirements=reader.list_requirements(),
        log=log,
        history=reader.load_history(fellow, query.remove_start()),
        answers=answers,
    )


@blueprint.get("/oversight/insights", responses={200: ProgramInsights})
@require_staff
def get_insights(query: InclusiveDateRange) -> ProgramInsights:
    """Return each fellow's case counts by procedure and by attending, within a date range."""
    reader = open_reader()
    return ProgramInsights(today=reader.today, logs=reader.load_cohort(query))


@blueprint.get("/oversight/cohort-report", responses={200: CohortReport})
@require_staff
def get_cohort_report(query: InclusiveDateRange) -> CohortReport:
    """Return the data of the cohort report."""
    reader = open_reader()
    return CohortReport(
        today=reader.today,
        program_name=reader.program.name,
        requirements=reader.list_requirements(),
        logs=reader.add_progress(reader.load_cohort(query), query),
    )
