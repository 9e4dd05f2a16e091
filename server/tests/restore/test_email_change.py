"""An email change after the backup."""

import pytest

from plana.core.events.storage import list_event_paths
from tests.auth.support import FELLOW_EMAIL, log_in
from tests.core.mail.support import get_latest_mail
from tests.enrollment.accounts.support import NEW_EMAIL, request_code, request_reset_code, reset_password
from tests.factories import PASSWORD
from tests.feedback.support import request_feedback
from tests.notifications.support import enable_notifications
from tests.restore.support import Backup, sign_in_again


def change_email(actor, email=NEW_EMAIL):
    code = request_code(actor.client, "/me/email/code", email, password=PASSWORD)
    assert actor.client.put("/me/email", json={"email": email, "code": code}).status_code in (200, 204)


@pytest.fixture
def restored_fellow(backup, fellow):
    change_email(fellow)
    backup.restore()
    return fellow


def test_previous_address_receives_no_reset_code(client, restored_fellow):
    assert request_reset_code(client, FELLOW_EMAIL) is None


def test_new_address_signs_in(client, restored_fellow):
    assert log_in(client, NEW_EMAIL).json["userId"] == str(restored_fellow.user.id)


def test_sign_in_stores_the_new_address_again(client, restored_fellow):
    log_in(client, NEW_EMAIL)
    assert restored_fellow.user.email == NEW_EMAIL


def test_new_address_can_reset_the_password(client, restored_fellow):
    response = reset_password(client, NEW_EMAIL, request_reset_code(client, NEW_EMAIL))
    assert response.json["userId"] == str(restored_fellow.user.id)


def test_only_the_latest_of_two_new_addresses_signs_in(client, backup, fellow):
    emails = [NEW_EMAIL, "maya@example.org"]
    for email in emails:
        change_email(fellow, email)
    backup.restore()
    assert [log_in(client, email).status_code for email in emails] == [401, 200]


def test_previous_address_receives_no_feedback_request(fellow, attending):
    enable_notifications(attending, "feedback_request")
    backup = Backup()
    change_email(attending)
    backup.restore()
    request_feedback(sign_in_again(fellow))
    assert get_latest_mail("luis.munoz@example.org") is None


def test_event_holds_no_address(fellow):
    change_email(fellow)
    [path] = list_event_paths()
    assert "@" not in path.read_text()
