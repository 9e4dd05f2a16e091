"""The base class and field types of all request and response schemas."""

from datetime import UTC, date, datetime, timedelta
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from plana.core.text import format_single_line

NO_NUL_PATTERN = r"^[^\x00]*$"
TIME_OF_DAY_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"
SUPPORTED_YEARS = range(1970, 3000)
# The largest offset in use. PostgreSQL raises an error from 16 hours.
MAX_UTC_OFFSET_HOURS = 14


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON. Class names are unique: OpenAPI has one namespace."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


def normalize_single_line(text: str) -> str:
    if not (line := format_single_line(text)):
        raise ValueError("must contain a visible character")
    return line


def reject_number(value: object) -> object:
    """Stop Pydantic from reading a number as a Unix timestamp."""
    if isinstance(value, (int, float)):
        raise ValueError("must be an ISO 8601 string")
    return value


def check_year(value: date) -> date:
    if value.year not in SUPPORTED_YEARS:
        raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
    return value


def check_timestamp(value: datetime) -> datetime:
    """Check the offset of `value`, and its year both as given and in UTC, in which it is returned."""
    check_year(value)
    if offset := value.utcoffset():
        if abs(offset) > timedelta(hours=MAX_UTC_OFFSET_HOURS):
            raise ValueError(f"UTC offset must be at most {MAX_UTC_OFFSET_HOURS} hours")
        check_year(value.astimezone(UTC))
    return value


def remove_duplicates(values: list[str]) -> list[str]:
    return list(dict.fromkeys(values))


def format_timestamp(value: datetime, timespec: str = "milliseconds") -> str:
    """Format `value` like JavaScript's toISOString, so that the app can order timestamps as strings."""
    return value.astimezone(UTC).isoformat(timespec=timespec).replace("+00:00", "Z")


# PostgreSQL cannot store NUL, so every request string that reaches the database has this type.
Text = Annotated[str, StringConstraints(strip_whitespace=True, pattern=NO_NUL_PATTERN)]

SingleLineName = Annotated[Text, Field(min_length=1, max_length=80), AfterValidator(normalize_single_line)]
# Annotation for a list of keys: Annotated[list[StepKey], Distinct].
Distinct = AfterValidator(remove_duplicates)
CalendarDate = Annotated[date, BeforeValidator(reject_number), AfterValidator(check_year)]
Timestamp = Annotated[
    AwareDatetime,
    BeforeValidator(reject_number),
    AfterValidator(check_timestamp),
    PlainSerializer(lambda value: format_timestamp(value), when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
