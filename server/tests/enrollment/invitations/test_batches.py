from tests.core.mail.support import get_latest_mail
from tests.enrollment.members.support import build_assignment
from tests.notifications.support import enable_notifications
from tests.responses import list_field


def build_attending(name):
    return build_assignment("attending", email=f"{name.lower()}@example.org", facultyName=name)


def post_batch(staff, *items):
    return staff.client.post("/program/invitation-batches", json={"items": items})


def test_batch_invites_everyone(director):
    post_batch(director, build_attending("Lee"), build_assignment(email="maya@example.org"))
    assert sorted(list_field(director, "/program/invitations", "email")) == ["lee@example.org", "maya@example.org"]


def test_refusal_names_its_item(director, fellow):
    response = post_batch(director, build_attending("Lee"), build_assignment(email=fellow.user.email))
    assert response.json["field"] == "items.1.email"


def test_invalid_address_names_its_item(director):
    response = post_batch(director, build_attending("Lee"), build_assignment(email="maya..raman@example.org"))
    assert response.json["field"] == "items.1.email"


def test_namesakes_within_a_batch_are_refused(director):
    response = post_batch(director, build_attending("Lee"), build_attending("Lee") | {"email": "lee2@example.org"})
    assert response.json["field"] == "items.1.facultyName"


def test_refused_batch_mails_nobody(coordinator):
    post_batch(coordinator, build_attending("Lee"), build_assignment("director", email="sam@example.org"))
    assert get_latest_mail("lee@example.org") is None


def test_coordinators_batch_notifies_the_director_once(director, coordinator):
    enable_notifications(director, "program_update")
    post_batch(coordinator, build_attending("Lee"), build_attending("Ito"))
    assert list_field(director, "/notifications", "body") == ["2 attendings are waiting for your confirmation."]


def test_batch_of_101_is_refused(director):
    assert post_batch(director, *(build_attending(f"Lee{index}") for index in range(101))).json["field"] == "items"


def post_fellow_batch(staff, indexes):
    return post_batch(staff, *(build_assignment(email=f"fellow{index}@example.org") for index in indexes))


def test_batch_over_the_mail_limit_is_refused(director):
    post_fellow_batch(director, [100])
    assert post_fellow_batch(director, range(100)).status_code == 429


def test_batch_over_the_mail_limit_does_not_count_toward_it(director):
    post_fellow_batch(director, [100])
    post_fellow_batch(director, range(100))
    assert post_fellow_batch(director, range(99)).status_code == 200
