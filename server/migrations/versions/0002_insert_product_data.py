"""Insert the procedure catalog and the first database epoch."""

from pathlib import Path

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

# Released databases already contain these rows. Change the catalog in a new migration, not in this file.
PROCEDURES_PATH = Path(__file__).parents[1] / "data" / "procedures.json"

INSERT_PROCEDURES = sa.text("""
    INSERT INTO procedures (
        id, name, category, cpt_code, requirement_keys, abbreviations, diagnoses, sort_index,
        custom, updated_at, synced_at
    )
    SELECT *, false, now(), now()
    FROM ROWS FROM (
        json_to_recordset(CAST(:procedures AS json)) AS (
            id uuid, name text, category text, "cptCode" text,
            "requirementKeys" text[], abbreviations text[], diagnoses text[]
        )
    ) WITH ORDINALITY
""")


def upgrade() -> None:
    op.execute(INSERT_PROCEDURES.bindparams(procedures=PROCEDURES_PATH.read_text(encoding="utf-8")))
    op.execute("INSERT INTO database_epoch (id) VALUES (gen_random_uuid())")


def downgrade() -> None:
    op.execute("DELETE FROM database_epoch")
    op.execute("SET CONSTRAINTS ALL IMMEDIATE")
    op.execute("DELETE FROM procedures WHERE NOT custom")
