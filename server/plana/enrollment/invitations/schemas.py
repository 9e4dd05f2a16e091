from datetime import date
from uuid import UUID

from plana.core.mail.addresses import Email
from plana.core.schemas import Schema, Timestamp
from plana.directory.memberships import MemberRole
from plana.enrollment.members.schemas import RoleAssignment


class InvitationBody(RoleAssignment):
    email: Email


class InvitationPath(Schema):
    invitation_id: UUID


class OpenInvitation(Schema):
    id: UUID
    email: str
    role: MemberRole
    fellowship_start: date | None
    fellowship_end: date | None
    faculty_name: str | None
    expires_at: Timestamp
    is_expired: bool


class OpenInvitationList(Schema):
    items: list[OpenInvitation]
