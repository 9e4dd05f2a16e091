import pytest
from sqlalchemy import text

from plana.core.database import db
from plana.directory.users import find_user
from tests.auth.support import FELLOW_EMAIL, get_account, log_in
from tests.clock import advance_clock
from tests.concurrency import run_concurrently
from tests.core.mail.support import get_latest_mail
from tests.enrollment.accounts.support import (
    NEW_EMAIL,
    NEW_PASSWORD,
    build_registration,
    register_account,
    request_registration_code,
)
from tests.responses import get_error


@pytest.fixture
def code(client):
    return request_registration_code(client)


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
