from uuid import uuid4

import pytest
from sqlalchemy import update

from plana.core.database import db
from plana.logbook.cases.models import Case
from tests.factories import create_member, get_procedure_id
from tests.oversight.support import DELETED_AT, get_view, log_cases, log_cases_on, push_records


def send_search(director, fellow, body, action="search"):
    return director.client.post(f"/oversight/fellows/{fellow.user.id}/cases/{action}", json=body)


def list_diagnoses(director, fellow, body, action="search"):
    return sorted(case["diagnosis"] for case in send_search(director, fellow, body, action).json["items"])


@pytest.fixture
def varied_log(fellow, attending):
    log_cases(
        fellow,
        {"diagnosis": "ERM", "attendingName": "Dr. Luis Muñoz", "patientCode": "A_12"},
        {"diagnosis": "Hole", "attendingName": "Claire O’Neil", "role": "assisting", "patientCode": "AB12"},
        {"diagnosis": "RRD, 20% SF6", "attendingName": "Søren", "procedureId": get_procedure_id("Scleral buckle")},
        {"diagnosis": "VH", "attendingName": "?"},
        {"diagnosis": "Deleted ERM", "deletedAt": DELETED_AT},
    )


@pytest.mark.parametrize(
    ("query", "expected_diagnoses"),
    [
        ("erm", ["ERM"]),
        ("BUCKLE", ["RRD, 20% SF6"]),
        ("munoz", ["ERM"]),
        ("hólé", ["Hole"]),
        ("o'neil", ["Hole"]),
        ("soren", ["RRD, 20% SF6"]),
        ("ab12", ["Hole"]),
        (" oneil  ppv ", ["Hole"]),
        ("oneil buckle", []),
        ("%", ["RRD, 20% SF6"]),
        ("a_12", ["ERM"]),
        ("\\", []),
        ("'", ["ERM", "Hole", "RRD, 20% SF6", "VH"]),
    ],
)
def test_search_matches_each_word_as_text_ignoring_case_and_accents(
    varied_log, director, fellow, query, expected_diagnoses
):
    assert list_diagnoses(director, fellow, {"query": query}) == expected_diagnoses


@pytest.mark.parametrize("action", ["search", "export"])
@pytest.mark.parametrize(
    ("case_filter", "expected_diagnoses"),
    [
        ({"role": "assisting"}, ["Hole"]),
        ({"category": "SB"}, ["RRD, 20% SF6"]),
        ({"attendingKey": "claire oneil"}, ["Hole"]),
        ({"attendingKey": ""}, ["VH"]),
        ({"query": "12", "role": "primary", "category": "PPV"}, ["ERM"]),
    ],
)
def test_a_filter_limits_the_cases(varied_log, director, fellow, case_filter, expected_diagnoses, action):
    assert list_diagnoses(director, fellow, case_filter, action) == expected_diagnoses


def build_synonyms(**values):
    return {"procedureIds": [], "stepKeys": [], "diagnoses": [], "eyes": []} | values


@pytest.fixture
def buckle_log(fellow):
    log_cases(
        fellow,
        {"diagnosis": "By procedure", "procedureId": get_procedure_id("PPV + SB")},
        {"diagnosis": "By step", "procedureId": get_procedure_id("PPV"), "stepKeys": ["scleral_buckle"], "eye": "left"},
        {"diagnosis": "ERM", "procedureId": get_procedure_id("PPV + ERM peel")},
    )


@pytest.mark.parametrize(
    ("values", "expected_diagnoses"),
    [
        ({"stepKeys": ["scleral_buckle"]}, ["By step"]),
        ({"diagnoses": ["ERM"]}, ["ERM"]),
        ({"eyes": ["left"]}, ["By step"]),
        ({}, []),
    ],
)
def test_a_word_matches_the_values_that_are_its_synonyms(buckle_log, director, fellow, values, expected_diagnoses):
    body = {"query": "word", "synonyms": {"word": build_synonyms(**values)}}
    assert list_diagnoses(director, fellow, body) == expected_diagnoses


def test_a_word_matches_a_procedure_that_is_its_synonym(buckle_log, director, fellow):
    body = {"query": "67108", "synonyms": {"67108": build_synonyms(procedureIds=[get_procedure_id("PPV + SB")])}}
    assert list_diagnoses(director, fellow, body) == ["By procedure"]


def test_a_short_word_does_not_match_inside_another(buckle_log, director, fellow):
    assert list_diagnoses(director, fellow, {"query": "el"}) == []


def test_an_operation_matches_by_procedure_or_step(buckle_log, director, fellow):
    operation = {"procedureIds": [get_procedure_id("PPV + SB")], "stepKeys": ["scleral_buckle"]}
    assert list_diagnoses(director, fellow, {"operations": [operation]}) == ["By procedure", "By step"]


def test_an_operation_without_values_matches_no_case(buckle_log, director, fellow):
    assert list_diagnoses(director, fellow, {"operations": [{"procedureIds": [], "stepKeys": []}]}) == []


