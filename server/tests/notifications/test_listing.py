from datetime import timedelta

from sqlalchemy import update

from plana.core.database import db
from plana.core.dates import get_now
from plana.notifications.listing import delete_expired_notifications
from plana.notifications.models import Notification, NotificationType
from plana.notifications.service import notify_each_user
from tests.notifications.support import build_content, enable_notifications, list_notifications, send_program_update


def count_unread(actor):
    return actor.client.get("/notifications/unread-count").json["unreadCount"]


def test_the_list_starts_with_the_latest_notification(subscriber):
    send_program_update(subscriber, "First")
    send_program_update(subscriber, "Second")
    assert [item["title"] for item in list_notifications(subscriber)] == ["Second", "First"]


def test_pages_hold_every_notification_once_when_timestamps_are_equal(subscriber):
    notify_each_user([(subscriber.user.id, build_content())] * 60, NotificationType.PROGRAM_UPDATE)
    db.session.execute(update(Notification).values(created_at=get_now()))
    first_page = subscriber.client.get("/notifications").json
    last_page = subscriber.client.get("/notifications", query_string={"cursor": first_page["nextCursor"]}).json
    assert (len(first_page["items"]), len(last_page["items"]), last_page["nextCursor"]) == (50, 10, None)
    assert len({item["id"] for item in first_page["items"] + last_page["items"]}) == 60


def test_the_list_omits_the_notifications_of_other_users(subscriber, director):
    send_program_update(subscriber)
    assert list_notifications(director) == []


def test_reading_one_notification_leaves_the_other_unread(subscriber):
    send_program_update(subscriber)
    send_program_update(subscriber)
    subscriber.client.post(f"/notifications/{list_notifications(subscriber)[0]['id']}/read")
    assert count_unread(subscriber) == 1


def test_marking_all_as_read_changes_only_the_callers_list(subscriber, director):
    enable_notifications(director, "program_update")
    send_program_update(subscriber)
    send_program_update(director)
    subscriber.client.post("/notifications/read")
    assert (count_unread(subscriber), count_unread(director)) == (0, 1)


def test_the_worker_deletes_notifications_after_90_days(subscriber):
    send_program_update(subscriber, "Expired")
    db.session.execute(update(Notification).values(created_at=get_now() - timedelta(days=91)))
    send_program_update(subscriber, "Recent")
    delete_expired_notifications()
    assert [item["title"] for item in list_notifications(subscriber)] == ["Recent"]
