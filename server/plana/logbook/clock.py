"""Assignment of `synced_at`.

A writer holds its program's row lock until commit and reserves timestamps under that lock. Each fellow's rows
therefore become visible in `synced_at` order, and a pull cursor cannot pass an uncommitted row.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, literal, select, union, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import aliased

from plana.core.database import db
from plana.directory.memberships import Membership
from plana.directory.programs import Program
from plana.logbook.models import SyncedEntity

MICROSECOND = timedelta(microseconds=1)

# A fellow who changed programs has one cursor over rows in both, so programs that share a fellow are locked together.
other_membership = aliased(Membership)
LOCKED_PROGRAM_IDS = union(
    select(Program.id).where(Program.id == bindparam("program_id")).correlate(None),
    select(other_membership.program_id)
    .join(Membership, Membership.user_id == other_membership.user_id)
    .where(
        Membership.program_id == bindparam("program_id"),
        Membership.fellowship_start.is_not(None),
        other_membership.fellowship_start.is_not(None),
    ),
)
CLOCK_QUERY = (
    select(Program.id, func.greatest(func.clock_timestamp(), Program.last_synced_at + MICROSECOND))
    .where(Program.id.in_(LOCKED_PROGRAM_IDS))
    .order_by(Program.id)
)
# FOR NO KEY UPDATE, which does not block inserts that reference the program.
LOCK_QUERY = CLOCK_QUERY.with_for_update(key_share=True)
NOWAIT_LOCK_QUERY = CLOCK_QUERY.with_for_update(key_share=True, nowait=True)
RESERVATION_STATEMENT = (
    update(Program)
    .where(Program.id.in_(bindparam("program_ids")))
    .values(last_synced_at=bindparam("last_timestamp"))
    .execution_options(synchronize_session=False)
)

# The programs whose latest lock attempt in this process failed. Their next attempts do not wait, because the retries of
# one stalled program would otherwise occupy every thread.
stalled_program_ids: set[UUID] = set()


@dataclass
class SyncClock:
    """Proof that the transaction holds the program lock. It is valid until the transaction ends."""

    program_ids: list[UUID]
    next_timestamp: datetime

    def reserve_timestamps(self, row_count: int) -> datetime:
        """Reserve `row_count` consecutive microseconds and return the first."""
        first_timestamp = self.next_timestamp
        self.next_timestamp += row_count * MICROSECOND
        parameters = {"program_ids": self.program_ids, "last_timestamp": self.next_timestamp - MICROSECOND}
        db.session.execute(RESERVATION_STATEMENT, parameters)
        return first_timestamp

    def update_rows(
        self, model: type[SyncedEntity], condition: ColumnElement[bool], values: Mapping[str, object]
    ) -> None:
        """Set server-owned `values` and a new `synced_at` on the rows that match `condition`.

        Model instances in the session keep their previous values.
        """
        numbered = select(model.id, (func.row_number().over() - 1).label("row_index")).where(condition).subquery()
        synced_at = literal(self.next_timestamp) + literal(MICROSECOND).op("*", precedence=8)(numbered.c.row_index)
        statement = update(model).where(model.id == numbered.c.id).values(**values, synced_at=synced_at)
        updated_rows = statement.returning(model.id).cte()
        if row_count := db.session.scalar(select(func.count()).select_from(updated_rows)):
            self.reserve_timestamps(row_count)


def lock_program(program_id: UUID) -> SyncClock:
    """Take the program lock, before reading anything that decides a synced write.

    A transaction can call this again, and must then write only with the latest clock.
    """
    query = NOWAIT_LOCK_QUERY if program_id in stalled_program_ids else LOCK_QUERY
    try:
        rows = db.session.execute(query, {"program_id": program_id}).all()
    except OperationalError:
        stalled_program_ids.add(program_id)
        raise
    stalled_program_ids.discard(program_id)
    return SyncClock([row_id for row_id, _ in rows], max(timestamp for _, timestamp in rows))
