"""Admission and release of faculty. Each function takes the program lock."""

from uuid import UUID

from sqlalchemy import delete, select, update

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.directory.faculty import IS_CLAIMABLE, IS_NAME_ONLY, FacultyAdmission, NameVariation
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.names import normalize_name
from plana.feedback.attendings.linking import (
    attach_variant,
    find_variant_owner,
    load_faculty_member,
    reroute_program,
    validate_unlinked_name,
)
from plana.feedback.models import FeedbackRequest
from plana.feedback.routing import unroute_requests
from plana.logbook.cases.models import Case
from plana.logbook.clock import SyncClock, lock_program


def add_accountless_attending(program_id: UUID, full_name: str) -> Membership:
    """Create an attending who collects cases and receives no requests until a member claims them."""
    clock = lock_program(program_id)
    variant = validate_unlinked_name(program_id, full_name, "fullName")
    member = Membership(
        program_id=program_id, role=MemberRole.ATTENDING, status=MemberStatus.ACTIVE, faculty_name=full_name
    )
    db.session.add(member)
    db.session.flush()
    attach_variant(clock, member, variant)
    return member


def claim_attending(clock: SyncClock, member: Membership, claimed: Membership) -> None:
    """Move the variations, cases and answers of `claimed` to `member`, who is the same person."""
    db.session.execute(update(NameVariation).where(NameVariation.member_id == claimed.id).values(member_id=member.id))
    for model in (Case, FeedbackRequest):
        clock.update_rows(model, model.attending_member_id == claimed.id, {"attending_member_id": member.id})
    db.session.execute(
        update(Invitation)
        .where(Invitation.claimed_member_id == claimed.id, IS_OPEN_INVITATION)
        .values(revoked_at=get_now())
    )
    if claimed.user_id is None:
        db.session.delete(claimed)
    else:
        claimed.faculty_name = claimed.proposed_faculty_name = None


def set_faculty_name(clock: SyncClock, member: Membership, full_name: str) -> None:
    """Apply a `full_name` that the director confirmed, and attach its cases and requests to `member`.

    An attending who is known only by that name is claimed. Any other owner of the name keeps it.
    """
    member.faculty_name = full_name
    member.proposed_faculty_name = None
    variant = normalize_name(full_name)
    name_only_owner = find_variant_owner(member.program_id, variant, IS_NAME_ONLY, Membership.id != member.id)
    if name_only_owner:
        claim_attending(clock, member, name_only_owner)
    elif variant and find_variant_owner(member.program_id, variant) is None:
        attach_variant(clock, member, variant)
    reroute_program(clock, member.program_id)


def delete_admission(member: Membership) -> None:
    db.session.execute(delete(FacultyAdmission).where(FacultyAdmission.member_id == member.id))


def admit_faculty(
    membership: Membership, full_name: str, is_confirmed: bool, claimed_member_id: UUID | None = None
) -> None:
    """Make `full_name` the first variation of the active faculty `membership`, and attach its cases and requests.

    `membership` replaces the attending `claimed_member_id`, if that one is still claimable. Unless `is_confirmed`,
    nothing is linked until the director confirms.
    """
    clock = lock_program(membership.program_id)
    delete_admission(membership)
    claimed = db.session.scalar(
        select(Membership).filter_by(id=claimed_member_id, program_id=membership.program_id).where(IS_CLAIMABLE)
    )
    if not is_confirmed:
        db.session.add(
            FacultyAdmission(
                member_id=membership.id, full_name=full_name, claimed_member_id=claimed.id if claimed else None
            )
        )
        return
    if claimed:
        claim_attending(clock, membership, claimed)
    set_faculty_name(clock, membership, full_name)


def release_faculty(membership: Membership) -> None:
    """Return the open requests of `membership` to the director. Its cases and answers keep their attending."""
    clock = lock_program(membership.program_id)
    delete_admission(membership)
    unroute_requests(clock, membership)


def detach_faculty(membership: Membership) -> None:
    """Remove all references to `membership` before its deletion, because ON DELETE SET NULL reaches no device."""
    release_faculty(membership)
    clock = lock_program(membership.program_id)
    for model in (Case, FeedbackRequest):
        clock.update_rows(model, model.attending_member_id == membership.id, {"attending_member_id": None})


def delete_attending(member: Membership) -> None:
    detach_faculty(member)
    db.session.delete(member)


def remove_accountless_attending(program_id: UUID, member_id: UUID) -> None:
    lock_program(program_id)
    delete_attending(load_faculty_member(program_id, member_id, IS_NAME_ONLY))
    record_event(EventKind.MEMBER_REMOVED, member_id)
