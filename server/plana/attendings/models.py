from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plana.database import Entity


class NameVariation(Entity):
    """Links a normalized attending name to one faculty member of a program."""

    __tablename__ = "name_variations"
    __table_args__ = (UniqueConstraint("program_id", "variant"),)

    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"))
    variant: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), index=True)
