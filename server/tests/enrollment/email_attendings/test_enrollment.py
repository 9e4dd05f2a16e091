"""Accepting an invitation with "Email me requests", and creating an account later."""

import pytest

from plana.directory.users import find_user
from tests.auth.support import build_authorization
from tests.core.mail.support import get_latest_mail
from tests.enrollment.accounts.support import (
    register_account,
    request_registration_code,
    request_reset_code,
    reset_password,
)
from tests.enrollment.email_attendings.support import (
    EMAIL,
    NAME,
    answer_new_request,
    enroll_by_email,
    invite_attending,
    request_settings_headers,
)
from tests.enrollment.members.support import send_invitation
from tests.factories import create_user
from tests.feedback.attendings.support import find_faculty_member, get_directory
from tests.feedback.support import COMMENT, pull_request, request_feedback
from tests.responses import get_error, list_values, pick_fields


def test_attendings_invitation_offers_email_requests(director):
    invite_attending(director)
    assert "Email me requests" in get_latest_mail(EMAIL).text_body


def test_invitation_to_an_existing_account_does_not_offer_email_requests(director):
    create_user(NAME)
    invite_attending(director)
    assert "Email me requests" not in get_latest_mail(EMAIL).text_body


def test_opening_the_invitation_enrolls_nobody(client, director):
    client.post("/auth/invitation", json={"email": EMAIL, "code": invite_attending(director)})
    assert find_user(EMAIL) is None


def test_enrollment_returns_the_settings_and_no_token(client, director):
    assert enroll_by_email(client, invite_attending(director)).json == {
        "email": EMAIL,
        "programName": "Lakeside Retina Fellowship",
        "isSubscribed": True,
        "isAwaitingConfirmation": False,
        "pendingCount": 0,
        "erasureAt": None,
    }


def test_enrollment_mails_the_waiting_requests_together(client, fellow, director):
    code = invite_attending(director)
    for _ in range(2):
        request_feedback(fellow, attendingName=NAME)
    enroll_by_email(client, code)
    assert get_latest_mail(EMAIL).subject == "2 feedback requests are waiting for you"


def test_answer_from_the_mail_has_the_attending_as_its_author(client, fellow, director, used_code):
    answer = pull_request(fellow, answer_new_request(client, fellow))
    assert pick_fields(answer, "comment", "attendingMemberId") == (COMMENT, find_faculty_member(director, NAME)["id"])


def test_coordinators_invitee_gets_no_request_before_the_confirmation(client, fellow, director, coordinator):
    enroll_by_email(client, invite_attending(coordinator))
    request_feedback(fellow, attendingName=NAME)
    assert get_latest_mail(EMAIL).subject == "You’re invited to Lakeside Retina Fellowship"


def test_confirmation_mails_the_waiting_request(client, fellow, director, coordinator):
    enroll_by_email(client, invite_attending(coordinator))
    request_feedback(fellow, attendingName=NAME)
    [admission] = get_directory(director)["admissions"]
    body = {"fullName": NAME, "claimedMemberId": admission["claimedMemberId"]}
    director.client.post(f"/attendings/{admission['memberId']}/confirmation", json=body)
    assert get_latest_mail(EMAIL).subject == "Maya Raman asked for your feedback"


@pytest.mark.parametrize("role", ["fellow", "coordinator", "director"])
def test_other_roles_need_an_account(client, director, role):
    assert get_error(enroll_by_email(client, send_invitation(director, role, EMAIL))) == (409, "account_required")


def test_code_does_not_enroll_an_existing_account(client, director):
    create_user(NAME)
    assert get_error(enroll_by_email(client, invite_attending(director))) == (409, "account_exists")


def test_code_does_not_enroll_another_address(client, director):
    response = enroll_by_email(client, invite_attending(director), "sam@example.org")
    assert get_error(response) == (422, "invitation_wrong_email")


def test_another_programs_code_does_not_end_the_membership(client, other_director, used_code):
    assert get_error(enroll_by_email(client, invite_attending(other_director))) == (409, "account_required")


def test_another_programs_code_does_not_set_a_password(client, other_director, used_code):
    register_account(client, invite_attending(other_director), email=EMAIL)
    assert find_user(EMAIL).has_password is False


def test_registration_with_another_programs_code_says_where_to_create_the_account(client, other_director, used_code):
    response = register_account(client, invite_attending(other_director), email=EMAIL)
    assert "Choose “Create an account” on Plana’s sign-in page" in response.json["message"]


def test_used_code_does_not_set_a_password(client, used_code):
    assert get_error(register_account(client, used_code, email=EMAIL)) == (422, "invitation_used")


def test_attending_without_a_password_cannot_sign_in(client, used_code):
    assert client.post("/auth/login", json={"email": EMAIL, "password": "any password"}).status_code == 401


def register_by_code(client):
    return register_account(client, request_registration_code(client, EMAIL), email=EMAIL)


def reset_by_code(client):
    return reset_password(client, EMAIL, request_reset_code(client, EMAIL))


@pytest.mark.parametrize("create_password", [register_by_code, reset_by_code])
def test_later_account_has_the_earlier_answers(client, fellow, used_code, create_password):
    answer_new_request(client, fellow)
    headers = build_authorization(create_password(client).json["accessToken"])
    assert list_values(client.get("/feedback/answers", headers=headers).json["items"], "comment") == [COMMENT]


@pytest.mark.parametrize("create_password", [register_by_code, reset_by_code])
def test_later_account_receives_requests_although_emails_are_off(client, fellow, used_code, create_password):
    client.put("/email-settings/subscription", headers=request_settings_headers(client), json={"enabled": False})
    _, request = request_feedback(fellow, attendingName=NAME)
    create_password(client)
    assert pull_request(fellow, request)["status"] == "pending"
