"""The reference data that a device needs to log and display cases offline."""

from uuid import UUID

from sqlalchemy import bindparam, func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from plana.core.database import db, load_dicts
from plana.directory.faculty import IS_INVITED, NameVariation
from plana.directory.memberships import FACULTY_ROLES, Membership, MemberStatus
from plana.directory.programs import Location, Requirement
from plana.logbook.catalog.schemas import Catalog, CatalogProcedure
from plana.logbook.procedures.models import Procedure

IS_ACTIVE = Membership.status == MemberStatus.ACTIVE
PROGRAM_IDS_QUERY = select(Membership.program_id).where(
    Membership.user_id == bindparam("user_id"), or_(IS_ACTIVE, Membership.fellowship_start.is_not(None))
)
VARIATIONS = func.array_agg(aggregate_order_by(NameVariation.variant, NameVariation.variant))
ATTENDINGS_QUERY = (
    select(
        Membership.id,
        Membership.program_id,
        Membership.faculty_name.label("name"),
        ((IS_ACTIVE & Membership.role.in_(FACULTY_ROLES)) | IS_INVITED).label("is_active"),
        func.array_remove(VARIATIONS, None).label("variations"),
    )
    .outerjoin(NameVariation, NameVariation.member_id == Membership.id)
    .where(Membership.program_id.in_(bindparam("program_ids")), Membership.faculty_name.is_not(None))
    .group_by(Membership.id)
    .order_by(Membership.faculty_name)
)
PROCEDURES_QUERY = (
    select(*(Procedure.__table__.c[name] for name in CatalogProcedure.model_fields))
    .where(Procedure.owner_id.is_(None))
    .order_by(Procedure.sort_index)
)
LOCATIONS_QUERY = (
    select(Location.__table__).where(Location.program_id.in_(bindparam("program_ids"))).order_by(Location.name)
)
REQUIREMENTS_QUERY = (
    select(Requirement.__table__)
    .where(Requirement.program_id.in_(bindparam("program_ids")))
    .order_by(Requirement.sort_index)
)


def load_catalog(user_id: UUID) -> Catalog:
    """Cover the program in which `user_id` is active and each program in which they were a fellow."""
    parameters = {"program_ids": db.session.scalars(PROGRAM_IDS_QUERY, {"user_id": user_id}).all()}
    return Catalog(
        procedures=load_dicts(PROCEDURES_QUERY),
        locations=load_dicts(LOCATIONS_QUERY, parameters),
        attendings=load_dicts(ATTENDINGS_QUERY, parameters),
        requirements=load_dicts(REQUIREMENTS_QUERY, parameters),
    )
