from plana.directory.privacy_requests import PrivacyRequestKind
from plana.privacy.processing import create_data_copy
from plana.privacy.service import submit_request
from tests.access.matrix import USERS, Entry, Request, expect_status, send_json
from tests.factories import PASSWORD


def build_download_request(scenario, _actor):
    create_data_copy(scenario.fellow.user.id)
    return Request()


def build_cancellation_request(scenario, _actor):
    submit_request(scenario.fellow.user.id, PrivacyRequestKind.DELETE)
    return Request()


ENTRIES = [
    Entry("GET /privacy", expect_status(200, *USERS)),
    Entry("POST /privacy/export", expect_status(200, *USERS)),
    Entry("GET /privacy/export", expect_status(404, *USERS) | {"fellow": 200}, build_download_request),
    Entry("POST /privacy/deletion", expect_status(200, *USERS) | {"admin": 409}, send_json(password=PASSWORD)),
    Entry("DELETE /privacy/deletion", expect_status(404, *USERS) | {"fellow": 204}, build_cancellation_request),
    Entry("GET /admin/privacy-requests", expect_status(200, "admin")),
]
