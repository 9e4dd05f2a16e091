"""A director's review, signature and revocation. Callers that write hold the program lock."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from plana.attestations.links import generate_verification_code
from plana.attestations.messages import notify_revocation, notify_signature
from plana.attestations.models import Attestation, SignatureStatus, SignOffRequest
from plana.attestations.schemas import SignOffReview
from plana.attestations.snapshots import compute_digest, load_snapshot
from plana.core.database import db
from plana.core.dates import get_local_date, get_now
from plana.core.errors import ApiError, ForbiddenError
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.directory.memberships import Membership
from plana.directory.users import User


def list_overlapping_attestations(request: SignOffRequest) -> Sequence[Attestation]:
    """Return the valid signatures that share a date with `request`. Each date has at most one valid signature."""
    return db.session.scalars(
        select(Attestation)
        .filter_by(fellow_id=request.fellow_id, program_id=request.program_id, status=SignatureStatus.VALID)
        .where(Attestation.start_date <= request.end_date, Attestation.end_date >= request.start_date)
        .order_by(Attestation.start_date)
    ).all()


def load_review(request: SignOffRequest) -> SignOffReview:
    snapshot = load_snapshot(request)
    return SignOffReview(
        request=request,
        snapshot=snapshot,
        digest=compute_digest(snapshot),
        overlapping_logs=list_overlapping_attestations(request),
    )


def set_status(attestation: Attestation, status: SignatureStatus, changed_at: datetime) -> None:
    attestation.status = status
    attestation.status_date = get_local_date(changed_at, attestation.program.time_zone)


def sign_request(request: SignOffRequest, reviewed_digest: str, signer: User, membership: Membership) -> Attestation:
    """Sign with the faculty name of `membership`, which the signer's profile edits do not change."""
    snapshot = load_snapshot(request)
    if compute_digest(snapshot) != reviewed_digest:
        raise ApiError(409, "log_changed", "This log changed while you were reviewing it. Review it again.")
    signed_at = get_now()
    for earlier in list_overlapping_attestations(request):
        set_status(earlier, SignatureStatus.SUPERSEDED, signed_at)
        record_event(EventKind.SIGNATURE_SUPERSEDED, earlier.id)
    attestation = Attestation(
        fellow_id=request.fellow_id,
        program_id=request.program_id,
        start_date=snapshot.start_date,
        end_date=snapshot.end_date,
        fellow_name=snapshot.fellow_name,
        program_name=snapshot.program_name,
        totals=[total.model_dump() for total in snapshot.totals],
        records=snapshot.records.model_dump(mode="json"),
        signer_id=signer.id,
        signer_name=membership.faculty_name or signer.display_name,
        signed_at=signed_at,
        signed_date=get_local_date(signed_at, request.program.time_zone),
        verification_code=generate_verification_code(),
    )
    db.session.add(attestation)
    db.session.delete(request)
    db.session.flush()
    notify_signature(attestation)
    return attestation


def revoke_attestation(attestation: Attestation, reason: str, director: User) -> None:
    """Any director of the program can revoke, because the signer may have left it."""
    if attestation.fellow_id == director.id:
        raise ForbiddenError("Another director has to revoke the signature on your own log.")
    if attestation.status == SignatureStatus.REVOKED:
        raise ApiError(409, "already_revoked", "This signature has already been revoked.")
    set_status(attestation, SignatureStatus.REVOKED, get_now())
    attestation.revocation_reason = reason
    record_event(EventKind.SIGNATURE_REVOKED, attestation.id)
    notify_revocation(attestation)
