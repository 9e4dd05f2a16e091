from tests.factories import create_user

POST = {"kind": "whats_new", "title": "Import", "body": "Bring your log.", "isPublished": True}


def create_post(admin, **fields):
    return admin.client.post("/admin/announcements", json=POST | fields).json["id"]


def load_page(actor, cursor=None):
    return actor.client.get("/announcements", query_string={"kind": "whats_new", "cursor": cursor}).json


def list_posts(actor):
    return [(item["title"], item["isUnread"]) for item in load_page(actor)["items"]]


def test_draft_is_hidden_from_users(admin, fellow):
    create_post(admin, isPublished=False)
    assert list_posts(fellow) == []


def test_published_draft_appears_as_unread(admin, fellow):
    admin.client.put(f"/admin/announcements/{create_post(admin, isPublished=False)}", json=POST)
    assert list_posts(fellow) == [("Import", True)]


def test_unread_posts_are_counted_by_kind(admin, fellow):
    for kind in ("whats_new", "whats_new", "announcement"):
        create_post(admin, kind=kind)
    assert fellow.client.get("/announcements/unread").json == {"announcement": 1, "whatsNew": 2}


def test_reading_a_post_marks_earlier_posts_but_not_later_ones(admin, fellow):
    _, second_id, _ = (create_post(admin, title=title) for title in ("First", "Second", "Third"))
    fellow.client.post(f"/announcements/{second_id}/read")
    assert list_posts(fellow) == [("Third", True), ("Second", False), ("First", False)]


def test_unread_state_is_per_user(admin, fellow, attending):
    fellow.client.post(f"/announcements/{create_post(admin)}/read")
    assert list_posts(attending) == [("Import", True)]


def test_edit_does_not_make_a_post_unread_again(admin, fellow):
    post_id = create_post(admin)
    fellow.client.post(f"/announcements/{post_id}/read")
    admin.client.put(f"/admin/announcements/{post_id}", json=POST | {"title": "Edited"})
    assert list_posts(fellow) == [("Edited", False)]


def test_post_from_before_the_account_existed_is_not_unread(admin):
    create_post(admin)
    assert list_posts(create_user()) == [("Import", False)]


def test_deleted_post_disappears(admin, fellow):
    admin.client.delete(f"/admin/announcements/{create_post(admin)}")
    assert list_posts(fellow) == []


def test_second_page_continues_after_50_posts(admin, fellow):
    for index in range(51):
        create_post(admin, title=f"Post {index}")
    assert [item["title"] for item in load_page(fellow, load_page(fellow)["nextCursor"])["items"]] == ["Post 0"]
