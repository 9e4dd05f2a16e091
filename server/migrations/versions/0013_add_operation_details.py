"""Add a case's steps, eye and private details, an activity's details, and a procedure's group."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0013"
down_revision = "0012"

# The catalog procedures whose group is not that of their category.
GROUPS_PATH = Path(__file__).parents[1] / "data" / "procedure_groups.json"

ASSIGN_GROUPS = sa.text("""
    UPDATE procedures SET "group" = coalesce(
        CASE WHEN NOT custom THEN CAST(:groups AS json) ->> name END,
        CASE category WHEN 'PPV' THEN 'vitreous' WHEN 'SB' THEN 'buckle_alone' ELSE category END
    )
""")

COUNTED_COLUMNS = [
    "role",
    "attending_member_id",
    "normalized_attending_name",
    "attending_name",
    "logged_local_date",
    "import_batch_id",
]


def replace_counts_index(included_columns: list[str]) -> None:
    op.drop_index("ix_cases_counts", table_name="cases")
    op.create_index(
        "ix_cases_counts",
        "cases",
        ["program_id", "fellow_id", "surgery_date"],
        postgresql_include=included_columns,
        postgresql_where=sa.text("deleted_at IS NULL"),
    )


def upgrade() -> None:
    op.add_column("cases", sa.Column("step_keys", ARRAY(sa.Text()), server_default="{}", nullable=False))
    op.add_column("cases", sa.Column("eye", sa.String(32)))
    op.add_column("cases", sa.Column("complication_keys", ARRAY(sa.Text()), server_default="{}", nullable=False))
    op.add_column("cases", sa.Column("private_note", sa.Text()))
    replace_counts_index(["procedure_id", "step_keys", *COUNTED_COLUMNS])

    op.add_column("activities", sa.Column("title", sa.Text()))
    op.add_column("activities", sa.Column("venue", sa.Text()))
    op.add_column("activities", sa.Column("laser_type", sa.String(32)))
    op.add_column("activities", sa.Column("import_batch_id", sa.Uuid()))

    op.add_column("procedures", sa.Column("group", sa.String(32), server_default="other", nullable=False))
    op.alter_column("procedures", "group", server_default=None)
    op.execute(ASSIGN_GROUPS.bindparams(groups=GROUPS_PATH.read_text(encoding="utf-8")))


def downgrade() -> None:
    op.drop_column("procedures", "group")
    for column_name in ("title", "venue", "laser_type", "import_batch_id"):
        op.drop_column("activities", column_name)
    replace_counts_index(["procedure_id", *COUNTED_COLUMNS])
    for column_name in ("step_keys", "eye", "complication_keys", "private_note"):
        op.drop_column("cases", column_name)
