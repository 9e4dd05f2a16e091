from uuid import uuid4

import pytest

from tests.enrollment.members.support import (
    build_assignment,
    get_account,
    redeem_code,
    remove_member,
    request_to_join,
    send_invitation,
)
from tests.factories import create_test_program
from tests.responses import get_error, list_field


@pytest.fixture
def request_path(unaffiliated, program):
    return f"/program/join-requests/{request_to_join(unaffiliated, program).json['id']}"


@pytest.mark.usefixtures("request_path")
def test_pending_member_has_no_permissions(unaffiliated):
    account = get_account(unaffiliated)
    assert (account["membership"]["status"], account["permissions"]) == ("pending", [])


@pytest.mark.usefixtures("request_path")
def test_request_is_listed_only_in_its_program(coordinator, other_director):
    assert list_field(coordinator, "/program/join-requests", "displayName") == ["Sam Doe"]
    assert list_field(other_director, "/program/join-requests", "displayName") == []


def test_approval_grants_permissions_to_the_existing_session(coordinator, unaffiliated, request_path):
    coordinator.client.post(f"{request_path}/approve", json=build_assignment())
    assert get_account(unaffiliated)["permissions"] == ["log_cases", "play_games", "sync_own_log"]


def test_approval_in_another_role_sets_no_fellowship(director, unaffiliated, request_path):
    director.client.post(f"{request_path}/approve", json=build_assignment("coordinator"))
    account = get_account(unaffiliated)
    assert (account["membership"]["role"], account["fellowship"]) == ("coordinator", None)


def test_approval_of_a_fellow_requires_dates(director, request_path):
    assert director.client.post(f"{request_path}/approve", json={"role": "fellow"}).json["field"] == "fellowshipStart"


def test_declined_applicant_sees_the_decision(director, unaffiliated, request_path):
    director.client.post(f"{request_path}/decline")
    assert get_account(unaffiliated)["membership"]["status"] == "declined"


def test_declined_applicant_can_ask_again(director, unaffiliated, program, request_path):
    director.client.post(f"{request_path}/decline")
    assert request_to_join(unaffiliated, program).json["status"] == "pending"


@pytest.mark.usefixtures("request_path")
def test_cancellation_deletes_the_membership(unaffiliated):
    unaffiliated.client.delete("/join")
    assert get_account(unaffiliated)["membership"] is None


def test_canceled_request_cannot_be_approved(director, unaffiliated, request_path):
    unaffiliated.client.delete("/join")
    assert director.client.post(f"{request_path}/approve", json=build_assignment()).status_code == 404


def test_cancellation_keeps_a_former_fellowship(director, fellow, program):
    remove_member(director, fellow)
    request_to_join(fellow, program)
    fellow.client.delete("/join")
    account = get_account(fellow)
    assert (account["membership"]["status"], account["permissions"]) == ("removed", ["sync_own_log"])


def test_cancellation_restores_the_role_of_a_removed_member(director, attending, program):
    remove_member(director, attending)
    request_to_join(attending, program)
    attending.client.delete("/join")
    assert get_account(attending)["membership"]["role"] == "attending"


@pytest.mark.usefixtures("request_path")
def test_request_to_another_program_replaces_the_first(director, unaffiliated):
    request_to_join(unaffiliated, create_test_program("Harborview"))
    assert get_account(unaffiliated)["program"]["name"] == "Harborview"
    assert list_field(director, "/program/join-requests", "id") == []


@pytest.mark.usefixtures("request_path")
def test_pending_member_can_redeem_a_code(director, unaffiliated):
    assert redeem_code(unaffiliated, send_invitation(director)).json["status"] == "active"


def test_approval_revokes_the_members_unused_invitation(director, request_path):
    send_invitation(director, "coordinator")
    director.client.post(f"{request_path}/approve", json=build_assignment())
    assert list_field(director, "/program/invitations", "email") == []


def test_director_role_cannot_be_requested(unaffiliated, program):
    assert request_to_join(unaffiliated, program, "director").json["field"] == "role"


def test_request_to_an_unknown_program_is_refused(unaffiliated):
    assert unaffiliated.client.post("/join", json={"programId": str(uuid4())}).json["field"] == "programId"


@pytest.mark.parametrize("body", [{}, {"code": "ABCD2345", "programId": "0" * 32}])
def test_join_requires_exactly_one_of_code_and_program(unaffiliated, body):
    assert get_error(unaffiliated.client.post("/join", json=body)) == (422, "invalid_input")