def test_the_sb_category_includes_combined_operations(buckle_log, director, fellow):
    assert list_diagnoses(director, fellow, {"category": "SB"}) == ["By procedure", "By step"]


def test_a_case_is_found_by_the_name_of_its_linked_attending(director, fellow, attending):
    log_cases(fellow, {"diagnosis": "ERM", "attendingName": "Monyos"})
    db.session.execute(update(Case).values(attending_member_id=attending.membership.id))
    db.session.commit()
    assert list_diagnoses(director, fellow, {"query": "munoz"}) == ["ERM"]


@pytest.mark.parametrize("query", ["regrasp", "touch"])
def test_a_private_detail_is_not_searched(director, fellow, query):
    log_cases(fellow, {"privateNote": "Regrasp sooner", "complicationKeys": ["lens_touch"]})
    assert list_diagnoses(director, fellow, {"query": query}) == []


def test_the_location_filter_limits_the_cases(director, fellow):
    [case] = log_cases(fellow, {"diagnosis": "ERM"})
    location_ids = (case["locationId"], str(uuid4()))
    assert [list_diagnoses(director, fellow, {"locationId": key}) for key in location_ids] == [["ERM"], []]


def test_the_values_of_a_log_omit_deleted_cases(varied_log, director, fellow):
    values = get_view(director, f"fellows/{fellow.user.id}/cases/values")
    assert values["diagnoses"] == ["ERM", "Hole", "RRD, 20% SF6", "VH"]


def test_the_values_of_a_log_omit_other_fellows(program, director, fellow):
    log_cases(create_member(program, "fellow", "Hana Cho"), {})
    values = get_view(director, f"fellows/{fellow.user.id}/cases/values")
    assert values == {"procedures": [], "diagnoses": [], "locations": []}


def test_the_key_of_a_linked_attending_is_the_member_id(varied_log, director, fellow, attending):
    assert list_diagnoses(director, fellow, {"attendingKey": str(attending.membership.id)}) == ["ERM"]


def test_the_longest_normalized_name_is_a_valid_key(director, fellow):
    log_cases(fellow, {"diagnosis": "ERM", "attendingName": "\ufdfa" * 80})
    [attending] = get_view(director, "insights")["logs"][0]["period"]["attendingCounts"]
    assert list_diagnoses(director, fellow, {"attendingKey": attending["key"]}) == ["ERM"]


def test_both_ends_of_the_date_filter_are_inclusive(director, fellow):
    log_cases_on(fellow, "2026-07-31", "2026-08-01", "2026-08-31", "2026-09-01")
    page = send_search(director, fellow, {"from": "2026-08-01", "to": "2026-08-31"}).json
    assert [case["surgeryDate"] for case in page["items"]] == ["2026-08-31", "2026-08-01"]


def test_a_log_omits_the_cases_of_other_fellows(program, director, fellow):
    log_cases(create_member(program, "fellow", "Hana Cho"), {})
    assert list_diagnoses(director, fellow, {"query": ""}) == []


def test_pages_hold_each_case_once_when_dates_are_equal(director, fellow):
    cases = log_cases(fellow, *[{}] * 60)
    first_page = send_search(director, fellow, {"cursor": None}).json
    second_page = send_search(director, fellow, {"cursor": first_page["nextCursor"]}).json
    listed_cases = first_page["items"] + second_page["items"]
    assert sorted(case["id"] for case in listed_cases) == sorted(case["id"] for case in cases)
    assert second_page["nextCursor"] is None


def test_a_cursor_keeps_its_position_when_its_case_is_redated(director, fellow):
    cases = {case["id"]: case for case in log_cases(fellow, *[{}] * 60)}
    first_page = send_search(director, fellow, {"cursor": None}).json
    changes = {"surgeryDate": "2026-12-01", "updatedAt": "2026-12-01T00:00:00.000Z"}
    push_records(fellow, "cases", [cases[first_page["items"][-1]["id"]] | changes])
    assert len(send_search(director, fellow, {"cursor": first_page["nextCursor"]}).json["items"]) == 10


def test_the_total_count_covers_all_pages(director, fellow):
    log_cases(fellow, *[{}] * 60)
    page = send_search(director, fellow, {"query": "ppv"}).json
    assert (len(page["items"]), page["totalCount"]) == (50, 60)


def test_an_export_is_not_paginated(director, fellow):
    log_cases(fellow, *[{}] * 60)
    assert len(list_diagnoses(director, fellow, {"query": ""}, "export")) == 60


@pytest.mark.parametrize(
    "body",
    [
        {"cursor": "page 2"},
        {"cursor": 2},
        {"query": "a\x00"},
        {"query": "a" * 81},
        {"from": "2026-02-30"},
        {"role": ""},
    ],
)
def test_an_invalid_search_is_refused(director, fellow, body):
    assert send_search(director, fellow, body).status_code == 422
