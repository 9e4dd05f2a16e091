from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from plana.announcements.models import AnnouncementKind
from plana.core.pagination import Page, TimestampCursor
from plana.core.schemas import Schema, Text, Timestamp


class AnnouncementPath(Schema):
    announcement_id: UUID


class AnnouncementBody(Schema):
    kind: AnnouncementKind
    title: Annotated[Text, Field(min_length=1, max_length=120)]
    body: Annotated[Text, Field(min_length=1, max_length=4000, description="Plain text.")]
    is_published: StrictBool


class AdminAnnouncementQuery(Schema):
    cursor: TimestampCursor | None = None


class AnnouncementQuery(AdminAnnouncementQuery):
    kind: AnnouncementKind


class AnnouncementDetails(Schema):
    id: UUID
    kind: AnnouncementKind
    title: str
    body: str
    published_at: Timestamp | None


class AdminAnnouncementPage(Page):
    items: list[AnnouncementDetails]


class PublishedAnnouncement(AnnouncementDetails):
    is_unread: bool


class AnnouncementPage(Page):
    items: list[PublishedAnnouncement]


class UnreadAnnouncementCounts(Schema):
    announcement: int = 0
    whats_new: int = 0
