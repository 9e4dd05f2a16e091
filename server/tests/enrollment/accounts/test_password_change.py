import pytest

from tests.auth.support import FELLOW_EMAIL, get_account, log_in, refresh_tokens
from tests.concurrency import run_concurrently
from tests.core.mail.support import get_latest_mail
from tests.enrollment.accounts.support import (
    NEW_EMAIL,
    NEW_PASSWORD,
    request_registration_code,
    request_reset_code,
    reset_password,
)
from tests.factories import PASSWORD, create_user
from tests.responses import get_error


@pytest.fixture
def code(client, fellow):
    return request_reset_code(client, FELLOW_EMAIL)


def change_password(actor, current_password=PASSWORD):
    return actor.client.put("/me/password", json={"currentPassword": current_password, "newPassword": NEW_PASSWORD})


def test_reset_replaces_the_password(client, code):
    reset_password(client, FELLOW_EMAIL, code)
    assert [log_in(client, password=password).status_code for password in (PASSWORD, NEW_PASSWORD)] == [401, 200]


def test_reset_revokes_every_earlier_session(client, fellow, code):
    reset_password(client, FELLOW_EMAIL, code)
    assert get_error(fellow.client.get("/me")) == (401, "session_expired")


def test_reset_signs_in_a_user_who_reached_the_sign_in_limit(client, code, monkeypatch):
    monkeypatch.setattr("plana.core.rate_limits.credentials.MAX_FAILURES_PER_EMAIL", 1)
    assert [log_in(client, password="incorrect").status_code for _ in range(2)] == [401, 429]
    assert get_account(client, reset_password(client, FELLOW_EMAIL, code).json["accessToken"]).status_code == 200


def test_reset_code_works_once_under_concurrency(app, code):
    def get_reset_status():
        return reset_password(app.test_client(), FELLOW_EMAIL, code).status_code

    assert sorted(run_concurrently(get_reset_status, get_reset_status)) == [200, 422]


def test_reset_code_is_refused_for_another_account(client, director, code):
    assert get_error(reset_password(client, director.user.email, code)) == (422, "invalid_code")


def test_registration_code_is_not_a_reset_code(client):
    registration_code = request_registration_code(client)
    create_user(email=NEW_EMAIL)
    assert get_error(reset_password(client, NEW_EMAIL, registration_code)) == (422, "invalid_code")


def test_refused_password_does_not_use_the_code(client, code):
    assert reset_password(client, FELLOW_EMAIL, code, "short").json["field"] == "password"
    assert reset_password(client, FELLOW_EMAIL, code).status_code == 200


def test_address_without_an_account_is_mailed_a_notice_without_a_code(client):
    assert request_reset_code(client, NEW_EMAIL) is None
    assert get_latest_mail(NEW_EMAIL).subject == "No Plana account uses this address"


def test_change_replaces_the_password(client, fellow):
    change_password(fellow)
    assert [log_in(client, password=password).status_code for password in (PASSWORD, NEW_PASSWORD)] == [401, 200]


def test_change_revokes_the_other_sessions(client, fellow):
    other_tokens = log_in(client).json
    change_password(fellow)
    assert get_account(client, other_tokens["accessToken"]).status_code == 401
    assert refresh_tokens(client, other_tokens["refreshToken"]).status_code == 401


def test_change_keeps_its_own_session_and_those_of_other_users(fellow, director):
    change_password(fellow)
    assert [actor.client.get("/me").status_code for actor in (fellow, director)] == [200, 200]


def test_change_revokes_reset_codes(client, fellow, code):
    change_password(fellow)
    assert get_error(reset_password(client, FELLOW_EMAIL, code)) == (422, "invalid_code")


def test_change_is_reported_by_mail(fellow):
    change_password(fellow)
    assert get_latest_mail(FELLOW_EMAIL).subject == "Your Plana password was changed"


def test_wrong_current_password_is_a_field_error(fellow):
    response = change_password(fellow, "incorrect")
    assert (response.status_code, response.json["field"]) == (422, "currentPassword")


def test_wrong_current_passwords_are_limited(fellow, monkeypatch):
    monkeypatch.setattr("plana.core.rate_limits.credentials.MAX_FAILURES_PER_EMAIL_AND_CLIENT", 2)
    assert [change_password(fellow, "incorrect").status_code for _ in range(3)] == [422, 422, 429]
