import pytest

from tests.enrollment.members.support import (
    INVITEE_EMAIL,
    build_assignment,
    change_role,
    post_invitation,
    redeem_code,
    remove_member,
    request_to_join,
    send_invitation,
)
from tests.feedback.attendings.support import find_faculty_member, get_directory
from tests.feedback.support import answer_request, request_feedback
from tests.responses import get_error, list_field, list_ids, list_values, pick_fields


def test_invitation_under_an_active_members_name_is_refused(director, attending):
    assert get_error(post_invitation(director, "attending", facultyName="Dr. Luis Munoz")) == (409, "namesake")


def test_invitation_under_a_removed_members_name_is_refused(director, attending):
    remove_member(director, attending)
    assert get_error(post_invitation(director, "attending", facultyName="Luis Muñoz")) == (409, "namesake")


def test_invitation_under_an_invitees_name_is_refused(director):
    send_invitation(director, "attending")
    assert get_error(post_invitation(director, "attending", "other@example.org")) == (409, "namesake")


def test_role_change_under_another_members_name_is_refused(director, attending, fellow):
    assert get_error(change_role(director, fellow, "attending", facultyName="Luis Muñoz")) == (409, "namesake")


def test_same_invitee_at_another_address_replaces_the_invitation(director):
    send_invitation(director, "attending", "mistyped@example.org")
    send_invitation(director, "attending", claimedMemberId=find_faculty_member(director, "Sam Doe")["id"])
    assert list_field(director, "/program/invitations", "email") == [INVITEE_EMAIL]


@pytest.fixture
def former_attending(director, fellow, attending):
    """A removed attending with one answered case."""
    answer_request(attending, request_feedback(fellow)[1])
    remove_member(director, attending)
    return attending


def invite_as_same_person(staff, attending):
    return send_invitation(staff, "attending", facultyName="Luis Muñoz", claimedMemberId=str(attending.membership.id))


@pytest.mark.parametrize("path", ["/supervised-cases", "/feedback/answers"])
def test_former_attending_with_a_new_account_gets_their_records(director, former_attending, unaffiliated, path):
    redeem_code(unaffiliated, invite_as_same_person(director, former_attending))
    assert len(list_ids(unaffiliated, path)) == 1


def test_former_attending_with_a_new_account_is_listed_once(director, former_attending, unaffiliated):
    redeem_code(unaffiliated, invite_as_same_person(director, former_attending))
    assert list_values(get_directory(director)["faculty"], "name") == ["Ada Okafor", "Luis Muñoz"]


@pytest.mark.parametrize("path", ["/supervised-cases", "/feedback/answers"])
def test_coordinator_cannot_pass_on_a_former_attendings_records(coordinator, former_attending, unaffiliated, path):
    redeem_code(unaffiliated, invite_as_same_person(coordinator, former_attending))
    assert list_ids(unaffiliated, path) == []


def test_readmission_revokes_an_invitation_that_claims_the_member(program, director, former_attending, unaffiliated):
    code = invite_as_same_person(director, former_attending)
    member_id = request_to_join(former_attending, program, "attending").json["id"]
    assignment = build_assignment("attending", facultyName="Luis Muñoz")
    director.client.post(f"/program/join-requests/{member_id}/approve", json=assignment)
    assert get_error(redeem_code(unaffiliated, code)) == (422, "invitation_revoked")


def test_each_possible_namesake_is_listed_with_an_address(director, coordinator, former_attending, unaffiliated):
    send_invitation(director, "attending", "kim.lee@example.org", facultyName="Kim Lee")
    redeem_code(unaffiliated, send_invitation(coordinator, "attending"))
    attendings = director.client.get("/program/claimable-attendings").json["identifiedAttendings"]
    assert [pick_fields(attending, "variants", "email", "standing") for attending in attendings] == [
        (["ada okafor"], "ada.okafor@example.org", "member"),
        (["kim lee"], "kim.lee@example.org", "invited"),
        (["luis munoz"], "luis.munoz@example.org", "former"),
        (["sam doe"], "sam.doe@example.org", "member"),
    ]
