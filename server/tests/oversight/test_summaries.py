from uuid import uuid4

from plana.core.database import db
from plana.directory.faculty import NameVariation
from tests.factories import build_record, get_procedure_id
from tests.oversight.support import (
    DELETED_AT,
    get_view,
    log_activities,
    log_cases,
    log_cases_on,
    push_records,
)


def get_summary(director, fellow):
    return get_view(director, f"fellows/{fellow.user.id}")["log"]["summary"]


def test_deleted_records_leave_an_empty_summary(director, fellow):
    log_cases(fellow, {"deletedAt": DELETED_AT})
    log_activities(fellow, {"deletedAt": DELETED_AT})
    assert get_summary(director, fellow) == {
        "procedureCounts": [],
        "attendingCounts": [],
        "monthCounts": [],
        "activityCounts": [],
        "surgeryDates": [],
        "timelyDates": [],
        "lastLoggedDate": None,
    }


def test_a_combined_procedure_is_one_row_with_all_its_requirement_keys(director, fellow):
    combined = {"procedureId": get_procedure_id("PPV + SB")}
    log_cases(fellow, combined, combined, combined | {"role": "assisting"})
    [row] = get_summary(director, fellow)["procedureCounts"]
    assert (row["primary"], row["assisting"]) == (2, 1)
    assert sorted(row["requirementKeys"]) == ["rd_repair", "scleral_buckle", "vitrectomy"]


def test_a_case_still_counts_after_its_custom_procedure_is_deleted(director, fellow):
    procedure = build_record(name="Sponge buckle", category="SB", deletedAt=DELETED_AT)
    push_records(fellow, "procedures", [procedure])
    log_cases(fellow, {"procedureId": procedure["id"]})
    [row] = get_summary(director, fellow)["procedureCounts"]
    assert (row["name"], row["requirementKeys"], row["primary"]) == ("Sponge buckle", ["scleral_buckle"], 1)


def test_linked_spellings_are_one_attending_with_the_confirmed_name(program, director, fellow):
    db.session.add(NameVariation(program_id=program.id, variant="okafer", member_id=director.membership.id))
    log_cases(fellow, {"attendingName": "Dr Okafer"}, {"attendingName": "ada okafor", "role": "assisting"})
    assert get_summary(director, fellow)["attendingCounts"] == [
        {"key": str(director.membership.id), "name": "Ada Okafor", "primary": 1, "assisting": 1}
    ]


def test_unlinked_spellings_of_one_normalized_name_are_one_attending(director, fellow):
    log_cases(fellow, {"attendingName": "dr. okafer"}, {"attendingName": "Okafer"})
    assert get_summary(director, fellow)["attendingCounts"] == [
        {"key": "okafer", "name": "Okafer", "primary": 2, "assisting": 0}
    ]


def test_cases_are_counted_by_month_of_surgery(director, fellow):
    log_cases_on(fellow, "2026-07-31", "2026-08-01", "2026-08-31")
    month_counts = get_summary(director, fellow)["monthCounts"]
    assert {row["month"]: row["primary"] for row in month_counts} == {"2026-07": 1, "2026-08": 2}


def test_activities_are_counted_by_type(director, fellow):
    log_activities(fellow, {"type": "laser"}, {"type": "laser"}, {"type": "didactic"})
    activity_counts = get_summary(director, fellow)["activityCounts"]
    assert {row["type"]: row["count"] for row in activity_counts} == {"laser": 2, "didactic": 1}


def test_surgery_dates_are_distinct_and_latest_first(director, fellow):
    log_cases_on(fellow, "2026-07-02", "2026-07-09", "2026-07-02")
    assert get_summary(director, fellow)["surgeryDates"] == ["2026-07-09", "2026-07-02"]


def test_a_date_is_timely_if_a_case_was_logged_that_day_or_the_next(director, fellow):
    surgery_dates = ["2026-07-12", "2026-07-13", "2026-07-14", "2026-07-15"]
    log_cases(fellow, *({"surgeryDate": day, "loggedLocalDate": "2026-07-14"} for day in surgery_dates))
    assert get_summary(director, fellow)["timelyDates"] == ["2026-07-14", "2026-07-13"]


def test_an_imported_case_is_not_timely(director, fellow):
    log_cases(fellow, {"importBatchId": str(uuid4())})
    assert get_summary(director, fellow)["timelyDates"] == []


def test_the_last_logged_date_is_the_latest_surgery_date(director, fellow):
    imported = {"surgeryDate": "2026-12-01", "importBatchId": str(uuid4())}
    log_cases(fellow, {"surgeryDate": "2026-08-01", "loggedLocalDate": "2027-01-13"}, imported)
    assert get_summary(director, fellow)["lastLoggedDate"] == "2026-12-01"
