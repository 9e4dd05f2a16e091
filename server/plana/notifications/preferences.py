"""Each user's choice of notification types, and the one-time offer of the program's defaults."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from plana.auth.caller import Caller
from plana.database import db
from plana.members.models import MemberStatus
from plana.notifications.models import NotificationOffer, NotificationPreference, NotificationType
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


def is_offer_due(caller: Caller) -> bool:
    if caller.membership is None or caller.membership.status != MemberStatus.ACTIVE:
        return False
    return db.session.get(NotificationOffer, (caller.user.id, caller.membership.program_id)) is None


def load_preferences(caller: Caller) -> NotificationPreferences:
    enabled_types = db.session.scalars(
        select(NotificationPreference.type).where(
            NotificationPreference.user_id == caller.user.id, NotificationPreference.enabled
        )
    )
    return NotificationPreferences(enabled_types=sorted(enabled_types), is_offer_due=is_offer_due(caller))
