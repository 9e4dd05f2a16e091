from collections.abc import Callable
from dataclasses import dataclass

import pytest
from pydantic.alias_generators import to_camel

from plana.sync.registry import COLLECTIONS
from tests.factories import Actor, build_activity, build_case, build_record, get_procedure_id
from tests.sync.support import build_conflict, build_procedure


def build_feedback_request(fellow):
    case = build_case(fellow)
    fellow.push(cases=[case])
    return build_record(caseId=case["id"], note="How was my peel?")


# For each collection: a builder of a valid item, and a builder of a valid change to that item.
BUILDERS = {
    "procedures": (lambda _: build_procedure(), lambda: {"name": "Radial buckle"}),
    "favorites": (
        lambda _: build_record(procedureId=get_procedure_id("PPV")),
        lambda: {"procedureId": get_procedure_id("Scleral buckle")},
    ),
    "cases": (build_case, lambda: {"diagnosis": "Macular hole"}),
    "feedback_requests": (build_feedback_request, lambda: {"note": "How was my closure?"}),
    "activities": (lambda _: build_activity(), lambda: {"type": "laser"}),
    "conflicts": (lambda _: build_conflict(), lambda: {"lostValues": {"role": "assisting"}}),
}


@dataclass
class CollectionDriver:
    """Pushes and pulls the records of one collection. `key` is its camelCase name."""

    key: str
    build_item: Callable[[Actor], dict]
    build_change: Callable[[], dict]

    def push_items(self, actor, *items):
        return actor.push(**{self.key: list(items)})

    def pull_records(self, actor, since=None):
        return actor.pull(since)[self.key]


@pytest.fixture(params=[collection.name for collection in COLLECTIONS])
def collection(request):
    """Runs the test once for every registered collection."""
    return CollectionDriver(to_camel(request.param), *BUILDERS[request.param])


@pytest.fixture
def small_pages(monkeypatch):
    """Makes a pull page hold 3 records."""
    monkeypatch.setattr("plana.sync.pull.PAGE_SIZE", 3)
