"""Add fellows' leaves, and the procedures and steps that define a program's own requirement."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0021"
down_revision = "0020"


def upgrade() -> None:
    op.create_table(
        "leaves",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "member_id", sa.Uuid(), sa.ForeignKey("memberships.id", ondelete="CASCADE"), nullable=False, index=True
        ),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
        sa.CheckConstraint("start_date <= end_date", name=op.f("ck_leaves_dates_ordered")),
    )
    op.add_column("requirements", sa.Column("procedure_ids", ARRAY(sa.Uuid()), server_default="{}", nullable=False))
    op.add_column("requirements", sa.Column("step_keys", ARRAY(sa.Text()), server_default="{}", nullable=False))


def downgrade() -> None:
    op.execute("DELETE FROM requirements WHERE body = 'Program'")
    op.drop_column("requirements", "step_keys")
    op.drop_column("requirements", "procedure_ids")
    op.drop_table("leaves")
