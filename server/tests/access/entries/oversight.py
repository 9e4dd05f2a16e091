from tests.access.matrix import STAFF, Entry, Request, expect_status

OWN_PROGRAM_STATUSES = expect_status(200, *STAFF, "other_director")
FELLOW_STATUSES = expect_status(200, *STAFF) | expect_status(404, "other_director")


def build_fellow_request(scenario, _actor):
    return Request(path={"fellowId": scenario.fellow.user.id})


def build_search_request(scenario, _actor):
    return Request(path={"fellowId": scenario.fellow.user.id}, json={"query": "ppv"})


ENTRIES = [
    Entry("GET /oversight/date", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/today", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/fellows", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/insights", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/cohort-report", OWN_PROGRAM_STATUSES),
    Entry("GET /oversight/fellows/{fellowId}", FELLOW_STATUSES, build_fellow_request),
    Entry("GET /oversight/fellows/{fellowId}/activities", FELLOW_STATUSES, build_fellow_request),
    Entry("GET /oversight/fellows/{fellowId}/review-report", FELLOW_STATUSES, build_fellow_request),
    Entry("POST /oversight/fellows/{fellowId}/cases/search", FELLOW_STATUSES, build_search_request),
    Entry("GET /oversight/fellows/{fellowId}/cases/values", FELLOW_STATUSES, build_fellow_request),
    Entry("POST /oversight/fellows/{fellowId}/cases/export", FELLOW_STATUSES, build_search_request),
]
