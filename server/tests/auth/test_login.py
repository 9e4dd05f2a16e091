import pytest
from sqlalchemy import update

from plana.auth.passwords import hash_password, verify_password
from plana.core.database import db
from plana.directory.users import User
from tests.auth.support import get_account, log_in
from tests.factories import create_user


def test_access_token_identifies_the_user(client, fellow):
    access_token = log_in(client).json["accessToken"]
    assert get_account(client, access_token).json["user"]["displayName"] == "Maya Raman"


def test_email_ignores_case_and_surrounding_spaces(client, fellow):
    assert log_in(client, " Maya.Raman@Example.ORG ").status_code == 200


@pytest.mark.parametrize("email", ["maya.raman@example.org", "unknown@example.org", "not an address"])
def test_refusal_is_the_same_with_and_without_an_account(client, fellow, email):
    response = log_in(client, email, "incorrect")
    assert response.status_code == 401
    assert response.json == {"code": "invalid_credentials", "message": "Wrong email or password"}


def test_password_matches_in_either_unicode_composition(client):
    create_user("Maya Raman", password_hash=hash_password("r\u00e9tine-password"))
    assert log_in(client, password="re\u0301tine-password").status_code == 200


@pytest.mark.parametrize("password", ["", "x" * 257, "\ud800", 12345, None], ids=ascii)
def test_malformed_password_is_a_field_error(client, password):
    response = log_in(client, password=password)
    assert (response.status_code, response.json["field"]) == (422, "password")


def test_password_that_changes_during_verification_is_refused(client, fellow, monkeypatch):
    def verify_then_change_password(password_hash, password):
        with db.engine.begin() as connection:
            connection.execute(update(User).values(password_hash="changed"))
        return verify_password(password_hash, password)

    monkeypatch.setattr("plana.auth.service.verify_password", verify_then_change_password)
    assert log_in(client).status_code == 401
