from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plana.logbook.models import SyncedEntity


class ProcedureCategory(StrEnum):
    PPV = "PPV"
    SB = "SB"
    INJECTION = "injection"
    LASER = "laser"
    OTHER = "other"


class ProcedureGroup(StrEnum):
    DETACHMENT = "detachment"
    COMPLEX_DETACHMENT = "complex_detachment"
    BUCKLE_ALONE = "buckle_alone"
    MACULA = "macula"
    VITREOUS = "vitreous"
    LENS = "lens"
    LASER = "laser"
    INJECTION = "injection"
    OTHER = "other"


class Procedure(SyncedEntity):
    """A catalog procedure, which a migration inserts, or a fellow's custom procedure."""

    __tablename__ = "procedures"
    __table_args__ = (Index(None, "owner_id", "synced_at"),)
    owner_column = "owner_id"

    name: Mapped[str]
    category: Mapped[ProcedureCategory]
    group: Mapped[ProcedureGroup]
    requirement_keys: Mapped[list[str]]
    custom: Mapped[bool]
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The remaining columns are NULL for a custom procedure.
    cpt_code: Mapped[str | None]
    abbreviations: Mapped[list[str] | None]
    diagnoses: Mapped[list[str] | None]
    # Ascending from the most common procedure.
    sort_index: Mapped[int | None]


class Favorite(SyncedEntity):
    """Two offline devices can each create a favorite for one procedure, so the pair is not unique."""

    __tablename__ = "favorites"
    __table_args__ = (Index(None, "user_id", "synced_at"),)
    owner_column = "user_id"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    procedure_id: Mapped[UUID] = mapped_column(ForeignKey("procedures.id", ondelete="CASCADE"), index=True)
