"""Admission and release of faculty. Each function takes the program lock."""

from uuid import UUID

from sqlalchemy import delete, select, update

from plana.core.database import db
from plana.core.errors import NotFoundError
from plana.directory.faculty import FacultyAdmission, NameVariation
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.names import normalize_name
from plana.feedback.attendings.linking import (
    attach_variant,
    find_variant_owner,
    get_faculty_member,
    get_unlinked_variant,
    reroute_program,
)
from plana.feedback.models import FeedbackRequest
from plana.feedback.routing import unroute_requests
from plana.logbook.cases.models import Case
from plana.logbook.clock import SyncClock, lock_program


def get_accountless_attending(program_id: UUID, member_id: UUID) -> Membership:
    return get_faculty_member(program_id, member_id, Membership.user_id.is_(None))


def add_accountless_attending(program_id: UUID, full_name: str) -> Membership:
    """Create an attending who collects cases and receives no requests until a member claims them."""
    clock = lock_program(program_id)
    variant = get_unlinked_variant(program_id, full_name, "fullName")
    member = Membership(
        program_id=program_id, role=MemberRole.ATTENDING, status=MemberStatus.ACTIVE, faculty_name=full_name
    )
    db.session.add(member)
    db.session.flush()
    attach_variant(clock, member, variant)
    return member


def claim_attending(clock: SyncClock, member: Membership, accountless: Membership) -> None:
    """Move the variations and cases of `accountless` to `member`, and delete `accountless`."""
    db.session.execute(
        update(NameVariation).where(NameVariation.member_id == accountless.id).values(member_id=member.id)
    )
    clock.update_rows(Case, Case.attending_member_id == accountless.id, {"attending_member_id": member.id})
    db.session.delete(accountless)


def delete_admission(member: Membership) -> None:
    db.session.execute(delete(FacultyAdmission).where(FacultyAdmission.member_id == member.id))


def admit_faculty(
    membership: Membership, full_name: str, is_confirmed: bool, claimed_member_id: UUID | None = None
) -> None:
    """Make `full_name` the first variation of the active faculty `membership`, and attach its cases and requests.

    `claimed_member_id` is an attending without an account whom `membership` replaces. So is one who already has
    `full_name` as a variation. Unless `is_confirmed`, nothing is linked until the director calls confirm_admission.
    """
    program_id = membership.program_id
    clock = lock_program(program_id)
    delete_admission(membership)
    if not is_confirmed:
        db.session.add(
            FacultyAdmission(member_id=membership.id, full_name=full_name, claimed_member_id=claimed_member_id)
        )
        return
    membership.faculty_name = full_name
    if claimed_member_id:
        claim_attending(clock, membership, get_accountless_attending(program_id, claimed_member_id))
    variant = normalize_name(full_name)
    owner = find_variant_owner(program_id, variant)
    if owner and owner.user_id is None:
        claim_attending(clock, membership, owner)
    elif owner is None and variant:
        attach_variant(clock, membership, variant)
    reroute_program(clock, program_id)


def confirm_admission(program_id: UUID, member_id: UUID, full_name: str, claimed_member_id: UUID | None) -> None:
    lock_program(program_id)
    member = db.session.scalar(
        select(Membership)
        .join(FacultyAdmission, FacultyAdmission.member_id == Membership.id)
        .where(Membership.id == member_id, Membership.program_id == program_id)
    )
    if member is None:
        raise NotFoundError("This attending is no longer waiting for confirmation.")
    admit_faculty(member, full_name, is_confirmed=True, claimed_member_id=claimed_member_id)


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


def remove_accountless_attending(program_id: UUID, member_id: UUID) -> None:
    lock_program(program_id)
    member = get_accountless_attending(program_id, member_id)
    detach_faculty(member)
    db.session.delete(member)
