from tests.access.matrix import USERS, Entry, Request, expect_status
from tests.factories import build_case


def build_push_request(scenario, _actor):
    return Request(json={"cases": [build_case(scenario.fellow)]})


ENTRIES = [
    Entry("POST /sync/push", expect_status(200, "fellow"), build_push_request),
    Entry("GET /sync/pull", expect_status(200, "fellow")),
    Entry("GET /sync/status", expect_status(200, *USERS)),
]
