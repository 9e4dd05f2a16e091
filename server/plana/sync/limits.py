"""Per-account limits on synced records. Tombstones count, because they are stored indefinitely."""

from dataclasses import dataclass
from functools import cache, cached_property
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select

from plana.core.database import db
from plana.core.errors import ApiError
from plana.logbook.models import SyncedEntity


@cache
def build_count_query(model: type[SyncedEntity]) -> Select[int]:
    return select(func.count()).where(model.__table__.c[model.owner_column] == bindparam("user_id"))


@dataclass(frozen=True)
class RecordLimit:
    max_row_count: int
    # What users call the records.
    plural_noun: str


@dataclass
class RecordQuota:
    """Counts the rows that one push adds to `model`. The program lock excludes concurrent pushes of the account."""

    model: type[SyncedEntity]
    limit: RecordLimit
    user_id: UUID
    reserved_count: int = 0

    @cached_property
    def stored_count(self) -> int:
        return db.session.scalars(build_count_query(self.model), {"user_id": self.user_id}).one()

    def reserve_row(self) -> None:
        """Raise ApiError if one more row would exceed the limit."""
        if self.stored_count + self.reserved_count >= self.limit.max_row_count:
            records = f"{self.limit.max_row_count:,} {self.limit.plural_noun}"
            message = f"Your account has reached its limit of {records}, deleted ones included."
            raise ApiError(422, "record_limit_reached", message)
        self.reserved_count += 1
