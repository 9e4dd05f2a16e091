import pytest
from sqlalchemy import func, select

from plana.core.database import db
from plana.notifications.models import Device
from tests.auth.support import build_authorization, get_account, log_in, refresh_tokens


@pytest.fixture(autouse=True)
def limit_of_two_sessions(fellow, monkeypatch):
    monkeypatch.setattr("plana.auth.service.MAX_SESSIONS_PER_USER", 2)


def test_sign_in_beyond_the_limit_revokes_the_least_recently_used_session(client):
    sessions = [log_in(client).json, log_in(client).json]
    refresh_tokens(client, sessions[0]["refreshToken"])
    sessions.append(log_in(client).json)
    assert [get_account(client, tokens["accessToken"]).status_code for tokens in sessions] == [200, 401, 200]


def test_sessions_of_another_user_are_not_revoked(client, attending):
    for _ in range(3):
        log_in(client)
    assert attending.client.get("/me").status_code == 200


def test_account_has_no_more_devices_than_sessions(client):
    for _ in range(3):
        headers = build_authorization(log_in(client).json["accessToken"])
        client.post("/devices", json={"platform": "ios"}, headers=headers)
    assert db.session.scalar(select(func.count(Device.id))) == 2
