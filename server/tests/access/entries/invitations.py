from tests.access.matrix import STAFF, Entry, Request, expect_status, send_json
from tests.enrollment.members.support import FELLOW_ASSIGNMENT, post_invitation


def build_invitation_request(scenario, _actor):
    return Request(path={"invitationId": post_invitation(scenario.director).json["id"]})


ENTRIES = [
    Entry("GET /program/invitations", expect_status(200, *STAFF, "other_director")),
    Entry(
        "POST /program/invitations",
        expect_status(200, *STAFF, "other_director"),
        send_json(email="new.fellow@example.org", **FELLOW_ASSIGNMENT),
    ),
    Entry(
        "POST /program/invitation-batches",
        expect_status(200, *STAFF, "other_director"),
        send_json(items=[{"email": "new.fellow@example.org", **FELLOW_ASSIGNMENT}]),
    ),
    Entry(
        "POST /program/invitations/{invitationId}/resend",
        expect_status(200, *STAFF) | expect_status(404, "other_director"),
        build_invitation_request,
    ),
    Entry(
        "DELETE /program/invitations/{invitationId}",
        expect_status(204, *STAFF) | expect_status(404, "other_director"),
        build_invitation_request,
    ),
]
