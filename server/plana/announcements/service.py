"""Editing and reading of announcements."""

from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert

from plana.announcements.models import Announcement, AnnouncementRead
from plana.announcements.schemas import (
    AdminAnnouncementPage,
    AdminAnnouncementQuery,
    AnnouncementBody,
    AnnouncementDetails,
    AnnouncementPage,
    AnnouncementQuery,
    UnreadAnnouncementCounts,
)
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import NotFoundError
from plana.core.pagination import load_page
from plana.directory.users import User

IS_PUBLISHED = Announcement.published_at.is_not(None)


def load_announcement(announcement_id: UUID, *conditions: ColumnElement[bool]) -> Announcement:
    announcement = db.session.scalar(select(Announcement).where(Announcement.id == announcement_id, *conditions))
    if announcement is None:
        raise NotFoundError("This post no longer exists.")
    return announcement


def save_announcement(announcement: Announcement, body: AnnouncementBody) -> AnnouncementDetails:
    """An edit keeps `published_at`, so a correction does not make the announcement unread again."""
    announcement.kind, announcement.title, announcement.body = body.kind, body.title, body.body
    announcement.published_at = (announcement.published_at or get_now()) if body.is_published else None
    db.session.add(announcement)
    db.session.flush()
    return AnnouncementDetails.model_validate(announcement)


def load_admin_page(query: AdminAnnouncementQuery) -> AdminAnnouncementPage:
    return load_page(
        AdminAnnouncementPage, select(Announcement.__table__), [Announcement.created_at, Announcement.id], query.cursor
    )


def match_unread(user: User) -> ColumnElement[bool]:
    """An announcement that is older than the account of `user` counts as read."""
    read_through = select(AnnouncementRead.read_through).filter_by(user_id=user.id, kind=Announcement.kind)
    return Announcement.published_at > func.greatest(read_through.scalar_subquery(), user.created_at)


def load_published_page(user: User, query: AnnouncementQuery) -> AnnouncementPage:
    statement = select(Announcement.__table__, match_unread(user).label("is_unread")).where(
        Announcement.kind == query.kind, IS_PUBLISHED
    )
    return load_page(AnnouncementPage, statement, [Announcement.published_at, Announcement.id], query.cursor)


def count_unread(user: User) -> UnreadAnnouncementCounts:
    rows = db.session.execute(
        select(Announcement.kind, func.count()).where(match_unread(user)).group_by(Announcement.kind)
    )
    return UnreadAnnouncementCounts.model_validate({kind.value: count for kind, count in rows})


def mark_read_through(user_id: UUID, announcement_id: UUID) -> None:
    announcement = load_announcement(announcement_id, IS_PUBLISHED)
    db.session.execute(
        insert(AnnouncementRead)
        .values(user_id=user_id, kind=announcement.kind, read_through=announcement.published_at)
        .on_conflict_do_update(
            index_elements=[AnnouncementRead.user_id, AnnouncementRead.kind],
            set_={"read_through": func.greatest(AnnouncementRead.read_through, announcement.published_at)},
        )
    )
