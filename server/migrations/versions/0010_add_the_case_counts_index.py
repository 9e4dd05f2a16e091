"""Add the covering index of the staff views' case counts."""

import sqlalchemy as sa
from alembic import op

revision = "0010"
down_revision = "0009"


def upgrade() -> None:
    op.create_index(
        "ix_cases_counts",
        "cases",
        ["program_id", "fellow_id", "surgery_date"],
        postgresql_include=[
            "procedure_id",
            "role",
            "attending_member_id",
            "normalized_attending_name",
            "attending_name",
            "logged_local_date",
            "import_batch_id",
        ],
        postgresql_where=sa.text("deleted_at IS NULL"),
    )


def downgrade() -> None:
    op.drop_index("ix_cases_counts", table_name="cases")
