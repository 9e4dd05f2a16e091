from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base, Entity
from plana.core.dates import get_now


class ClientType(StrEnum):
    APP = "app"
    WEB = "web"


class AuthSession(Entity):
    """One sign-in on one device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    client: Mapped[ClientType]
    # The `generation` claim of the current refresh token. Each rotation increments it.
    generation: Mapped[int] = mapped_column(default=0)
    rotated_at: Mapped[datetime] = mapped_column(default=get_now)


class VerificationPurpose(StrEnum):
    REGISTRATION = "registration"
    PASSWORD_RESET = "password_reset"
    EMAIL_CHANGE = "email_change"
    EMAIL_SETTINGS = "email_settings"


class VerificationCode(Base):
    """A mailed code that proves ownership of an address. Using the code deletes the row."""

    __tablename__ = "verification_codes"

    # The keyed hash of the purpose, the address and the code, so the code is valid for that combination only.
    code_hash: Mapped[str] = mapped_column(primary_key=True)
    # NULL for a registration.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
