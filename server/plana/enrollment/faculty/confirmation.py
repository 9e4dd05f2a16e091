"""The director's confirmation of a coordinator's changes to the faculty. Callers hold the program lock."""

from uuid import UUID

from plana.core.database import db
from plana.core.errors import ApiError, NotFoundError
from plana.directory.admissions import AdmissionKind, UnconfirmedAdmission, list_admissions
from plana.directory.memberships import Membership
from plana.enrollment.faculty.namesakes import check_identity
from plana.enrollment.faculty.renaming import apply_name, correct_name, find_open_invitation
from plana.enrollment.faculty.schemas import FacultyConfirmationBody
from plana.feedback.attendings.service import admit_faculty, delete_admission


def confirm_admission(admission: UnconfirmedAdmission) -> None:
    member = db.session.get(Membership, admission.member_id)
    if member is None:
        raise NotFoundError(f"{admission.full_name} is listed twice. Review them one at a time.")
    if admission.kind == AdmissionKind.RENAMED:
        correct_name(member, admission.full_name, is_confirmed=True)
        return
    delete_admission(member)
    check_identity(member.program_id, admission.email, admission.full_name, admission.claimed_member_id, "fullName")
    if admission.kind == AdmissionKind.JOINED:
        admit_faculty(member, admission.full_name, is_confirmed=True, claimed_member_id=admission.claimed_member_id)
    elif invitation := find_open_invitation(member):
        invitation.is_confirmed = True
        apply_name(member, admission.full_name)


def confirm_with_corrections(program_id: UUID, member_id: UUID, body: FacultyConfirmationBody) -> None:
    for admission in list_admissions(program_id):
        if admission.member_id == member_id and body.email in (None, admission.email):
            corrections = {"full_name": body.full_name, "claimed_member_id": body.claimed_member_id}
            confirm_admission(admission.model_copy(update=corrections))
            return
    raise NotFoundError("This attending is no longer waiting for confirmation.")


def confirm_as_listed(program_id: UUID, reviewed_admissions: list[UnconfirmedAdmission]) -> None:
    """Confirm all of `reviewed_admissions`, or none if one has changed since the director saw it."""
    admissions = list_admissions(program_id)
    if any(reviewed not in admissions for reviewed in reviewed_admissions):
        raise ApiError(409, "stale_form", "This list has just changed. Check it and confirm again.")
    for admission in admissions:
        if admission in reviewed_admissions:
            confirm_admission(admission)
