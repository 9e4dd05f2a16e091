from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.pagination import Page
from plana.core.schemas import Schema, SingleLineName, Text
from plana.directory.admissions import UnconfirmedAdmission
from plana.feedback.models import ZwischLevel
from plana.feedback.schemas import RatedOperation
from plana.logbook.cases.ordering import CaseCursorQuery
from plana.logbook.cases.schemas import CaseView


class AttendingPath(Schema):
    id: UUID = Field(description="A membership id.")


class VariationPath(Schema):
    id: UUID


class SupervisedCasePath(Schema):
    id: UUID


class VariationBody(Schema):
    # Kept as typed, so that it normalizes to the same variant as a case's attending name.
    name: Annotated[Text, Field(min_length=1, max_length=80)]


class AccountlessAttendingBody(Schema):
    full_name: SingleLineName


class TypedName(Schema):
    variant: str
    name: str = Field(description="The most frequent spelling of `variant`.")
    case_count: int = Field(description="Excludes the cases that routing or “Not my case” assigned individually.")
    request_count: int = Field(description="The open requests of those cases.")


class UnlinkedName(TypedName):
    suggested_member_ids: list[UUID]


class LinkedName(TypedName):
    id: UUID


class FacultyStatus(StrEnum):
    ACTIVE = "active"
    INVITED = "invited"
    NO_ACCOUNT = "no_account"
    INACTIVE = "inactive"


class FacultyMember(Schema):
    id: UUID
    name: str
    status: FacultyStatus
    case_count: int
    variations: list[LinkedName]


class AttendingDirectory(Schema):
    unlinked_names: list[UnlinkedName]
    faculty: list[FacultyMember]
    admissions: list[UnconfirmedAdmission]


class SupervisedCaseQuery(CaseCursorQuery):
    fellow_id: UUID | None = None


class SupervisedCase(CaseView):
    request_id: UUID | None = Field(description="The pending or answered request that was sent to the caller.")
    note: str | None
    zwisch_level: ZwischLevel | None
    comment: str | None
    rated_operation: RatedOperation | None = None
    has_answer: bool = Field(False, description="Also true if a previous attending of the case answered.")


class SupervisedCasePage(Page):
    items: list[SupervisedCase]


class SupervisedFellow(Schema):
    id: UUID
    name: str
    case_count: int
    primary_count: int


class SupervisedFellowList(Schema):
    items: list[SupervisedFellow]
