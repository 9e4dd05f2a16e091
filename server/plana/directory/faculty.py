from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, exists, or_
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base, Entity
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import Membership, MemberStatus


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
    # The claimable attending whom the member replaces.
    claimed_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )


# An attending who has no account or has left. A new member who is the same person takes over their records.
IS_CLAIMABLE = Membership.faculty_name.is_not(None) & (
    Membership.user_id.is_(None) | (Membership.status != MemberStatus.ACTIVE)
)
# An attending whom an open invitation or an unconfirmed admission claims.
IS_INVITED = or_(
    exists().where(Invitation.claimed_member_id == Membership.id, IS_OPEN_INVITATION).correlate(Membership),
    exists().where(FacultyAdmission.claimed_member_id == Membership.id).correlate(Membership),
)
# An attending whom no email address identifies, so that an equal name claims them.
IS_NAME_ONLY = Membership.user_id.is_(None) & ~IS_INVITED
