"""Every list that an attending or a director pages through. The director is the attending of the cases."""

import pytest

from tests.factories import build_case
from tests.feedback.support import answer_request, build_request, edit_record
from tests.responses import list_items

PATHS = [
    "/feedback/inbox",
    "/feedback/answers",
    "/feedback/unrouted",
    "/feedback/pending",
    "/feedback/review",
    "/supervised-cases",
]

pytestmark = pytest.mark.parametrize("path", PATHS)


@pytest.fixture
def cases(path, fellow, director):
    """Fills the list at `path` with 51 cases, and returns them in its order. Only the last one is on July 13."""
    attending_name = "JL" if path == "/feedback/unrouted" else "Ada Okafor"
    field_sets = [{"loggedAt": f"2026-07-14T18:{minute:02}:00Z"} for minute in reversed(range(50))]
    field_sets.append({"surgeryDate": "2026-07-13"})
    cases = [build_case(fellow, attendingName=attending_name, **fields) for fields in field_sets]
    requests = [build_request(case) for case in cases]
    fellow.push(cases=cases, feedbackRequests=requests)
    if path == "/feedback/answers":
        for request in requests:
            answer_request(director, request)
    return cases


def list_dates(director, path, cursor):
    return [item["surgeryDate"] for item in list_items(director, path, cursor=cursor)]


@pytest.mark.usefixtures("cases")
def test_second_page_continues_after_50_items(director, path):
    cursor = director.client.get(path).json["nextCursor"]

    assert list_dates(director, path, cursor) == ["2026-07-13"]


def test_redating_the_last_case_of_a_page_skips_no_other_case(fellow, director, cases, path):
    cursor = director.client.get(path).json["nextCursor"]

    fellow.push(cases=[edit_record(cases[49], surgeryDate="2026-07-01")])

    assert list_dates(director, path, cursor)[0] == "2026-07-13"
