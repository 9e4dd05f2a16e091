from tests.access.matrix import STAFF, Entry, Request, expect_status
from tests.enrollment.members.support import FELLOW_ASSIGNMENT

CHANGE_STATUSES = expect_status(204, *STAFF) | expect_status(404, "other_director")


def build_member_request(scenario, _actor):
    return Request(path={"memberId": scenario.fellow.membership.id}, json=FELLOW_ASSIGNMENT)


ENTRIES = [
    Entry("GET /program/members", expect_status(200, *STAFF, "other_director")),
    Entry("PUT /program/members/{memberId}", CHANGE_STATUSES, build_member_request),
    Entry("DELETE /program/members/{memberId}", CHANGE_STATUSES, build_member_request),
]
