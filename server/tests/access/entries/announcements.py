from plana.announcements.models import Announcement
from plana.announcements.schemas import AnnouncementBody
from plana.announcements.service import save_announcement
from tests.access.matrix import USERS, Entry, Request, expect_status, send_json

POST = {"kind": "announcement", "title": "Title", "body": "Body", "isPublished": True}


def build_post_request(_scenario, _actor):
    return Request(path={"announcementId": save_announcement(Announcement(), AnnouncementBody(**POST)).id}, json=POST)


ENTRIES = [
    Entry("GET /announcements", expect_status(200, *USERS), lambda *_: Request(query={"kind": "whats_new"})),
    Entry("GET /announcements/unread", expect_status(200, *USERS)),
    Entry("POST /announcements/{announcementId}/read", expect_status(204, *USERS), build_post_request),
    Entry("GET /admin/announcements", expect_status(200, "admin")),
    Entry("POST /admin/announcements", expect_status(200, "admin"), send_json(**POST)),
    Entry("GET /admin/announcements/{announcementId}", expect_status(200, "admin"), build_post_request),
    Entry("PUT /admin/announcements/{announcementId}", expect_status(200, "admin"), build_post_request),
    Entry("DELETE /admin/announcements/{announcementId}", expect_status(204, "admin"), build_post_request),
]
