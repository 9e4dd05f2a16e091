"""Allow a user without a password: an attending who only receives requests by email."""

from secrets import token_urlsafe

import sqlalchemy as sa
from alembic import op
from argon2 import PasswordHasher

revision = "0020"
down_revision = "0019"


def upgrade() -> None:
    op.alter_column("users", "password_hash", nullable=True)


def downgrade() -> None:
    # Nobody knows this password, so each of these users can still only sign in after a reset.
    statement = sa.text("UPDATE users SET password_hash = :password_hash WHERE password_hash IS NULL")
    op.execute(statement.bindparams(password_hash=PasswordHasher().hash(token_urlsafe())))
    op.alter_column("users", "password_hash", nullable=False)
