"""The base class and field types of all request and response schemas."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    GetCoreSchemaHandler,
    GetPydanticSchema,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import CoreSchema, core_schema

from plana.core.text import format_single_line

NO_NUL_PATTERN = r"^[^\x00]*$"
TIME_OF_DAY_PATTERN = "^([01][0-9]|2[0-3]):[0-5][0-9]$"
# From 1970 to 2999.
YEAR_PATTERN = "(19[7-9][0-9]|2[0-9]{3})"
# At most 14 hours, which is the largest offset in use. PostgreSQL raises an error from 16 hours.
UTC_OFFSET_PATTERN = "([Zz]|[+-](0[0-9]|1[0-3]):?[0-9]{2}|[+-]14:?00)"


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


def require_iso_format(pattern: str) -> GetPydanticSchema:
    """Return an annotation that parses only a string that matches `pattern`, or a stored date.

    Pydantic would otherwise read a number as a Unix timestamp. A validator function takes several times as long.
    """
    input_schema = core_schema.union_schema(
        [core_schema.str_schema(pattern=pattern), core_schema.is_instance_schema(date)], mode="left_to_right"
    )

    def build_schema(source_type: object, handler: GetCoreSchemaHandler) -> CoreSchema:
        steps = core_schema.chain_schema([input_schema, handler(source_type)])
        return core_schema.custom_error_schema(steps, "date_type")

    return GetPydanticSchema(build_schema)


def build_trusted_schema(source_type: object, handler: GetCoreSchemaHandler) -> CoreSchema:
    """Only the OpenAPI document uses `source_type`. Unlike with SkipValidation, serialization ignores it too."""
    return core_schema.json_or_python_schema(
        json_schema=handler(source_type),
        python_schema=core_schema.any_schema(),
        serialization=core_schema.simple_ser_schema("any"),
    )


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
# Annotation for a response field whose value is JSON data from the database, and is sent unchanged.
TrustedJson = GetPydanticSchema(build_trusted_schema)
CalendarDate = Annotated[
    date, require_iso_format(f"^{YEAR_PATTERN}-"), WithJsonSchema({"type": "string", "format": "date"})
]
Timestamp = Annotated[
    AwareDatetime,
    # A timestamp is returned in UTC, so that year must be valid too.
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC)),
    require_iso_format(f"^{YEAR_PATTERN}-.*{UTC_OFFSET_PATTERN}$"),
    PlainSerializer(lambda value: format_timestamp(value), when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
