from datetime import date, time
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, PlainSerializer, WithJsonSchema
from pydantic_core import PydanticCustomError

from plana.auth.models import ClientType
from plana.auth.permissions import Permission
from plana.auth.schemas import NewPassword, Password
from plana.core.codes import Code
from plana.core.errors import USER_MESSAGE_ERROR_TYPE
from plana.core.mail.addresses import Email
from plana.core.schemas import TIME_OF_DAY_PATTERN, Schema, Text, Timestamp
from plana.core.text import format_single_line
from plana.directory.fellowships import Fellowship
from plana.directory.memberships import MemberRole, MemberStatus


def normalize_display_name(name: str) -> str:
    if not any(character.isalpha() for character in name):
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "Enter your name.")
    return format_single_line(name)


DisplayName = Annotated[Text, Field(max_length=80), AfterValidator(normalize_display_name)]
TimeOfDay = Annotated[
    time,
    PlainSerializer(lambda value: value.strftime("%H:%M"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": TIME_OF_DAY_PATTERN}),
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
    earlier_fellowships: list[Fellowship] = Field(description="The user's time as a fellow in other programs.")
    permissions: list[Permission]
    erasure_at: Timestamp | None = Field(None, description="Set while the user has an open deletion request.")


class ProfileBody(Schema):
    display_name: DisplayName


class NewUser(Schema):
    email: Email
    display_name: DisplayName
    password: NewPassword


class RegistrationBody(NewUser):
    code: Code = Field(description="A code from POST /auth/register/code, or an invitation code.")
    client: ClientType = ClientType.APP


class EmailBody(Schema):
    email: Email


class EmailCodeBody(EmailBody):
    code: Code


class PasswordResetBody(EmailCodeBody):
    password: NewPassword
    client: ClientType = ClientType.APP


class PasswordChangeBody(Schema):
    current_password: Password
    new_password: NewPassword


class EmailChangeRequestBody(EmailBody):
    password: Password


class InvitationPreview(Schema):
    program_name: str
    role: MemberRole
    faculty_name: str | None
    has_account: bool
