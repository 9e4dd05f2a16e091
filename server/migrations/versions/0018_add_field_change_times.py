"""Record when each field of a synced row last changed."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0018"
down_revision = "0017"

SYNCED_TABLES = ["procedures", "favorites", "cases", "feedback_requests", "activities", "conflicts"]


def upgrade() -> None:
    for table_name in SYNCED_TABLES:
        op.add_column(table_name, sa.Column("field_changed_at", JSONB()))


def downgrade() -> None:
    for table_name in SYNCED_TABLES:
        op.drop_column(table_name, "field_changed_at")
