"""Turning a program's feedback off."""

from tests.feedback.support import answer_request, pull_request, request_feedback
from tests.responses import pick_fields


def switch_feedback_off(director):
    assert director.client.put("/feedback/switch", json={"feedbackEnabled": False}).status_code == 204


def test_switch_reaches_the_fellows_account(fellow, director):
    switch_feedback_off(director)
    assert fellow.client.get("/me").json["program"]["feedbackEnabled"] is False


def test_open_request_can_be_answered_with_feedback_off(fellow, attending, director):
    _, request = request_feedback(fellow)
    switch_feedback_off(director)
    answer_request(attending, request)
    assert pull_request(fellow, request)["zwischLevel"] == "passive_help"


def test_request_made_offline_is_withdrawn_with_a_reason_when_feedback_is_off(fellow, attending, director):
    switch_feedback_off(director)
    _, request = request_feedback(fellow)
    assert pick_fields(pull_request(fellow, request), "status", "withdrawalReason") == ("withdrawn", "feedback_off")


def test_case_of_a_request_still_syncs_when_feedback_is_off(fellow, director):
    switch_feedback_off(director)
    case, _ = request_feedback(fellow)
    assert [record["id"] for record in fellow.pull()["cases"]] == [case["id"]]
