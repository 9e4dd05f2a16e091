"""Add the event log's tables, stored responses, urgent mail, and an index on each foreign key that erasure follows."""

import sqlalchemy as sa
from alembic import op

revision = "0015"
down_revision = "0014"

INDEXED_COLUMNS = [
    ("cases", "procedure_id"),
    ("faculty_admissions", "claimed_member_id"),
    ("favorites", "procedure_id"),
    ("invitations", "claimed_member_id"),
    ("invitations", "invitee_id"),
    ("invitations", "inviter_id"),
    ("privacy_requests", "user_id"),
]


def upgrade() -> None:
    op.create_table("committed_events", sa.Column("id", sa.Uuid(), primary_key=True))
    op.create_table("erased_subjects", sa.Column("id", sa.Uuid(), primary_key=True))
    op.create_table(
        "stored_responses",
        sa.Column("request_hash", sa.Text(), primary_key=True),
        sa.Column("ciphertext", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.add_column("queued_mail", sa.Column("is_urgent", sa.Boolean(), server_default=sa.false(), nullable=False))
    for table_name, column_name in INDEXED_COLUMNS:
        op.create_index(None, table_name, [column_name])


def downgrade() -> None:
    for table_name, column_name in INDEXED_COLUMNS:
        op.drop_index(f"ix_{table_name}_{column_name}")
    op.drop_column("queued_mail", "is_urgent")
    for table_name in ("stored_responses", "erased_subjects", "committed_events"):
        op.drop_table(table_name)
