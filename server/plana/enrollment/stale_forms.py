"""Optimistic concurrency control of staff forms, so that a save never reverts a colleague's change."""

from typing import Any

from pydantic import Field

from plana.core.errors import ApiError
from plana.core.schemas import Schema


class EditBody(Schema):
    original: dict[str, Any] = Field(
        default_factory=dict,
        description="The fields as the form loaded them. If one has changed since, the answer is 409 `stale_form`.",
    )


def check_unchanged(body: EditBody, stored: Schema) -> None:
    """Refuse `body` if a field of its `original` differs from `stored`. The caller holds the row's lock."""
    stored_values = stored.model_dump(mode="json")
    if any(stored_values.get(name) != value for name, value in body.original.items()):
        raise ApiError(409, "stale_form", "Someone else has just changed this. Check their change, then save again.")
