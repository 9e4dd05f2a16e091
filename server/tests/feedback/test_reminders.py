"""The reminder of a request that has no answer after three days."""

import pytest

from plana.core.database import db
from plana.feedback.reminders import send_request_reminders
from tests.clock import advance_clock
from tests.concurrency import run_concurrently
from tests.core.mail.support import list_mail
from tests.feedback.support import (
    answer_request,
    build_link_headers,
    get_member_id,
    list_link_urls,
    list_subjects,
    request_feedback,
    route_request,
    withdraw_request,
)
from tests.notifications.support import enable_notifications
from tests.restore.support import Backup

SUBJECT = "Maya Raman asked for your feedback"
REMINDER_SUBJECT = "Reminder: Maya Raman asked for your feedback"


@pytest.fixture
def emailed_request(fellow, attending):
    enable_notifications(attending, "feedback_request")
    return request_feedback(fellow)[1]


def run_task_after(**duration):
    with advance_clock(**duration):
        send_request_reminders()


@pytest.mark.parametrize(("hours", "expected"), [(71, [SUBJECT]), (72, [SUBJECT, REMINDER_SUBJECT])])
def test_reminder_is_due_after_three_days(attending, emailed_request, hours, expected):
    run_task_after(hours=hours)
    assert list_subjects(attending) == expected


def test_request_gets_only_one_reminder(attending, emailed_request):
    run_task_after(days=3)
    run_task_after(days=30)
    assert list_subjects(attending) == [SUBJECT, REMINDER_SUBJECT]


def test_concurrent_workers_send_one_reminder(app, attending, emailed_request):
    def run_worker():
        with app.app_context():
            send_request_reminders()

    db.session.commit()
    with advance_clock(days=3):
        run_concurrently(run_worker, run_worker)
    assert list_subjects(attending) == [SUBJECT, REMINDER_SUBJECT]


def test_due_requests_of_one_attending_share_a_reminder(fellow, attending, emailed_request):
    request_feedback(fellow)
    run_task_after(days=3)
    assert list_subjects(attending)[2:] == ["Reminder: 2 feedback requests are waiting for you"]


def test_links_of_the_first_mail_and_the_reminder_both_work(client, attending, emailed_request):
    run_task_after(days=3)
    urls = [url for mail in list_mail(attending) for url in list_link_urls(mail)]
    assert [client.get("/feedback/link", headers=build_link_headers(url)).status_code for url in urls] == [200, 200]


def test_attending_who_disabled_request_emails_gets_no_reminder(attending, emailed_request):
    attending.client.put("/notification-preferences/feedback_request", json={"enabled": False})
    run_task_after(days=3)
    assert list_subjects(attending) == [SUBJECT]


def test_answered_request_gets_no_reminder(attending, emailed_request):
    answer_request(attending, emailed_request)
    run_task_after(days=3)
    assert list_subjects(attending) == [SUBJECT]


def test_withdrawn_request_gets_no_reminder(fellow, attending, emailed_request):
    withdraw_request(fellow, emailed_request)
    run_task_after(days=3)
    assert list_subjects(attending) == [SUBJECT]


def test_next_recipient_gets_their_own_reminder(director, emailed_request):
    enable_notifications(director, "feedback_request")
    run_task_after(days=3)
    route_request(director, emailed_request, get_member_id(director))
    run_task_after(days=3)
    assert list_subjects(director) == [SUBJECT, REMINDER_SUBJECT]


def test_request_whose_links_a_restore_revoked_is_mailed_again(attending, emailed_request):
    run_task_after(days=3)
    Backup().restore()
    run_task_after(days=7)
    assert list_subjects(attending) == [REMINDER_SUBJECT]
