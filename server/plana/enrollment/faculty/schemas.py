from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from plana.core.errors import USER_MESSAGE_ERROR_TYPE
from plana.core.schemas import Schema, SingleLineName
from plana.directory.admissions import UnconfirmedAdmission
from plana.directory.names import normalize_name
from plana.enrollment.stale_forms import EditBody

MAX_CONFIRMATIONS = 500


def check_full_name(name: str) -> str:
    if not normalize_name(name):
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "Enter their full name.")
    return name


FullName = Annotated[SingleLineName, AfterValidator(check_full_name)]


class FacultyConfirmationBody(Schema):
    full_name: FullName
    claimed_member_id: UUID | None = Field(None, description="Applies only to a member who has joined.")
    email: str | None = Field(None, description="The address that the director reviewed. Another is not confirmed.")


class BatchConfirmationBody(Schema):
    items: Annotated[list[UnconfirmedAdmission], Field(max_length=MAX_CONFIRMATIONS)]


class NameCorrectionBody(EditBody):
    full_name: FullName


class FacultyName(Schema):
    full_name: str


class ClaimableAttending(Schema):
    id: UUID
    name: str


class AttendingStanding(StrEnum):
    MEMBER = "member"
    INVITED = "invited"
    FORMER = "former"


class IdentifiedAttending(ClaimableAttending):
    email: str
    standing: AttendingStanding
    variants: list[str]


class ClaimableAttendingList(Schema):
    items: list[ClaimableAttending] = Field(description="The attendings who are known only by name.")
    identified_attendings: list[IdentifiedAttending] = Field(
        description="The attendings with an email address. Only the same person can be given one of their names."
    )
