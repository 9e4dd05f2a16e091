import socket
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.mail.delivery import claim_due_mail, send_due_mail
from plana.core.mail.models import QueuedMail
from plana.core.mail.queue import MailContent, queue_mail
from tests.clock import advance_clock
from tests.concurrency import run_concurrently
from tests.core.mail.support import queue_message
from tests.enrollment.accounts.support import request_registration_code


def list_queued_mail():
    return db.session.scalars(select(QueuedMail).order_by(QueuedMail.created_at)).all()


def send_mail_after(**delay):
    with advance_clock(**delay):
        send_due_mail()


@pytest.fixture
def unresponsive_smtp_server(smtp_port, monkeypatch):
    monkeypatch.setattr("plana.core.mail.smtp.SMTP_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", smtp_port)):
        yield


def test_message_is_sent_once(smtp_server):
    queue_message()
    send_due_mail()
    send_mail_after(hours=1)
    assert smtp_server.list_recipients() == ["maya@example.org"]


def test_message_of_a_rolled_back_transaction_is_not_sent(smtp_server):
    queue_mail("maya@example.org", MailContent("Welcome", []))
    db.session.rollback()
    send_due_mail()
    assert smtp_server.messages == []


def test_invitation_made_while_smtp_is_down_arrives_after_it_returns(director, stopped_smtp_server):
    response = director.client.post("/program/invitations", json={"email": "sam@example.org", "role": "coordinator"})
    assert response.status_code == 200
    send_due_mail()
    stopped_smtp_server.start()
    send_mail_after(seconds=6)
    assert stopped_smtp_server.list_recipients() == ["sam@example.org"]


def test_retry_delay_doubles_up_to_15_minutes(stopped_smtp_server):
    queue_message()
    [queued] = list_queued_mail()
    delays = []
    for _ in range(10):
        with time_machine.travel(queued.next_attempt_at + timedelta(seconds=1), tick=False):
            send_due_mail()
            delays.append((queued.next_attempt_at - get_now()).total_seconds())
    assert delays == [5, 10, 20, 40, 80, 160, 320, 640, 900, 900]


@pytest.mark.parametrize(("age_days", "expected_count"), [(4, 1), (6, 0)])
def test_failing_message_is_retried_for_five_days(stopped_smtp_server, age_days, expected_count):
    queue_message()
    send_mail_after(days=age_days)
    assert len(list_queued_mail()) == expected_count


def test_unresponsive_server_ends_the_run_after_one_timeout(unresponsive_smtp_server):
    queue_message("first@example.org")
    queue_message("second@example.org")
    send_due_mail()
    assert [queued.attempt_count for queued in list_queued_mail()] == [1, 0]


@pytest.mark.parametrize(("reply", "expected_count"), [("550 No such user", 0), ("451 Try again later", 1)])
def test_only_a_temporary_refusal_is_retried(smtp_server, reply, expected_count):
    smtp_server.recipient_replies["maya@example.org"] = reply
    queue_message()
    send_due_mail()
    assert len(list_queued_mail()) == expected_count


def test_message_is_kept_when_the_server_requires_a_login(stopped_smtp_server):
    stopped_smtp_server.start(auth_required=True)
    queue_message()
    send_due_mail()
    assert [queued.attempt_count for queued in list_queued_mail()] == [1]


def test_unencodable_message_does_not_block_the_next(smtp_server):
    queue_message("müller@example.org")
    queue_message("maya@example.org")
    send_due_mail()
    send_due_mail()
    assert smtp_server.list_recipients() == ["maya@example.org"]


def test_disconnection_after_acceptance_causes_no_duplicate(smtp_server):
    smtp_server.disconnects_on_quit = True
    queue_message()
    send_due_mail()
    send_mail_after(hours=1)
    assert len(smtp_server.messages) == 1


def test_log_of_a_refusal_omits_the_recipient(smtp_server, caplog):
    smtp_server.recipient_replies["maya@example.org"] = "550 maya@example.org is unknown"
    queue_message()
    send_due_mail()
    assert "SMTPRecipientsRefused" in caplog.text
    assert "maya@example.org" not in caplog.text


def test_claimed_message_is_not_offered_to_a_second_worker(app):
    queue_message()
    assert claim_due_mail() is not None
    assert run_concurrently(claim_due_mail) == [None]


def test_concurrent_workers_send_each_message_once(smtp_server):
    recipients = [f"fellow{index:02}@example.org" for index in range(20)]
    for recipient in recipients:
        queue_message(recipient)
    run_concurrently(send_due_mail, send_due_mail, send_due_mail)
    assert sorted(smtp_server.list_recipients()) == recipients


def test_message_is_not_sent_unencrypted_when_tls_is_required(smtp_server, settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_use_tls", True)
    queue_message()
    send_due_mail()
    assert smtp_server.messages == []


def test_code_is_sent_before_older_mail(client, smtp_server):
    queue_message("maya@example.org")
    request_registration_code(client, "sam@example.org")
    send_due_mail()
    assert smtp_server.list_recipients() == ["sam@example.org", "maya@example.org"]


def test_new_message_is_sent_before_a_retry(stopped_smtp_server):
    queue_message("retried@example.org")
    send_due_mail()
    stopped_smtp_server.start()
    with advance_clock(minutes=1):
        queue_message("new@example.org")
        send_due_mail()
    assert stopped_smtp_server.list_recipients() == ["new@example.org", "retried@example.org"]
