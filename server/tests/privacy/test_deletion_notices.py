from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.core.mail.support import get_latest_mail
from tests.factories import create_user
from tests.privacy.support import request_deletion, run_worker_after
from tests.responses import get_error


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to("2027-01-14T12:00:00Z")


@pytest.fixture
def second_admin(app):
    return create_user("Robin Diaz", is_admin=True)


def test_mail_gives_the_day_of_the_erasure_before_the_due_date(fellow):
    request_deletion(fellow)
    assert get_latest_mail(fellow.user.email).text_body.split("\n\n")[1:3] == [
        "Your Plana account and its data will be erased on January 21, 2027 at 12:00 UTC. "
        "Until then, you can still download your data or cancel the request.",
        "Deletion is complete, backups included, by February 13, 2027 at 12:00 UTC.",
    ]


def test_account_has_the_time_of_its_erasure(fellow):
    request_deletion(fellow)
    assert fellow.client.get("/me").json["erasureAt"].startswith("2027-01-21T12:00")


def test_account_has_no_erasure_time_after_a_cancellation(fellow):
    request_deletion(fellow)
    fellow.client.delete("/privacy/deletion")
    assert fellow.client.get("/me").json["erasureAt"] is None


def test_cancellation_is_confirmed_by_mail(fellow):
    request_deletion(fellow)
    fellow.client.delete("/privacy/deletion")
    assert get_latest_mail(fellow.user.email).subject == "Your account will not be deleted"


def test_erasure_is_confirmed_by_mail(fellow):
    request_deletion(fellow)
    run_worker_after(days=7)
    assert get_latest_mail("maya.raman@example.org").subject == "Your account has been deleted"


def test_only_admin_cannot_request_deletion(admin):
    assert get_error(request_deletion(admin)) == (409, "last_admin")


def test_only_admin_is_told_so_in_advance(admin, fellow):
    assert [actor.client.get("/privacy").json["isOnlyAdmin"] for actor in (admin, fellow)] == [True, False]


def test_one_of_two_admins_who_request_deletion_concurrently_is_refused(admin, second_admin):
    responses = run_concurrently(partial(request_deletion, admin), partial(request_deletion, second_admin))
    assert sorted(response.status_code for response in responses) == [200, 409]
