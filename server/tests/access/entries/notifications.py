from tests.access.matrix import MEMBERS, USERS, Entry, Request, expect_status, send_json
from tests.notifications.support import enable_notifications, list_notifications, send_program_update


def build_read_request(scenario, _actor):
    enable_notifications(scenario.fellow, "program_update")
    send_program_update(scenario.fellow)
    return Request(path={"id": list_notifications(scenario.fellow)[0]["id"]})


def build_preference_request(_scenario, _actor):
    return Request(path={"type": "program_update"}, json={"enabled": True})


def build_deliveries_request(_scenario, actor):
    if actor:
        actor.client.post("/devices", json={"platform": "ios"})
    return Request()


ENTRIES = [
    Entry("GET /notifications", expect_status(200, *USERS)),
    Entry("GET /notifications/unread-count", expect_status(200, *USERS)),
    Entry("POST /notifications/read", expect_status(204, *USERS)),
    Entry("POST /notifications/{id}/read", expect_status(404, *USERS) | {"fellow": 204}, build_read_request),
    Entry("GET /notification-preferences", expect_status(200, *USERS)),
    Entry("PUT /notification-preferences/{type}", expect_status(200, *USERS), build_preference_request),
    Entry(
        "POST /notification-offer/answer", expect_status(200, *MEMBERS, "other_director"), send_json(acceptedTypes=[])
    ),
    Entry("POST /devices", expect_status(204, *USERS), send_json(platform="ios")),
    Entry("POST /devices/current/deliveries", expect_status(200, *USERS), build_deliveries_request),
]
