from tests.access.matrix import FACULTY, STAFF, Entry, Request, expect_status, send_json
from tests.feedback.attendings.support import add_attending, admit_attending, find_variation_id
from tests.feedback.support import get_member_id, request_feedback

OWN_DIRECTOR_ONLY = {"director": 204, "other_director": 404}


def build_removal_request(scenario, _actor):
    return Request(path={"id": add_attending(scenario.director)})


def build_confirmation_request(scenario, _actor):
    member_id = get_member_id(admit_attending(scenario.program, is_confirmed=False))
    return Request(path={"id": member_id}, json={"fullName": "Pat Lee"})


def build_link_request(scenario, _actor):
    return Request(path={"id": get_member_id(scenario.attending)}, json={"name": "Munos"})


def build_unlink_request(scenario, _actor):
    return Request(path={"id": find_variation_id(scenario.director, "ada okafor")})


def build_case_request(scenario, _actor):
    case, _ = request_feedback(scenario.fellow, attendingName=scenario.attending.membership.faculty_name)
    return Request(path={"id": case["id"]})


ENTRIES = [
    Entry("GET /attendings", expect_status(200, *STAFF, "other_director")),
    Entry("POST /attendings", expect_status(204, *STAFF, "other_director"), send_json(fullName="Pat Lee")),
    Entry("DELETE /attendings/{id}", OWN_DIRECTOR_ONLY, build_removal_request),
    Entry("POST /attendings/{id}/confirmation", OWN_DIRECTOR_ONLY, build_confirmation_request),
    Entry("POST /attendings/{id}/variations", OWN_DIRECTOR_ONLY, build_link_request),
    Entry("DELETE /name-variations/{id}", OWN_DIRECTOR_ONLY, build_unlink_request),
    Entry("GET /supervised-cases", expect_status(200, *FACULTY, "other_director")),
    Entry("GET /supervised-cases/{id}", {"attending": 200, "director": 404, "other_director": 404}, build_case_request),
    Entry("GET /supervised-fellows", expect_status(200, *FACULTY, "other_director")),
]
