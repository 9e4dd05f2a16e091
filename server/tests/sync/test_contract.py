"""The rules that hold for every synced collection."""

import pytest

from tests.responses import list_values
from tests.statements import record_statements
from tests.sync.support import EARLIER, LATER, TOMBSTONE


@pytest.fixture
def item(collection, fellow):
    return collection.build_item(fellow)


@pytest.fixture
def stored(collection, fellow, item):
    """The server's record of `item`."""
    collection.push_items(fellow, item)
    [record] = collection.pull_records(fellow)
    return record


def test_pushed_fields_are_pulled_unchanged(item, stored):
    assert {field: stored[field] for field in item} == item


def test_later_version_replaces_the_record(collection, fellow, item, stored):
    change = collection.build_change() | {"updatedAt": LATER}
    collection.push_items(fellow, item | change)
    assert collection.pull_records(fellow) == [stored | change]


@pytest.mark.parametrize("version", [{"updatedAt": EARLIER}, {}], ids=["earlier", "equal"])
def test_version_that_is_not_later_loses_and_returns_the_stored_record(collection, fellow, item, stored, version):
    results = collection.push_items(fellow, item | collection.build_change() | version)
    assert results == [{"id": item["id"], "status": 200, "record": stored, "laterFields": []}]
    assert collection.pull_records(fellow) == [stored]


@pytest.mark.usefixtures("stored")
def test_repeated_push_is_not_pulled_again(collection, fellow, item):
    cursor = fellow.pull()["nextCursor"]
    collection.push_items(fellow, item)
    assert collection.pull_records(fellow, cursor) == []


@pytest.mark.parametrize("timestamps", [(EARLIER, LATER), (LATER, EARLIER)])
def test_later_of_two_versions_in_one_batch_wins(collection, fellow, item, timestamps):
    collection.push_items(fellow, *(item | {"updatedAt": timestamp} for timestamp in timestamps))
    assert list_values(collection.pull_records(fellow), "updatedAt") == [LATER]


def test_updated_at_from_a_fast_clock_is_kept(collection, fellow, item):
    collection.push_items(fellow, item | {"updatedAt": "2099-01-01T00:00:00.000Z"})
    assert list_values(collection.pull_records(fellow), "updatedAt") == ["2099-01-01T00:00:00.000Z"]


@pytest.mark.usefixtures("stored")
def test_deletion_is_pulled_as_a_tombstone(collection, fellow, item):
    cursor = fellow.pull()["nextCursor"]
    collection.push_items(fellow, item | TOMBSTONE)
    assert list_values(collection.pull_records(fellow, cursor), "deletedAt") == [LATER]


def test_delayed_creation_does_not_undo_a_deletion(collection, fellow, item):
    collection.push_items(fellow, item | TOMBSTONE)
    collection.push_items(fellow, item)
    assert list_values(collection.pull_records(fellow), "deletedAt") == [LATER]


@pytest.mark.usefixtures("stored")
def test_another_fellow_does_not_pull_the_record(collection, other_fellow):
    assert collection.pull_records(other_fellow) == []


@pytest.mark.parametrize(
    "version", [{"updatedAt": EARLIER}, {"updatedAt": LATER}, TOMBSTONE], ids=["earlier", "later", "deleted"]
)
def test_another_fellow_can_neither_overwrite_nor_receive_the_record(collection, fellow, other_fellow, stored, version):
    results = collection.push_items(other_fellow, collection.build_item(other_fellow) | version | {"id": stored["id"]})
    assert results == [{"id": stored["id"], "status": 403, "message": "This record belongs to someone else."}]
    assert collection.pull_records(fellow) == [stored]


def test_pushed_owner_is_ignored(collection, fellow, other_fellow, item):
    collection.push_items(fellow, item | dict.fromkeys(["fellowId", "ownerId", "userId"], str(other_fellow.user.id)))
    assert list_values(collection.pull_records(fellow), "id") == [item["id"]]


def test_one_invalid_item_does_not_stop_its_batch(collection, fellow):
    first, invalid, last = (collection.build_item(fellow) for _ in range(3))
    results = collection.push_items(fellow, first, invalid | {"updatedAt": "yesterday"}, last)
    assert list_values(results, "status") == [200, 422, 200]
    assert list_values(collection.pull_records(fellow), "id") == [first["id"], last["id"]]


@pytest.mark.parametrize("value", [7, 1.5, True, ["text"], {"key": "text"}, "a\x00b", "\ud800"], ids=ascii)
def test_wrong_value_in_any_field_is_refused_with_the_field_name(collection, fellow, item, value):
    results = collection.push_items(fellow, *(item | {field: value} for field in item))
    assert [(result["status"], result["field"].partition(".")[0]) for result in results] == [
        (422, field) for field in item
    ]


def test_statement_count_does_not_grow_with_the_batch(collection, fellow):
    items = [collection.build_item(fellow) for _ in range(6)]
    with record_statements() as single_statements:
        collection.push_items(fellow, items[0])
    with record_statements() as batch_statements:
        collection.push_items(fellow, *items[1:])
    assert len(batch_statements) == len(single_statements)
