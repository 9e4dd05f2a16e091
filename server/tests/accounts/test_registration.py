import pytest
from sqlalchemy import text

from plana.accounts.users import find_user
from plana.database import db
from tests.accounts.support import (
    NEW_EMAIL,
    NEW_PASSWORD,
    build_registration,
    get_latest_mail,
    request_invitation_code,
    request_registration_code,
)
from tests.auth.support import FELLOW_EMAIL, advance_clock, get_account, get_error, log_in
from tests.factories import create_user
from tests.support import run_concurrently


@pytest.fixture
def code(client):
    return request_registration_code(client)


def register_account(client, code, **fields):
    return client.post("/auth/register", json=build_registration(code, **fields))


def preview_invitation(client, code, email=NEW_EMAIL):
    return client.post("/auth/invitation", json={"email": email, "code": code})


def test_registration_signs_in_with_no_permissions(client, code):
    account = get_account(client, register_account(client, code, isAdmin=True).json["accessToken"]).json
    assert (account["user"]["email"], account["permissions"]) == (NEW_EMAIL, [])


def test_chosen_password_signs_in(client, code):
    register_account(client, code)
    assert log_in(client, NEW_EMAIL, NEW_PASSWORD).status_code == 200


def test_no_account_exists_before_the_code_is_entered(code):
    assert find_user(NEW_EMAIL) is None


def test_stored_row_omits_the_code_and_the_address(code):
    row = db.session.scalars(text("SELECT stored::text FROM verification_codes stored")).one()
    assert (code in row, NEW_EMAIL in row) == (False, False)


def test_email_and_code_ignore_case_and_surrounding_spaces(client, code):
    assert register_account(client, f" {code.lower()} ", email=" Sam@Example.ORG ").status_code == 200


def test_code_is_refused_for_another_address(client, code):
    assert get_error(register_account(client, code, email="other@example.org")) == (422, "invalid_code")


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (61, 422)])
def test_code_lasts_one_hour(client, code, age_minutes, expected_status):
    with advance_clock(minutes=age_minutes):
        assert register_account(client, code).status_code == expected_status


def test_later_request_does_not_invalidate_a_code(client, code):
    request_registration_code(client)
    assert register_account(client, code).status_code == 200


def test_concurrent_registrations_create_one_account(app, code):
    def get_registration_status():
        return register_account(app.test_client(), code).status_code

    assert sorted(run_concurrently(get_registration_status, get_registration_status)) in ([200, 409], [200, 422])


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("password", "123456789", "Use at least 10 characters."),
        ("displayName", " \u200b ", "Enter your name."),
        ("email", "sam@example", "Enter a valid email address."),
        ("email", "sam@example.org\nBcc: other@example.org", "Enter a valid email address."),
        ("email", "müller@example.org", "Enter a valid email address."),
        ("email", "=?utf-8?q?other=40example.com?=@example.org", "Enter a valid email address."),
    ],
)
def test_invalid_field_is_named_in_the_refusal(client, field, value, expected_message):
    error = register_account(client, "AAAAAAAA", **{field: value}).json
    assert (error["field"], error["message"]) == (field, expected_message)


@pytest.mark.parametrize("path", ["/auth/register/code", "/auth/password-reset/code"])
@pytest.mark.parametrize("email", [FELLOW_EMAIL, NEW_EMAIL])
def test_code_requests_get_the_same_responses_with_and_without_an_account(client, fellow, path, email):
    assert [client.post(path, json={"email": email}).status_code for _ in range(6)] == [204] * 5 + [429]


@pytest.mark.parametrize("path", ["/auth/register", "/auth/password-reset", "/auth/invitation"])
def test_wrong_code_gets_the_same_response_with_and_without_an_account(client, fellow, path):
    with_account = client.post(path, json=build_registration("AAAAAAAA", email=FELLOW_EMAIL))
    without_account = client.post(path, json=build_registration("AAAAAAAA"))
    assert with_account.json == without_account.json


@pytest.mark.parametrize("path", ["/auth/register", "/auth/password-reset", "/auth/invitation"])
def test_eleventh_wrong_code_is_limited(client, path):
    statuses = [client.post(path, json=build_registration("AAAAAAAA")).status_code for _ in range(11)]
    assert statuses == [422] * 10 + [429]


def test_existing_account_is_mailed_a_notice_without_a_code(client, fellow):
    assert request_registration_code(client, FELLOW_EMAIL) is None
    assert get_latest_mail(FELLOW_EMAIL).subject == "You already have a Plana account"


def test_invitation_code_creates_the_account_and_joins_the_program(client, director):
    tokens = register_account(client, request_invitation_code(director)).json
    membership = get_account(client, tokens["accessToken"]).json["membership"]
    assert (membership["role"], membership["status"]) == ("coordinator", "active")


def test_forwarded_invitation_code_creates_no_account(client, director):
    response = register_account(client, request_invitation_code(director), email="other@example.org")
    assert get_error(response) == (422, "invitation_wrong_email")
    assert find_user("other@example.org") is None


def test_expired_invitation_code_says_that_it_expired(client, director):
    invitation_code = request_invitation_code(director)
    with advance_clock(days=15):
        assert get_error(register_account(client, invitation_code)) == (422, "invitation_expired")


def test_invitation_code_does_not_replace_an_existing_account(client, director):
    create_user(email=NEW_EMAIL)
    assert get_error(register_account(client, request_invitation_code(director))) == (409, "account_exists")
    assert log_in(client, NEW_EMAIL).status_code == 200


def test_preview_describes_the_invitation(client, director):
    assert preview_invitation(client, request_invitation_code(director)).json == {
        "programName": "Lakeside Retina Fellowship",
        "role": "coordinator",
        "facultyName": None,
        "hasAccount": False,
    }


def test_preview_tells_the_owner_of_the_address_about_their_account(client, director):
    create_user(email=NEW_EMAIL)
    assert preview_invitation(client, request_invitation_code(director)).json["hasAccount"] is True


def test_preview_does_not_use_the_code(client, director):
    invitation_code = request_invitation_code(director)
    preview_invitation(client, invitation_code)
    assert register_account(client, invitation_code).status_code == 200
