"""Routing one request, and "Not my case"."""

import pytest

from tests.factories import create_member, create_test_program
from tests.feedback.attendings.support import add_attending, link_name, unlink_name
from tests.feedback.support import (
    answer_request,
    decline_request,
    edit_record,
    get_member_id,
    pull_attending_id,
    request_feedback,
    route_request,
)
from tests.responses import list_ids, list_items, pick_fields


@pytest.fixture
def routed_case(fellow, attending, director):
    case, request = request_feedback(fellow, attendingName="JL")
    route_request(director, request, get_member_id(attending))
    return case


@pytest.fixture
def declined_case(fellow, attending):
    case, request = request_feedback(fellow)
    decline_request(attending, request)
    return case


def test_request_for_an_unknown_name_is_listed_as_unrouted(fellow, director):
    request_feedback(fellow, attendingName="Dr. JL")
    [request] = list_items(director, "/feedback/unrouted")
    assert pick_fields(request, "typedName", "variant", "reason") == ("Dr. JL", "jl", "no_match")


def test_routing_delivers_the_request(fellow, attending, director):
    _, request = request_feedback(fellow, attendingName="JL")
    route_request(director, request, get_member_id(attending))
    assert list_ids(attending, "/feedback/inbox") == [request["id"]]


def test_routing_attaches_only_that_case(fellow, attending, director):
    request_feedback(fellow, attendingName="JL")
    case, request = request_feedback(fellow, attendingName="JL")
    route_request(director, request, get_member_id(attending))
    assert list_ids(attending, "/supervised-cases") == [case["id"]]


def test_routing_persists_after_an_edit_that_keeps_the_name(fellow, attending, routed_case):
    fellow.push(cases=[edit_record(routed_case, diagnosis="Macular hole", attendingName="Dr. JL")])
    assert pull_attending_id(fellow, routed_case) == get_member_id(attending)


def test_routing_persists_after_a_link_of_the_name(fellow, attending, director, routed_case):
    link_name(director, get_member_id(director), "JL")
    assert pull_attending_id(fellow, routed_case) == get_member_id(attending)


def test_routing_ends_when_the_typed_name_changes(fellow, director, routed_case):
    fellow.push(cases=[edit_record(routed_case, attendingName="Ada Okafor")])
    assert pull_attending_id(fellow, routed_case) == get_member_id(director)


def test_request_is_routed_only_to_faculty_of_the_program_who_have_an_account(fellow, director, coordinator):
    _, request = request_feedback(fellow, attendingName="JL")
    other_attending = create_member(create_test_program("Harborview"), "attending", "Victor Amari")
    member_ids = [get_member_id(coordinator), get_member_id(other_attending), add_attending(director)]
    assert [route_request(director, request, member_id).status_code for member_id in member_ids] == [404, 404, 404]


def test_answered_request_cannot_be_routed(fellow, attending, director):
    _, request = request_feedback(fellow)
    answer_request(attending, request)
    assert route_request(director, request, get_member_id(director)).status_code == 404


def test_not_my_case_returns_the_request_to_the_director(director, declined_case):
    assert [request["reason"] for request in list_items(director, "/feedback/unrouted")] == ["returned"]


def test_not_my_case_detaches_only_that_case(fellow, attending):
    other_case, _ = request_feedback(fellow)
    decline_request(attending, request_feedback(fellow)[1])
    assert list_ids(attending, "/supervised-cases") == [other_case["id"]]


def test_not_my_case_persists_after_an_edit_that_keeps_the_name(fellow, declined_case):
    fellow.push(cases=[edit_record(declined_case, diagnosis="Macular hole")])
    assert pull_attending_id(fellow, declined_case) is None


def test_not_my_case_persists_after_a_new_link_of_the_name(fellow, attending, director, declined_case):
    unlink_name(director, "luis munoz")
    link_name(director, get_member_id(attending), "Luis Muñoz")
    assert pull_attending_id(fellow, declined_case) is None


def test_not_my_case_ends_when_the_typed_name_changes(fellow, director, declined_case):
    fellow.push(cases=[edit_record(declined_case, attendingName="Ada Okafor")])
    assert len(list_ids(director, "/feedback/inbox")) == 1
