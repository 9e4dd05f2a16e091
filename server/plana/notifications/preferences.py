"""Each user's choice of notification types, and the one-time offer of the program's defaults."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from plana.auth.caller import Caller
from plana.core.database import db
from plana.directory.memberships import MemberStatus
from plana.notifications.models import NotificationOffer, NotificationPreference, NotificationType
from plana.notifications.reminders import list_reminders
from plana.notifications.schemas import NotificationPreferences


def save_preferences(user_id: UUID, notification_types: Iterable[NotificationType], *, enabled: bool) -> None:
    rows = [{"user_id": user_id, "type": name, "enabled": enabled} for name in sorted(set(notification_types))]
    if rows:
        db.session.execute(
            insert(NotificationPreference)
            .values(rows)
            .on_conflict_do_update(index_elements=["user_id", "type"], set_={"enabled": enabled})
        )


def record_offer(user_id: UUID, program_id: UUID) -> None:
    db.session.execute(
        insert(NotificationOffer).values(user_id=user_id, program_id=program_id).on_conflict_do_nothing()
    )


def load_preferences(caller: Caller) -> NotificationPreferences:
    enabled_types = db.session.scalars(
        select(NotificationPreference.type)
        .where(NotificationPreference.user_id == caller.user.id, NotificationPreference.enabled)
        .order_by(NotificationPreference.type)
    ).all()
    membership = caller.membership
    if membership is None or membership.status != MemberStatus.ACTIVE:
        return NotificationPreferences(enabled_types=enabled_types, is_offer_due=False, reminders=[])
    return NotificationPreferences(
        enabled_types=enabled_types,
        is_offer_due=db.session.get(NotificationOffer, (caller.user.id, membership.program_id)) is None,
        reminders=list_reminders(membership) if NotificationType.REMINDER in enabled_types else [],
    )
