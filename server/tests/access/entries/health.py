from tests.access.matrix import CALLERS, Entry, expect_status

ENTRIES = [Entry("GET /health", expect_status(204, *CALLERS))]
