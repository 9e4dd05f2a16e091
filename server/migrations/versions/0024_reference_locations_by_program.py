"""Replace a case's foreign keys to its location and to its program with one that also checks that they match."""

from alembic import op

revision = "0024"
down_revision = "0023"


def upgrade() -> None:
    op.create_unique_constraint("uq_locations_program_id_id", "locations", ["program_id", "id"])
    op.drop_index("ix_locations_program_id", table_name="locations")
    op.drop_constraint("fk_cases_program_id", "cases")
    op.drop_constraint("fk_cases_location_id", "cases")
    op.create_foreign_key(
        "fk_cases_location_id", "cases", "locations", ["location_id", "program_id"], ["id", "program_id"]
    )


def downgrade() -> None:
    op.drop_constraint("fk_cases_location_id", "cases")
    op.create_foreign_key("fk_cases_location_id", "cases", "locations", ["location_id"], ["id"])
    op.create_foreign_key("fk_cases_program_id", "cases", "programs", ["program_id"], ["id"])
    op.create_index("ix_locations_program_id", "locations", ["program_id"])
    op.drop_constraint("uq_locations_program_id_id", "locations")
