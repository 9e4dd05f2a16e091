"""The director's review."""

import pytest

from tests.factories import create_member
from tests.feedback.support import LATER, answer_request, edit_record, get_member_id, request_feedback, withdraw_request
from tests.responses import list_items, pick_fields


@pytest.fixture
def other_fellow(program, fellow, attending, director):
    """Maya has two answers from Luis in July and one request to Ada in August. Hana has one to Luis in September."""
    for surgery_date in ("2026-07-01", "2026-07-31"):
        answer_request(attending, request_feedback(fellow, surgeryDate=surgery_date)[1])
    request_feedback(fellow, surgeryDate="2026-08-01", attendingName="Ada Okafor")
    hana = create_member(program, "fellow", "Hana Cho")
    request_feedback(hana, surgeryDate="2026-09-01")
    return hana


def get_summary(director, **query):
    return director.client.get("/feedback/review/summary", query_string=query).json


def list_response_counts(director, **query):
    counts = get_summary(director, **query)["responseCounts"]
    return [pick_fields(count, "attendingName", "answeredCount", "pendingCount") for count in counts]


def list_dates(director, **query):
    return [request["surgeryDate"] for request in list_items(director, "/feedback/review", **query)]


def test_review_is_filtered_by_fellow(director, other_fellow):
    assert list_dates(director, fellowId=other_fellow.user.id) == ["2026-09-01"]


def test_review_is_filtered_by_attending(director, other_fellow):
    assert list_dates(director, attendingId=get_member_id(director)) == ["2026-08-01"]


def test_date_filter_includes_both_ends(director, other_fellow):
    assert list_dates(director, **{"from": "2026-07-31", "to": "2026-08-01"}) == ["2026-08-01", "2026-07-31"]


@pytest.mark.parametrize("path", ["/feedback/review", "/feedback/review/summary"])
def test_reversed_date_filter_is_a_field_error(director, path):
    response = director.client.get(f"{path}?from=2026-08-02&to=2026-08-01")

    assert (response.status_code, response.json["field"]) == (422, "to")


def test_summary_counts_levels_by_fellow_and_month(fellow, director, other_fellow):
    assert get_summary(director)["levelCounts"] == [
        {"fellowId": str(fellow.user.id), "surgeryDate": "2026-07-01", "zwischLevel": "passive_help", "count": 2}
    ]


def test_summary_counts_each_attendings_responses(director, other_fellow):
    assert list_response_counts(director) == [("Ada Okafor", 0, 1), ("Luis Muñoz", 2, 1)]


def test_summary_follows_the_filter(director, other_fellow):
    assert list_response_counts(director, fellowId=other_fellow.user.id) == [("Luis Muñoz", 0, 1)]


def test_fellow_options_are_the_fellows_with_requests(director, other_fellow):
    assert [item["name"] for item in list_items(director, "/feedback/review/fellows")] == ["Hana Cho", "Maya Raman"]


def test_withdrawn_and_unrouted_requests_do_not_lower_a_response_rate(fellow, attending, director):
    withdraw_request(fellow, request_feedback(fellow)[1])
    request_feedback(fellow, attendingName="JL")
    assert list_response_counts(director) == []


def test_answer_on_a_deleted_case_leaves_the_review(fellow, attending, director):
    case, request = request_feedback(fellow)
    answer_request(attending, request)
    fellow.push(cases=[edit_record(case, deletedAt=LATER)])
    assert get_summary(director) == {"levelCounts": [], "responseCounts": []}


def test_director_of_another_program_reviews_nothing(other_fellow, other_director):
    assert list_dates(other_director, fellowId=other_fellow.user.id) == []
