"""Feedback requests in POST /sync/push."""

import pytest

from tests.concurrency import run_concurrently
from tests.factories import build_case, create_member
from tests.feedback.support import (
    LATER,
    LATEST,
    NOTE,
    build_request,
    edit_record,
    get_member_id,
    pull_request,
    request_feedback,
    withdraw_request,
)
from tests.responses import pick_fields


def list_statuses(fellow):
    return sorted(record["status"] for record in fellow.pull()["feedbackRequests"])


def test_request_for_a_linked_name_is_returned_with_its_recipient(fellow, attending):
    case = build_case(fellow)
    request = build_request(case)
    assert fellow.push(cases=[case], feedbackRequests=[request])[1]["record"] == request | {
        "createdAt": "2026-07-14T18:00:00.000Z",
        "fellowId": str(fellow.user.id),
        "attendingMemberId": get_member_id(attending),
        **dict.fromkeys(["withdrawalReason", "zwischLevel", "comment", "answeredAt", "answeredVia"]),
        "ratedOperation": None,
        "emailedAt": None,
        "isUnrequested": False,
    }


@pytest.mark.parametrize("typed_name", ["LUIS MUNOZ", "Prof. Luis Muñoz, M.D.", "luis mu’noz"])
def test_matching_folds_titles_accents_case_and_apostrophes(fellow, attending, typed_name):
    _, request = request_feedback(fellow, attendingName=typed_name)
    assert pull_request(fellow, request)["attendingMemberId"] == get_member_id(attending)


@pytest.mark.parametrize("typed_name", ["Luis Munos", "Dr. Muñoz", "Pat Lee"])
def test_request_without_an_exact_match_is_unrouted(fellow, attending, typed_name):
    _, request = request_feedback(fellow, attendingName=typed_name)
    assert pick_fields(pull_request(fellow, request), "status", "attendingMemberId") == ("unrouted", None)


def test_retried_push_makes_one_request(fellow, attending):
    case, request = request_feedback(fellow)
    fellow.push(cases=[case], feedbackRequests=[request])
    assert list_statuses(fellow) == ["pending"]


def test_second_device_request_for_the_same_case_is_withdrawn_as_a_duplicate(fellow, attending):
    case, _ = request_feedback(fellow)
    [result] = fellow.push(feedbackRequests=[build_request(case)])
    assert pick_fields(result["record"], "status", "withdrawalReason") == ("withdrawn", "duplicate")


def test_simultaneous_requests_for_one_case_open_one(fellow, attending):
    case = build_case(fellow)
    fellow.push(cases=[case])
    run_concurrently(*[lambda: fellow.push(feedbackRequests=[build_request(case)])] * 2)
    assert list_statuses(fellow) == ["pending", "withdrawn"]


def test_two_requests_for_one_case_in_one_push_open_one(fellow, attending):
    case = build_case(fellow)
    fellow.push(cases=[case], feedbackRequests=[build_request(case), build_request(case)])
    assert list_statuses(fellow) == ["pending", "withdrawn"]


def test_new_request_opens_when_the_same_push_withdraws_the_old_one_later(fellow, attending):
    case, old_request = request_feedback(fellow)
    results = fellow.push(feedbackRequests=[build_request(case), edit_record(old_request, status="withdrawn")])
    assert [result["record"]["status"] for result in results] == ["pending", "withdrawn"]


def test_request_whose_case_is_refused_is_a_failed_dependency(fellow):
    case = build_case(fellow, surgeryDate="2020-01-01")
    results = fellow.push(cases=[case], feedbackRequests=[build_request(case)])
    assert [result["status"] for result in results] == [422, 424]


def test_request_is_accepted_with_its_corrected_case(fellow, attending):
    case = build_case(fellow, surgeryDate="2020-01-01")
    request = build_request(case)
    fellow.push(cases=[case], feedbackRequests=[request])
    fellow.push(cases=[edit_record(case, surgeryDate="2026-07-14")], feedbackRequests=[request])
    assert list_statuses(fellow) == ["pending"]


def test_request_cannot_name_another_fellows_case(program, fellow, attending):
    case, _ = request_feedback(fellow)
    other_fellow = create_member(program, "fellow", "Hana Cho")
    assert other_fellow.push(feedbackRequests=[build_request(case)])[0]["status"] == 424


def test_request_on_a_case_that_was_deleted_offline_is_withdrawn(fellow, attending):
    _, request = request_feedback(fellow, deletedAt=LATER)
    assert pick_fields(pull_request(fellow, request), "status", "withdrawalReason") == ("withdrawn", "case_deleted")


def test_deleting_a_case_withdraws_its_open_request(fellow, attending):
    case, request = request_feedback(fellow)
    fellow.push(cases=[edit_record(case, deletedAt=LATER)])
    assert pick_fields(pull_request(fellow, request), "status", "withdrawalReason") == ("withdrawn", "case_deleted")


def test_changing_the_attending_reroutes_an_open_request(fellow, attending, director):
    case, request = request_feedback(fellow)
    fellow.push(cases=[edit_record(case, attendingName="Ada Okafor")])
    assert pull_request(fellow, request)["attendingMemberId"] == get_member_id(director)


def test_rerouting_reaches_the_next_pull_without_changing_updated_at(fellow, attending):
    case, _ = request_feedback(fellow)
    cursor = fellow.pull()["nextCursor"]
    fellow.push(cases=[edit_record(case, attendingName="Pat Lee")])
    [record] = fellow.pull(cursor)["feedbackRequests"]
    assert pick_fields(record, "status", "updatedAt") == ("unrouted", "2026-07-14T18:00:00.000Z")


def test_fellow_withdraws_an_open_request(fellow, attending):
    _, request = request_feedback(fellow)
    assert pick_fields(withdraw_request(fellow, request), "status", "withdrawalReason") == ("withdrawn", "fellow")


def test_later_edit_does_not_reopen_a_withdrawn_request(fellow, attending):
    _, request = request_feedback(fellow)
    withdraw_request(fellow, request)
    fellow.push(feedbackRequests=[edit_record(request, updatedAt=LATEST)])
    assert list_statuses(fellow) == ["withdrawn"]


def test_fellow_owns_the_note(fellow, attending):
    _, request = request_feedback(fellow)
    fellow.push(feedbackRequests=[edit_record(request, note="Was the peel too wide?")])
    assert pull_request(fellow, request)["note"] == "Was the peel too wide?"


def test_fellow_cannot_push_a_routing_or_an_answer(fellow, attending, director):
    case = build_case(fellow)
    request = build_request(
        case, status="answered", zwischLevel="supervision_only", attendingMemberId=get_member_id(director)
    )
    record = fellow.push(cases=[case], feedbackRequests=[request])[1]["record"]
    assert pick_fields(record, "status", "zwischLevel") == ("pending", None)
    assert record["attendingMemberId"] == get_member_id(attending)


def test_request_never_moves_to_another_case(fellow, attending):
    case, request = request_feedback(fellow)
    other_case = build_case(fellow)
    fellow.push(cases=[other_case], feedbackRequests=[edit_record(request, caseId=other_case["id"])])
    assert pull_request(fellow, request)["caseId"] == case["id"]


@pytest.mark.parametrize("note", ["Born 03/04/1960", NOTE * 11], ids=["date", "too long"])
def test_invalid_note_is_refused_with_its_field(fellow, note):
    case = build_case(fellow)
    result = fellow.push(cases=[case], feedbackRequests=[build_request(case, note=note)])[1]
    assert pick_fields(result, "status", "field") == (422, "note")
