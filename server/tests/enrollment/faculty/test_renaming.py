from tests.enrollment.faculty.support import confirm_everyone, correct_name, list_picker_names
from tests.enrollment.members.support import redeem_code, send_invitation
from tests.feedback.attendings.support import find_faculty_member, list_variants
from tests.feedback.support import request_feedback
from tests.responses import get_error, list_ids


def test_sole_director_corrects_their_own_name(director, fellow):
    correct_name(director, director.membership.id, "Ada N. Okafor")
    assert list_picker_names(fellow) == ["Ada N. Okafor"]


def test_previous_name_stays_a_variation(director, attending):
    correct_name(director, attending.membership.id, "Luis A. Muñoz")
    assert list_variants(director, "Luis A. Muñoz") == ["luis a munoz", "luis munoz"]


def test_name_of_another_member_is_refused(director, attending):
    assert get_error(correct_name(director, attending.membership.id, "Ada Okafor")) == (409, "namesake")


def test_name_without_a_letter_is_refused(director):
    assert correct_name(director, director.membership.id, "...").json["message"] == "Enter their full name."


def test_corrected_name_of_an_invitee_outlasts_their_acceptance(director, fellow, unaffiliated):
    code = send_invitation(director, "attending", facultyName="Sam Deo")
    correct_name(director, find_faculty_member(director, "Sam Deo")["id"], "Sam Doe")
    redeem_code(unaffiliated, code)
    assert list_picker_names(fellow) == ["Ada Okafor", "Sam Doe"]


def test_coordinators_correction_that_links_nothing_applies_at_once(coordinator, attending):
    assert correct_name(coordinator, attending.membership.id, "Luis Munoz, MD").json == {"fullName": "Luis Munoz, MD"}


def test_coordinators_correction_attaches_no_case(coordinator, attending, fellow):
    request_feedback(fellow, attendingName="Pat Lee")
    correct_name(coordinator, attending.membership.id, "Pat Lee")
    assert list_ids(attending, "/supervised-cases") == []


def test_attending_keeps_receiving_requests_while_a_correction_waits(coordinator, attending, fellow):
    correct_name(coordinator, attending.membership.id, "Luis A. Muñoz")
    _, request = request_feedback(fellow)
    assert list_ids(attending, "/feedback/inbox") == [request["id"]]


def test_confirmation_applies_a_coordinators_correction(director, coordinator, attending, fellow):
    correct_name(coordinator, attending.membership.id, "Luis A. Muñoz")
    confirm_everyone(director)
    assert list_picker_names(fellow) == ["Ada Okafor", "Luis A. Muñoz"]
