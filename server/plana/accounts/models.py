from datetime import datetime
from enum import StrEnum
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from plana.database import Base, Entity
from plana.dates import get_now


class User(Entity):
    __tablename__ = "users"

    # Stored in lowercase.
    email: Mapped[str] = mapped_column(unique=True)
    # The `sub` claim of this user's tokens.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: token_urlsafe(16))
    display_name: Mapped[str]
    password_hash: Mapped[str]
    is_admin: Mapped[bool] = mapped_column(default=False)
    biometric_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class VerificationPurpose(StrEnum):
    REGISTRATION = "registration"
    PASSWORD_RESET = "password_reset"
    EMAIL_CHANGE = "email_change"


class VerificationCode(Base):
    """A mailed code that proves ownership of an address. Using the code deletes the row."""

    __tablename__ = "verification_codes"

    # The keyed hash of the purpose, the address and the code, so the code is valid for that combination only.
    code_hash: Mapped[str] = mapped_column(primary_key=True)
    # NULL for a registration.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]
