from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plana.core.database import Entity
from plana.core.dates import get_now
from plana.core.hashing import compute_keyed_hash
from plana.directory.memberships import MemberRole
from plana.directory.programs import Program


def hash_code(code: str) -> str:
    return compute_keyed_hash("invitation", code)


class Invitation(Entity):
    """An invitation is open until it is used or revoked. An expired one stays open, so that it can be resent."""

    __tablename__ = "invitations"
    __table_args__ = (
        Index(
            "ix_invitations_open_email",
            "program_id",
            "email",
            unique=True,
            postgresql_where=text("used_at IS NULL AND revoked_at IS NULL"),
        ),
    )

    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"))
    # Stored in lowercase.
    email: Mapped[str]
    # The code proves ownership of `email`, so it is only mailed, and is neither stored nor returned.
    code_hash: Mapped[str] = mapped_column(unique=True)
    # These five columns are a RoleAssignment.
    role: Mapped[MemberRole]
    fellowship_start: Mapped[date | None]
    fellowship_end: Mapped[date | None]
    faculty_name: Mapped[str | None]
    claimed_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("memberships.id", ondelete="SET NULL"), index=True
    )
    inviter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    # NULL if the app team's admin or the operator is the inviter.
    inviter_role: Mapped[MemberRole | None]
    # False for a coordinator's invitation until the director confirms it. Faculty who redeem it earlier must wait.
    is_confirmed: Mapped[bool] = mapped_column(server_default=false())
    # The user who redeemed the code.
    invitee_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]

    program: Mapped[Program] = relationship()

    @property
    def is_expired(self) -> bool:
        return self.expires_at <= get_now()


IS_OPEN_INVITATION = Invitation.used_at.is_(None) & Invitation.revoked_at.is_(None)
IS_ADMIN_INVITATION = Invitation.inviter_role.is_(None)
