from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StrictInt, model_validator

from plana.core.schemas import Distinct, Schema, SingleLineName
from plana.directory.program_creation import STARTER_REQUIREMENTS
from plana.directory.programs import RequirementBody, RequirementRole
from plana.enrollment.stale_forms import EditBody
from plana.logbook.cases.models import StepKey

MAX_MINIMUM = 9999
MAX_PROGRAM_REQUIREMENT_COUNT = 20
MAX_LABEL_LENGTH = 40
MAX_PROCEDURE_COUNT = 200
# The keys that the catalog's procedures, the steps and the activities credit.
STARTER_KEYS = [key for key, *_ in STARTER_REQUIREMENTS]


def check_starter_key(key: str) -> str:
    if key not in STARTER_KEYS:
        raise ValueError(f"must be one of {', '.join(STARTER_KEYS)}")
    return key


class Target(Schema):
    key: str
    minimum: Annotated[StrictInt, Field(ge=1, le=MAX_MINIMUM)]
    role: RequirementRole


class RequirementTarget(Target):
    key: Annotated[str, AfterValidator(check_starter_key), Field(json_schema_extra={"enum": [*STARTER_KEYS]})]
    body: Literal[RequirementBody.ASRS, RequirementBody.AUPO]


class ProgramRequirement(Target):
    """A program's own requirement. A case counts once if it has any of `procedureIds` or any of `stepKeys`."""

    key: Annotated[str, Field(pattern="^program-[a-z0-9-]{1,36}$", description="The client generates it.")]
    label: Annotated[SingleLineName, Field(max_length=MAX_LABEL_LENGTH)]
    procedure_ids: Annotated[list[UUID], Field(max_length=MAX_PROCEDURE_COUNT), Distinct]
    step_keys: Annotated[list[StepKey], Field(max_length=len(StepKey)), Distinct]

    @model_validator(mode="after")
    def check_credits(self) -> Self:
        if not self.procedure_ids and not self.step_keys:
            raise ValueError("procedureIds and stepKeys must not both be empty")
        return self


def check_unique_keys(targets: list[Target]) -> list[Target]:
    if len({target.key for target in targets}) < len(targets):
        raise ValueError("must not repeat a key")
    return targets


UniqueKeys = AfterValidator(check_unique_keys)


class RequirementTargetsBody(EditBody):
    """A requirement that its list omits is no longer tracked. At least one requirement must remain."""

    items: Annotated[list[RequirementTarget], Field(max_length=len(STARTER_KEYS)), UniqueKeys]
    program_items: (
        Annotated[list[ProgramRequirement], Field(max_length=MAX_PROGRAM_REQUIREMENT_COUNT), UniqueKeys] | None
    ) = Field(None, description="Omit it to keep the program's own requirements.")


class RequirementOption(RequirementTarget):
    label: str
    is_tracked: bool = Field(description="If false, the other fields hold the starter target.")


class RequirementOptions(Schema):
    is_confirmed: bool
    items: list[RequirementOption]
    program_items: list[ProgramRequirement]
