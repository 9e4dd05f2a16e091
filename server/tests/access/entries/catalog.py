from tests.access.matrix import USERS, Entry, expect_status

ENTRIES = [Entry("GET /catalog", expect_status(200, *USERS))]
