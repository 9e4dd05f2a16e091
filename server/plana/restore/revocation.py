"""What a restore revokes outright, because any of it can have been used or withdrawn after the backup."""

from sqlalchemy import delete, false, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert

from plana.auth.models import AuthSession, VerificationCode
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.idempotency.models import StoredResponse
from plana.core.mail.models import QueuedMail
from plana.directory.invitations import IS_OPEN_INVITATION, Invitation
from plana.directory.users import User
from plana.enrollment.revocation import revoke_invitations
from plana.feedback.models import AnswerLink, FeedbackRequest
from plana.feedback.queries import IS_PENDING
from plana.scores.models import LeaderboardConsent

DELETED_MODELS = [AuthSession, VerificationCode, AnswerLink, StoredResponse, QueuedMail]


def withdraw_leaderboard_consents() -> None:
    """Every user gets a dated refusal, because a device uploads its own consent if the server has no later one."""
    statement = insert(LeaderboardConsent).from_select(
        ["user_id", "is_granted", "updated_at"], select(User.id, false(), literal(get_now()))
    )
    updated_at = func.greatest(LeaderboardConsent.updated_at, statement.excluded.updated_at)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[LeaderboardConsent.user_id], set_={"is_granted": False, "updated_at": updated_at}
        )
    )


def revoke_open_grants() -> None:
    for model in DELETED_MODELS:
        db.session.execute(delete(model))
    # Another reminder gives each pending request a new answer link.
    db.session.execute(update(FeedbackRequest).where(IS_PENDING).values(reminded_at=None))
    for program_id in db.session.scalars(select(Invitation.program_id).where(IS_OPEN_INVITATION).distinct()).all():
        revoke_invitations(program_id)
    withdraw_leaderboard_consents()
