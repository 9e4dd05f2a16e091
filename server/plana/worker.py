"""The background worker. Any number can run at once: each task claims its rows with FOR UPDATE SKIP LOCKED."""

import signal
import time
from collections.abc import Callable
from dataclasses import dataclass
from threading import Event
from traceback import format_tb

import click
from flask import current_app
from flask.cli import with_appcontext

from plana.auth.cleanup import delete_expired_auth_rows
from plana.core.database import db
from plana.core.mail.delivery import send_due_mail
from plana.notifications.listing import delete_expired_notifications
from plana.privacy.processing import delete_expired_data_copies, process_privacy_requests
from plana.summaries.sending import send_weekly_summaries

POLL_INTERVAL_SECONDS = 1


@dataclass(frozen=True)
class Task:
    """`run` commits its own work."""

    run: Callable[[], None]
    interval_seconds: int


TASKS = [
    Task(send_due_mail, interval_seconds=1),
    Task(process_privacy_requests, interval_seconds=5),
    Task(delete_expired_data_copies, interval_seconds=3600),
    Task(send_weekly_summaries, interval_seconds=60),
    Task(delete_expired_notifications, interval_seconds=3600),
    Task(delete_expired_auth_rows, interval_seconds=3600),
]


def run_task(task: Task) -> None:
    try:
        task.run()
    except Exception as error:
        # An exception's message can quote row values, so only its class and traceback are logged.
        traceback = "".join(format_tb(error.__traceback__))
        current_app.logger.error("Task %s raised %s\n%s", task.run.__name__, type(error).__name__, traceback)
    finally:
        db.session.remove()


@click.command("worker")
@with_appcontext
def run_worker() -> None:
    """Run the background tasks until SIGINT or SIGTERM."""
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    due_times = dict.fromkeys(TASKS, time.monotonic())
    while not stop_event.is_set():
        for task in TASKS:
            if due_times[task] <= time.monotonic():
                due_times[task] = time.monotonic() + task.interval_seconds
                run_task(task)
        stop_event.wait(POLL_INTERVAL_SECONDS)
