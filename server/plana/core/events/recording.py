"""Recording of events. Each is written just before its transaction commits, so no committed change lacks one."""

from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import insert
from sqlalchemy.event import listens_for
from sqlalchemy.orm import Session, SessionTransaction

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import UnavailableError
from plana.core.events.kinds import EventKind
from plana.core.events.models import CommittedEvent
from plana.core.events.storage import LoggedEvent, write_event

PENDING_EVENTS_KEY = "pending_events"


def record_event(kind: EventKind, subject_id: UUID, email_hash: str = "") -> None:
    """Record a change of the current transaction, so that `finish-restore` repeats it on an older backup."""
    event = LoggedEvent(id=uuid4(), kind=kind, subject_id=subject_id, recorded_at=get_now(), email_hash=email_hash)
    db.session.execute(insert(CommittedEvent).values(id=event.id))
    db.session.info.setdefault(PENDING_EVENTS_KEY, []).append(event)


@listens_for(db.session, "before_commit")
def write_pending_events(session: Session) -> None:
    if PENDING_EVENTS_KEY not in session.info:
        return
    # A change that violates a constraint must fail before it is logged.
    session.flush()
    try:
        for event in session.info[PENDING_EVENTS_KEY]:
            write_event(event)
    except OSError as error:
        current_app.logger.error("Cannot write the event log: %s", error)
        raise UnavailableError("event_log_unavailable") from error


@listens_for(db.session, "after_transaction_end")
def discard_pending_events(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(PENDING_EVENTS_KEY, None)
