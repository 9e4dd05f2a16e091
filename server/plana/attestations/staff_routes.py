"""The routes of a program's staff. Only a director signs, declines or revokes."""

from plana.attestations import sign_off_requests, signing
from plana.attestations.models import Attestation, SignOffRequest
from plana.attestations.reading import list_attestations, load_attestation
from plana.attestations.schemas import (
    AttestationPath,
    DeclineBody,
    RevocationBody,
    SignatureBody,
    SignedLog,
    SignedLogDetail,
    SignedLogDocument,
    SignedLogList,
    SignedLogQuery,
    SignOffRequestPath,
    SignOffReview,
)
from plana.attestations.snapshots import load_changes
from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.auth.service import confirm_password
from plana.core.blueprint import create_blueprint
from plana.core.database import start_snapshot

blueprint = create_blueprint("sign_off")

require_staff = require_permission(Permission.VIEW_PROGRAM)
require_signer = require_permission(Permission.SIGN_LOGS)


def load_program_attestation(path: AttestationPath) -> Attestation:
    return load_attestation(path.attestation_id, Attestation.program_id == get_caller().program.id)


@blueprint.get("/program/sign-off-requests/<requestId>", responses={200: SignOffReview})
@require_signer
def get_sign_off_review(path: SignOffRequestPath) -> SignOffReview:
    """Return exactly what a signature would store now."""
    start_snapshot()
    return signing.load_review(sign_off_requests.load_signable_request(get_caller(), path.request_id))


@blueprint.post("/program/sign-off-requests/<requestId>/signature", responses={200: SignedLog})
@require_signer
def sign_log(path: SignOffRequestPath, body: SignatureBody) -> SignedLog:
    """Sign the reviewed snapshot. If the log has changed since that review, the answer is 409 `log_changed`."""
    caller = get_caller()
    request = sign_off_requests.load_signable_request(caller, path.request_id)
    confirm_password(caller.user, body.password)
    return SignedLog.model_validate(signing.sign_request(request, body.digest, caller.user, caller.active_membership))


@blueprint.post("/program/sign-off-requests/<requestId>/decline", responses={204: None})
@require_signer
def decline_sign_off(path: SignOffRequestPath, body: DeclineBody) -> None:
    """Decline a request, with a reason for the fellow."""
    request = sign_off_requests.load_signable_request(get_caller(), path.request_id)
    sign_off_requests.decline_request(request, body.reason)


@blueprint.get("/program/signed-logs", responses={200: SignedLogList})
@require_staff
def list_fellow_signed_logs(query: SignedLogQuery) -> SignedLogList:
    """Return one fellow's requests and signed logs in the caller's program."""
    start_snapshot()
    program_id = get_caller().program.id
    return SignedLogList(
        requests=sign_off_requests.list_requests(
            SignOffRequest.program_id == program_id, SignOffRequest.fellow_id == query.fellow_id
        ),
        signed_logs=list_attestations(Attestation.program_id == program_id, Attestation.fellow_id == query.fellow_id),
    )


@blueprint.get("/program/signed-logs/<attestationId>", responses={200: SignedLogDetail})
@require_staff
def get_fellow_signed_log(path: AttestationPath) -> SignedLogDetail:
    """Return a signed log with the changes within its period since signing."""
    start_snapshot()
    attestation = load_program_attestation(path)
    return SignedLogDetail(signed_log=attestation, changes=load_changes(attestation))


@blueprint.get("/program/signed-logs/<attestationId>/document", responses={200: SignedLogDocument})
@require_staff
def get_fellow_signed_document(path: AttestationPath) -> SignedLogDocument:
    """Return a signed log with its records as they were signed, for the PDF."""
    attestation = load_program_attestation(path)
    return SignedLogDocument(signed_log=attestation, records=attestation.records)


@blueprint.post("/program/signed-logs/<attestationId>/revocation", responses={204: None})
@require_signer
def revoke_signature(path: AttestationPath, body: RevocationBody) -> None:
    """Revoke a signature permanently. The snapshot is kept, and its verification link reports the revocation."""
    director = get_caller().user
    attestation = load_program_attestation(path)
    confirm_password(director, body.password)
    signing.revoke_attestation(attestation, body.reason, director)
