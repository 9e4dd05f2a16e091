"""Add requests for sign-off, and signed logs."""

import sqlalchemy as sa
from alembic import op

revision = "0022"
down_revision = "0021"


def build_period_columns() -> list[sa.Column]:
    return [
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column("fellow_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="CASCADE"), nullable=False, index=True),
        sa.Column("program_id", sa.Uuid(), sa.ForeignKey("programs.id"), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=False),
    ]


def upgrade() -> None:
    op.create_table(
        "sign_off_requests",
        *build_period_columns(),
        sa.Column("case_count", sa.Integer(), nullable=False),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decline_reason", sa.Text()),
        sa.UniqueConstraint("program_id", "fellow_id"),
    )
    op.create_table(
        "attestations",
        *build_period_columns(),
        sa.Column("fellow_name", sa.Text(), nullable=False),
        sa.Column("program_name", sa.Text(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("signed_date", sa.Date(), nullable=False),
        sa.Column("totals", sa.JSON(), nullable=False),
        sa.Column("records", sa.JSON(), nullable=False),
        sa.Column("verification_code", sa.Text(), nullable=False, unique=True),
        sa.Column("signer_id", sa.Uuid(), sa.ForeignKey("users.id", ondelete="SET NULL"), index=True),
        sa.Column("is_link_enabled", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("status_date", sa.Date()),
        sa.Column("revocation_reason", sa.Text()),
    )


def downgrade() -> None:
    op.drop_table("attestations")
    op.drop_table("sign_off_requests")
