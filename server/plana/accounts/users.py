"""Lookup and storage of users."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from plana.accounts.models import User
from plana.accounts.schemas import NewUser
from plana.auth.passwords import hash_password
from plana.database import db
from plana.errors import ApiError, NotFoundError


def find_user(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def lock_user(user_id: UUID | None) -> User:
    """Reload the user, and block other changes to the row until the transaction ends."""
    query = select(User).where(User.id == user_id).with_for_update(key_share=True)
    user = db.session.scalar(query.execution_options(populate_existing=True))
    if user is None:
        raise NotFoundError("This account has been deleted.")
    return user


def assign_email(user: User, email: str) -> None:
    """Store `user` under `email`. The refusal reveals an account, so the requester must have proved ownership."""
    user.email = email
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "account_exists", "This email already has an account.") from error


def create_account(new_user: NewUser, is_admin: bool = False) -> User:
    user = User(display_name=new_user.display_name, password_hash=hash_password(new_user.password), is_admin=is_admin)
    assign_email(user, new_user.email)
    return user
