import pytest
from sqlalchemy import select

from plana.auth.models import ClientType
from plana.auth.service import create_session, create_tokens
from plana.core.database import db
from plana.notifications.models import Device
from tests.auth.support import build_authorization
from tests.concurrency import run_concurrently
from tests.notifications.support import enable_notifications, send_program_update


class DeviceSession:
    """One more sign-in of `actor`."""

    def __init__(self, actor):
        self.client = actor.client
        self.access_token, self.refresh_token = create_tokens(actor.user, create_session(actor.user, ClientType.APP))

    def send_request(self, path, token=None, **options):
        return self.client.post(path, headers=build_authorization(token or self.access_token), **options)

    def register_device(self):
        assert self.send_request("/devices", json={"platform": "ios"}).status_code == 204

    def fetch_titles(self):
        return [item["title"] for item in self.send_request("/devices/current/deliveries").json["items"]]


@pytest.fixture
def phone(subscriber):
    session = DeviceSession(subscriber)
    session.register_device()
    return session


def test_a_device_fetches_each_notification_once(subscriber, phone):
    send_program_update(subscriber, "Update")
    assert (phone.fetch_titles(), phone.fetch_titles()) == (["Update"], [])


def test_each_device_of_a_user_fetches_the_notification(subscriber, phone):
    tablet = DeviceSession(subscriber)
    tablet.register_device()
    send_program_update(subscriber, "Update")
    assert (phone.fetch_titles(), tablet.fetch_titles()) == (["Update"], ["Update"])


def test_concurrent_requests_of_one_device_share_one_delivery(subscriber, phone):
    send_program_update(subscriber, "Update")
    assert sorted(run_concurrently(phone.fetch_titles, phone.fetch_titles)) == [[], ["Update"]]


def test_a_notification_that_was_read_elsewhere_is_not_delivered(subscriber, phone):
    send_program_update(subscriber)
    subscriber.client.post("/notifications/read")
    assert phone.fetch_titles() == []


def test_a_new_device_does_not_fetch_earlier_notifications(subscriber):
    send_program_update(subscriber)
    tablet = DeviceSession(subscriber)
    tablet.register_device()
    assert tablet.fetch_titles() == []


def test_registering_again_loses_no_notification(subscriber, phone):
    send_program_update(subscriber, "Update")
    phone.register_device()
    assert phone.fetch_titles() == ["Update"]


def test_a_device_does_not_fetch_the_notifications_of_other_users(phone, director):
    enable_notifications(director, "program_update")
    send_program_update(director)
    assert phone.fetch_titles() == []


def test_an_unregistered_device_is_refused(subscriber):
    assert subscriber.client.post("/devices/current/deliveries").status_code == 404


def test_sign_out_deletes_the_device(phone):
    phone.send_request("/auth/logout", phone.refresh_token)
    assert db.session.scalars(select(Device)).all() == []
