from tests.access.matrix import STAFF, Entry, Request, expect_status
from tests.enrollment.faculty.support import list_admissions
from tests.enrollment.members.support import send_invitation


def build_batch_request(scenario, _actor):
    send_invitation(scenario.coordinator, "attending", "pat.lee@example.org")
    return Request(json={"items": list_admissions(scenario.director)})


def build_correction_request(scenario, _actor):
    return Request(path={"id": scenario.attending.membership.id}, json={"fullName": "Luis A. Muñoz"})


ENTRIES = [
    Entry("GET /program/claimable-attendings", expect_status(200, *STAFF, "other_director")),
    Entry("POST /faculty-confirmations", {"director": 204, "other_director": 409}, build_batch_request),
    Entry("PUT /attendings/{id}/name", expect_status(200, *STAFF) | {"other_director": 404}, build_correction_request),
]
