"""The synced resources."""

from typing import Any

from plana.activities.collection import ActivityCollection
from plana.cases.collection import CaseCollection
from plana.feedback.collection import FeedbackRequestCollection
from plana.procedures.collection import FavoriteCollection, ProcedureCollection
from plana.sync.collection import Collection

# A push writes them in this order, so a record can reference one from an earlier collection of the same batch.
COLLECTIONS: list[type[Collection[Any]]] = [
    ProcedureCollection,
    FavoriteCollection,
    CaseCollection,
    FeedbackRequestCollection,
    ActivityCollection,
]
