from functools import partial

import pytest
from sqlalchemy import select

from plana.auth.cleanup import delete_expired_auth_rows
from plana.core.database import db
from plana.core.idempotency.models import StoredResponse
from tests.auth.support import get_account
from tests.clock import advance_clock
from tests.concurrency import run_concurrently
from tests.enrollment.accounts.support import build_registration, request_registration_code
from tests.enrollment.members.support import remove_member
from tests.responses import get_error, list_field

KEY = "5b1f3c0e-8a47-4d0b-9c36-2f7e6a1d4b98"
HEADERS = {"Idempotency-Key": KEY}


def publish_post(admin, title="Maintenance", key=KEY):
    body = {"kind": "announcement", "title": title, "body": "Sunday night", "isPublished": True}
    return admin.client.post("/admin/announcements", json=body, headers={"Idempotency-Key": key})


def list_titles(admin):
    return list_field(admin, "/admin/announcements", "title")


def add_location(staff):
    return staff.client.post("/program/locations", json={"name": "Main OR"}, headers=HEADERS)


@pytest.fixture
def register_account(client):
    code = request_registration_code(client)
    return lambda **fields: client.post("/auth/register", json=build_registration(code, **fields), headers=HEADERS)


def test_overlapping_attempts_publish_one_post(admin):
    responses = run_concurrently(*[partial(publish_post, admin)] * 4)
    assert ([response.status_code for response in responses], list_titles(admin)) == ([200] * 4, ["Maintenance"])


def test_same_post_under_another_key_is_published_again(admin):
    publish_post(admin)
    publish_post(admin, key="0d9a6c52-7e31-4f88-b1a4-93c5e2f07d16")
    assert list_titles(admin) == ["Maintenance", "Maintenance"]


def test_another_post_under_the_same_key_is_published(admin):
    publish_post(admin)
    publish_post(admin, title="New games")
    assert list_titles(admin) == ["New games", "Maintenance"]


def test_another_user_with_the_same_key_does_not_receive_the_response(director, other_director):
    assert add_location(director).json["id"] != add_location(other_director).json["id"]


def test_removed_member_does_not_receive_the_response(director, coordinator):
    add_location(coordinator)
    remove_member(director, coordinator)
    assert add_location(coordinator).status_code == 403


def test_refusal_is_not_repeated(director):
    location_id = director.client.post("/program/locations", json={"name": "Main OR"}).json["id"]
    refusal = add_location(director)
    director.client.patch(f"/program/locations/{location_id}", json={"name": "Annex"})
    assert (refusal.status_code, add_location(director).status_code) == (422, 200)


def test_key_that_is_not_a_uuid_is_refused(admin):
    assert get_error(publish_post(admin, key="1")) == (400, "invalid_idempotency_key")


def test_repeated_registration_signs_the_user_in(client, register_account):
    register_account()
    assert get_account(client, register_account().json["accessToken"]).json["user"]["email"] == "sam@example.org"


def test_repeated_registration_on_the_website_sets_the_refresh_cookie(client, register_account):
    register_account(client="web")
    client.delete_cookie("refresh_token_cookie", path="/auth")
    register_account(client="web")
    assert client.get_cookie("refresh_token_cookie", path="/auth").http_only


def test_stored_response_holds_neither_the_tokens_nor_the_key(register_account):
    secrets = [*register_account().json.values(), KEY]
    stored = db.session.scalars(select(StoredResponse)).one()
    assert [secret for secret in secrets if secret in stored.request_hash + stored.ciphertext.decode()] == []


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_response_is_kept_for_a_day(admin, age_hours, expected_count):
    publish_post(admin)
    with advance_clock(hours=age_hours):
        delete_expired_auth_rows()
    assert len(db.session.scalars(select(StoredResponse)).all()) == expected_count
