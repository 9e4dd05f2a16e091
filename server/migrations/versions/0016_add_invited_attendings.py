"""List an attending from their invitation on, and let the director confirm an invitation or a corrected name."""

import sqlalchemy as sa
from alembic import op

revision = "0016"
down_revision = "0015"


def upgrade() -> None:
    op.add_column("invitations", sa.Column("is_confirmed", sa.Boolean(), server_default=sa.false(), nullable=False))
    op.execute("UPDATE invitations SET is_confirmed = inviter_role IS DISTINCT FROM 'coordinator'")
    op.add_column("memberships", sa.Column("is_provisional", sa.Boolean(), server_default=sa.false(), nullable=False))
    op.add_column("memberships", sa.Column("proposed_faculty_name", sa.Text()))


def downgrade() -> None:
    op.drop_column("memberships", "proposed_faculty_name")
    op.drop_column("memberships", "is_provisional")
    op.drop_column("invitations", "is_confirmed")
