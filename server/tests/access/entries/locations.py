from plana.enrollment.locations.service import create_location
from tests.access.matrix import STAFF, Entry, Request, expect_status, send_json


def build_archive_request(scenario, _actor):
    return Request(path={"locationId": create_location(scenario.program.id, "Main OR").id}, json={"archived": True})


ENTRIES = [
    Entry("GET /program/locations", expect_status(200, *STAFF, "other_director")),
    Entry("POST /program/locations", expect_status(200, *STAFF, "other_director"), send_json(name="Main OR")),
    Entry("POST /program/location-batches", expect_status(200, *STAFF, "other_director"), send_json(names=["Main OR"])),
    Entry(
        "PATCH /program/locations/{locationId}",
        expect_status(200, *STAFF) | expect_status(404, "other_director"),
        build_archive_request,
    ),
]
