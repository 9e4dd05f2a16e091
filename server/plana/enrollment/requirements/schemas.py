from typing import Annotated

from pydantic import AfterValidator, Field, StrictInt

from plana.core.schemas import Schema
from plana.directory.program_creation import STARTER_REQUIREMENTS
from plana.directory.programs import RequirementBody, RequirementRole

MAX_MINIMUM = 9999
# Procedures and activities credit these keys, so a program cannot add others.
REQUIREMENT_KEYS = [key for key, *_ in STARTER_REQUIREMENTS]


def check_key(key: str) -> str:
    if key not in REQUIREMENT_KEYS:
        raise ValueError(f"must be one of {', '.join(REQUIREMENT_KEYS)}")
    return key


class RequirementTarget(Schema):
    key: Annotated[str, AfterValidator(check_key), Field(json_schema_extra={"enum": [*REQUIREMENT_KEYS]})]
    body: RequirementBody
    minimum: Annotated[StrictInt, Field(ge=1, le=MAX_MINIMUM)]
    role: RequirementRole


def check_unique_keys(targets: list[RequirementTarget]) -> list[RequirementTarget]:
    if len({target.key for target in targets}) < len(targets):
        raise ValueError("must not repeat a key")
    return targets


class RequirementTargetsBody(Schema):
    """A requirement that `items` omits is no longer tracked."""

    items: Annotated[
        list[RequirementTarget],
        Field(min_length=1, max_length=len(REQUIREMENT_KEYS)),
        AfterValidator(check_unique_keys),
    ]


class RequirementOption(RequirementTarget):
    label: str
    is_tracked: bool = Field(description="If false, the other fields hold the starter target.")


class RequirementOptions(Schema):
    is_confirmed: bool
    items: list[RequirementOption]
