"""Replay of the events that limit a signed log. Each function ignores a subject that the backup lacks.

A restore keeps the other verification links, because they are printed on PDFs that hospitals already hold.
"""

from plana.attestations.models import Attestation, SignatureStatus
from plana.attestations.signing import set_status
from plana.core.database import db
from plana.core.events.storage import LoggedEvent


def replay_status_change(event: LoggedEvent, status: SignatureStatus) -> None:
    attestation = db.session.get(Attestation, event.subject_id)
    if attestation and attestation.status != SignatureStatus.REVOKED:
        set_status(attestation, status, event.recorded_at)


def replay_link_disabling(event: LoggedEvent) -> None:
    if attestation := db.session.get(Attestation, event.subject_id):
        attestation.is_link_enabled = False
