"""The synced resources."""

from typing import Any

from plana.sync.collections.activities import ActivityCollection
from plana.sync.collections.base import Collection
from plana.sync.collections.cases import CaseCollection
from plana.sync.collections.conflicts import ConflictCollection
from plana.sync.collections.feedback_requests import FeedbackRequestCollection
from plana.sync.collections.procedures import FavoriteCollection, ProcedureCollection

# A push writes them in this order, so a record can reference one from an earlier collection of the same batch.
COLLECTIONS: list[type[Collection[Any]]] = [
    ProcedureCollection,
    FavoriteCollection,
    CaseCollection,
    FeedbackRequestCollection,
    ActivityCollection,
    ConflictCollection,
]
