"""The email settings, data copy and erasure of an attending without a password."""

import json
from base64 import b64decode
from io import BytesIO
from zipfile import ZipFile

import pytest
from sqlalchemy import select

from plana.core.database import db
from plana.core.mail.models import QueuedMail
from plana.directory.users import find_user
from tests.clock import advance_clock
from tests.core.mail.support import get_latest_mail
from tests.enrollment.accounts.support import register_account, request_registration_code
from tests.enrollment.email_attendings.support import EMAIL, NAME, answer_new_request, request_settings_headers
from tests.feedback.support import (
    COMMENT,
    build_link_headers,
    list_link_urls,
    pull_request,
    read_page_headers,
    request_feedback,
)
from tests.privacy.support import run_worker_after
from tests.responses import list_field, list_values, pick_fields


@pytest.fixture
def headers(client, used_code):
    return request_settings_headers(client)


def read_unsubscribe_token(mail):
    return read_page_headers(mail, "stop-emails")["X-Link-Token"]


def read_answer_token(mail):
    return build_link_headers(list_link_urls(mail)[0])["X-Answer-Token"]


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (60, 404)])
def test_link_expires_after_an_hour(client, headers, minutes, expected_status):
    with advance_clock(minutes=minutes):
        assert client.get("/email-settings", headers=headers).status_code == expected_status


def test_link_ends_when_the_attending_creates_a_password(client, headers):
    register_account(client, request_registration_code(client, EMAIL), email=EMAIL)
    assert client.get("/email-settings", headers=headers).status_code == 404


def test_account_holder_gets_no_link(client, attending):
    client.post("/email-settings/link", json={"email": attending.user.email})
    assert "email-settings#" not in get_latest_mail(attending.user.email).text_body


def test_response_does_not_reveal_an_unknown_address(client):
    assert client.post("/email-settings/link", json={"email": "nobody@example.org"}).status_code == 204


@pytest.mark.parametrize("read_token", [read_unsubscribe_token, read_answer_token])
def test_token_of_a_forwarded_request_opens_no_settings(client, fellow, used_code, read_token):
    request_feedback(fellow, attendingName=NAME)
    token = read_token(get_latest_mail(EMAIL))
    assert client.get("/email-settings", headers={"X-Link-Token": token}).status_code == 404


def test_unsubscribed_attending_gets_no_request(client, fellow, headers):
    client.put("/email-settings/subscription", headers=headers, json={"enabled": False})
    request_feedback(fellow, attendingName=NAME)
    assert get_latest_mail(EMAIL).subject == "Your Plana email settings"


def test_unsubscribing_returns_open_requests_to_the_director(client, fellow, director, headers):
    request_feedback(fellow, attendingName=NAME)
    client.put("/email-settings/subscription", headers=headers, json={"enabled": False})
    assert list_field(director, "/feedback/unrouted", "reason") == ["unsubscribed"]


def test_subscribing_again_sends_a_waiting_request_once(client, fellow, headers):
    client.put("/email-settings/subscription", headers=headers, json={"enabled": False})
    request_feedback(fellow, attendingName=NAME)
    client.put("/email-settings/subscription", headers=headers, json={"enabled": True})
    subjects = db.session.scalars(select(QueuedMail.subject).filter_by(recipient=EMAIL)).all()
    assert subjects.count("Maya Raman asked for your feedback") == 1


def test_resending_replaces_an_expired_answer_link(client, fellow, used_code):
    request_feedback(fellow, attendingName=NAME)
    with advance_clock(days=20):
        client.post("/email-settings/resend", headers=request_settings_headers(client))
        [url] = list_link_urls(get_latest_mail(EMAIL))
        assert client.get("/feedback/link", headers=build_link_headers(url)).status_code == 200


def test_data_copy_has_the_attendings_answers(client, fellow, headers):
    answer_new_request(client, fellow)
    content = client.get("/email-settings/data-copy", headers=headers).json["content"]
    data_sets = json.loads(ZipFile(BytesIO(b64decode(content))).read("data.json"))
    assert list_values(data_sets["feedback_answers"], "comment") == [COMMENT]


def test_deletion_erases_the_attending_after_seven_days(client, headers):
    client.post("/email-settings/deletion", headers=headers)
    run_worker_after(days=7)
    assert find_user(EMAIL) is None


def test_erased_attendings_answer_stays_without_an_author(client, fellow, headers):
    request = answer_new_request(client, fellow)
    client.post("/email-settings/deletion", headers=headers)
    run_worker_after(days=7)
    assert pick_fields(pull_request(fellow, request), "comment", "attendingMemberId") == (COMMENT, None)


def test_canceled_deletion_erases_nothing(client, headers):
    client.post("/email-settings/deletion", headers=headers)
    client.delete("/email-settings/deletion", headers=headers)
    run_worker_after(days=7)
    assert find_user(EMAIL) is not None


def test_deletion_mail_links_to_a_page_that_needs_no_sign_in(client, headers):
    client.post("/email-settings/deletion", headers=headers)
    assert "Review the request: http://localhost/app/email-settings\n" in get_latest_mail(EMAIL).text_body
