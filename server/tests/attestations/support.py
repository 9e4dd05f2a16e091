from datetime import date
from urllib.parse import urlsplit

from plana.attestations.models import SignOffRequest
from plana.attestations.signing import sign_request
from plana.attestations.snapshots import compute_digest, load_snapshot
from plana.core.database import db
from plana.directory.memberships import Membership
from plana.directory.users import User
from tests.factories import PASSWORD, build_case

JULY = {"startDate": "2026-07-01", "endDate": "2026-07-31"}
EDITED_AT = "2026-08-20T18:00:00.000Z"


def log_case(fellow, **fields):
    case = build_case(fellow, **fields)
    assert fellow.push(cases=[case])[0]["status"] < 300
    return case


def edit_record(fellow, collection_name, record, **fields):
    assert fellow.push(**{collection_name: [record | {"updatedAt": EDITED_AT} | fields]})[0]["status"] < 300


def build_request_body(fellow, **fields):
    return {"programId": str(fellow.membership.program_id), "caseCount": 1, "activityCount": 0} | JULY | fields


def post_request(fellow, **fields):
    return fellow.client.post("/sign-off-requests", json=build_request_body(fellow, **fields))


def request_sign_off(fellow, **fields):
    """Return the request's id."""
    response = post_request(fellow, **fields)
    assert response.status_code == 200, response.text
    return response.json["id"]


def get_review(director, request_id):
    return director.client.get(f"/program/sign-off-requests/{request_id}")


def post_signature(director, request_id, digest=None, password=PASSWORD):
    body = {"digest": digest or get_review(director, request_id).json["digest"], "password": password}
    return director.client.post(f"/program/sign-off-requests/{request_id}/signature", json=body)


def sign_log(fellow, director, **fields):
    """Return the signed log's id."""
    response = post_signature(director, request_sign_off(fellow, **fields))
    assert response.status_code == 200, response.text
    return response.json["id"]


def decline_request(director, request_id, reason="Check your roles in July."):
    return director.client.post(f"/program/sign-off-requests/{request_id}/decline", json={"reason": reason})


def revoke_signature(director, log_id, password=PASSWORD):
    body = {"reason": "Signed in error.", "password": password}
    return director.client.post(f"/program/signed-logs/{log_id}/revocation", json=body)


def get_own_logs(fellow):
    return fellow.client.get("/signed-logs").json


def get_signed_log(fellow, log_id):
    return fellow.client.get(f"/signed-logs/{log_id}").json["signedLog"]


def get_document(fellow, log_id):
    return fellow.client.get(f"/signed-logs/{log_id}/document")


def list_waiting_names(director):
    return [row["fellowName"] for row in director.client.get("/oversight/today").json["tasks"]["signOffRequests"]]


def set_link(fellow, log_id, is_enabled):
    return fellow.client.put(f"/signed-logs/{log_id}/link", json={"isEnabled": is_enabled})


def enable_link(fellow, log_id):
    """Return the link's code."""
    set_link(fellow, log_id, is_enabled=True)
    return urlsplit(get_signed_log(fellow, log_id)["verificationUrl"]).fragment


def get_verification(client, code):
    return client.get("/verification", headers={"X-Link-Token": code})


def add_request_row(fellow):
    request = SignOffRequest(
        fellow_id=fellow.user.id,
        program_id=fellow.membership.program_id,
        start_date=date(2026, 7, 1),
        end_date=date(2026, 7, 31),
        case_count=1,
    )
    db.session.add(request)
    db.session.commit()
    return request


def add_attestation_row(fellow):
    """The signer has no account, as after their erasure."""
    request = add_request_row(fellow)
    digest = compute_digest(load_snapshot(request))
    attestation = sign_request(request, digest, User(), Membership(faculty_name="Irene Castillo"))
    attestation.is_link_enabled = True
    db.session.commit()
    return attestation


def add_signed_log_rows(fellow):
    add_attestation_row(fellow)
    add_request_row(fellow)
