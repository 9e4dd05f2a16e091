"""A coordinator's changes to the faculty, which wait for the director because they grant access to feedback."""

from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlalchemy import literal, null, select, union_all

from plana.core.database import db
from plana.core.schemas import Schema
from plana.directory.faculty import FacultyAdmission
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import Membership
from plana.directory.users import User


class AdmissionKind(StrEnum):
    JOINED = "joined"
    INVITED = "invited"
    RENAMED = "renamed"


class UnconfirmedAdmission(Schema):
    kind: AdmissionKind
    member_id: UUID = Field(description="For an invitation, the attending whom it claims.")
    full_name: str
    email: str | None = Field(description="Null for a renamed attending who has no account.")
    claimed_member_id: UUID | None


def list_admissions(program_id: UUID) -> list[UnconfirmedAdmission]:
    joined = (
        select(
            literal(AdmissionKind.JOINED.value).label("kind"),
            FacultyAdmission.member_id,
            FacultyAdmission.full_name,
            User.email,
            FacultyAdmission.claimed_member_id,
        )
        .join(Membership, Membership.id == FacultyAdmission.member_id)
        .join(Membership.user)
        .where(Membership.program_id == program_id)
    )
    invited = select(
        literal(AdmissionKind.INVITED.value),
        Invitation.claimed_member_id,
        Invitation.faculty_name,
        Invitation.email,
        Invitation.claimed_member_id,
    ).where(
        Invitation.program_id == program_id,
        IS_OPEN_INVITATION,
        ~Invitation.is_confirmed,
        Invitation.claimed_member_id.is_not(None),
    )
    renamed = (
        select(
            literal(AdmissionKind.RENAMED.value), Membership.id, Membership.proposed_faculty_name, User.email, null()
        )
        .outerjoin(Membership.user)
        .where(Membership.program_id == program_id, Membership.proposed_faculty_name.is_not(None))
    )
    rows = db.session.execute(union_all(joined, invited, renamed).order_by("full_name")).mappings()
    return [UnconfirmedAdmission.model_validate(row) for row in rows]
