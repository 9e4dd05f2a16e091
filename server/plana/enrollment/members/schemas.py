from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, model_validator

from plana.core.errors import FieldError
from plana.core.schemas import CalendarDate, Schema, Text, Timestamp
from plana.core.text import format_single_line
from plana.directory.memberships import FACULTY_ROLES, MemberRole, MemberStatus
from plana.directory.names import normalize_name
from plana.enrollment.stale_forms import EditBody


def check_fellowship_dates(start: date | None, end: date | None) -> None:
    if start is None:
        raise FieldError("fellowshipStart", "Choose a start date.")
    if end is None:
        raise FieldError("fellowshipEnd", "Choose an end date.")
    if end <= start:
        raise FieldError("fellowshipEnd", "The end date must be after the start date.")


class RoleAssignment(Schema):
    """A fellow needs both dates, and faculty need `facultyName`. Fields that `role` does not use are ignored."""

    role: MemberRole
    fellowship_start: CalendarDate | None = None
    fellowship_end: CalendarDate | None = None
    faculty_name: Annotated[Text, Field(max_length=80), AfterValidator(format_single_line)] | None = None
    claimed_member_id: UUID | None = Field(
        None, description="An attending who is this person, and has no account or has left."
    )

    @model_validator(mode="after")
    def check_role_fields(self) -> Self:
        if self.role == MemberRole.FELLOW:
            check_fellowship_dates(self.fellowship_start, self.fellowship_end)
        else:
            self.fellowship_start = self.fellowship_end = None
        if self.role not in FACULTY_ROLES:
            self.faculty_name = self.claimed_member_id = None
        elif not normalize_name(self.faculty_name or ""):
            raise FieldError("facultyName", "Enter their full name.")
        return self


class MemberChangeBody(RoleAssignment, EditBody):
    """`original` holds fields of ProgramMember."""


class MemberPath(Schema):
    member_id: UUID


class ProgramMember(Schema):
    id: UUID
    display_name: str
    email: str
    role: MemberRole = Field(description="For a pending member, the role that they requested.")
    status: MemberStatus
    faculty_name: str | None
    fellowship_start: date | None
    fellowship_end: date | None
    is_graduate: bool
    is_alumnus: bool = Field(description="A former fellow, whatever their role and status are now.")
    first_case_date: date | None
    last_case_date: date | None
    needs_confirmation: bool = Field(description="Faculty whom a coordinator admitted, until a director confirms them.")
    requested_at: Timestamp


class ProgramMemberList(Schema):
    items: list[ProgramMember]
