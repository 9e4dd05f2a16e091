"""Feedback and "Not my case" on a supervised case that has no request."""

import pytest

from tests.concurrency import run_concurrently
from tests.feedback.support import (
    COMMENT,
    answer_case,
    build_request,
    decline_case,
    edit_record,
    pull_attending_id,
    pull_request,
    push_case,
    request_feedback,
    withdraw_request,
)
from tests.notifications.support import enable_notifications, list_notifications
from tests.responses import get_error, list_field, list_values, pick_fields
from tests.restore.support import Backup, sign_in_again


@pytest.fixture
def case(fellow, attending):
    return push_case(fellow)


def disable_feedback(director):
    director.client.put("/feedback/switch", json={"feedbackEnabled": False})


def test_feedback_reaches_the_fellows_next_pull(fellow, attending, case):
    cursor = fellow.pull()["nextCursor"]
    answer_case(attending, case)
    [record] = fellow.pull(cursor)["feedbackRequests"]
    fields = pick_fields(record, "caseId", "status", "zwischLevel", "comment", "isUnrequested")
    assert fields == (case["id"], "answered", "passive_help", COMMENT, True)


def test_feedback_notifies_the_fellow(fellow, attending, case):
    enable_notifications(fellow, "feedback_answer")
    answer_case(attending, case)
    assert list_values(list_notifications(fellow), "title") == ["Luis Muñoz sent you feedback"]


def test_feedback_is_refused_while_the_switch_is_off(attending, director, case):
    disable_feedback(director)
    assert get_error(answer_case(attending, case)) == (409, "feedback_off")


def test_request_that_arrived_meanwhile_receives_the_answer(fellow, attending):
    case, request = request_feedback(fellow)
    answer_case(attending, case)
    assert pick_fields(pull_request(fellow, request), "status", "isUnrequested") == ("answered", False)


def test_feedback_does_not_reveal_the_note_of_a_withdrawn_request(fellow, attending):
    case, request = request_feedback(fellow)
    withdraw_request(fellow, request)
    answer_case(attending, case)
    assert list_field(attending, "/feedback/answers", "note") == [None]


def test_concurrent_answers_to_one_case_record_one(attending, case):
    responses = run_concurrently(lambda: answer_case(attending, case), lambda: answer_case(attending, case))
    assert sorted(response.status_code for response in responses) == [204, 409]


def test_offline_request_on_a_rated_case_is_a_duplicate(fellow, attending, case):
    answer_case(attending, case)
    assert fellow.push(feedbackRequests=[build_request(case)])[0]["record"]["withdrawalReason"] == "duplicate"


def test_next_attending_of_a_rated_case_cannot_rate_it_again(fellow, attending, director, case):
    answer_case(attending, case)
    fellow.push(cases=[edit_record(case, attendingName="Ada Okafor")])
    assert get_error(answer_case(director, case)) == (409, "already_answered")


def test_feedback_that_a_restore_lost_does_not_return_as_a_request(fellow, attending, case):
    backup = Backup()
    answer_case(attending, case)
    records = fellow.pull()["feedbackRequests"]
    backup.restore()
    [result] = sign_in_again(fellow).push(feedbackRequests=records)
    assert pick_fields(result["record"], "status", "withdrawalReason") == ("withdrawn", "never_requested")


def test_feedback_does_not_raise_a_response_rate(attending, director, case):
    answer_case(attending, case)
    assert director.client.get("/feedback/review/summary").json["responseCounts"] == []


def test_not_my_case_detaches_the_case(fellow, attending, case):
    decline_case(attending, case)
    assert pull_attending_id(fellow, case) is None


def test_not_my_case_is_refused_after_the_attending_rated_the_case(attending, case):
    answer_case(attending, case)
    assert get_error(decline_case(attending, case)) == (409, "already_answered")
