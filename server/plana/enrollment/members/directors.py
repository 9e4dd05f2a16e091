"""The directors that a program can rely on."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, select

from plana.core.database import db
from plana.directory.memberships import MemberRole, Membership, MemberStatus
from plana.directory.privacy_requests import IS_OPEN_DELETION, PrivacyRequest

IS_CONTINUING_DIRECTOR = and_(
    Membership.role == MemberRole.DIRECTOR,
    Membership.status == MemberStatus.ACTIVE,
    ~exists().where(PrivacyRequest.user_id == Membership.user_id, IS_OPEN_DELETION),
)


def has_continuing_director(program_id: UUID, *conditions: ColumnElement[bool]) -> bool:
    query = select(exists().where(Membership.program_id == program_id, IS_CONTINUING_DIRECTOR, *conditions))
    return db.session.scalars(query).one()
