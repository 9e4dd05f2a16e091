"""Verification links. The code is in the URL's fragment, which reaches no server log."""

import re
from textwrap import wrap

from sqlalchemy import select

from plana.attestations.models import Attestation
from plana.core.codes import generate_code
from plana.core.database import db
from plana.core.errors import NotFoundError
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.core.website_urls import build_website_url

# Over 120 bits, in groups that a reader can type from paper.
CODE_LENGTH = 25
GROUP_LENGTH = 5
SEPARATOR = re.compile("[^A-Z0-9]")


def generate_verification_code() -> str:
    return generate_code(CODE_LENGTH)


def find_verification_url(attestation: Attestation) -> str | None:
    if not attestation.is_link_enabled:
        return None
    return build_website_url(f"verify#{'-'.join(wrap(attestation.verification_code, GROUP_LENGTH))}")


def set_link_enabled(attestation: Attestation, is_enabled: bool) -> None:
    """The code stays the same, so enabling the link again also serves the PDFs that were shared earlier."""
    if attestation.is_link_enabled and not is_enabled:
        record_event(EventKind.VERIFICATION_LINK_DISABLED, attestation.id)
    attestation.is_link_enabled = is_enabled


def load_linked_attestation(typed_code: str) -> Attestation:
    """An unknown code, a disabled link and an erased log give the same error."""
    code = SEPARATOR.sub("", typed_code.upper())
    attestation = db.session.scalar(select(Attestation).filter_by(verification_code=code, is_link_enabled=True))
    if attestation is None:
        raise NotFoundError("No signed log has this code, or its owner has turned the link off.")
    return attestation
