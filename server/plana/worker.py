"""The background worker. Any number can run at once: each task locks the rows that it processes."""

import signal
from collections.abc import Callable
from dataclasses import dataclass
from threading import Event, Thread
from traceback import format_tb

import click
from flask import current_app
from flask.cli import with_appcontext
from flask.ctx import AppContext

from plana.auth.cleanup import delete_expired_auth_rows
from plana.core.database import db
from plana.core.events.storage import check_event_log
from plana.core.mail.delivery import send_due_mail, send_urgent_mail
from plana.feedback.reminders import send_request_reminders
from plana.notifications.listing import delete_expired_notifications
from plana.privacy.processing import delete_expired_data_copies, process_privacy_requests
from plana.summaries.sending import send_weekly_summaries


@dataclass(frozen=True)
class Task:
    """`run` commits its own work."""

    run: Callable[[], None]
    interval_seconds: int
    thread_count: int = 1


TASKS = [
    Task(send_urgent_mail, interval_seconds=1, thread_count=4),
    Task(send_due_mail, interval_seconds=1),
    Task(process_privacy_requests, interval_seconds=5),
    Task(delete_expired_data_copies, interval_seconds=3600),
    Task(send_weekly_summaries, interval_seconds=60),
    Task(send_request_reminders, interval_seconds=600),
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


def repeat_task(task: Task, app_context: AppContext, stop_event: Event) -> None:
    with app_context:
        while not stop_event.is_set():
            run_task(task)
            stop_event.wait(task.interval_seconds)


def run_tasks(tasks: list[Task], stop_event: Event) -> None:
    """Repeat `tasks` until `stop_event` is set. Each has its own threads, so one that hangs delays no other."""
    threads = [
        Thread(target=repeat_task, args=(task, current_app.app_context(), stop_event))
        for task in tasks
        for _ in range(task.thread_count)
    ]
    for thread in threads:
        thread.start()
    for thread in threads:
        thread.join()


@click.command("worker")
@with_appcontext
def run_worker() -> None:
    """Run the background tasks until SIGINT or SIGTERM."""
    check_event_log()
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: stop_event.set())
    run_tasks(TASKS, stop_event)
