"""Lookup and storage of users."""

from sqlalchemy.exc import IntegrityError

from plana.auth.passwords import hash_password
from plana.core.database import db
from plana.core.errors import ApiError
from plana.directory.users import User
from plana.enrollment.accounts.schemas import NewUser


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
