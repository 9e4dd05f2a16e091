"""Comparison of the event log with a restored database, and replay of the events that the database lacks."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy import select

from plana.attestations.models import SignatureStatus
from plana.core.database import db
from plana.core.events.kinds import EventKind
from plana.core.events.models import CommittedEvent
from plana.core.events.storage import LoggedEvent, list_event_paths, load_event
from plana.directory.memberships import MemberRole
from plana.directory.privacy_requests import PrivacyRequestKind
from plana.restore import account_events, attestation_events, program_events

REPLAY_FUNCTIONS: dict[EventKind, Callable[[LoggedEvent], None]] = {
    EventKind.MEMBER_REMOVED: program_events.replay_removal,
    EventKind.ROLE_CHANGED_TO_FELLOW: partial(program_events.replay_role_change, role=MemberRole.FELLOW),
    EventKind.ROLE_CHANGED_TO_ATTENDING: partial(program_events.replay_role_change, role=MemberRole.ATTENDING),
    EventKind.ROLE_CHANGED_TO_COORDINATOR: partial(program_events.replay_role_change, role=MemberRole.COORDINATOR),
    EventKind.NAME_UNLINKED: program_events.replay_unlinking,
    EventKind.CASE_REASSIGNED: program_events.replay_reassignment,
    EventKind.SIGNATURE_SUPERSEDED: partial(attestation_events.replay_status_change, status=SignatureStatus.SUPERSEDED),
    EventKind.SIGNATURE_REVOKED: partial(attestation_events.replay_status_change, status=SignatureStatus.REVOKED),
    EventKind.VERIFICATION_LINK_DISABLED: attestation_events.replay_link_disabling,
    EventKind.PASSWORD_CHANGED: account_events.replay_password_change,
    EventKind.EMAIL_CHANGED: account_events.replay_email_change,
    EventKind.REQUEST_EMAILS_STOPPED: account_events.replay_unsubscription,
    EventKind.DATA_COPY_REQUESTED: partial(account_events.replay_privacy_request, kind=PrivacyRequestKind.EXPORT),
    EventKind.DELETION_REQUESTED: partial(account_events.replay_privacy_request, kind=PrivacyRequestKind.DELETE),
    EventKind.DELETION_CANCELED: account_events.replay_cancellation,
    EventKind.USER_ERASED: account_events.replay_erasure,
    EventKind.TOKEN_SUBJECT_ERASED: account_events.replay_subject_erasure,
}


@dataclass(frozen=True)
class LogComparison:
    # The logged events that the database lacks, oldest first.
    lost_events: list[LoggedEvent]
    # The number of events that the database holds and the log lacks. Later events are then probably missing too.
    unlogged_count: int
    damaged_paths: list[Path]


def compare_log() -> LogComparison:
    events, damaged_paths = {}, []
    for path in list_event_paths():
        try:
            event = load_event(path)
            events[event.id] = event
        except ValidationError:
            damaged_paths.append(path)
    committed_ids = set(db.session.scalars(select(CommittedEvent.id)))
    lost_events = [event for event in events.values() if event.id not in committed_ids]
    return LogComparison(
        lost_events=sorted(lost_events, key=lambda event: event.recorded_at),
        unlogged_count=len(committed_ids - events.keys()),
        damaged_paths=damaged_paths,
    )


def replay_event(event: LoggedEvent) -> None:
    REPLAY_FUNCTIONS[event.kind](event)
    db.session.add(CommittedEvent(id=event.id))
    # A cascade or a bulk update leaves loaded rows outdated, and the next event must read the current ones.
    db.session.flush()
    db.session.expire_all()
