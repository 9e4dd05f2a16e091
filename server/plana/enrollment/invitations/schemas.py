from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.mail.addresses import Email
from plana.core.schemas import Schema, Timestamp
from plana.directory.memberships import MemberRole
from plana.enrollment.members.schemas import RoleAssignment

MAX_BATCH_INVITATIONS = 100


class InvitationBody(RoleAssignment):
    email: Email


class InvitationBatchBody(Schema):
    items: Annotated[list[InvitationBody], Field(min_length=1, max_length=MAX_BATCH_INVITATIONS)]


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
