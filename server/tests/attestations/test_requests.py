from datetime import date

import pytest

from plana.core.database import db
from tests.attestations.support import (
    decline_request,
    get_own_logs,
    get_review,
    list_waiting_names,
    log_case,
    post_request,
    request_sign_off,
)
from tests.factories import create_graduate
from tests.notifications.support import enable_notifications, list_notifications
from tests.responses import get_error, list_values, pick_fields


def test_request_is_on_the_directors_today(request_id, director):
    assert list_waiting_names(director) == ["Maya Raman"]


@pytest.mark.parametrize("name", ["coordinator", "other_director"])
def test_request_is_not_on_today_of_staff_who_cannot_sign_it(request_id, scenario, name):
    assert list_waiting_names(getattr(scenario, name)) == []


def test_request_notifies_the_director(case, fellow, director):
    enable_notifications(director, "program_update")
    request_id = request_sign_off(fellow)
    assert pick_fields(list_notifications(director)[0], "body", "screenPath") == (
        "Maya Raman asked you to sign their log from July 1, 2026 to July 31, 2026.",
        f"sign-off/{request_id}",
    )


@pytest.mark.parametrize("counts", [{"caseCount": 2}, {"caseCount": 0}, {"activityCount": 1}])
def test_request_from_a_device_with_other_records_is_refused(case, fellow, counts):
    assert get_error(post_request(fellow, **counts)) == (409, "log_not_synced")


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"startDate": "2026-06-30"}, "The period can’t start before your fellowship."),
        ({"endDate": "2999-01-01"}, "The period can’t end in the future."),
        ({"startDate": "2026-08-01"}, "The end date can’t be before the start date."),
        ({"startDate": "2026-07-15", "caseCount": 0}, "You have no cases in this period."),
    ],
)
def test_invalid_period_is_refused(case, fellow, fields, expected_message):
    assert post_request(fellow, **fields).json["message"] == expected_message


def test_period_cannot_end_after_the_fellowship(program, director):
    response = post_request(create_graduate(program), startDate="2024-07-01", endDate="2026-07-01")
    assert response.json["message"] == "The period can’t end after your fellowship."


def test_period_can_reach_a_case_that_precedes_a_moved_start(case, fellow):
    fellow.membership.fellowship_start = date(2026, 7, 20)
    db.session.commit()
    assert post_request(fellow, startDate="2026-07-14").status_code == 200


def test_request_to_another_program_is_refused(case, fellow, other_director):
    assert post_request(fellow, programId=str(other_director.membership.program_id)).status_code == 404


def test_request_to_a_program_without_a_director_is_refused(fellow):
    log_case(fellow)
    assert get_error(post_request(fellow)) == (409, "no_signer")


def test_new_request_replaces_the_earlier_one(request_id, fellow):
    request_sign_off(fellow, endDate="2026-08-31")
    assert list_values(get_own_logs(fellow)["requests"], "endDate") == ["2026-08-31"]


def test_twenty_first_request_in_an_hour_is_refused(case, fellow):
    assert [post_request(fellow).status_code for _ in range(21)][-2:] == [200, 429]


def test_withdrawn_request_cannot_be_reviewed(request_id, fellow, director):
    fellow.client.delete(f"/sign-off-requests/{request_id}")
    assert get_review(director, request_id).status_code == 404


def test_another_fellow_cannot_withdraw_a_request(request_id, other_fellow, director):
    other_fellow.client.delete(f"/sign-off-requests/{request_id}")
    assert list_waiting_names(director) == ["Maya Raman"]


def test_fellow_reads_the_reason_of_a_decline(request_id, fellow, director):
    decline_request(director, request_id)
    assert list_values(get_own_logs(fellow)["requests"], "declineReason") == ["Check your roles in July."]


def test_declined_request_leaves_today(request_id, director):
    decline_request(director, request_id)
    assert list_waiting_names(director) == []


def test_decline_notifies_the_fellow_without_the_reason(request_id, fellow, director):
    enable_notifications(fellow, "program_update")
    decline_request(director, request_id)
    assert list_values(list_notifications(fellow), "body") == [
        "Your program director declined to sign your log from July 1, 2026 to July 31, 2026."
    ]


@pytest.mark.parametrize("reason", ["MRN 4471902 is wrong", " ", "x" * 281])
def test_invalid_reason_is_refused(request_id, director, reason):
    assert decline_request(director, request_id, reason).json["field"] == "reason"
