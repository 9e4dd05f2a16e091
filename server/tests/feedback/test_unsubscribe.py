"""The link that stops request emails without sign-in."""

import pytest

from tests.core.mail.support import list_mail
from tests.feedback.support import read_link_headers, read_page_headers, request_feedback
from tests.notifications.support import enable_notifications, get_preferences
from tests.responses import get_error
from tests.restore.support import Backup, sign_in_again


@pytest.fixture
def token(fellow, attending):
    enable_notifications(attending, "feedback_request", "weekly_summary")
    request_feedback(fellow)
    return read_page_headers(list_mail(attending)[0], "stop-emails")["X-Link-Token"]


def stop_emails(client, token):
    return client.post("/feedback/unsubscribe", headers={"X-Link-Token": token})


def test_link_disables_only_request_emails(client, attending, token):
    stop_emails(client, token)
    assert get_preferences(attending)["enabledTypes"] == ["weekly_summary"]


def test_token_does_not_apply_to_another_user(client, attending, director, token):
    other_token = token.replace(attending.user.id.hex, director.user.id.hex)
    assert get_error(stop_emails(client, other_token)) == (404, "link_inactive")


def test_link_to_a_previous_address_is_refused(client, attending, token):
    attending.user.email = "luis@example.net"
    assert get_error(stop_emails(client, token)) == (404, "link_inactive")


@pytest.mark.parametrize("malformed_token", ["", "unknown", "é.é"])
def test_malformed_token_is_refused(client, malformed_token):
    assert get_error(stop_emails(client, malformed_token)) == (404, "link_inactive")


def test_answer_token_does_not_unsubscribe(client, attending, token):
    assert stop_emails(client, read_link_headers(attending)["X-Answer-Token"]).status_code == 404


def test_unsubscribe_token_opens_no_request(client, token):
    assert client.get("/feedback/link", headers={"X-Answer-Token": token}).status_code == 404


def test_restore_does_not_enable_the_stopped_emails(client, attending, token):
    backup = Backup()
    stop_emails(client, token)
    backup.restore()
    assert get_preferences(sign_in_again(attending))["enabledTypes"] == ["weekly_summary"]
