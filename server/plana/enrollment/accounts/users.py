"""Lookup and storage of users."""

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from plana.auth.caller import Caller
from plana.auth.passwords import hash_password
from plana.core.database import db
from plana.core.errors import ApiError
from plana.directory.fellowships import list_fellowships
from plana.directory.privacy_requests import find_erasure_time
from plana.directory.users import User
from plana.enrollment.accounts.schemas import Account, NewUser
from plana.feedback.subscriptions.service import reroute_user_requests


def load_account(caller: Caller) -> Account:
    fellowships = list_fellowships(caller.user.id)
    return Account(
        user=caller.user,
        membership=caller.membership,
        program=caller.membership.program if caller.membership else None,
        fellowship=next(iter(fellowships), None),
        earlier_fellowships=fellowships[1:],
        permissions=sorted(caller.permissions),
        erasure_at=find_erasure_time(caller.user.id),
    )


def assign_email(user: User, email: str) -> None:
    """Store `user` under `email`. The refusal reveals an account, so the requester must have proved ownership."""
    user.email = email
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "account_exists", "This email already has an account.") from error


def lock_passwordless_user(email: str) -> User | None:
    query = select(User).where(User.email == email, User.password_hash.is_(None))
    return db.session.scalar(query.with_for_update(key_share=True))


def create_account(new_user: NewUser, is_admin: bool = False) -> User:
    """Create a user, or give a password to the attending who already receives requests at that address."""
    password_hash = hash_password(new_user.password)
    user = (None if is_admin else lock_passwordless_user(new_user.email)) or User(is_admin=is_admin)
    user.display_name = new_user.display_name
    user.password_hash = password_hash
    assign_email(user, new_user.email)
    reroute_user_requests(user.id)
    return user
