from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.date_range import InclusiveDateRange
from plana.core.schemas import Schema, Text
from plana.logbook.cases.models import CaseRole, Eye, StepKey
from plana.logbook.cases.ordering import CaseCursor
from plana.logbook.log_records import LogLocation, LogProcedure
from plana.logbook.procedures.models import ProcedureCategory

MAX_QUERY_LENGTH = 80
# Normalization can expand each of a name's 80 characters to 18.
MAX_ATTENDING_KEY_LENGTH = 80 * 18
MAX_VALUE_COUNT = 10_000
MAX_OPERATION_COUNT = 8


class OperationValues(Schema):
    """A case matches if it has any of these procedures or steps."""

    procedure_ids: Annotated[list[UUID], Field(max_length=MAX_VALUE_COUNT)]
    step_keys: Annotated[list[StepKey], Field(max_length=len(StepKey))]


class Synonyms(OperationValues):
    """The values that one search word names, by the app's vocabulary."""

    diagnoses: Annotated[list[str], Field(max_length=MAX_VALUE_COUNT)]
    eyes: Annotated[list[Eye], Field(max_length=len(Eye))]


class FellowCaseFilter(InclusiveDateRange):
    query: Annotated[Text, Field(max_length=MAX_QUERY_LENGTH)] = ""
    synonyms: dict[str, Synonyms] = Field(
        default_factory=dict, max_length=MAX_QUERY_LENGTH, description="The keys are folded words of `query`."
    )
    operations: list[OperationValues] = Field(
        default_factory=list, max_length=MAX_OPERATION_COUNT, description="A case must match each item."
    )
    role: CaseRole | None = None
    category: ProcedureCategory | None = Field(None, description="Sent by release 1.1.0, which has no `operations`.")
    attending_key: Annotated[Text, Field(max_length=MAX_ATTENDING_KEY_LENGTH)] | None = None
    location_id: UUID | None = None


class FellowCaseSearch(FellowCaseFilter):
    cursor: CaseCursor | None = None


class LogValues(Schema):
    """The distinct values in one fellow's cases."""

    procedures: list[LogProcedure]
    diagnoses: list[str]
    locations: list[LogLocation]
