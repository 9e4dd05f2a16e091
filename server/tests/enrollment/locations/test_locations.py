import pytest

from plana.core.database import db
from plana.directory.programs import Location
from tests.factories import build_case
from tests.responses import get_error, list_field


@pytest.fixture
def location_id(coordinator):
    return add_location(coordinator, "Main OR").json["id"]


def add_location(staff, name):
    return staff.client.post("/program/locations", json={"name": name})


def update_location(staff, location_id, **fields):
    return staff.client.patch(f"/program/locations/{location_id}", json=fields)


def list_catalog_locations(actor):
    return [(location["name"], location["archived"]) for location in actor.client.get("/catalog").json["locations"]]


def test_renamed_location_reaches_the_catalog(coordinator, fellow, location_id):
    update_location(coordinator, location_id, name=" Eye\n Institute ")
    assert list_catalog_locations(fellow) == [("Eye Institute", False), ("Other location", False)]


def test_archived_location_stays_in_the_catalog(coordinator, fellow, location_id):
    update_location(coordinator, location_id, archived=True)
    assert list_catalog_locations(fellow) == [("Main OR", True), ("Other location", False)]


def test_sync_accepts_a_case_at_an_archived_location(coordinator, fellow, location_id):
    update_location(coordinator, location_id, archived=True)
    assert fellow.push(cases=[build_case(fellow, locationId=location_id)])[0]["status"] == 200


def test_archived_location_can_be_restored(coordinator, location_id):
    update_location(coordinator, location_id, archived=True)
    assert update_location(coordinator, location_id, archived=False).json["archived"] is False


def test_last_active_location_cannot_be_archived(coordinator):
    [only_location_id] = list_field(coordinator, "/program/locations", "id")
    assert get_error(update_location(coordinator, only_location_id, archived=True)) == (409, "last_location")


def test_rename_to_an_existing_name_is_refused(coordinator, location_id):
    assert update_location(coordinator, location_id, name="other LOCATION").json["field"] == "name"


def test_duplicate_of_an_archived_location_suggests_restoring_it(coordinator, location_id):
    update_location(coordinator, location_id, archived=True)
    expected_message = "You already have a location with this name. Restore it from Archived."
    assert add_location(coordinator, "main or").json["message"] == expected_message


def test_201st_location_is_refused(coordinator, program):
    db.session.add_all(Location(program_id=program.id, name=f"OR {index}") for index in range(199))
    assert get_error(add_location(coordinator, "Main OR")) == (409, "too_many_locations")


def test_name_of_only_control_characters_is_refused(coordinator):
    assert add_location(coordinator, "\x1c\x07").json["field"] == "name"


def test_batch_adds_each_missing_name_once(director):
    response = director.client.post(
        "/program/location-batches", json={"names": ["Main OR", "other LOCATION", "Main OR"]}
    )
    assert [location["name"] for location in response.json["items"]] == ["Main OR"]


def test_batch_past_the_location_limit_is_refused(director):
    response = director.client.post(
        "/program/location-batches", json={"names": [f"OR {index}" for index in range(200)]}
    )
    assert response.json["code"] == "too_many_locations"
