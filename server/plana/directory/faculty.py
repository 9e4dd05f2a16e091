from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base, Entity


class NameVariation(Entity):
    """Links a normalized attending name to one faculty member of a program."""

    __tablename__ = "name_variations"
    __table_args__ = (UniqueConstraint("program_id", "variant"),)

    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"))
    variant: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), index=True)


class FacultyAdmission(Base):
    """A coordinator's admission of a faculty member. The director's confirmation applies it and deletes the row."""

    __tablename__ = "faculty_admissions"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("memberships.id", ondelete="CASCADE"), primary_key=True)
    full_name: Mapped[str]
    # The attending without an account whom the member replaces.
    claimed_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
