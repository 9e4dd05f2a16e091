import pytest

from tests.auth.support import FELLOW_EMAIL, log_in
from tests.enrollment.accounts.support import request_reset_code, reset_password
from tests.factories import PASSWORD


@pytest.fixture(autouse=True)
def skip_password_hashing(monkeypatch):
    """These tests sign in hundreds of times, and Argon2 is slow by design."""
    monkeypatch.setattr("plana.auth.service.verify_password", lambda _password_hash, password: password == PASSWORD)


def fail_logins(client, count, email=FELLOW_EMAIL, **options):
    return [log_in(client, email, "incorrect", **options).status_code for _ in range(count)]


@pytest.mark.parametrize("email", [FELLOW_EMAIL, "unknown@example.org"])
def test_eleventh_failure_is_limited_with_and_without_an_account(client, fellow, email):
    assert fail_logins(client, 11, email) == [401] * 10 + [429]


def test_limit_also_refuses_the_correct_password(client, fellow):
    fail_logins(client, 10)
    assert log_in(client).status_code == 429


def test_refusal_says_when_to_retry(client, time_machine):
    time_machine.move_to("2027-01-14T12:00:00Z", tick=False)
    fail_logins(client, 10)
    response = log_in(client)
    assert response.json["message"] == "Too many attempts. Try again in 15 minutes."
    assert response.headers["Retry-After"] == "900"


def test_successful_sign_ins_from_one_address_are_not_limited(client, fellow, monkeypatch):
    monkeypatch.setattr("plana.core.rate_limits.credentials.MAX_FAILURES_PER_CLIENT", 5)
    assert {log_in(client).status_code for _ in range(12)} == {200}


def test_failures_of_a_colleague_at_the_same_address_do_not_block_sign_in(client, fellow, monkeypatch):
    monkeypatch.setattr("plana.core.rate_limits.credentials.MAX_FAILURES_PER_CLIENT", 15)
    fail_logins(client, 20, "hana.cho@example.org")
    assert log_in(client).status_code == 200


def test_one_client_cannot_lock_out_another(client, fellow):
    fail_logins(client, 101, remote_address="192.0.2.1")
    assert log_in(client, remote_address="192.0.2.2").status_code == 200


def test_failures_for_one_email_are_limited_across_clients(client, fellow):
    for index in range(10):
        fail_logins(client, 10, remote_address=f"192.0.2.{index}")
    assert fail_logins(client, 1, remote_address="192.0.2.99") == [429]


def test_failures_of_one_client_are_limited_across_emails(client, monkeypatch):
    monkeypatch.setattr("plana.core.rate_limits.credentials.MAX_FAILURES_PER_CLIENT", 2)
    statuses = [log_in(client, f"user{index}@example.org", "incorrect").status_code for index in range(3)]
    assert statuses == [401, 401, 429]


def test_password_reset_lifts_the_limit_of_every_client(client, fellow):
    for index in range(10):
        fail_logins(client, 10, remote_address=f"192.0.2.{index}")
    reset_password(client, FELLOW_EMAIL, request_reset_code(client, FELLOW_EMAIL), PASSWORD)
    assert log_in(client, remote_address="192.0.2.1").status_code == 200


def test_requesting_a_reset_code_does_not_lift_the_limit(client, fellow):
    fail_logins(client, 10)
    request_reset_code(client, FELLOW_EMAIL)
    assert log_in(client).status_code == 429
