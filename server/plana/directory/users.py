from datetime import datetime
from secrets import token_urlsafe
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Entity, db
from plana.core.dates import get_now
from plana.core.errors import NotFoundError
from plana.core.hashing import compute_keyed_hash

PLACEHOLDER_HASH_LENGTH = 20


class User(Entity):
    __tablename__ = "users"

    # Stored in lowercase.
    email: Mapped[str] = mapped_column(unique=True)
    # The `sub` claim of this user's tokens.
    auth_subject: Mapped[str] = mapped_column(unique=True, default=lambda: token_urlsafe(16))
    display_name: Mapped[str]
    # NULL for an attending who only receives requests by email, and cannot sign in.
    password_hash: Mapped[str | None]
    is_admin: Mapped[bool] = mapped_column(default=False)
    biometric_enabled: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None


def hash_email(email: str) -> str:
    return compute_keyed_hash("email", email)


def build_placeholder_email(email_hash: str) -> str:
    """Return the undeliverable address that replaces one of which a restore kept only `email_hash`."""
    return f"{email_hash[:PLACEHOLDER_HASH_LENGTH]}@restored.invalid"


def find_user(email: str) -> User | None:
    """Also find the user who has the placeholder of `email`, and replace that placeholder with `email`."""
    is_match = User.email.in_([email, build_placeholder_email(hash_email(email))])
    user = db.session.scalar(select(User).where(is_match).order_by(User.email != email))
    if user:
        user.email = email
    return user


def find_account_holder(email: str) -> User | None:
    """Like find_user, but only a user who can sign in."""
    user = find_user(email)
    return user if user and user.has_password else None


def lock_user(user_id: UUID | None) -> User:
    """Reload the user, and block other changes to the row until the transaction ends."""
    query = select(User).where(User.id == user_id).with_for_update(key_share=True)
    user = db.session.scalar(query.execution_options(populate_existing=True))
    if user is None:
        raise NotFoundError("This account has been deleted.")
    return user
