from uuid import UUID

from plana.core.schemas import Schema, Timestamp


class SyncItem(Schema):
    """The fields that every pushed record has."""

    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None = None
