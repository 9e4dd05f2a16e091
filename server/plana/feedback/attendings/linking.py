"""Name variations, and the cases and open requests that follow them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, select

from plana.core.database import db
from plana.core.errors import ApiError, FieldError, NotFoundError
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.directory.faculty import NameVariation
from plana.directory.memberships import Membership
from plana.directory.names import normalize_name
from plana.feedback.models import FeedbackRequest
from plana.feedback.routing import reroute_requests
from plana.logbook.cases.models import Case
from plana.logbook.clock import SyncClock, lock_program

FOLLOWS_TYPED_NAME = and_(Case.deleted_at.is_(None), ~Case.has_attending_override)


def build_name_condition(program_id: UUID, variant: str) -> ColumnElement[bool]:
    """Match the cases that move when `variant` is linked or unlinked."""
    return and_(Case.program_id == program_id, Case.normalized_attending_name == variant, FOLLOWS_TYPED_NAME)


def find_variant_owner(program_id: UUID, variant: str, *conditions: ColumnElement[bool]) -> Membership | None:
    return db.session.scalar(
        select(Membership)
        .join(NameVariation)
        .where(NameVariation.program_id == program_id, NameVariation.variant == variant, *conditions)
    )


def validate_unlinked_name(program_id: UUID, name: str, field: str) -> str:
    """Normalize `name`, and refuse it as the input `field` if the result is empty or already linked."""
    variant = normalize_name(name)
    if not variant:
        raise FieldError(field, "Enter a name with at least one letter.")
    if owner := find_variant_owner(program_id, variant):
        raise ApiError(409, "name_already_linked", f"This name is already linked to {owner.faculty_name}.", field)
    return variant


def load_faculty_member(program_id: UUID, member_id: UUID, *conditions: ColumnElement[bool]) -> Membership:
    """Return a current or former attending whose name staff confirmed, and who meets `conditions`."""
    member = db.session.scalar(
        select(Membership).where(
            Membership.id == member_id,
            Membership.program_id == program_id,
            Membership.faculty_name.is_not(None),
            *conditions,
        )
    )
    if member is None:
        raise NotFoundError("This attending isn’t available in your program.")
    return member


def reroute_program(clock: SyncClock, program_id: UUID) -> None:
    reroute_requests(clock, FeedbackRequest.program_id == program_id)


def attach_variant(clock: SyncClock, member: Membership, variant: str) -> None:
    """Link the unlinked `variant` to `member` and move its cases. The caller reroutes the requests."""
    db.session.add(NameVariation(program_id=member.program_id, variant=variant, member_id=member.id))
    clock.update_rows(Case, build_name_condition(member.program_id, variant), {"attending_member_id": member.id})


def link_name(program_id: UUID, member_id: UUID, name: str) -> None:
    clock = lock_program(program_id)
    member = load_faculty_member(program_id, member_id)
    attach_variant(clock, member, validate_unlinked_name(program_id, name, "name"))
    reroute_program(clock, program_id)


def load_variation(program_id: UUID, variation_id: UUID) -> NameVariation:
    variation = db.session.get(NameVariation, variation_id)
    if variation is None or variation.program_id != program_id:
        raise NotFoundError("This name is no longer linked.")
    return variation


def unlink_name(program_id: UUID, variation_id: UUID) -> None:
    clock = lock_program(program_id)
    variation = load_variation(program_id, variation_id)
    db.session.delete(variation)
    record_event(EventKind.NAME_UNLINKED, variation_id)
    clock.update_rows(Case, build_name_condition(program_id, variation.variant), {"attending_member_id": None})
    reroute_program(clock, program_id)
