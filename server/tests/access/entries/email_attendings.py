from flask import current_app

from tests.access.matrix import CALLERS, Entry, Request, expect_status, send_json
from tests.enrollment.email_attendings.support import EMAIL, enroll_by_email, invite_attending, request_settings_headers


def build_enrollment_request(scenario, _actor):
    return Request(json={"email": EMAIL, "code": invite_attending(scenario.director)})


def send_with_link(body=None):
    def build_link_request(scenario, _actor):
        client = current_app.test_client()
        enroll_by_email(client, invite_attending(scenario.director))
        return Request(headers=request_settings_headers(client), json=body)

    return build_link_request


def build_cancellation_request(scenario, actor):
    request = send_with_link()(scenario, actor)
    current_app.test_client().post("/email-settings/deletion", headers=request.headers)
    return request


ENTRIES = [
    Entry("POST /email-attendings", expect_status(200, *CALLERS), build_enrollment_request),
    Entry("POST /email-settings/link", expect_status(204, *CALLERS), send_json(email=EMAIL)),
    Entry("GET /email-settings", expect_status(200, *CALLERS), send_with_link()),
    Entry("PUT /email-settings/subscription", expect_status(204, *CALLERS), send_with_link({"enabled": False})),
    Entry("POST /email-settings/resend", expect_status(204, *CALLERS), send_with_link()),
    Entry("GET /email-settings/data-copy", expect_status(200, *CALLERS), send_with_link()),
    Entry("POST /email-settings/deletion", expect_status(204, *CALLERS), send_with_link()),
    Entry("DELETE /email-settings/deletion", expect_status(204, *CALLERS), build_cancellation_request),
]
