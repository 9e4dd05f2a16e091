"""The routes of a log's owner, who may have left the program, and the public verification."""

from plana.attestations import links, sign_off_requests
from plana.attestations.models import Attestation, SignOffRequest
from plana.attestations.reading import build_owner_view, list_attestations, load_attestation
from plana.attestations.schemas import (
    AttestationPath,
    SignedLogDetail,
    SignedLogDocument,
    SignedLogList,
    SignOffRequestBody,
    SignOffRequestPath,
    SignOffRequestView,
    Verification,
    VerificationLinkBody,
)
from plana.attestations.snapshots import load_changes
from plana.auth.access import allow_anonymous, require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.core.database import start_snapshot
from plana.notifications.schemas import LinkHeader

blueprint = create_blueprint("signed_logs")

require_log_owner = require_permission(Permission.SYNC_OWN_LOG)


def load_own_attestation(path: AttestationPath) -> Attestation:
    return load_attestation(path.attestation_id, Attestation.fellow_id == get_caller().user.id)


@blueprint.post("/sign-off-requests", responses={200: SignOffRequestView})
@require_log_owner
def request_sign_off(body: SignOffRequestBody) -> SignOffRequestView:
    """Ask a program's directors to sign a period. It replaces the caller's earlier request to that program."""
    return SignOffRequestView.model_validate(sign_off_requests.create_request(get_caller().user.id, body))


@blueprint.delete("/sign-off-requests/<requestId>", responses={204: None})
@require_log_owner
def withdraw_sign_off_request(path: SignOffRequestPath) -> None:
    """Withdraw a waiting request, or dismiss a declined one. Any other id changes nothing."""
    sign_off_requests.withdraw_request(get_caller().user.id, path.request_id)


@blueprint.get("/signed-logs", responses={200: SignedLogList})
@require_log_owner
def list_own_signed_logs() -> SignedLogList:
    """Return the caller's requests and signed logs, from every program."""
    start_snapshot()
    fellow_id = get_caller().user.id
    return SignedLogList(
        requests=sign_off_requests.list_requests(SignOffRequest.fellow_id == fellow_id),
        signed_logs=[build_owner_view(row) for row in list_attestations(Attestation.fellow_id == fellow_id)],
    )


@blueprint.get("/signed-logs/<attestationId>", responses={200: SignedLogDetail})
@require_log_owner
def get_own_signed_log(path: AttestationPath) -> SignedLogDetail:
    """Return a signed log with the changes within its period since signing."""
    start_snapshot()
    attestation = load_own_attestation(path)
    return SignedLogDetail(signed_log=build_owner_view(attestation), changes=load_changes(attestation))


@blueprint.get("/signed-logs/<attestationId>/document", responses={200: SignedLogDocument})
@require_log_owner
def get_own_signed_document(path: AttestationPath) -> SignedLogDocument:
    """Return a signed log with its records as they were signed, for the PDF."""
    attestation = load_own_attestation(path)
    return SignedLogDocument(signed_log=build_owner_view(attestation), records=attestation.records)


@blueprint.put("/signed-logs/<attestationId>/link", responses={204: None})
@require_log_owner
def set_verification_link(path: AttestationPath, body: VerificationLinkBody) -> None:
    """Turn the verification link on or off."""
    links.set_link_enabled(load_own_attestation(path), body.is_enabled)


@blueprint.get("/verification", responses={200: Verification})
@allow_anonymous
def get_verification(header: LinkHeader) -> Verification:
    """Return the names, period, totals and status of the signed log that has this verification code."""
    return Verification.model_validate(links.load_linked_attestation(header.token))
