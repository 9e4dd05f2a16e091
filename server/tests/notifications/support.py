"""Helpers that read and change notification state as a user does."""

from datetime import datetime

import time_machine
from flask import current_app

from plana.core.database import db
from plana.notifications.models import NotificationType
from plana.notifications.service import NotificationContent, notify_users
from plana.summaries.sending import send_weekly_summaries


def enable_notifications(actor, *notification_types):
    for notification_type in notification_types:
        response = actor.client.put(f"/notification-preferences/{notification_type}", json={"enabled": True})
        assert response.status_code == 200, response.text


def list_notifications(actor):
    return actor.client.get("/notifications").json["items"]


def build_content(title="Requirements changed", **fields):
    return NotificationContent(**{"title": title, "body": "See the new targets.", "screen_path": "stats"} | fields)


def send_program_update(actor, title="Requirements changed", **fields):
    notify_users([actor.user.id], NotificationType.PROGRAM_UPDATE, build_content(title, **fields))
    db.session.commit()


def get_preferences(actor):
    return actor.client.get("/notification-preferences").json


def run_summary_task(instant):
    """Run the task at the ISO 8601 `instant` in a new database session, as a restarted worker does."""
    db.session.commit()
    with time_machine.travel(datetime.fromisoformat(instant)), current_app.app_context():
        send_weekly_summaries()
