"""The interface between the sync protocol and each synced resource."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date
from functools import cache, cached_property
from typing import Any, ClassVar, Generic, TypeVar
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Text, bindparam, select

from plana.core.database import Query, db, format_id_array, load_dicts, match_id_array
from plana.core.dates import EARLIEST_TIME_ZONE, get_today
from plana.core.errors import FieldError
from plana.directory.fellowships import Fellowship
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.logbook.clock import SyncClock
from plana.logbook.models import SyncedEntity
from plana.logbook.schemas import SyncItem
from plana.sync.edits import JsonFields
from plana.sync.limits import RecordLimit

# Column values by column name.
RowValues = Mapping[str, Any]


ItemT = TypeVar("ItemT", bound=SyncItem)


@dataclass(frozen=True)
class PushContext:
    user_id: UUID
    # The current or most recent fellowship is first.
    fellowships: list[Fellowship]
    clock: SyncClock
    # Whether a backup was restored after the device last synced.
    is_epoch_stale: bool

    @cached_property
    def active_program_id(self) -> UUID | None:
        """The program in which the user is an active fellow. It is read under the program lock."""
        is_active_fellow = (Membership.status == MemberStatus.ACTIVE) & (Membership.role == MemberRole.FELLOW)
        is_current = (Membership.user_id == self.user_id) & Membership.is_current
        return db.session.scalar(select(Membership.program_id).where(is_current, is_active_fellow))

    @cached_property
    def latest_date(self) -> date:
        return get_today(EARLIEST_TIME_ZONE)

    def check_record_date(self, record_date: date, fellowship: Fellowship, field: str) -> None:
        if record_date > self.latest_date:
            raise FieldError(field, "The date can’t be in the future.")
        if record_date < fellowship.start:
            raise FieldError(field, "The date is before your fellowship started.")
        if record_date > fellowship.last_date:
            raise FieldError(field, "The date is after your fellowship ended.")


@cache
def build_rows_query(model: type[SyncedEntity]) -> Query:
    table = model.__table__
    return select(table).where(match_id_array(table.c.id, bindparam("ids", type_=Text)))


class Collection(Generic[ItemT]):
    """A synced resource. One instance processes that resource's items in one push, under the program lock."""

    # The field of the push body and of the pull page.
    name: ClassVar[str]
    model: ClassVar[type[SyncedEntity]]
    # What a device pushes, and what it receives: the same fields plus the server-owned ones.
    item_schema: ClassVar[type[SyncItem]]
    record_schema: ClassVar[type[SyncItem]]
    record_limit: ClassVar[RecordLimit]
    # Whether every result includes the stored record, and not only one that differs from the pushed item.
    returns_accepted_records: ClassVar[bool] = False

    def __init__(self, context: PushContext, items: Iterable[ItemT]) -> None:
        """`items` is for a rule that depends on the other items of the push. Iterating it parses them all."""
        self.context = context

    def resolve_columns(self, item: ItemT, stored: RowValues | None) -> RowValues:
        """Return the server-owned column values of `item`, which override its fields. Raise ApiError to refuse it."""
        raise NotImplementedError

    def handle_written_rows(self, rows: list[RowValues]) -> None:
        """Apply the side effects of the accepted `rows`, in the same transaction."""

    @classmethod
    def build_owner_condition(cls, user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
        return cls.model.__table__.c[cls.model.owner_column] == user_id

    @classmethod
    def load_rows_by_id(cls, record_ids: Iterable[UUID]) -> dict[UUID, RowValues]:
        rows = load_dicts(build_rows_query(cls.model), {"ids": format_id_array(record_ids)})
        return {row["id"]: row for row in rows}

    @classmethod
    def dump_item_fields(cls, row: RowValues) -> JsonFields:
        """Return `row` as a device would push it."""
        return cls.record_schema.model_validate(row).model_dump(mode="json", include=set(cls.item_schema.model_fields))

    @classmethod
    def fill_omitted_fields(cls, pushed: JsonFields, stored: JsonFields) -> JsonFields:
        """An earlier release of the app omits the fields that it does not know."""
        return stored | pushed


def is_date_changed(item: SyncItem, stored: RowValues | None, column: str) -> bool:
    """Whether `item` adds the date in `column` to the log.

    Only such a date is checked against the fellowship, so moving a fellowship's start never locks old records.
    """
    if item.deleted_at:
        return False
    return stored is None or stored["deleted_at"] is not None or stored[column] != getattr(item, column)
