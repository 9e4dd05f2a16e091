from tests.access.matrix import STAFF, Entry, expect_status, send_json

ENTRIES = [
    Entry("GET /program/requirements", expect_status(200, *STAFF, "other_director")),
    Entry(
        "PUT /program/requirements",
        expect_status(204, "director", "other_director"),
        send_json(items=[{"key": "vitrectomy", "body": "AUPO", "minimum": 150, "role": "primary"}]),
    ),
]
