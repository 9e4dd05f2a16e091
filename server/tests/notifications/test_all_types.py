"""Each test causes every event that the server notifies about, through the API."""

import re

import pytest
from sqlalchemy import select

from plana.core.database import db
from plana.core.mail.models import QueuedMail
from plana.notifications.models import Notification, NotificationType
from tests.core.mail.support import list_mail
from tests.feedback.support import ANSWER, request_feedback
from tests.notifications.support import enable_notifications, list_notifications, run_summary_task


@pytest.fixture
def trigger_events(fellow, attending, director):
    def run_requests():
        _, request = request_feedback(fellow, diagnosis="Giant tear", patientCode="QX-77")
        responses = [
            attending.client.post(f"/feedback/requests/{request['id']}/answer", json=ANSWER),
            director.client.put("/feedback/switch", json={"feedbackEnabled": False}),
        ]
        assert [response.status_code for response in responses] == [204, 204]
        run_summary_task("2027-01-18T13:00Z")

    return run_requests


@pytest.fixture
def _enable_all_types(fellow, attending, director, coordinator):
    for actor in (fellow, attending, director, coordinator):
        enable_notifications(actor, *NotificationType)


def list_sent_texts():
    notifications = select(Notification.title, Notification.body, Notification.screen_path)
    mail = select(QueuedMail.subject, QueuedMail.text_body, QueuedMail.html_body)
    return [" ".join(row) for row in db.session.execute(notifications.union_all(mail))]


def list_types(actor):
    return sorted(item["type"] for item in list_notifications(actor))


def test_new_users_receive_nothing(trigger_events):
    trigger_events()
    assert list_sent_texts() == []


@pytest.mark.usefixtures("_enable_all_types")
def test_each_enabled_type_arrives_once(trigger_events, fellow, attending):
    trigger_events()
    assert list_types(fellow) == ["feedback_answer", "program_update", "weekly_summary"]
    assert list_types(attending) == ["feedback_request", "weekly_summary"]
    assert (len(list_mail(fellow)), len(list_mail(attending))) == (3, 2)


@pytest.mark.usefixtures("_enable_all_types")
def test_no_notification_or_mail_contains_a_patient_code_or_diagnosis(trigger_events):
    trigger_events()
    assert [bool(re.search("Giant tear|QX-77", text)) for text in list_sent_texts()] == [False] * 14
