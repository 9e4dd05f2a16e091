"""The reference data that a device needs to log and display cases offline."""

from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from plana.core.database import db
from plana.directory.faculty import IS_INVITED, NameVariation
from plana.directory.memberships import FACULTY_ROLES, Membership, MemberStatus
from plana.directory.programs import Location, Requirement
from plana.logbook.catalog.schemas import Catalog
from plana.logbook.procedures.models import Procedure


def load_catalog(user_id: UUID) -> Catalog:
    """Cover the program in which `user_id` is active and each program in which they were a fellow."""
    is_active = Membership.status == MemberStatus.ACTIVE
    program_ids = db.session.scalars(
        select(Membership.program_id).where(
            Membership.user_id == user_id, or_(is_active, Membership.fellowship_start.is_not(None))
        )
    ).all()
    variations = func.array_agg(aggregate_order_by(NameVariation.variant, NameVariation.variant))
    attendings = (
        select(
            Membership.id,
            Membership.program_id,
            Membership.faculty_name.label("name"),
            ((is_active & Membership.role.in_(FACULTY_ROLES)) | IS_INVITED).label("is_active"),
            func.array_remove(variations, None).label("variations"),
        )
        .outerjoin(NameVariation, NameVariation.member_id == Membership.id)
        .where(Membership.program_id.in_(program_ids), Membership.faculty_name.is_not(None))
        .group_by(Membership.id)
        .order_by(Membership.faculty_name)
    )
    procedures = select(Procedure).where(Procedure.owner_id.is_(None)).order_by(Procedure.sort_index)
    locations = select(Location).where(Location.program_id.in_(program_ids)).order_by(Location.name)
    requirements = select(Requirement).where(Requirement.program_id.in_(program_ids)).order_by(Requirement.sort_index)
    return Catalog(
        procedures=db.session.scalars(procedures).all(),
        locations=db.session.scalars(locations).all(),
        attendings=db.session.execute(attendings).all(),
        requirements=db.session.scalars(requirements).all(),
    )
