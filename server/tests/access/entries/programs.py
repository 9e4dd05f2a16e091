from tests.access.matrix import STAFF, USERS, Entry, expect_status, send_json

ENTRIES = [
    Entry("GET /programs", expect_status(200, *USERS)),
    Entry("GET /time-zones", expect_status(200, *USERS)),
    Entry("GET /program/settings", expect_status(200, *STAFF, "other_director")),
    Entry("PATCH /program/settings", expect_status(200, *STAFF, "other_director"), send_json(reminderTime="19:30")),
    Entry("GET /program/setup", expect_status(200, *STAFF, "other_director")),
]
