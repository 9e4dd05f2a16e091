"""The app team's demo posts."""

from plana.announcements.models import Announcement
from plana.announcements.schemas import AnnouncementBody
from plana.announcements.service import save_announcement

POSTS = [
    AnnouncementBody(
        kind="announcement",
        title="Semi-annual reviews are coming up",
        body="Check that your log is complete before you meet your director.\n\n"
        "You can add a missed case with any date in your fellowship.",
        is_published=True,
    ),
    AnnouncementBody(
        kind="whats_new",
        title="Answer feedback from your email",
        body="Attendings can now choose a level and send a comment without signing in.",
        is_published=True,
    ),
    AnnouncementBody(
        kind="whats_new",
        title="Bring your old log with you",
        body="Import a spreadsheet from the menu on Cases. You see every row before anything is saved.",
        is_published=True,
    ),
    AnnouncementBody(
        kind="announcement",
        title="Planned maintenance",
        body="Sync will pause for about ten minutes on Sunday night. You can keep logging.",
        is_published=False,
    ),
]


def seed_announcements() -> None:
    for post in POSTS:
        save_announcement(Announcement(), post)
