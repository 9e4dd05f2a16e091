from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base, Entity
from plana.core.dates import get_now


class NotificationType(StrEnum):
    REMINDER = "reminder"
    FEEDBACK_REQUEST = "feedback_request"
    FEEDBACK_ANSWER = "feedback_answer"
    PROGRAM_UPDATE = "program_update"
    WEEKLY_SUMMARY = "weekly_summary"


class NotificationPreference(Base):
    """A type that has no row is disabled."""

    __tablename__ = "notification_preferences"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    type: Mapped[NotificationType] = mapped_column(primary_key=True)
    enabled: Mapped[bool]


class NotificationOffer(Base):
    """Records that a member has accepted or declined their program's notification defaults."""

    __tablename__ = "notification_offers"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"), primary_key=True)


class Notification(Entity):
    """An entry of one user's in-app list."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "created_at"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # The user whom the text names. Erasing that user erases the notification.
    subject_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    type: Mapped[NotificationType]
    title: Mapped[str]
    body: Mapped[str]
    screen_path: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    read_at: Mapped[datetime | None]


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"
    WEB = "web"


class Device(Entity):
    """A sign-in session that receives notifications. Revoking the session deletes the row."""

    __tablename__ = "devices"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(ForeignKey("auth_sessions.id", ondelete="CASCADE"), unique=True)
    platform: Mapped[DevicePlatform]
    registered_at: Mapped[datetime] = mapped_column(default=get_now)


class NotificationDelivery(Base):
    """Records that a device has fetched a notification, so that it presents each one once."""

    __tablename__ = "notification_deliveries"

    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True)
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class WeeklySummaryRun(Base):
    """The latest date for which a program's weekly summaries were queued."""

    __tablename__ = "weekly_summary_runs"

    program_id: Mapped[UUID] = mapped_column(ForeignKey("programs.id"), primary_key=True)
    summary_date: Mapped[date]
