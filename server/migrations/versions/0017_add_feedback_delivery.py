"""Add a request's delivery state and rated operation, and allow several answer links per request."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0017"
down_revision = "0016"

# No earlier version of a case is stored, so an existing answer keeps the case as it is now.
COPY_RATED_OPERATIONS = """
    UPDATE feedback_requests SET rated_operation = jsonb_build_object(
        'procedureId', procedures.id,
        'procedure', jsonb_build_object(
            'name', procedures.name,
            'category', procedures.category,
            'group', procedures."group",
            'cptCode', procedures.cpt_code
        ),
        'stepKeys', cases.step_keys,
        'eye', cases.eye,
        'role', cases.role,
        'surgeryDate', cases.surgery_date
    )
    FROM cases JOIN procedures ON procedures.id = cases.procedure_id
    WHERE cases.id = feedback_requests.case_id AND feedback_requests.status = 'answered'
"""

# Each mail about one request was queued together with a notification that opens it.
COPY_MAIL_TIMES = """
    UPDATE feedback_requests SET emailed_at = (
        SELECT max(notifications.created_at)
        FROM notifications JOIN memberships USING (user_id)
        WHERE memberships.id = feedback_requests.attending_member_id
            AND notifications.screen_path = 'inbox/' || feedback_requests.id
    )
    WHERE status = 'pending'
"""

COUNTED_COLUMNS = [
    "procedure_id",
    "step_keys",
    "role",
    "attending_member_id",
    "normalized_attending_name",
    "attending_name",
    "logged_local_date",
    "import_batch_id",
]


def replace_counts_index(included_columns: list[str]) -> None:
    op.execute("DROP INDEX ix_cases_counts")
    op.execute(
        "CREATE INDEX ix_cases_counts ON cases (program_id, fellow_id, surgery_date) "
        f"INCLUDE ({', '.join(included_columns)}) WHERE deleted_at IS NULL"
    )


def upgrade() -> None:
    op.add_column(
        "feedback_requests", sa.Column("is_unrequested", sa.Boolean(), server_default=sa.false(), nullable=False)
    )
    op.add_column("feedback_requests", sa.Column("emailed_at", sa.DateTime(timezone=True)))
    op.add_column("feedback_requests", sa.Column("reminded_at", sa.DateTime(timezone=True)))
    op.add_column("feedback_requests", sa.Column("rated_operation", JSONB()))
    op.execute(COPY_RATED_OPERATIONS)
    op.execute(COPY_MAIL_TIMES)

    op.drop_constraint("pk_answer_links", "answer_links")
    op.drop_constraint("uq_answer_links_token_hash", "answer_links")
    op.create_primary_key("pk_answer_links", "answer_links", ["token_hash"])
    op.create_index("ix_answer_links_request_id", "answer_links", ["request_id"])

    replace_counts_index([*COUNTED_COLUMNS, "has_attending_override"])


def downgrade() -> None:
    replace_counts_index(COUNTED_COLUMNS)

    op.execute(
        "DELETE FROM answer_links WHERE token_hash NOT IN "
        "(SELECT DISTINCT ON (request_id) token_hash FROM answer_links ORDER BY request_id, expires_at DESC)"
    )
    op.drop_index("ix_answer_links_request_id", table_name="answer_links")
    op.drop_constraint("pk_answer_links", "answer_links")
    op.create_primary_key("pk_answer_links", "answer_links", ["request_id"])
    op.create_unique_constraint("uq_answer_links_token_hash", "answer_links", ["token_hash"])

    for column_name in ("is_unrequested", "emailed_at", "reminded_at", "rated_operation"):
        op.drop_column("feedback_requests", column_name)
