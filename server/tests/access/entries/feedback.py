from tests.access.matrix import CALLERS, FACULTY, STAFF, Entry, Request, expect_status, send_json
from tests.feedback.support import ANSWER, get_member_id, read_link_headers, request_feedback
from tests.notifications.support import enable_notifications

DIRECTORS = ("director", "other_director")
RECIPIENT_ONLY = expect_status(204, "attending") | expect_status(404, *DIRECTORS)


def create_pending_request(scenario):
    enable_notifications(scenario.attending, "feedback_request")
    return request_feedback(scenario.fellow)[1]["id"]


def send_to_request(body=None):
    return lambda scenario, _actor: Request(path={"id": create_pending_request(scenario)}, json=body)


def send_to_link(body=None):
    def build_link_request(scenario, _actor):
        create_pending_request(scenario)
        return Request(headers=read_link_headers(scenario.attending), json=body)

    return build_link_request


def build_routing_request(scenario, _actor):
    return Request(path={"id": create_pending_request(scenario)}, json={"memberId": get_member_id(scenario.director)})


ENTRIES = [
    Entry("GET /feedback/inbox", expect_status(200, *FACULTY, "other_director")),
    Entry("GET /feedback/answers", expect_status(200, *FACULTY, "other_director")),
    Entry("POST /feedback/requests/{id}/answer", RECIPIENT_ONLY, send_to_request(ANSWER)),
    Entry("POST /feedback/requests/{id}/decline", RECIPIENT_ONLY, send_to_request()),
    Entry("POST /feedback/requests/{id}/route", {"director": 204, "other_director": 404}, build_routing_request),
    Entry("GET /feedback/link", expect_status(200, *CALLERS), send_to_link()),
    Entry("POST /feedback/link/answer", expect_status(204, *CALLERS), send_to_link(ANSWER)),
    Entry("POST /feedback/link/decline", expect_status(204, *CALLERS), send_to_link()),
    Entry("GET /feedback/unrouted", expect_status(200, *STAFF, "other_director")),
    Entry("GET /feedback/review", expect_status(200, *DIRECTORS)),
    Entry("GET /feedback/review/summary", expect_status(200, *DIRECTORS)),
    Entry("GET /feedback/review/fellows", expect_status(200, *DIRECTORS)),
    Entry("PUT /feedback/switch", expect_status(204, *DIRECTORS), send_json(feedbackEnabled=False)),
]
