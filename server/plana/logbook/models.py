from datetime import datetime
from typing import ClassVar

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Entity


class SyncedEntity(Entity):
    """A row that is replicated to its owner's devices. Every write must go through plana.logbook.clock."""

    __abstract__ = True

    # The name of the column that references the owning user.
    owner_column: ClassVar[str]

    # Assigned by the device. The server never changes it.
    updated_at: Mapped[datetime] = mapped_column(sort_order=1)
    deleted_at: Mapped[datetime | None] = mapped_column(sort_order=1)
    # Assigned by the server. The pull cursor compares against it.
    synced_at: Mapped[datetime] = mapped_column(sort_order=1)
    # By camelCase field name, the `updated_at` of the latest edit that changed the value. NULL before the first edit.
    field_changed_at: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True), sort_order=1)
