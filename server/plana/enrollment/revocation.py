from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, update

from plana.core.database import db
from plana.core.dates import get_now
from plana.directory.faculty import IS_NAME_ONLY
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.memberships import Membership
from plana.logbook.cases.models import Case


def delete_unused_attendings(program_id: UUID) -> None:
    """Delete the attendings whom an invitation added, and who have neither an invitation nor a case any more."""
    has_case = exists(Case.id).where(Case.attending_member_id == Membership.id)
    db.session.execute(
        delete(Membership).where(
            Membership.program_id == program_id, Membership.is_provisional, IS_NAME_ONLY, ~has_case
        )
    )


def revoke_invitations(program_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revoke the open invitations of `program_id` that match all `conditions`."""
    db.session.execute(
        update(Invitation)
        .where(Invitation.program_id == program_id, IS_OPEN_INVITATION, *conditions)
        .values(revoked_at=get_now())
    )
    delete_unused_attendings(program_id)
