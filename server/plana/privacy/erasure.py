"""Erasure of an account."""

from uuid import UUID

from sqlalchemy import Text, cast, delete, exists, select, update

from plana.auth.erased_subjects import hash_subject, save_erased_subject
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.core.mail.models import QueuedMail
from plana.directory.invitations import Invitation
from plana.directory.memberships import Membership
from plana.directory.privacy_requests import IS_OPEN_PRIVACY_REQUEST, PrivacyRequest, PrivacyRequestStatus
from plana.directory.users import User, lock_user
from plana.enrollment.revocation import revoke_invitations
from plana.feedback.attendings.service import detach_faculty
from plana.feedback.models import FeedbackRequest
from plana.logbook.clock import lock_program


def delete_queued_mail(user: User) -> None:
    """A mail about several requests can name several fellows, so only its answer links show whose they are."""
    has_request_link = exists().where(
        FeedbackRequest.fellow_id == user.id, QueuedMail.text_body.contains(cast(FeedbackRequest.id, Text))
    )
    db.session.execute(delete(QueuedMail).where((QueuedMail.recipient == user.email) | has_request_link))


def erase_user(user_id: UUID) -> None:
    """Delete the user. Foreign keys cascade to their data; this handles the rest."""
    user = lock_user(user_id)
    for membership in db.session.scalars(
        select(Membership).filter_by(user_id=user_id).order_by(Membership.program_id)
    ).all():
        detach_faculty(membership)
        revoke_invitations(membership.program_id, Invitation.inviter_id == user_id)
    for program_id in sorted(set(db.session.scalars(select(Invitation.program_id).filter_by(email=user.email)))):
        lock_program(program_id)
        # This also deletes the attending whom an open invitation added under the user's name.
        revoke_invitations(program_id, Invitation.email == user.email)
    db.session.execute(delete(Invitation).where(Invitation.email == user.email))
    delete_queued_mail(user)
    db.session.execute(
        update(PrivacyRequest)
        .where(PrivacyRequest.user_id == user_id, IS_OPEN_PRIVACY_REQUEST)
        .values(status=PrivacyRequestStatus.DONE, completed_at=get_now())
    )
    subject_hash = hash_subject(user.auth_subject)
    db.session.execute(delete(User).where(User.id == user_id))
    save_erased_subject(subject_hash)
    record_event(EventKind.USER_ERASED, user_id)
    record_event(EventKind.TOKEN_SUBJECT_ERASED, subject_hash)
