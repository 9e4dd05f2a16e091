"""Credentials and consents that are valid in the backup, and were used or withdrawn after it."""

import pytest

from tests.enrollment.accounts.support import (
    register_account,
    request_invitation_code,
    request_reset_code,
    reset_password,
)
from tests.feedback.support import read_link_headers, request_feedback, withdraw_request
from tests.notifications.support import enable_notifications
from tests.responses import get_error, list_ids, list_items
from tests.restore.support import Backup, sign_in_again
from tests.scores.support import publish_score, set_consent


@pytest.fixture(autouse=True)
def day_after_the_consent(time_machine):
    time_machine.move_to("2027-01-15T12:00:00Z")


def list_leaderboard(actor):
    return list_items(sign_in_again(actor), "/scores/leaderboard", game="laser_tear")


def test_revoked_invitation_admits_nobody(client, director):
    code = request_invitation_code(director)
    backup = Backup()
    director.client.delete(f"/program/invitations/{list_ids(director, '/program/invitations')[0]}")
    backup.restore()
    assert get_error(register_account(client, code)) == (422, "invitation_revoked")


def test_used_reset_code_does_not_work_again(client, fellow):
    code = request_reset_code(client, fellow.user.email)
    backup = Backup()
    reset_password(client, fellow.user.email, code)
    backup.restore()
    assert get_error(reset_password(client, fellow.user.email, code)) == (422, "invalid_code")


def test_answer_link_of_a_withdrawn_request_does_not_work_again(client, fellow, attending):
    enable_notifications(attending, "feedback_request")
    _, request = request_feedback(fellow)
    headers = read_link_headers(attending)
    backup = Backup()
    withdraw_request(fellow, request)
    backup.restore()
    assert get_error(client.get("/feedback/link", headers=headers)) == (404, "link_inactive")


def test_withdrawn_leaderboard_consent_is_not_public_again(fellow):
    publish_score(fellow, 100)
    backup = Backup()
    set_consent(fellow, False, "2027-01-15T11:00:00.000Z")
    backup.restore()
    assert list_leaderboard(fellow) == []


def test_device_cannot_upload_a_consent_from_before_the_restore(backup, fellow):
    backup.restore()
    publish_score(sign_in_again(fellow), 100)
    assert list_leaderboard(fellow) == []


def test_user_can_consent_again(backup, fellow):
    backup.restore()
    set_consent(sign_in_again(fellow), True, "2027-01-15T13:00:00.000Z")
    assert fellow.client.get("/scores").json["consent"]["isGranted"]
