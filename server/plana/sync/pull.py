"""GET /sync/pull: one page of the caller's records, in `synced_at` order across all collections."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, func, literal, select, union_all

from plana.database import db
from plana.schemas import format_timestamp
from plana.sync.epoch import get_database_epoch
from plana.sync.registry import COLLECTIONS
from plana.sync.schemas import PullPage

PAGE_SIZE = 1000
INITIAL_CURSOR = datetime(1970, 1, 1, tzinfo=UTC)

changes = union_all(
    *(
        select(literal(collection.name).label("collection_name"), collection.model.synced_at).where(
            collection.model.__table__.c[collection.model.owner_column] == bindparam("user_id"),
            collection.model.synced_at > bindparam("since"),
        )
        for collection in COLLECTIONS
    )
).subquery()
page_changes = select(changes).order_by(changes.c.synced_at).limit(bindparam("page_size")).subquery()
# One row per collection that has changes in the page: its name, its latest change in the page, and the latest overall.
PAGE_BOUNDS_QUERY = select(
    page_changes.c.collection_name,
    func.max(page_changes.c.synced_at).label("page_end"),
    select(func.max(changes.c.synced_at)).scalar_subquery().label("log_end"),
).group_by(page_changes.c.collection_name)


def pull_records(user_id: UUID, program_id: UUID | None, since: datetime | None) -> PullPage:
    """`program_id` is the program of the caller's current membership, which is part of the sync epoch."""
    # Authentication has opened a READ COMMITTED transaction, and all collections must come from one snapshot.
    db.session.commit()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    cursor = since or INITIAL_CURSOR
    bounds = db.session.execute(PAGE_BOUNDS_QUERY, {"user_id": user_id, "since": cursor, "page_size": PAGE_SIZE}).all()
    next_cursor = max((row.page_end for row in bounds), default=cursor)
    changed_names = {row.collection_name for row in bounds}
    records = {
        collection.name: collection.load_records(
            user_id, collection.model.synced_at > cursor, collection.model.synced_at <= next_cursor
        )
        for collection in COLLECTIONS
        if collection.name in changed_names
    }
    return PullPage(
        **records,
        next_cursor=format_timestamp(next_cursor, "microseconds"),
        has_more=any(row.log_end > next_cursor for row in bounds),
        sync_epoch=f"{get_database_epoch()}:{program_id}",
    )
