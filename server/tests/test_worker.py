"""The running worker, while the mail server does not answer for some recipients."""

from threading import Event, Thread

import pytest

from plana.worker import TASKS, Task, run_tasks
from tests.core.mail.support import queue_message
from tests.polling import wait_for_value


@pytest.fixture
def stop_event():
    return Event()


@pytest.fixture
def attempted_recipients(monkeypatch, stop_event):
    """Receives each recipient whose delivery has started. Delivery to slow.example.org lasts until the test ends."""
    recipients = []

    def send_message(queued):
        recipients.append(queued.recipient)
        if queued.recipient.endswith("@slow.example.org"):
            stop_event.wait()

    monkeypatch.setattr("plana.core.mail.delivery.send_message", send_message)
    return recipients


@pytest.fixture
def start_worker(app, stop_event):
    threads = []

    def run_worker(tasks):
        with app.app_context():
            run_tasks(tasks, stop_event)

    def start_thread(tasks):
        threads.append(Thread(target=run_worker, args=[tasks]))
        threads[-1].start()

    yield start_thread
    stop_event.set()
    for thread in threads:
        thread.join()


def test_code_does_not_wait_for_hanging_mail(client, start_worker, attempted_recipients):
    queue_message("summary@slow.example.org")
    start_worker(TASKS)
    wait_for_value(lambda: attempted_recipients)
    for index in range(3):
        client.post("/auth/register/code", json={"email": f"fellow{index}@slow.example.org"})
    wait_for_value(lambda: len(attempted_recipients) == 4)
    client.post("/auth/register/code", json={"email": "sam@example.org"})
    assert wait_for_value(lambda: attempted_recipients[4:]) == ["sam@example.org"]


def test_task_does_not_wait_for_hanging_mail(start_worker, attempted_recipients):
    observed_recipients = set()
    queue_message("summary@slow.example.org")
    start_worker([*TASKS, Task(lambda: observed_recipients.update(attempted_recipients), interval_seconds=1)])
    assert wait_for_value(lambda: observed_recipients) == {"summary@slow.example.org"}


def test_task_runs_again_after_an_exception(start_worker, stop_event):
    divisors = [1, 0]
    quotients = []

    def divide():
        quotients.append(6 / divisors.pop())
        stop_event.set()

    start_worker([Task(divide, interval_seconds=0)])
    assert wait_for_value(lambda: quotients) == [6]
