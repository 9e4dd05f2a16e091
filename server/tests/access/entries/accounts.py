from tests.access.matrix import USERS, Entry, expect_status

ENTRIES = [Entry("GET /me", expect_status(200, *USERS))]
