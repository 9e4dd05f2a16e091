from uuid import UUID

from pydantic import Field, StrictBool

from plana.core.pagination import Page, TimestampCursor
from plana.core.schemas import CalendarDate, Schema, Timestamp
from plana.notifications.models import DevicePlatform, NotificationType


class NotificationItem(Schema):
    id: UUID
    type: NotificationType
    title: str
    body: str
    screen_path: str = Field(description="The path below /app/ of the screen that the notification opens.")
    created_at: Timestamp
    read_at: Timestamp | None


class NotificationPageQuery(Schema):
    cursor: TimestampCursor | None = None


class NotificationPage(Page):
    items: list[NotificationItem]


class NotificationPath(Schema):
    id: UUID


class UnreadNotificationCount(Schema):
    unread_count: int


class Reminder(Schema):
    date: CalendarDate
    due_at: Timestamp


class NotificationPreferences(Schema):
    enabled_types: list[NotificationType]
    is_offer_due: bool = Field(
        description="True until the member answers the offer of the program's defaults, and after a change of role."
    )
    reminders: list[Reminder] = Field(description="The enabled logging reminders of the next 28 days.")


class NotificationPreferencePath(Schema):
    type: NotificationType


class NotificationPreferenceBody(Schema):
    enabled: StrictBool


class NotificationOfferBody(Schema):
    accepted_types: list[NotificationType] = Field(max_length=len(NotificationType))


class DeviceBody(Schema):
    platform: DevicePlatform


class DeviceDeliveries(Schema):
    items: list[NotificationItem]


class LinkHeader(Schema):
    token: str = Field(alias="X-Link-Token", max_length=200, description="The fragment of the link's URL.")
