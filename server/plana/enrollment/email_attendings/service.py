"""Accepting an invitation without a password, and the state that such an attending can read."""

from sqlalchemy import func, select

from plana.core.database import db
from plana.core.errors import ApiError
from plana.core.rate_limits.credentials import limit_failures
from plana.directory.faculty import FacultyAdmission
from plana.directory.memberships import MemberRole, Membership
from plana.directory.privacy_requests import find_erasure_time
from plana.directory.users import User
from plana.enrollment.accounts.users import assign_email, lock_passwordless_user
from plana.enrollment.email_attendings.schemas import EmailSettings
from plana.enrollment.invitations.service import (
    check_invitation,
    check_same_program,
    find_active_membership,
    redeem_invitation,
)
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_PENDING
from plana.feedback.subscriptions.service import update_subscriptions
from plana.notifications.models import NotificationType
from plana.notifications.preferences import list_enabled_types


def enroll_by_email(code: str, email: str) -> User:
    """Redeem an attending's invitation for a user without a password, and enable their request emails."""
    with limit_failures("code", email):
        invitation = check_invitation(code, email)
    if invitation.role != MemberRole.ATTENDING:
        raise ApiError(409, "account_required", "This role needs an account. Create one to accept the invitation.")
    user = lock_passwordless_user(email) or User(display_name=invitation.faculty_name)
    assign_email(user, email)
    check_same_program(user, invitation)
    redeem_invitation(code, user)
    update_subscriptions(user.id, [NotificationType.FEEDBACK_REQUEST], enabled=True)
    return user


def load_email_settings(user: User) -> EmailSettings:
    membership = find_active_membership(user)
    pending_count = (
        select(func.count(FeedbackRequest.id)).join(Membership).where(Membership.user_id == user.id, IS_PENDING)
    )
    return EmailSettings(
        email=user.email,
        program_name=membership.program.name if membership else None,
        is_subscribed=NotificationType.FEEDBACK_REQUEST in list_enabled_types(user.id),
        is_awaiting_confirmation=bool(membership and db.session.get(FacultyAdmission, membership.id)),
        pending_count=db.session.scalars(pending_count).one(),
        erasure_at=find_erasure_time(user.id),
    )
