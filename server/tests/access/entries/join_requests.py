from tests.access.matrix import MEMBERS, STAFF, USERS, Entry, Request, expect_status
from tests.enrollment.members.support import FELLOW_ASSIGNMENT

ANSWER_STATUSES = expect_status(204, *STAFF) | expect_status(404, "other_director")


def build_join_request(scenario, _actor):
    return Request(json={"programId": str(scenario.program.id), "role": "fellow"})


def build_answer_request(scenario, _actor):
    return Request(path={"memberId": scenario.pending.membership.id}, json=FELLOW_ASSIGNMENT)


ENTRIES = [
    Entry(
        "POST /join",
        expect_status(200, "unaffiliated", "pending", "removed") | expect_status(409, *MEMBERS, "other_director"),
        build_join_request,
    ),
    Entry("DELETE /join", expect_status(404, *USERS) | expect_status(204, "pending")),
    Entry("GET /program/join-requests", expect_status(200, *STAFF, "other_director")),
    Entry("POST /program/join-requests/{memberId}/approve", ANSWER_STATUSES, build_answer_request),
    Entry("POST /program/join-requests/{memberId}/decline", ANSWER_STATUSES, build_answer_request),
]
