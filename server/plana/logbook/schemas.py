from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.core.deidentification import Deidentified
from plana.core.schemas import Schema, Text, Timestamp

RequiredText = Annotated[Text, Field(min_length=1), Deidentified, Field(max_length=80)]


class SyncItem(Schema):
    """The fields that every pushed record has."""

    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None = None
