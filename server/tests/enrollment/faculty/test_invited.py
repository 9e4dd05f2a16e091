import pytest

from tests.enrollment.faculty.support import (
    list_picker_names,
)
from tests.enrollment.members.support import (
    build_assignment,
    post_invitation,
    redeem_code,
    remove_member,
    request_to_join,
    send_invitation,
)
from tests.feedback.attendings.support import add_attending, find_faculty_member
from tests.feedback.support import request_feedback
from tests.responses import list_ids, pick_fields


def invite_and_revoke(staff):
    invitation_id = post_invitation(staff, "attending").json["id"]
    assert staff.client.delete(f"/program/invitations/{invitation_id}").status_code == 204


@pytest.mark.parametrize("inviter_name", ["director", "coordinator"])
def test_invited_attending_is_in_the_picker(request, fellow, inviter_name):
    send_invitation(request.getfixturevalue(inviter_name), "attending")
    assert "Sam Doe" in list_picker_names(fellow)


def test_earlier_and_later_cases_attach_to_the_invited_attending(coordinator, fellow):
    request_feedback(fellow, attendingName="Dr. Sam Doe")
    send_invitation(coordinator, "attending")
    request_feedback(fellow, attendingName="Doe, Sam")
    assert pick_fields(find_faculty_member(coordinator, "Sam Doe"), "status", "caseCount") == ("invited", 2)


def test_acceptance_delivers_the_waiting_requests(director, fellow, unaffiliated):
    code = send_invitation(director, "attending")
    _, request = request_feedback(fellow, attendingName="Sam Doe")
    redeem_code(unaffiliated, code)
    assert list_ids(unaffiliated, "/feedback/inbox") == [request["id"]]


def test_acceptance_leaves_one_entry_in_the_picker(director, fellow, unaffiliated):
    redeem_code(unaffiliated, send_invitation(director, "attending"))
    assert list_picker_names(fellow) == ["Ada Okafor", "Sam Doe"]


@pytest.mark.parametrize("path", ["/feedback/inbox", "/supervised-cases"])
def test_coordinators_invitation_grants_no_access(coordinator, fellow, unaffiliated, path):
    code = send_invitation(coordinator, "attending")
    request_feedback(fellow, attendingName="Sam Doe")
    redeem_code(unaffiliated, code)
    assert list_ids(unaffiliated, path) == []


def test_coordinators_invitee_stays_in_the_picker_while_waiting(coordinator, fellow, unaffiliated):
    redeem_code(unaffiliated, send_invitation(coordinator, "attending"))
    assert list_picker_names(fellow) == ["Sam Doe"]


def test_removed_attending_returns_to_the_picker_when_invited(coordinator, fellow, attending):
    remove_member(coordinator, attending)
    send_invitation(coordinator, "attending", attending.user.email, facultyName="Luis Muñoz")
    assert list_picker_names(fellow) == ["Luis Muñoz"]


def test_revocation_removes_an_attending_without_cases(coordinator, fellow):
    invite_and_revoke(coordinator)
    assert list_picker_names(fellow) == []


def test_revocation_keeps_an_attending_with_cases(coordinator, fellow):
    request_feedback(fellow, attendingName="Sam Doe")
    invite_and_revoke(coordinator)
    assert pick_fields(find_faculty_member(coordinator, "Sam Doe"), "status", "caseCount") == ("no_account", 1)


def test_revocation_keeps_an_attending_who_was_listed_before(coordinator, fellow):
    add_attending(coordinator, "Sam Doe")
    invite_and_revoke(coordinator)
    assert list_picker_names(fellow) == ["Sam Doe"]


def test_invited_attending_cannot_be_removed_from_attendings(director):
    send_invitation(director, "attending")
    assert director.client.delete(f"/attendings/{find_faculty_member(director, 'Sam Doe')['id']}").status_code == 404


def test_invitee_who_joins_by_request_gets_the_attached_cases(program, director, fellow, unaffiliated):
    send_invitation(director, "attending")
    case, _ = request_feedback(fellow, attendingName="Sam Doe")
    member_id = request_to_join(unaffiliated, program, "attending").json["id"]
    director.client.post(f"/program/join-requests/{member_id}/approve", json=build_assignment("attending"))
    assert list_ids(unaffiliated, "/supervised-cases") == [case["id"]]
