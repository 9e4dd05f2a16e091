import pytest

from tests.enrollment.faculty.support import (
    confirm_admissions,
    confirm_everyone,
    correct_name,
    list_admissions,
)
from tests.enrollment.members.support import (
    INVITEE_EMAIL,
    build_assignment,
    change_role,
    post_invitation,
    redeem_code,
    send_invitation,
)
from tests.feedback.attendings.support import find_faculty_member
from tests.feedback.support import request_feedback
from tests.notifications.support import enable_notifications
from tests.responses import get_error, list_field, list_ids, list_values, pick_fields


def test_coordinators_invitation_is_listed_before_acceptance(director, coordinator):
    send_invitation(coordinator, "attending")
    [admission] = list_admissions(director)
    assert pick_fields(admission, "kind", "fullName", "email") == ("invited", "Sam Doe", INVITEE_EMAIL)


def test_directors_invitation_needs_no_confirmation(director):
    send_invitation(director, "attending")
    assert list_admissions(director) == []


def test_director_is_notified_of_a_coordinators_invitation(director, coordinator):
    enable_notifications(director, "program_update")
    send_invitation(coordinator, "attending")
    assert list_field(director, "/notifications", "body") == ["1 attending is waiting for your confirmation."]


def test_director_is_notified_of_a_coordinators_role_change(director, coordinator, fellow):
    enable_notifications(director, "program_update")
    change_role(coordinator, fellow, "attending")
    assert list_field(director, "/notifications", "title") == ["Confirm your attendings"]


def test_confirmation_before_acceptance_grants_access_on_acceptance(director, coordinator, fellow, unaffiliated):
    code = send_invitation(coordinator, "attending")
    _, request = request_feedback(fellow, attendingName="Sam Doe")
    confirm_everyone(director)
    redeem_code(unaffiliated, code)
    assert list_ids(unaffiliated, "/feedback/inbox") == [request["id"]]


def test_confirmation_after_acceptance_grants_access(director, coordinator, fellow, unaffiliated):
    redeem_code(unaffiliated, send_invitation(coordinator, "attending"))
    _, request = request_feedback(fellow, attendingName="Sam Doe")
    confirm_everyone(director)
    assert list_ids(unaffiliated, "/feedback/inbox") == [request["id"]]


def test_saving_a_waiting_member_as_director_confirms_them(director, coordinator, fellow, unaffiliated):
    member_id = redeem_code(unaffiliated, send_invitation(coordinator, "attending")).json["id"]
    _, request = request_feedback(fellow, attendingName="Sam Doe")
    director.client.put(f"/program/members/{member_id}", json=build_assignment("attending"))
    assert list_ids(unaffiliated, "/feedback/inbox") == [request["id"]]


def test_one_request_confirms_every_kind(director, coordinator, attending, unaffiliated):
    redeem_code(unaffiliated, send_invitation(coordinator, "attending"))
    send_invitation(coordinator, "attending", "kim.lee@example.org", facultyName="Kim Lee")
    correct_name(coordinator, attending.membership.id, "Luis A. Muñoz")
    assert list_values(list_admissions(director), "kind") == ["invited", "renamed", "joined"]
    confirm_everyone(director)
    assert list_admissions(director) == []


@pytest.fixture
def replaced_admission(director, coordinator):
    """An invitation as the director saw it, before the coordinator replaced it with one to another address."""
    send_invitation(coordinator, "attending")
    [admission] = list_admissions(director)
    send_invitation(coordinator, "attending", "other@example.org", claimedMemberId=admission["memberId"])
    return admission


def test_batch_does_not_confirm_an_address_that_the_director_did_not_see(director, replaced_admission):
    assert get_error(confirm_admissions(director, [replaced_admission])) == (409, "stale_form")


def test_review_does_not_confirm_an_address_that_the_director_did_not_see(director, replaced_admission):
    path = f"/attendings/{replaced_admission['memberId']}/confirmation"
    assert director.client.post(path, json=replaced_admission).status_code == 404


def test_confirmation_does_not_pass_to_a_replacing_invitation(director, coordinator, fellow, unaffiliated):
    send_invitation(director, "attending", "real.doe@example.org")
    request_feedback(fellow, attendingName="Sam Doe")
    claimed_id = find_faculty_member(director, "Sam Doe")["id"]
    redeem_code(unaffiliated, send_invitation(coordinator, "attending", claimedMemberId=claimed_id))
    assert list_ids(unaffiliated, "/supervised-cases") == []


def test_coordinator_cannot_replace_the_invitation_of_a_new_director(director, coordinator):
    send_invitation(director, "director", "real.doe@example.org")
    claimed_id = find_faculty_member(director, "Sam Doe")["id"]
    assert post_invitation(coordinator, "attending", claimedMemberId=claimed_id).status_code == 403
