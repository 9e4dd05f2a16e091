"""The director's review."""

import pytest

from tests.factories import build_case, create_member, get_procedure_id
from tests.feedback.support import (
    LATER,
    answer_request,
    build_request,
    edit_record,
    get_member_id,
    request_feedback,
    withdraw_request,
)
from tests.responses import list_field, list_items, pick_fields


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


def test_review_is_filtered_by_procedure(fellow, director, other_fellow):
    request_feedback(fellow, procedureId=get_procedure_id("PPV + PRP"), surgeryDate="2026-10-01")
    assert list_dates(director, procedureId=get_procedure_id("PPV + PRP")) == ["2026-10-01"]


def test_review_is_filtered_by_group(fellow, director, other_fellow):
    request_feedback(fellow, procedureId=get_procedure_id("Scleral buckle"), surgeryDate="2026-10-01")
    assert list_dates(director, group="buckle_alone") == ["2026-10-01"]


def test_procedure_options_are_ordered_by_frequency(fellow, director, other_fellow):
    request_feedback(fellow, procedureId=get_procedure_id("Scleral buckle"))
    assert list_field(director, "/feedback/review/procedures", "name") == ["PPV", "Scleral buckle"]


def test_export_is_not_limited_to_one_page(fellow, attending, director):
    cases = [build_case(fellow) for _ in range(51)]
    fellow.push(cases=cases, feedbackRequests=[build_request(case) for case in cases])
    assert len(list_items(director, "/feedback/review/export")) == 51


def test_export_follows_the_filter(director, other_fellow):
    assert list_field(director, "/feedback/review/export", "fellowName", fellowId=other_fellow.user.id) == ["Hana Cho"]


def test_ratings_are_one_fellows_answers_latest_first(fellow, director, other_fellow):
    assert list_items(director, "/feedback/review/ratings", fellowId=fellow.user.id) == [
        {"group": "vitreous", "surgeryDate": "2026-07-31", "zwischLevel": "passive_help"},
        {"group": "vitreous", "surgeryDate": "2026-07-01", "zwischLevel": "passive_help"},
    ]


def test_summary_counts_answers_by_level(director, other_fellow):
    assert get_summary(director)["levelCounts"] == [{"zwischLevel": "passive_help", "count": 2}]


def test_summary_lists_the_fellows_who_have_answers(fellow, director, other_fellow):
    assert get_summary(director)["ratedFellows"] == [
        {"id": str(fellow.user.id), "name": "Maya Raman", "answerCount": 2}
    ]


def test_summary_counts_unrouted_requests(fellow, director):
    request_feedback(fellow, attendingName="JL")
    assert get_summary(director)["unroutedCount"] == 1


def test_review_lists_an_unrouted_request(fellow, director):
    request_feedback(fellow, attendingName="JL")
    assert list_field(director, "/feedback/review", "status") == ["unrouted"]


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
    assert list_dates(director) == []


def test_director_of_another_program_reviews_nothing(other_fellow, other_director):
    assert list_dates(other_director, fellowId=other_fellow.user.id) == []
