import pytest

from plana.core.database import db
from plana.directory.faculty import FacultyAdmission
from tests.factories import create_graduate, create_member
from tests.feedback.support import request_feedback
from tests.oversight.support import DELETED_AT, get_view, log_cases, log_cases_on

NO_TASKS = {
    "unroutedRequestCount": 0,
    "unroutedNames": [],
    "facultyAdmissionCount": 0,
    "joinRequestCount": 0,
    "inboxCount": 0,
    "signOffRequests": [],
}


@pytest.fixture
def open_tasks(program, director, attending, fellow):
    for attending_name in ["JL", "Dr Okafer", "Okafer", "Ada Okafor", "Luis Muñoz"]:
        request_feedback(fellow, attendingName=attending_name)
    create_member(program, "coordinator", "Priya Shah", status="pending")
    admitted = create_member(program, "attending", "Linh Do", faculty_name=None)
    db.session.add(FacultyAdmission(member_id=admitted.membership.id, full_name="Linh Do"))


@pytest.mark.parametrize("path", ["date", "today", "fellows", "insights", "cohort-report"])
def test_today_is_the_date_in_the_program_time_zone(director, path):
    assert get_view(director, path)["today"] == "2027-01-14"


def test_the_latest_cases_are_the_20_with_the_latest_surgery_dates(director, fellow):
    log_cases_on(fellow, *(f"2026-08-{day:02}" for day in range(1, 23)))
    dates = [case["surgeryDate"] for case in get_view(director, "today")["latestCases"]]
    assert (len(dates), dates[0], dates[-1]) == (20, "2026-08-22", "2026-08-03")


def test_a_deleted_case_is_not_among_the_latest(director, fellow):
    log_cases(fellow, {"deletedAt": DELETED_AT})
    assert get_view(director, "today")["latestCases"] == []


def test_the_attention_lists_omit_graduates(program, director):
    log_cases_on(create_graduate(program), "2026-06-30")
    assert get_view(director, "today")["logs"] == []


def test_the_latest_cases_include_those_of_graduates(program, director):
    log_cases_on(create_graduate(program), "2026-06-30")
    assert [case["fellowName"] for case in get_view(director, "today")["latestCases"]] == ["Elena Petrova"]


def test_a_director_gets_every_task_count(open_tasks, director):
    assert get_view(director, "today")["tasks"] == {
        "unroutedRequestCount": 3,
        "unroutedNames": ["Dr Okafer", "JL"],
        "facultyAdmissionCount": 1,
        "joinRequestCount": 1,
        "inboxCount": 1,
        "signOffRequests": [],
    }


def test_a_coordinator_gets_only_the_join_request_count(open_tasks, coordinator):
    assert get_view(coordinator, "today")["tasks"] == NO_TASKS | {"joinRequestCount": 1}


def test_the_tasks_of_another_program_are_not_counted(open_tasks, other_director):
    assert get_view(other_director, "today")["tasks"] == NO_TASKS
