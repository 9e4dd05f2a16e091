"""Correction of a faculty name. The previous name stays a variation, so no case loses its attending."""

from sqlalchemy import select

from plana.core.database import db
from plana.directory.faculty import FacultyAdmission
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import Membership
from plana.directory.names import normalize_name
from plana.enrollment.faculty.namesakes import NamesakeError
from plana.feedback.attendings.linking import find_variant_owner
from plana.feedback.attendings.service import set_faculty_name
from plana.logbook.clock import lock_program
from plana.notifications.program_updates import notify_waiting_faculty


def find_open_invitation(attending: Membership) -> Invitation | None:
    return db.session.scalar(select(Invitation).where(Invitation.claimed_member_id == attending.id, IS_OPEN_INVITATION))


def apply_name(attending: Membership, full_name: str) -> None:
    set_faculty_name(lock_program(attending.program_id), attending, full_name)
    if invitation := find_open_invitation(attending):
        invitation.faculty_name = full_name


def propose_name(attending: Membership, full_name: str) -> None:
    """Store `full_name` with whatever already waits for the director, so that one confirmation covers both."""
    invitation = find_open_invitation(attending)
    if admission := db.session.get(FacultyAdmission, attending.id):
        admission.full_name = full_name
    elif invitation and not invitation.is_confirmed:
        invitation.faculty_name = full_name
    else:
        attending.proposed_faculty_name = full_name
        notify_waiting_faculty(attending.program_id)


def correct_name(attending: Membership, full_name: str, is_confirmed: bool) -> None:
    """Apply `full_name` if `is_confirmed`, or if it is a variation of `attending` already and so links no case."""
    owner = find_variant_owner(attending.program_id, normalize_name(full_name))
    if owner and owner != attending:
        raise NamesakeError(owner, "fullName")
    if is_confirmed or owner:
        apply_name(attending, full_name)
    else:
        propose_name(attending, full_name)
