from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from plana.logbook.models import SyncedEntity


class CaseRole(StrEnum):
    PRIMARY = "primary"
    ASSISTING = "assisting"


class StepKey(StrEnum):
    SCLERAL_BUCKLE = "scleral_buckle"
    ERM_PEEL = "erm_peel"
    ILM_PEEL = "ilm_peel"
    LENSECTOMY = "lensectomy"
    PHACO_IOL = "phaco_iol"
    SECONDARY_IOL = "secondary_iol"
    IOL_EXCHANGE = "iol_exchange"
    MEMBRANE_PEEL = "membrane_peel"
    RETINECTOMY = "retinectomy"
    ENDOLASER = "endolaser"
    CRYOPEXY = "cryopexy"
    DRAINAGE = "drainage"
    PFO = "pfo"
    FLUID_AIR_EXCHANGE = "fluid_air_exchange"
    GAS = "gas"
    SF6 = "sf6"
    C3F8 = "c3f8"
    SILICONE_OIL = "silicone_oil"
    OIL_REMOVAL = "oil_removal"
    INJECTION = "injection"


class Eye(StrEnum):
    RIGHT = "right"
    LEFT = "left"
    BOTH = "both"


class ComplicationKey(StrEnum):
    IATROGENIC_TEAR = "iatrogenic_tear"
    LENS_TOUCH = "lens_touch"
    CAPSULE_RUPTURE = "capsule_rupture"
    RETINAL_TOUCH = "retinal_touch"
    CHOROIDAL_HEMORRHAGE = "choroidal_hemorrhage"
    DROPPED_LENS_FRAGMENT = "dropped_lens_fragment"
    MISPLACED_INFUSION = "misplaced_infusion"
    RETINAL_HEMORRHAGE = "retinal_hemorrhage"
    OTHER = "other"


class Case(SyncedEntity):
    __tablename__ = "cases"
    __table_args__ = (
        # This key implies that the program exists, so `program_id` needs no check of its own for each inserted row.
        ForeignKeyConstraint(["location_id", "program_id"], ["locations.id", "locations.program_id"]),
        Index(None, "fellow_id", "synced_at"),
        Index(None, "attending_member_id", "surgery_date"),
        # All programs' cases share the table's pages. This index holds every column that the staff views' counts
        # read, so their cost depends only on the size of one program. There is no index by program and date, because
        # PostgreSQL prefers one even for a single fellow when its statistics predate the program.
        Index(
            "ix_cases_counts",
            "program_id",
            "fellow_id",
            "surgery_date",
            postgresql_include=[
                "procedure_id",
                "step_keys",
                "role",
                "attending_member_id",
                "normalized_attending_name",
                "attending_name",
                "logged_local_date",
                "import_batch_id",
                "has_attending_override",
            ],
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )
    owner_column = "fellow_id"

    fellow_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    program_id: Mapped[UUID]
    # Deferred, because deleting a user cascades to both the cases and the custom procedures that they reference.
    procedure_id: Mapped[UUID] = mapped_column(
        ForeignKey("procedures.id", deferrable=True, initially="DEFERRED"), index=True
    )
    step_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    eye: Mapped[Eye | None]
    diagnosis: Mapped[str]
    role: Mapped[CaseRole]
    location_id: Mapped[UUID]
    attending_name: Mapped[str]
    normalized_attending_name: Mapped[str]
    attending_member_id: Mapped[UUID | None] = mapped_column(ForeignKey("memberships.id", ondelete="SET NULL"))
    # True when routing or "Not my case" set attending_member_id. Name matching then skips the case.
    has_attending_override: Mapped[bool] = mapped_column(default=False)
    surgery_date: Mapped[date]
    patient_code: Mapped[str | None]
    # Only the fellow reads these two columns: through sync and in their data copy.
    complication_keys: Mapped[list[str]] = mapped_column(server_default="{}")
    private_note: Mapped[str | None]
    logged_at: Mapped[datetime]
    # The device's calendar date at logged_at.
    logged_local_date: Mapped[date]
    import_batch_id: Mapped[UUID | None]
