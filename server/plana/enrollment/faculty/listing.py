"""The attendings that staff compare a new faculty member with."""

from uuid import UUID

from sqlalchemy import case, func, select
from sqlalchemy.orm import aliased

from plana.core.database import db
from plana.directory.faculty import IS_CLAIMABLE, IS_NAME_ONLY, FacultyAdmission, NameVariation
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import Membership
from plana.directory.users import User
from plana.enrollment.faculty.schemas import AttendingStanding, ClaimableAttendingList

claimant = aliased(Membership)
CLAIMANT_EMAIL = (
    select(func.min(User.email))
    .join(claimant, claimant.user_id == User.id)
    .join(FacultyAdmission, FacultyAdmission.member_id == claimant.id)
    .where(FacultyAdmission.claimed_member_id == Membership.id)
    .scalar_subquery()
)
INVITED_EMAIL = (
    select(func.min(Invitation.email))
    .where(Invitation.claimed_member_id == Membership.id, IS_OPEN_INVITATION)
    .scalar_subquery()
)
ACCOUNT_EMAIL = select(User.email).where(User.id == Membership.user_id).scalar_subquery()
STANDING = case(
    (~IS_CLAIMABLE | CLAIMANT_EMAIL.is_not(None), AttendingStanding.MEMBER.value),
    (INVITED_EMAIL.is_not(None), AttendingStanding.INVITED.value),
    else_=AttendingStanding.FORMER.value,
)


def load_claimable_attendings(program_id: UUID) -> ClaimableAttendingList:
    attendings = (
        select(Membership.id, Membership.faculty_name.label("name"))
        .where(Membership.program_id == program_id)
        .order_by(Membership.faculty_name)
    )
    identified = (
        attendings.add_columns(
            func.coalesce(CLAIMANT_EMAIL, INVITED_EMAIL, ACCOUNT_EMAIL).label("email"),
            STANDING.label("standing"),
            func.array_agg(NameVariation.variant).label("variants"),
        )
        .join(NameVariation, NameVariation.member_id == Membership.id)
        .where(~IS_NAME_ONLY)
        .group_by(Membership.id)
    )
    return ClaimableAttendingList(
        items=db.session.execute(attendings.where(IS_NAME_ONLY)).all(),
        identified_attendings=db.session.execute(identified).all(),
    )
