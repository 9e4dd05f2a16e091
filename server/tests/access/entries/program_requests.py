from tests.access.matrix import USERS, Entry, Request, expect_status, send_json
from tests.enrollment.program_requests.support import NEW_PROGRAM, request_program


def build_answer_request(scenario, _actor):
    return Request(path={"requestId": request_program(scenario.unaffiliated)}, json=NEW_PROGRAM)


ENTRIES = [
    Entry("GET /program-requests", expect_status(200, *USERS)),
    Entry("POST /program-requests", expect_status(204, *USERS), send_json(**NEW_PROGRAM)),
    Entry("DELETE /program-requests", expect_status(204, *USERS)),
    Entry("GET /admin/program-requests", expect_status(200, "admin")),
    Entry("POST /admin/program-requests/{requestId}/approve", expect_status(204, "admin"), build_answer_request),
    Entry("POST /admin/program-requests/{requestId}/decline", expect_status(204, "admin"), build_answer_request),
]
