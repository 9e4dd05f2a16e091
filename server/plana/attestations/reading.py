"""Signed logs as their fellow and their program's staff read them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from plana.attestations.links import find_verification_url
from plana.attestations.models import Attestation
from plana.attestations.schemas import SignedLog
from plana.core.database import db
from plana.core.errors import NotFoundError


def list_attestations(*conditions: ColumnElement[bool]) -> Sequence[Attestation]:
    return db.session.scalars(select(Attestation).where(*conditions).order_by(Attestation.signed_at.desc())).all()


def load_attestation(attestation_id: UUID, is_readable: ColumnElement[bool]) -> Attestation:
    attestation = db.session.scalar(select(Attestation).where(Attestation.id == attestation_id, is_readable))
    if attestation is None:
        raise NotFoundError("This signed log isn’t available.")
    return attestation


def build_owner_view(attestation: Attestation) -> SignedLog:
    """Only the fellow decides who gets the verification link."""
    view = SignedLog.model_validate(attestation)
    view.verification_url = find_verification_url(attestation)
    return view
