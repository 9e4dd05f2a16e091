from uuid import UUID

from pydantic import Field

from plana.core.mail.addresses import Email
from plana.core.schemas import Schema, SingleLineName
from plana.enrollment.faculty.schemas import FullName
from plana.enrollment.invitations.schemas import OpenInvitation
from plana.enrollment.programs.schemas import TimeZoneName
from plana.enrollment.stale_forms import EditBody


class DirectorInvitationBody(Schema):
    director_name: FullName
    director_email: Email


class NewProgramBody(DirectorInvitationBody):
    name: SingleLineName
    time_zone: TimeZoneName


class ProgramNameBody(EditBody):
    name: SingleLineName


class ProgramPath(Schema):
    program_id: UUID


class DirectorContact(Schema):
    name: str
    email: str


class AdminProgram(Schema):
    id: UUID
    name: str
    time_zone: str
    member_count: int
    directors: list[DirectorContact]
    needs_director: bool
    is_deletable: bool = Field(description="True if the program has never had a member.")
    invitation: OpenInvitation | None = Field(description="The admin's open invitation, while `needsDirector` is true.")


class AdminProgramList(Schema):
    items: list[AdminProgram]
