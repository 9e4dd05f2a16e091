import jwt
import pytest
from sqlalchemy import delete

from plana.core.database import db
from plana.directory.users import User
from tests.auth.support import build_authorization, get_account, log_in, refresh_tokens
from tests.clock import advance_clock
from tests.concurrency import run_concurrently
from tests.responses import get_error


@pytest.fixture
def tokens(client, fellow):
    return log_in(client).json


def test_refresh_replaces_an_expired_access_token(client, tokens):
    with advance_clock(minutes=16):
        assert get_account(client, tokens["accessToken"]).status_code == 401
        access_token = refresh_tokens(client, tokens["refreshToken"]).json["accessToken"]
        assert get_account(client, access_token).status_code == 200


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (91, 401)])
def test_refresh_token_lasts_90_days(client, tokens, age_days, expected_status):
    with advance_clock(days=age_days):
        assert refresh_tokens(client, tokens["refreshToken"]).status_code == expected_status


@pytest.mark.parametrize(("age_hours", "expected_status"), [(23, 200), (25, 401)])
def test_previous_refresh_token_lasts_24_hours(client, tokens, age_hours, expected_status):
    refresh_tokens(client, tokens["refreshToken"])
    with advance_clock(hours=age_hours):
        assert refresh_tokens(client, tokens["refreshToken"]).status_code == expected_status


def test_reuse_of_an_older_refresh_token_revokes_the_session(client, tokens):
    second_tokens = refresh_tokens(client, tokens["refreshToken"]).json
    third_tokens = refresh_tokens(client, second_tokens["refreshToken"]).json
    refresh_tokens(client, tokens["refreshToken"])
    assert get_error(refresh_tokens(client, third_tokens["refreshToken"])) == (401, "session_expired")


def test_concurrent_refreshes_both_succeed(app, tokens):
    def get_refresh_status():
        return refresh_tokens(app.test_client(), tokens["refreshToken"]).status_code

    assert run_concurrently(get_refresh_status, get_refresh_status) == [200, 200]


def test_logout_revokes_only_its_own_session(client, fellow, tokens):
    client.post("/auth/logout", headers=build_authorization(tokens["refreshToken"]))
    assert get_account(client, tokens["accessToken"]).status_code == 401
    assert get_account(client, fellow.access_token).status_code == 200


@pytest.mark.parametrize("token", ["", "text", "a.b.c", "two words"])
def test_malformed_token_answers_401(client, token):
    assert get_error(get_account(client, token)) == (401, "invalid_token")


@pytest.mark.parametrize(("key", "algorithm"), [("another-key" * 4, "HS256"), (None, "none")])
def test_token_without_the_server_signature_answers_401(client, tokens, key, algorithm):
    claims = jwt.decode(tokens["accessToken"], options={"verify_signature": False})
    assert get_error(get_account(client, jwt.encode(claims, key, algorithm))) == (401, "invalid_token")


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_error(get_account(client, tokens["refreshToken"])) == (401, "invalid_token")


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert get_error(refresh_tokens(client, tokens["accessToken"])) == (401, "invalid_token")


@pytest.mark.parametrize("age_days", [0, 91])
def test_tokens_of_a_deleted_account_answer_account_deleted(client, tokens, age_days):
    db.session.execute(delete(User))
    with advance_clock(days=age_days):
        assert get_error(get_account(client, tokens["accessToken"])) == (401, "account_deleted")
        assert get_error(refresh_tokens(client, tokens["refreshToken"])) == (401, "account_deleted")
