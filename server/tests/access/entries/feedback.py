from tests.access.matrix import CALLERS, FACULTY, STAFF, Entry, Request, expect_status, send_json
from tests.core.mail.support import list_mail
from tests.feedback.support import (
    ANSWER,
    decline_case,
    get_member_id,
    push_case,
    read_link_headers,
    read_page_headers,
    request_feedback,
)
from tests.notifications.support import enable_notifications

DIRECTORS = ("director", "other_director")
OWN_DIRECTOR_ONLY = {"director": 204, "other_director": 404}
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


def create_supervised_case(scenario):
    return push_case(scenario.fellow, attendingName=scenario.attending.membership.faculty_name)


def send_to_case(body=None):
    return lambda scenario, _actor: Request(path={"id": create_supervised_case(scenario)["id"]}, json=body)


def build_reset_request(scenario, _actor):
    case = create_supervised_case(scenario)
    decline_case(scenario.attending, case)
    return Request(path={"id": case["id"]})


def build_assignment_request(scenario, actor):
    return Request(path=build_reset_request(scenario, actor).path, json={"memberId": get_member_id(scenario.director)})


def build_ratings_request(scenario, _actor):
    return Request(query={"fellowId": scenario.fellow.user.id})


def build_unsubscribe_request(scenario, _actor):
    create_pending_request(scenario)
    return Request(headers=read_page_headers(list_mail(scenario.attending)[0], "stop-emails"))


ENTRIES = [
    Entry("GET /feedback/inbox", expect_status(200, *FACULTY, "other_director")),
    Entry("GET /feedback/answers", expect_status(200, *FACULTY, "other_director")),
    Entry("POST /feedback/requests/{id}/answer", RECIPIENT_ONLY, send_to_request(ANSWER)),
    Entry("POST /feedback/requests/{id}/decline", RECIPIENT_ONLY, send_to_request()),
    Entry("POST /feedback/requests/{id}/route", OWN_DIRECTOR_ONLY, build_routing_request),
    Entry("GET /feedback/link", expect_status(200, *CALLERS), send_to_link()),
    Entry("POST /feedback/link/answer", expect_status(204, *CALLERS), send_to_link(ANSWER)),
    Entry("POST /feedback/link/decline", expect_status(204, *CALLERS), send_to_link()),
    Entry("GET /feedback/unrouted", expect_status(200, *STAFF, "other_director")),
    Entry("GET /feedback/review", expect_status(200, *DIRECTORS)),
    Entry("GET /feedback/review/summary", expect_status(200, *DIRECTORS)),
    Entry("GET /feedback/review/fellows", expect_status(200, *DIRECTORS)),
    Entry("GET /feedback/review/procedures", expect_status(200, *DIRECTORS)),
    Entry("GET /feedback/review/ratings", expect_status(200, *DIRECTORS), build_ratings_request),
    Entry("GET /feedback/review/export", expect_status(200, *DIRECTORS)),
    Entry("GET /feedback/pending", expect_status(200, *STAFF, "other_director")),
    Entry("GET /reassigned-cases", expect_status(200, *STAFF, "other_director")),
    Entry("PUT /reassigned-cases/{id}", OWN_DIRECTOR_ONLY, build_assignment_request),
    Entry("DELETE /reassigned-cases/{id}", OWN_DIRECTOR_ONLY, build_reset_request),
    Entry("POST /supervised-cases/{id}/answer", RECIPIENT_ONLY, send_to_case(ANSWER)),
    Entry("POST /supervised-cases/{id}/decline", RECIPIENT_ONLY, send_to_case()),
    Entry("POST /feedback/unsubscribe", expect_status(204, *CALLERS), build_unsubscribe_request),
    Entry("PUT /feedback/switch", expect_status(204, *DIRECTORS), send_json(feedbackEnabled=False)),
]
