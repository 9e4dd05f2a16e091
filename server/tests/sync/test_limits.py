from dataclasses import replace

import pytest

from plana.sync.registry import COLLECTIONS
from tests.factories import build_case, create_member
from tests.responses import list_values
from tests.sync.support import LATER, TOMBSTONE, build_conflict


@pytest.fixture(autouse=True)
def limit_of_two_records(monkeypatch):
    for collection_class in COLLECTIONS:
        monkeypatch.setattr(collection_class, "record_limit", replace(collection_class.record_limit, max_row_count=2))


@pytest.fixture
def stored_case(fellow):
    """One of the two cases of a full account."""
    cases = [build_case(fellow), build_case(fellow)]
    fellow.push(cases=cases)
    return cases[0]


def test_only_the_items_past_the_limit_are_refused(fellow):
    assert list_values(fellow.push(cases=[build_case(fellow) for _ in range(3)]), "status") == [200, 200, 422]


@pytest.mark.usefixtures("stored_case")
def test_refusal_states_the_limit(fellow):
    [result] = fellow.push(cases=[build_case(fellow)])
    assert result["message"] == "Your account has reached its limit of 2 cases, deleted ones included."


def test_full_account_can_edit(fellow, stored_case):
    assert list_values(fellow.push(cases=[stored_case | {"updatedAt": LATER, "diagnosis": "ERM"}]), "status") == [200]


def test_deleted_record_counts(fellow, stored_case):
    fellow.push(cases=[stored_case | TOMBSTONE])
    assert list_values(fellow.push(cases=[build_case(fellow)]), "status") == [422]


@pytest.mark.usefixtures("stored_case")
def test_deletion_of_a_refused_record_is_accepted_without_a_row(fellow):
    [result] = fellow.push(cases=[build_case(fellow) | TOMBSTONE])
    assert (result["status"], len(fellow.pull()["cases"])) == (200, 2)


@pytest.mark.usefixtures("stored_case")
def test_records_of_another_account_do_not_count(program):
    other_fellow = create_member(program, "fellow", "Hana Sato")
    assert list_values(other_fellow.push(cases=[build_case(other_fellow)]), "status") == [200]


def test_edit_is_refused_if_its_conflict_cannot_be_stored(fellow, stored_case):
    fellow.push(conflicts=[build_conflict(), build_conflict()])
    edit = stored_case | {"updatedAt": LATER, "diagnosis": "ERM", "priorValues": {"diagnosis": ["VMT"]}}
    assert list_values(fellow.push(cases=[edit]), "status") == [422]
