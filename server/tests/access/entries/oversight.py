from datetime import date

from plana.core.database import db
from plana.directory.leaves import Leave
from tests.access.matrix import STAFF, Entry, Request, expect_status

OWN_PROGRAM_STATUSES = expect_status(200, *STAFF, "other_director")
FELLOW_STATUSES = expect_status(200, *STAFF) | expect_status(404, "other_director")
LEAVE_STATUSES = expect_status(204, *STAFF) | expect_status(404, "other_director")
LEAVE_DATES = {"start": "2026-10-01", "end": "2026-10-31"}


def build_fellow_request(scenario, _actor):
    return Request(path={"fellowId": scenario.fellow.user.id})


def build_search_request(scenario, _actor):
    return Request(path={"fellowId": scenario.fellow.user.id}, json={"query": "ppv"})


def build_new_leave_request(scenario, _actor):
    return Request(path={"fellowId": scenario.fellow.user.id}, json=LEAVE_DATES)


def build_leave_request(scenario, _actor):
    leave = Leave(member_id=scenario.fellow.membership.id, start_date=date(2026, 9, 1), end_date=date(2026, 9, 5))
    db.session.add(leave)
    db.session.commit()
    return Request(path={"fellowId": scenario.fellow.user.id, "leaveId": leave.id}, json=LEAVE_DATES)


ENTRIES = [
    Entry("GET /oversight/date", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/today", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/fellows", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/insights", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/cohort-report", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/fellows/{fellowId}", FELLOW_STATUSES, build_fellow_request),
    Entry("POST /oversight/fellows/{fellowId}/leaves", LEAVE_STATUSES, build_new_leave_request),
    Entry("PUT /oversight/fellows/{fellowId}/leaves/{leaveId}", LEAVE_STATUSES, build_leave_request),
    Entry("DELETE /oversight/fellows/{fellowId}/leaves/{leaveId}", LEAVE_STATUSES, build_leave_request),
    Entry("GET /oversight/fellows/{fellowId}/earlier-fellows", FELLOW_STATUSES, build_fellow_request),
    Entry("GET /oversight/fellows/{fellowId}/activities", FELLOW_STATUSES, build_fellow_request),
    Entry("GET /oversight/fellows/{fellowId}/review-report", FELLOW_STATUSES, build_fellow_request),
    Entry("POST /oversight/fellows/{fellowId}/cases/search", FELLOW_STATUSES, build_search_request),
    Entry("GET /oversight/fellows/{fellowId}/cases/values", FELLOW_STATUSES, build_fellow_request),
    Entry("POST /oversight/fellows/{fellowId}/cases/export", FELLOW_STATUSES, build_search_request),
    Entry("POST /oversight/fellows/{fellowId}/document", FELLOW_STATUSES, build_search_request),
]
