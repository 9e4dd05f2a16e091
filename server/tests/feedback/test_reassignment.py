"""Correcting a misrouted request, and the cases that were routed or returned individually."""

import pytest

from tests.feedback.support import (
    build_request,
    decline_case,
    decline_request,
    get_member_id,
    pull_attending_id,
    push_case,
    request_feedback,
    route_request,
    withdraw_request,
)
from tests.responses import list_field, list_ids, pick_fields


@pytest.fixture
def misrouted_case(fellow, attending, director):
    """A case that the director routed to Luis, whose request the fellow then withdrew."""
    case, request = request_feedback(fellow, attendingName="JL")
    route_request(director, request, get_member_id(attending))
    withdraw_request(fellow, request)
    return case


@pytest.fixture
def returned_case(fellow, attending):
    case, request = request_feedback(fellow)
    decline_request(attending, request)
    withdraw_request(fellow, request)
    return case


def reassign_case(director, case, member):
    return director.client.put(f"/reassigned-cases/{case['id']}", json={"memberId": get_member_id(member)})


def test_director_moves_a_pending_request(fellow, attending, director):
    _, request = request_feedback(fellow)
    route_request(director, request, get_member_id(director))
    assert (list_ids(attending, "/feedback/inbox"), list_ids(director, "/feedback/inbox")) == ([], [request["id"]])


def test_routed_case_is_listed_with_its_attending(director, misrouted_case):
    assert list_field(director, "/reassigned-cases", "attendingName") == ["Luis Muñoz"]


def test_later_request_follows_the_corrected_attending(fellow, director, misrouted_case):
    reassign_case(director, misrouted_case, director)
    [result] = fellow.push(feedbackRequests=[build_request(misrouted_case)])
    assert result["record"]["attendingMemberId"] == get_member_id(director)


def test_case_is_not_assigned_to_another_programs_faculty(director, other_director, misrouted_case):
    assert reassign_case(director, misrouted_case, other_director).status_code == 404


def test_case_that_follows_its_typed_name_is_not_reassigned(fellow, attending, director):
    assert reassign_case(director, push_case(fellow), director).status_code == 404


def test_returned_case_is_listed_after_the_fellow_withdraws(director, returned_case):
    assert list_ids(director, "/reassigned-cases", isUnassigned=True) == [returned_case["id"]]


def test_returned_case_with_an_open_request_is_listed_only_as_unrouted(fellow, attending, director):
    decline_request(attending, request_feedback(fellow)[1])
    assert list_ids(director, "/reassigned-cases", isUnassigned=True) == []


@pytest.mark.parametrize(("fixture_name", "is_linked"), [("returned_case", True), ("misrouted_case", False)])
def test_reset_case_follows_its_typed_name(request, fellow, attending, director, fixture_name, is_linked):
    case = request.getfixturevalue(fixture_name)
    director.client.delete(f"/reassigned-cases/{case['id']}")
    assert pull_attending_id(fellow, case) == (get_member_id(attending) if is_linked else None)


def test_insights_count_returned_cases_as_unassigned(fellow, attending, director):
    push_case(fellow)
    decline_case(attending, push_case(fellow))
    decline_case(director, push_case(fellow, attendingName="Ada Okafor"))

    [log] = director.client.get("/oversight/insights").json["logs"]

    counts = sorted(pick_fields(row, "name", "primary") for row in log["period"]["attendingCounts"])
    assert counts == [("Luis Muñoz", 1), ("Unassigned", 2)]
