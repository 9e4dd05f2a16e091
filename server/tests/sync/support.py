"""Helpers of the sync tests."""

from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import text

from plana.core.database import db
from tests.factories import build_record
from tests.polling import wait_for_value

# Relative to the updatedAt of a record from tests.factories.
EARLIER = "2026-07-14T17:59:59.999Z"
LATER = "2026-07-14T18:00:00.001Z"
TOMBSTONE = {"updatedAt": LATER, "deletedAt": LATER}

LOCK_WAITER_QUERY = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock' OFFSET :offset"
)


def build_procedure(**fields):
    return build_record(**{"name": "Macular buckle", "category": "SB"} | fields)


def build_conflict(**fields):
    return build_record(
        **{"collection": "cases", "recordId": str(uuid4()), "lostValues": {"diagnosis": "ERM"}} | fields
    )


def pull_all_pages(actor, since=None):
    pages = [actor.pull(since)]
    while pages[-1]["hasMore"]:
        pages.append(actor.pull(pages[-1]["nextCursor"]))
    return pages


@contextmanager
def block_activity_writes():
    """Make a push wait after it has written its cases, and before it writes its activities."""
    with db.engine.begin() as connection:
        connection.execute(text("LOCK TABLE activities IN SHARE MODE"))
        yield


def wait_for_blocked_backend(backend_count=1):
    """Return the process id of a backend of the test database, once `backend_count` are waiting for a lock."""
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        return wait_for_value(lambda: connection.scalar(LOCK_WAITER_QUERY, {"offset": backend_count - 1}))
