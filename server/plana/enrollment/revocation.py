from uuid import UUID

from sqlalchemy import ColumnElement, update

from plana.core.database import db
from plana.core.dates import get_now
from plana.enrollment.models import IS_OPEN_INVITATION, Invitation


def revoke_invitations(program_id: UUID, *conditions: ColumnElement[bool]) -> None:
    """Revoke the open invitations of `program_id` that match all `conditions`."""
    db.session.execute(
        update(Invitation)
        .where(Invitation.program_id == program_id, IS_OPEN_INVITATION, *conditions)
        .values(revoked_at=get_now())
    )
