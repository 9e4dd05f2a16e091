from plana.announcements.models import Announcement
from plana.announcements.schemas import (
    AdminAnnouncementPage,
    AdminAnnouncementQuery,
    AnnouncementBody,
    AnnouncementDetails,
    AnnouncementPage,
    AnnouncementPath,
    AnnouncementQuery,
    UnreadAnnouncementCounts,
)
from plana.announcements.service import (
    count_unread,
    load_admin_page,
    load_announcement,
    load_published_page,
    mark_read_through,
    save_announcement,
)
from plana.auth.access import require_permission, require_user
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.core.database import db

blueprint = create_blueprint("announcements")


@blueprint.get("/announcements", responses={200: AnnouncementPage})
@require_user
def list_announcements(query: AnnouncementQuery) -> AnnouncementPage:
    """List the published announcements of one kind, latest first."""
    return load_published_page(get_caller().user, query)


@blueprint.get("/announcements/unread", responses={200: UnreadAnnouncementCounts})
@require_user
def count_unread_announcements() -> UnreadAnnouncementCounts:
    """Count the caller's unread announcements by kind."""
    return count_unread(get_caller().user)


@blueprint.post("/announcements/<announcementId>/read", responses={204: None})
@require_user
def mark_announcements_read(path: AnnouncementPath) -> None:
    """Mark an announcement, and all earlier ones of its kind, as read."""
    mark_read_through(get_caller().user.id, path.announcement_id)


@blueprint.get("/admin/announcements", responses={200: AdminAnnouncementPage})
@require_permission(Permission.ADMINISTER_APP)
def list_all_announcements(query: AdminAnnouncementQuery) -> AdminAnnouncementPage:
    """List drafts and published announcements, latest first."""
    return load_admin_page(query)


@blueprint.post("/admin/announcements", responses={200: AnnouncementDetails})
@require_permission(Permission.ADMINISTER_APP)
def create_announcement(body: AnnouncementBody) -> AnnouncementDetails:
    """Create a draft or a published announcement."""
    return save_announcement(Announcement(), body)


@blueprint.get("/admin/announcements/<announcementId>", responses={200: AnnouncementDetails})
@require_permission(Permission.ADMINISTER_APP)
def get_announcement(path: AnnouncementPath) -> AnnouncementDetails:
    """Return a draft or a published announcement."""
    return AnnouncementDetails.model_validate(load_announcement(path.announcement_id))


@blueprint.put("/admin/announcements/<announcementId>", responses={200: AnnouncementDetails})
@require_permission(Permission.ADMINISTER_APP)
def update_announcement(path: AnnouncementPath, body: AnnouncementBody) -> AnnouncementDetails:
    """Edit, publish or unpublish an announcement."""
    return save_announcement(load_announcement(path.announcement_id), body)


@blueprint.delete("/admin/announcements/<announcementId>", responses={204: None})
@require_permission(Permission.ADMINISTER_APP)
def delete_announcement(path: AnnouncementPath) -> None:
    """Delete an announcement."""
    db.session.delete(load_announcement(path.announcement_id))
