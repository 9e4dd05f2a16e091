"""The records behind the case log summary that staff produce."""

import re

import pytest

from tests.factories import build_activity, build_case
from tests.responses import list_values


@pytest.fixture(autouse=True)
def log(fellow):
    fellow.push(
        cases=[
            build_case(fellow, surgeryDate="2026-07-14", patientCode="ZQ-17"),
            build_case(fellow, surgeryDate="2026-08-03"),
            build_case(fellow, surgeryDate="2026-08-04", role="assisting"),
        ],
        activities=[build_activity(date="2026-07-14"), build_activity(date="2026-08-05")],
    )


@pytest.fixture
def post_filter(coordinator, fellow):
    return lambda body: coordinator.client.post(f"/oversight/fellows/{fellow.user.id}/document", json=body)


def test_document_has_the_cases_that_match_the_filter(post_filter):
    records = post_filter({"from": "2026-08-01", "role": "primary"}).json["records"]
    assert list_values(records["cases"], "surgeryDate") == ["2026-08-03"]


def test_document_has_the_activities_of_the_period(post_filter):
    assert list_values(post_filter({"from": "2026-08-01"}).json["records"]["activities"], "date") == ["2026-08-05"]


def test_summary_is_cumulative_to_the_end_of_the_period(post_filter):
    summary = post_filter({"from": "2026-08-01", "to": "2026-08-03"}).json["log"]["summary"]
    assert summary["surgeryDates"] == ["2026-08-03", "2026-07-14"]


def test_document_has_no_diagnosis_or_patient_code(post_filter):
    assert re.findall("hemorrhage|ZQ-17", post_filter({}).text) == []
