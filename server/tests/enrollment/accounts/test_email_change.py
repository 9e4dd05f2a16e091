import pytest

from tests.auth.support import FELLOW_EMAIL, log_in
from tests.core.mail.support import get_latest_mail, read_code
from tests.enrollment.accounts.support import NEW_EMAIL, get_profile, request_reset_code, reset_password
from tests.factories import PASSWORD, create_user
from tests.responses import get_error


def request_email_change(actor, email=NEW_EMAIL, password=PASSWORD):
    return actor.client.post("/me/email/code", json={"email": email, "password": password})


def change_email(actor, code, email=NEW_EMAIL):
    return actor.client.put("/me/email", json={"email": email, "code": code})


@pytest.fixture
def code(fellow):
    request_email_change(fellow)
    return read_code(NEW_EMAIL)


def test_email_is_unchanged_until_the_code_is_entered(fellow, code):
    assert get_profile(fellow)["email"] == FELLOW_EMAIL


def test_only_the_new_email_signs_in_after_the_change(client, fellow, code):
    change_email(fellow, code)
    assert [log_in(client, email).status_code for email in (FELLOW_EMAIL, NEW_EMAIL)] == [401, 200]


def test_previous_address_is_told_of_the_change(fellow, code):
    change_email(fellow, code)
    assert "You now sign in to Plana with sam@example.org." in get_latest_mail(FELLOW_EMAIL).text_body


def test_wrong_password_sends_no_code(fellow):
    assert request_email_change(fellow, password="incorrect").json["field"] == "password"
    assert get_latest_mail(NEW_EMAIL) is None


def test_current_email_is_refused_as_the_new_one(fellow):
    assert request_email_change(fellow, FELLOW_EMAIL.upper()).json["message"] == "That’s already your email."


def test_request_for_the_address_of_another_account_succeeds_without_a_code(fellow, director):
    assert request_email_change(fellow, director.user.email).status_code == 204
    assert read_code(director.user.email) is None


def test_code_is_refused_for_another_address(fellow, code):
    assert get_error(change_email(fellow, code, "other@example.org")) == (422, "invalid_code")


def test_code_is_refused_for_another_user(director, code):
    assert get_error(change_email(director, code)) == (422, "invalid_code")


def test_address_that_was_registered_meanwhile_is_refused(fellow, code):
    create_user(email=NEW_EMAIL)
    assert get_error(change_email(fellow, code)) == (409, "account_exists")


def test_reset_code_sent_to_the_previous_address_is_revoked(client, fellow, code):
    reset_code = request_reset_code(client, FELLOW_EMAIL)
    change_email(fellow, code)
    assert get_error(reset_password(client, FELLOW_EMAIL, reset_code)) == (422, "invalid_code")
