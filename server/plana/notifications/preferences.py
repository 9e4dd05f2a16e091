"""Each user's choice of notification types, and the offer of the program's defaults, made once for each role."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from plana.auth.caller import Caller
from plana.core.database import db
from plana.directory.memberships import Membership, MemberStatus
from plana.notifications.models import NotificationOffer, NotificationPreference, NotificationType
from plana.notifications.reminders import list_reminders
from plana.notifications.schemas import NotificationPreferences


def save_preferences(
    user_id: UUID, notification_types: Iterable[NotificationType], *, enabled: bool
) -> set[NotificationType]:
    """Return the types whose row was inserted or changed."""
    rows = [{"user_id": user_id, "type": name, "enabled": enabled} for name in sorted(set(notification_types))]
    if not rows:
        return set()
    statement = (
        insert(NotificationPreference)
        .values(rows)
        .on_conflict_do_update(
            index_elements=["user_id", "type"],
            set_={"enabled": enabled},
            where=NotificationPreference.enabled != enabled,
        )
    )
    return set(db.session.scalars(statement.returning(NotificationPreference.type)))


def list_enabled_types(user_id: UUID) -> Sequence[NotificationType]:
    return db.session.scalars(
        select(NotificationPreference.type)
        .where(NotificationPreference.user_id == user_id, NotificationPreference.enabled)
        .order_by(NotificationPreference.type)
    ).all()


def record_offer(user_id: UUID, program_id: UUID) -> None:
    db.session.execute(
        insert(NotificationOffer).values(user_id=user_id, program_id=program_id).on_conflict_do_nothing()
    )


def reopen_offer(member: Membership) -> None:
    db.session.execute(delete(NotificationOffer).filter_by(user_id=member.user_id, program_id=member.program_id))


def load_preferences(caller: Caller) -> NotificationPreferences:
    enabled_types = list_enabled_types(caller.user.id)
    membership = caller.membership
    if membership is None or membership.status != MemberStatus.ACTIVE:
        return NotificationPreferences(enabled_types=enabled_types, is_offer_due=False, reminders=[])
    return NotificationPreferences(
        enabled_types=enabled_types,
        is_offer_due=db.session.get(NotificationOffer, (caller.user.id, membership.program_id)) is None,
        reminders=list_reminders(membership) if NotificationType.REMINDER in enabled_types else [],
    )
