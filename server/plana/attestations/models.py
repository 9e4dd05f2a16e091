from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from plana.core.database import Entity
from plana.core.dates import get_now
from plana.directory.programs import Program
from plana.directory.users import User


class LogPeriod(Entity):
    """A model about the records that one fellow logged in one program, between two inclusive dates."""

    __abstract__ = True

    fellow_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"))
    start_date: Mapped[date]
    end_date: Mapped[date]


class SignOffRequest(LogPeriod):
    """A waiting or declined request. Signing, withdrawing or replacing it deletes the row."""

    __tablename__ = "sign_off_requests"
    __table_args__ = (UniqueConstraint("program_id", "fellow_id"),)

    # The number of cases in the period at `requested_at`.
    case_count: Mapped[int]
    requested_at: Mapped[datetime] = mapped_column(default=get_now)
    # NULL while the request is waiting.
    decline_reason: Mapped[str | None]

    fellow: Mapped[User] = relationship(lazy="joined", innerjoin=True)
    program: Mapped[Program] = relationship()

    @property
    def fellow_name(self) -> str:
        return self.fellow.display_name

    @property
    def program_name(self) -> str:
        return self.program.name


class SignatureStatus(StrEnum):
    VALID = "valid"
    SUPERSEDED = "superseded"
    REVOKED = "revoked"


class Attestation(LogPeriod):
    """A signed log."""

    __tablename__ = "attestations"

    # The snapshot. These columns never change.
    fellow_name: Mapped[str]
    program_name: Mapped[str]
    signer_name: Mapped[str]
    signed_at: Mapped[datetime]
    # The date in the program's time zone at `signed_at`.
    signed_date: Mapped[date]
    # A list of SignedTotal.
    totals: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    # LogRecords.
    records: Mapped[dict[str, Any]] = mapped_column(JSON, deferred=True)
    # Not hashed, because each PDF prints it again, and not derived from SECRET_KEY, which can be rotated.
    verification_code: Mapped[str] = mapped_column(unique=True)

    signer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"), index=True)
    is_link_enabled: Mapped[bool] = mapped_column(default=False)
    status: Mapped[SignatureStatus] = mapped_column(default=SignatureStatus.VALID)
    # The date in the program's time zone on which the signature was superseded or revoked.
    status_date: Mapped[date | None]
    revocation_reason: Mapped[str | None]

    program: Mapped[Program] = relationship()
