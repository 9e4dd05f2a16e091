from plana.attestations.snapshots import compute_digest, load_snapshot
from tests.access.matrix import CALLERS, STAFF, Entry, Request, expect_status
from tests.attestations.support import add_attestation_row, add_request_row, build_request_body, log_case
from tests.factories import PASSWORD

STAFF_STATUSES = expect_status(200, *STAFF) | {"other_director": 404}
REASON = "Check your roles."


def build_new_request(scenario, _actor):
    log_case(scenario.fellow, surgeryDate="2026-08-03", attendingName=scenario.director.user.display_name)
    return Request(json=build_request_body(scenario.fellow, startDate="2026-08-03", endDate="2026-08-03"))


def build_signature_request(scenario, _actor):
    request = add_request_row(scenario.fellow)
    body = {"password": PASSWORD, "digest": compute_digest(load_snapshot(request))}
    return Request(path={"requestId": request.id}, json=body)


def address_request(body=None):
    return lambda scenario, _actor: Request(path={"requestId": add_request_row(scenario.fellow).id}, json=body)


def address_attestation(body=None):
    return lambda scenario, _actor: Request(path={"attestationId": add_attestation_row(scenario.fellow).id}, json=body)


def build_verification_request(scenario, _actor):
    return Request(headers={"X-Link-Token": add_attestation_row(scenario.fellow).verification_code})


ENTRIES = [
    Entry("POST /sign-off-requests", {"fellow": 200}, build_new_request),
    Entry("DELETE /sign-off-requests/{requestId}", {"fellow": 204}, address_request()),
    Entry("GET /signed-logs", {"fellow": 200}),
    Entry("GET /signed-logs/{attestationId}", {"fellow": 200}, address_attestation()),
    Entry("GET /signed-logs/{attestationId}/document", {"fellow": 200}, address_attestation()),
    Entry("PUT /signed-logs/{attestationId}/link", {"fellow": 204}, address_attestation({"isEnabled": False})),
    Entry("GET /verification", expect_status(200, *CALLERS), build_verification_request),
    Entry("GET /program/sign-off-requests/{requestId}", {"director": 200, "other_director": 404}, address_request()),
    Entry(
        "POST /program/sign-off-requests/{requestId}/signature",
        {"director": 200, "other_director": 404},
        build_signature_request,
    ),
    Entry(
        "POST /program/sign-off-requests/{requestId}/decline",
        {"director": 204, "other_director": 404},
        address_request({"reason": REASON}),
    ),
    Entry(
        "GET /program/signed-logs",
        expect_status(200, *STAFF, "other_director"),
        lambda scenario, _actor: Request(query={"fellowId": scenario.fellow.user.id}),
    ),
    Entry("GET /program/signed-logs/{attestationId}", STAFF_STATUSES, address_attestation()),
    Entry("GET /program/signed-logs/{attestationId}/document", STAFF_STATUSES, address_attestation()),
    Entry(
        "POST /program/signed-logs/{attestationId}/revocation",
        {"director": 204, "other_director": 404},
        address_attestation({"password": PASSWORD, "reason": REASON}),
    ),
]
