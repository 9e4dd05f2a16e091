"""Add feedback routing."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "faculty_admissions",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("claimed_member_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["claimed_member_id"],
            ["memberships.id"],
            name=op.f("fk_faculty_admissions_claimed_member_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["memberships.id"], name=op.f("fk_faculty_admissions_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", name=op.f("pk_faculty_admissions")),
    )
    op.create_table(
        "answer_links",
        sa.Column("request_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["request_id"], ["feedback_requests.id"], name=op.f("fk_answer_links_request_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("request_id", name=op.f("pk_answer_links")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_answer_links_token_hash")),
    )
    op.add_column(
        "feedback_requests",
        sa.Column(
            "withdrawal_reason",
            sa.Enum(
                "fellow",
                "case_deleted",
                "feedback_off",
                "duplicate",
                name="withdrawalreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
    )


def downgrade() -> None:
    op.drop_column("feedback_requests", "withdrawal_reason")
    op.drop_table("answer_links")
    op.drop_table("faculty_admissions")
