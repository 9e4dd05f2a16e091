from datetime import time
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool, StrictInt

from plana.core.schemas import TIME_OF_DAY_PATTERN, Schema, SingleLineName, Text
from plana.enrollment.programs.time_zones import check_time_zone
from plana.enrollment.stale_forms import EditBody
from plana.notifications.models import NotificationType

ValueT = TypeVar("ValueT", int, str)


def sort_unique(values: list[ValueT]) -> list[ValueT]:
    return sorted(set(values))


TimeZoneName = Annotated[Text, Field(max_length=64), AfterValidator(check_time_zone)]
Weekday = Annotated[StrictInt, Field(ge=0, le=6, description="0 is Sunday.")]
TimeOfDayText = Annotated[str, Field(pattern=TIME_OF_DAY_PATTERN), AfterValidator(time.fromisoformat)]


class ProgramSearchQuery(Schema):
    search: Annotated[Text, Field(max_length=80)] = ""


class ProgramReference(Schema):
    id: UUID
    name: str


class ProgramSearchResults(Schema):
    items: list[ProgramReference]


class ProgramSettingsBody(EditBody):
    """A field that is omitted or null keeps its value."""

    name: SingleLineName | None = None
    time_zone: TimeZoneName | None = None
    reminder_time: TimeOfDayText | None = None
    reminder_days: Annotated[list[Weekday], Field(max_length=7), AfterValidator(sort_unique)] | None = None
    weekly_summary_enabled: StrictBool | None = None
    weekly_summary_day: Weekday | None = None
    notification_defaults: (
        Annotated[list[NotificationType], Field(max_length=len(NotificationType)), AfterValidator(sort_unique)] | None
    ) = None


class ProgramSetup(Schema):
    """The steps of a new program's checklist. An open invitation counts as a member."""

    has_locations: bool
    has_confirmed_requirements: bool
    has_attendings: bool
    has_fellows: bool


class TimeZoneOption(Schema):
    name: str
    utc_offset_minutes: int


class TimeZoneList(Schema):
    items: list[TimeZoneOption]
