from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from plana.logbook.models import SyncedEntity


class EditableCollection(StrEnum):
    CASES = "cases"
    ACTIVITIES = "activities"
    PROCEDURES = "procedures"


class Conflict(SyncedEntity):
    """Values of one record that a concurrent change replaced. Restoring or dismissing them deletes the conflict."""

    __tablename__ = "conflicts"
    __table_args__ = (Index(None, "user_id", "synced_at"),)
    owner_column = "user_id"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    collection: Mapped[EditableCollection]
    record_id: Mapped[UUID]
    # JSON values by camelCase field name. A tombstone has none.
    lost_values: Mapped[dict[str, Any]] = mapped_column(JSONB)
