"""Enabling and disabling of a program's new feedback requests."""

from plana.core.database import db
from plana.directory.programs import Program
from plana.logbook.clock import lock_program
from plana.notifications.program_updates import notify_current_fellows
from plana.notifications.service import NotificationContent

ENABLED_CONTENT = NotificationContent(
    "Case feedback is on", "You can ask your attending for feedback when you log a case.", "feedback"
)
DISABLED_CONTENT = NotificationContent(
    "Case feedback is off", "Your program has paused new requests. Your answers stay visible.", "feedback"
)


def switch_feedback(program: Program, is_enabled: bool) -> None:
    lock_program(program.id)
    db.session.refresh(program)
    if program.feedback_enabled != is_enabled:
        program.feedback_enabled = is_enabled
        notify_current_fellows(program, ENABLED_CONTENT if is_enabled else DISABLED_CONTENT)
