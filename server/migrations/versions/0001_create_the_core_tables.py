"""Create the core tables."""

import sqlalchemy as sa
from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "database_epoch",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_database_epoch")),
    )
    op.create_table(
        "programs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("feedback_enabled", sa.Boolean(), nullable=False),
        sa.Column("reminder_time", sa.Time(), nullable=False),
        sa.Column("reminder_days", sa.ARRAY(sa.SmallInteger()), nullable=False),
        sa.Column("weekly_summary_enabled", sa.Boolean(), nullable=False),
        sa.Column("weekly_summary_day", sa.Integer(), nullable=False),
        sa.Column("notification_defaults", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("requirements_confirmed", sa.Boolean(), nullable=False),
        sa.Column("last_synced_at", sa.DateTime(timezone=True), server_default=sa.text("now()"), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_programs")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("is_admin", sa.Boolean(), nullable=False),
        sa.Column("biometric_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_users_auth_subject")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "activities",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fellow_id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "presentation",
                "publication",
                "conference",
                "didactic",
                "laser",
                "diagnostic",
                "injection",
                name="activitytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["fellow_id"], ["users.id"], name=op.f("fk_activities_fellow_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_activities_program_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_activities")),
    )
    op.create_index(op.f("ix_activities_fellow_id_synced_at"), "activities", ["fellow_id", "synced_at"], unique=False)
    op.create_index(op.f("ix_activities_program_id_date"), "activities", ["program_id", "date"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("client", sa.Enum("app", "web", name="clienttype", native_enum=False, length=32), nullable=False),
        sa.Column("generation", sa.Integer(), nullable=False),
        sa.Column("rotated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "locations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_locations_program_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_locations")),
    )
    op.create_index(op.f("ix_locations_program_id"), "locations", ["program_id"], unique=False)
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("fellow", "attending", "director", "coordinator", name="memberrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum("pending", "active", "declined", "removed", name="memberstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.Column("faculty_name", sa.Text(), nullable=True),
        sa.Column("fellowship_start", sa.Date(), nullable=True),
        sa.Column("fellowship_end", sa.Date(), nullable=True),
        sa.Column("fellowship_exit_date", sa.Date(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "(fellowship_start IS NULL) = (fellowship_end IS NULL)", name=op.f("ck_memberships_fellowship_dates_paired")
        ),
        sa.CheckConstraint("fellowship_start < fellowship_end", name=op.f("ck_memberships_fellowship_dates_ordered")),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_memberships_program_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
        sa.UniqueConstraint("user_id", "program_id", name=op.f("uq_memberships_user_id_program_id")),
    )
    op.create_index(
        "ix_memberships_current_user", "memberships", ["user_id"], unique=True, postgresql_where=sa.text("is_current")
    )
    op.create_index(op.f("ix_memberships_program_id"), "memberships", ["program_id"], unique=False)
    op.create_table(
        "procedures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("PPV", "SB", "injection", "laser", "other", name="procedurecategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("requirement_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("custom", sa.Boolean(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("cpt_code", sa.Text(), nullable=True),
        sa.Column("abbreviations", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("diagnoses", sa.ARRAY(sa.Text()), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_procedures_owner_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_procedures")),
    )
    op.create_index(op.f("ix_procedures_owner_id_synced_at"), "procedures", ["owner_id", "synced_at"], unique=False)
    op.create_table(
        "queued_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("text_body", sa.Text(), nullable=False),
        sa.Column("html_body", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_queued_mail_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mail")),
    )
    op.create_index(op.f("ix_queued_mail_next_attempt_at"), "queued_mail", ["next_attempt_at"], unique=False)
    op.create_index(op.f("ix_queued_mail_user_id"), "queued_mail", ["user_id"], unique=False)
    op.create_table(
        "requirements",
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column(
            "body", sa.Enum("ASRS", "AUPO", name="requirementbody", native_enum=False, length=32), nullable=False
        ),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("minimum", sa.Integer(), nullable=False),
        sa.Column(
            "role", sa.Enum("primary", "any", name="requirementrole", native_enum=False, length=32), nullable=False
        ),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_requirements_program_id")),
        sa.PrimaryKeyConstraint("program_id", "key", name=op.f("pk_requirements")),
    )
    op.create_table(
        "cases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("fellow_id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("procedure_id", sa.Uuid(), nullable=False),
        sa.Column("diagnosis", sa.Text(), nullable=False),
        sa.Column(
            "role", sa.Enum("primary", "assisting", name="caserole", native_enum=False, length=32), nullable=False
        ),
        sa.Column("location_id", sa.Uuid(), nullable=False),
        sa.Column("attending_name", sa.Text(), nullable=False),
        sa.Column("normalized_attending_name", sa.Text(), nullable=False),
        sa.Column("attending_member_id", sa.Uuid(), nullable=True),
        sa.Column("has_attending_override", sa.Boolean(), nullable=False),
        sa.Column("surgery_date", sa.Date(), nullable=False),
        sa.Column("patient_code", sa.Text(), nullable=True),
        sa.Column("logged_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("logged_local_date", sa.Date(), nullable=False),
        sa.Column("import_batch_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attending_member_id"], ["memberships.id"], name=op.f("fk_cases_attending_member_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["fellow_id"], ["users.id"], name=op.f("fk_cases_fellow_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["location_id"], ["locations.id"], name=op.f("fk_cases_location_id")),
        sa.ForeignKeyConstraint(
            ["procedure_id"],
            ["procedures.id"],
            name=op.f("fk_cases_procedure_id"),
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_cases_program_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cases")),
    )
    op.create_index(
        op.f("ix_cases_attending_member_id_surgery_date"),
        "cases",
        ["attending_member_id", "surgery_date"],
        unique=False,
    )
    op.create_index(op.f("ix_cases_fellow_id_synced_at"), "cases", ["fellow_id", "synced_at"], unique=False)
    op.create_index(op.f("ix_cases_program_id_surgery_date"), "cases", ["program_id", "surgery_date"], unique=False)
    op.create_table(
        "favorites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("procedure_id", sa.Uuid(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["procedure_id"], ["procedures.id"], name=op.f("fk_favorites_procedure_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_favorites_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_favorites")),
    )
    op.create_index(op.f("ix_favorites_user_id_synced_at"), "favorites", ["user_id", "synced_at"], unique=False)
    op.create_table(
        "name_variations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("variant", sa.Text(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["memberships.id"], name=op.f("fk_name_variations_member_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_name_variations_program_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_name_variations")),
        sa.UniqueConstraint("program_id", "variant", name=op.f("uq_name_variations_program_id_variant")),
    )
    op.create_index(op.f("ix_name_variations_member_id"), "name_variations", ["member_id"], unique=False)
    op.create_table(
        "feedback_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=False),
        sa.Column("fellow_id", sa.Uuid(), nullable=False),
        sa.Column("program_id", sa.Uuid(), nullable=False),
        sa.Column("attending_member_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "unrouted", "answered", "withdrawn", name="feedbackstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "zwisch_level",
            sa.Enum(
                "show_and_tell",
                "active_help",
                "passive_help",
                "supervision_only",
                name="zwischlevel",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("comment", sa.Text(), nullable=True),
        sa.Column("answered_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "answered_via", sa.Enum("app", "web", name="clienttype", native_enum=False, length=32), nullable=True
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("synced_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["attending_member_id"],
            ["memberships.id"],
            name=op.f("fk_feedback_requests_attending_member_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["case_id"], ["cases.id"], name=op.f("fk_feedback_requests_case_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["fellow_id"], ["users.id"], name=op.f("fk_feedback_requests_fellow_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["program_id"], ["programs.id"], name=op.f("fk_feedback_requests_program_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_feedback_requests")),
    )
    op.create_index(
        op.f("ix_feedback_requests_attending_member_id_status"),
        "feedback_requests",
        ["attending_member_id", "status"],
        unique=False,
    )
    op.create_index(op.f("ix_feedback_requests_case_id"), "feedback_requests", ["case_id"], unique=False)
    op.create_index(
        op.f("ix_feedback_requests_fellow_id_synced_at"), "feedback_requests", ["fellow_id", "synced_at"], unique=False
    )
    op.create_index(
        op.f("ix_feedback_requests_program_id_status"), "feedback_requests", ["program_id", "status"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_feedback_requests_program_id_status"), table_name="feedback_requests")
    op.drop_index(op.f("ix_feedback_requests_fellow_id_synced_at"), table_name="feedback_requests")
    op.drop_index(op.f("ix_feedback_requests_case_id"), table_name="feedback_requests")
    op.drop_index(op.f("ix_feedback_requests_attending_member_id_status"), table_name="feedback_requests")
    op.drop_table("feedback_requests")
    op.drop_index(op.f("ix_name_variations_member_id"), table_name="name_variations")
    op.drop_table("name_variations")
    op.drop_index(op.f("ix_favorites_user_id_synced_at"), table_name="favorites")
    op.drop_table("favorites")
    op.drop_index(op.f("ix_cases_program_id_surgery_date"), table_name="cases")
    op.drop_index(op.f("ix_cases_fellow_id_synced_at"), table_name="cases")
    op.drop_index(op.f("ix_cases_attending_member_id_surgery_date"), table_name="cases")
    op.drop_table("cases")
    op.drop_table("requirements")
    op.drop_index(op.f("ix_queued_mail_user_id"), table_name="queued_mail")
    op.drop_index(op.f("ix_queued_mail_next_attempt_at"), table_name="queued_mail")
    op.drop_table("queued_mail")
    op.drop_index(op.f("ix_procedures_owner_id_synced_at"), table_name="procedures")
    op.drop_table("procedures")
    op.drop_index(op.f("ix_memberships_program_id"), table_name="memberships")
    op.drop_index("ix_memberships_current_user", table_name="memberships", postgresql_where=sa.text("is_current"))
    op.drop_table("memberships")
    op.drop_index(op.f("ix_locations_program_id"), table_name="locations")
    op.drop_table("locations")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_index(op.f("ix_activities_program_id_date"), table_name="activities")
    op.drop_index(op.f("ix_activities_fellow_id_synced_at"), table_name="activities")
    op.drop_table("activities")
    op.drop_table("users")
    op.drop_table("programs")
    op.drop_table("database_epoch")
