"""The queries behind a data copy. They return no credential and nothing of another user's log."""

from uuid import UUID

from sqlalchemy import select

from plana.announcements.models import AnnouncementRead
from plana.attestations.models import Attestation, SignOffRequest
from plana.auth.models import AuthSession
from plana.core.database import Base, Query
from plana.directory.faculty import FacultyAdmission, NameVariation
from plana.directory.invitations import Invitation
from plana.directory.leaves import Leave
from plana.directory.memberships import Membership
from plana.directory.privacy_requests import PrivacyRequest
from plana.directory.programs import Location, Program
from plana.directory.users import User
from plana.enrollment.program_requests.models import ProgramRequest
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_ANSWERED
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.conflicts.models import Conflict
from plana.logbook.procedures.models import Favorite, Procedure
from plana.notifications.models import Device, Notification, NotificationOffer, NotificationPreference
from plana.scores.models import GameScore, LeaderboardConsent

# Credentials, and references to other people.
OMITTED_COLUMNS = {
    "password_hash",
    "auth_subject",
    "code_hash",
    "verification_code",
    "attending_member_id",
    "claimed_member_id",
    "inviter_id",
    "signer_id",
    "subject_user_id",
}
# The models whose rows belong to the user in `user_id`, and need no join to be understood.
USER_OWNED_MODELS: list[type[Base]] = [
    AnnouncementRead,
    AuthSession,
    Conflict,
    Device,
    GameScore,
    LeaderboardConsent,
    Notification,
    NotificationOffer,
    NotificationPreference,
    PrivacyRequest,
    ProgramRequest,
]


def select_columns(model: type[Base]) -> Query:
    return select(*(column for column in model.__table__.columns if column.name not in OMITTED_COLUMNS))


def build_log_queries(user_id: UUID) -> dict[str, Query]:
    procedure_name = Procedure.name.label("procedure_name")
    return {
        "cases": select_columns(Case)
        .join(Procedure, Procedure.id == Case.procedure_id)
        .join(Location, Location.id == Case.location_id)
        .add_columns(procedure_name, Procedure.category, Procedure.cpt_code, Location.name.label("location_name"))
        .add_columns(Procedure.custom, Procedure.group, Procedure.requirement_keys)
        .where(Case.fellow_id == user_id)
        .order_by(Case.surgery_date, Case.logged_at),
        "activities": select_columns(Activity).where(Activity.fellow_id == user_id).order_by(Activity.date),
        "feedback_requests": select_columns(FeedbackRequest).where(FeedbackRequest.fellow_id == user_id),
        "sign_off_requests": select_columns(SignOffRequest).where(SignOffRequest.fellow_id == user_id),
        "attestations": select_columns(Attestation).where(Attestation.fellow_id == user_id),
        "procedures": select_columns(Procedure).where(Procedure.owner_id == user_id),
        "favorites": select_columns(Favorite)
        .join(Procedure)
        .add_columns(procedure_name)
        .where(Favorite.user_id == user_id),
    }


def build_membership_queries(user: User) -> dict[str, Query]:
    member_ids = select(Membership.id).where(Membership.user_id == user.id)
    return {
        "memberships": select_columns(Membership)
        .join(Program)
        .add_columns(Program.name.label("program_name"))
        .where(Membership.user_id == user.id),
        "invitations": select_columns(Invitation).where(
            (Invitation.invitee_id == user.id) | (Invitation.invitee_id.is_(None) & (Invitation.email == user.email))
        ),
        "leaves": select_columns(Leave).where(Leave.member_id.in_(member_ids)),
        "name_variations": select_columns(NameVariation).where(NameVariation.member_id.in_(member_ids)),
        "faculty_admissions": select_columns(FacultyAdmission).where(FacultyAdmission.member_id.in_(member_ids)),
        "signatures": select(Attestation.signer_name, Attestation.program_name, Attestation.signed_at).where(
            Attestation.signer_id == user.id
        ),
        # Only the answer is the attending's. The case and the note are the fellow's.
        "feedback_answers": select(
            FeedbackRequest.answered_at,
            FeedbackRequest.answered_via,
            FeedbackRequest.zwisch_level,
            FeedbackRequest.comment,
        ).where(FeedbackRequest.attending_member_id.in_(member_ids), IS_ANSWERED),
    }


def build_user_queries(user: User) -> dict[str, Query]:
    """Return a query for each data set of the copy, by the data set's name."""
    return {
        "users": select_columns(User).where(User.id == user.id),
        **build_membership_queries(user),
        **build_log_queries(user.id),
        **{model.__tablename__: select_columns(model).filter_by(user_id=user.id) for model in USER_OWNED_MODELS},
    }
