from typing import NotRequired

from pydantic import Field, SkipValidation
from typing_extensions import TypedDict

from plana.core.schemas import Schema, Timestamp
from plana.feedback.schemas import FeedbackRequestItem, FeedbackRequestRecord
from plana.logbook.activities.schemas import ActivityItem, ActivityRecord
from plana.logbook.cases.schemas import CaseItem, CaseRecord
from plana.logbook.conflicts.schemas import ConflictItem, ConflictRecord
from plana.logbook.procedures.schemas import FavoriteItem, FavoriteRecord, ProcedureItem, ProcedureRecord
from plana.sync.edits import Edit


class PushedProcedure(ProcedureItem, Edit):
    pass


class PushedFavorite(FavoriteItem, Edit):
    pass


class PushedCase(CaseItem, Edit):
    pass


class PushedFeedbackRequest(FeedbackRequestItem, Edit):
    pass


class PushedActivity(ActivityItem, Edit):
    pass


class PushedConflict(ConflictItem, Edit):
    pass


class PushBody(Schema):
    """Items are validated one by one, so an invalid item does not fail its batch."""

    procedures: list[SkipValidation[PushedProcedure]] = Field(default_factory=list)
    favorites: list[SkipValidation[PushedFavorite]] = Field(default_factory=list)
    cases: list[SkipValidation[PushedCase]] = Field(default_factory=list)
    feedback_requests: list[SkipValidation[PushedFeedbackRequest]] = Field(default_factory=list)
    activities: list[SkipValidation[PushedActivity]] = Field(default_factory=list)
    conflicts: list[SkipValidation[PushedConflict]] = Field(default_factory=list)
    sync_epoch: str | None = Field(
        None,
        description="The latest one that the device received. If it predates a restore, `changedFields` is ignored.",
    )


# A push has hundreds of results, and a dict is several times faster to build and to serialize than a Schema.
class PushResult(TypedDict):
    """`status` is the item's HTTP code. `record` is the stored version when it can differ from the pushed one.

    `laterFields` is present only if `record` supersedes the item. It lists the item's changed fields that another
    device changed afterwards.
    """

    id: str | None
    status: int
    field: NotRequired[str]
    message: NotRequired[str]
    record: NotRequired[
        CaseRecord | ActivityRecord | FeedbackRequestRecord | ProcedureRecord | FavoriteRecord | ConflictRecord
    ]
    later_fields: NotRequired[list[str]]


class PushResults(Schema):
    results: list[PushResult]
    sync_epoch: str


class PullQuery(Schema):
    since: Timestamp | None = Field(None, description="The `nextCursor` of the previous page.")
    limit: int | None = Field(None, ge=1, description="The largest number of records. A page never exceeds 1,000.")


class PullPage(Schema):
    procedures: list[ProcedureRecord] = Field(default_factory=list)
    favorites: list[FavoriteRecord] = Field(default_factory=list)
    cases: list[CaseRecord] = Field(default_factory=list)
    feedback_requests: list[FeedbackRequestRecord] = Field(default_factory=list)
    activities: list[ActivityRecord] = Field(default_factory=list)
    conflicts: list[ConflictRecord] = Field(default_factory=list)
    next_cursor: str
    has_more: bool
    sync_epoch: str
