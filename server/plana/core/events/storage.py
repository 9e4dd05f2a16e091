"""The event log's directory. Each event is one file, so the logs of several hosts merge by copying."""

import os
from datetime import datetime
from pathlib import Path
from tempfile import TemporaryFile
from urllib.parse import urlsplit
from uuid import UUID

from plana.core.events.kinds import EventKind
from plana.core.schemas import Schema
from plana.core.settings import get_settings


class LoggedEvent(Schema):
    """It holds only ids and hashes, because the log outlives the erasure of an account."""

    id: UUID
    kind: EventKind
    subject_id: UUID
    recorded_at: datetime
    # For EMAIL_CHANGED, the keyed hash of the new address.
    email_hash: str = ""


def get_log_directory() -> Path:
    """The default is outside the release's directory, which an upgrade replaces, and differs between deployments."""
    settings = get_settings()
    host_name = str(urlsplit(settings.public_url).hostname)
    return settings.event_log_directory or Path.home() / ".local" / "state" / "plana" / host_name


def create_log_directory() -> Path:
    directory = get_log_directory()
    directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    return directory


def check_event_log() -> None:
    """Stop a starting process that could not record an event."""
    try:
        TemporaryFile(dir=create_log_directory()).close()
    except OSError as error:
        message = f"Cannot write the event log: {error}. Set EVENT_LOG_DIRECTORY to a persistent, writable directory."
        raise SystemExit(message) from error


def flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


def write_event(event: LoggedEvent) -> None:
    """Store `event` durably. A crash leaves either its whole file or only a temporary one."""
    directory = create_log_directory()
    temporary_path = directory / f"{event.recorded_at:%Y%m%dT%H%M%SZ}-{event.id}.tmp"
    temporary_path.write_text(event.model_dump_json(exclude_defaults=True) + "\n", encoding="utf-8")
    flush_to_disk(temporary_path)
    temporary_path.rename(temporary_path.with_suffix(".json"))
    flush_to_disk(directory)


def list_event_paths() -> list[Path]:
    directory = get_log_directory()
    # Unlike glob, iterdir raises an error for a directory that the process may not read.
    return [path for path in directory.iterdir() if path.suffix == ".json"] if directory.exists() else []


def load_event(path: Path) -> LoggedEvent:
    return LoggedEvent.model_validate_json(path.read_bytes())
