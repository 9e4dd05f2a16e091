"""Replace the indexes by program and date, through which one fellow's query could read the whole program's log."""

from alembic import op

revision = "0023"
down_revision = "0022"


def upgrade() -> None:
    op.drop_index("ix_cases_program_id_surgery_date", table_name="cases")
    op.drop_index("ix_activities_program_id_date", table_name="activities")
    op.create_index("ix_activities_program_id_fellow_id_date", "activities", ["program_id", "fellow_id", "date"])


def downgrade() -> None:
    op.drop_index("ix_activities_program_id_fellow_id_date", table_name="activities")
    op.create_index("ix_activities_program_id_date", "activities", ["program_id", "date"])
    op.create_index("ix_cases_program_id_surgery_date", "cases", ["program_id", "surgery_date"])
