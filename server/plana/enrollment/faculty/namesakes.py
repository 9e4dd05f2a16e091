"""The check that a faculty name identifies one person, so that no request reaches a namesake."""

from uuid import UUID

from sqlalchemy import ColumnElement, exists, false, or_, select

from plana.core.database import db
from plana.core.errors import ApiError
from plana.directory.faculty import IS_CLAIMABLE, IS_NAME_ONLY
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import Membership
from plana.directory.names import normalize_name
from plana.directory.users import User
from plana.feedback.attendings.linking import find_variant_owner, load_faculty_member


class NamesakeError(ApiError):
    def __init__(self, owner: Membership, field: str) -> None:
        message = (
            f"{owner.faculty_name} already has this name in your program. "
            "For a different person, add a middle name or initial."
        )
        super().__init__(409, "namesake", message, field)


def build_email_condition(email: str | None) -> ColumnElement[bool]:
    """Match the membership of the account `email`, and the attending whom an open invitation to `email` claims."""
    if email is None:
        return false()
    is_invited = exists().where(
        Invitation.claimed_member_id == Membership.id, Invitation.email == email, IS_OPEN_INVITATION
    )
    return Membership.user.has(User.email == email) | is_invited


def find_attending_by_email(program_id: UUID, email: str) -> Membership | None:
    return db.session.scalar(
        select(Membership).where(Membership.program_id == program_id, IS_CLAIMABLE, build_email_condition(email))
    )


def check_identity(
    program_id: UUID, email: str | None, full_name: str, claimed_member_id: UUID | None, field: str
) -> None:
    """Refuse an invalid claim, and a `full_name` whose owner is neither the claimed attending nor `email`."""
    if claimed_member_id:
        load_faculty_member(program_id, claimed_member_id, IS_CLAIMABLE)
    is_same_person = or_(Membership.id == claimed_member_id, build_email_condition(email), IS_NAME_ONLY)
    if namesake := find_variant_owner(program_id, normalize_name(full_name), ~is_same_person):
        raise NamesakeError(namesake, field)
