from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer, WithJsonSchema

from plana.auth.permissions import Permission
from plana.members.fellowships import Fellowship
from plana.members.models import MemberRole, MemberStatus
from plana.schemas import Schema

TimeOfDay = Annotated[
    time,
    PlainSerializer(lambda value: value.strftime("%H:%M"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]


class UserProfile(Schema):
    id: UUID
    email: str
    display_name: str
    biometric_enabled: bool


class OwnMembership(Schema):
    id: UUID
    user_id: UUID
    program_id: UUID
    role: MemberRole
    status: MemberStatus
    fellowship_start: date | None
    fellowship_end: date | None


class OwnProgram(Schema):
    id: UUID
    name: str
    time_zone: str
    feedback_enabled: bool
    reminder_time: TimeOfDay
    reminder_days: list[int]
    weekly_summary_enabled: bool
    weekly_summary_day: int
    notification_defaults: list[str]
    requirements_confirmed: bool


class Account(Schema):
    user: UserProfile
    membership: OwnMembership | None
    program: OwnProgram | None
    fellowship: Fellowship | None = Field(description="The user's current or most recent time as a fellow.")
    permissions: list[Permission]
