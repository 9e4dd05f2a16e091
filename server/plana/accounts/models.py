from datetime import datetime
from secrets import token_urlsafe

from sqlalchemy.orm import Mapped, mapped_column

from plana.database import Entity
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
