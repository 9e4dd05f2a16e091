"""Keep a removed member's role through a later join request."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    role_type = sa.Enum(
        "fellow", "attending", "director", "coordinator", name="memberrole", native_enum=False, length=32
    )
    op.add_column("memberships", sa.Column("former_role", role_type, nullable=True))
    op.execute("UPDATE memberships SET former_role = role WHERE status = 'removed'")


def downgrade() -> None:
    op.drop_column("memberships", "former_role")
