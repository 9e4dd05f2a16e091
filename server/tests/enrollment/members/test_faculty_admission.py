import pytest

from plana.feedback.attendings.service import add_accountless_attending
from tests.core.mail.support import read_code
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
from tests.factories import build_case, build_record, create_test_program, create_user
from tests.responses import list_field


@pytest.fixture
def new_user(fellow):
    """A user with no membership, whose name is on one of the fellow's cases."""
    fellow.push(cases=[build_case(fellow, attendingName="Dr. Sam Doe")])
    return create_user("Sam Doe")


def get_linked_member_id(fellow):
    return fellow.pull()["cases"][0]["attendingMemberId"]


def admit_by_invitation(staff, actor, role="attending", **fields):
    return redeem_code(actor, send_invitation(staff, role, **fields)).json["id"]


def admit_by_approval(staff, actor):
    member_id = request_to_join(actor, staff.membership.program, "attending").json["id"]
    response = staff.client.post(f"/program/join-requests/{member_id}/approve", json=build_assignment("attending"))
    assert response.status_code == 204
    return member_id


def admit_by_role_change(staff, actor):
    member_id = admit_by_invitation(staff, actor, "coordinator")
    assert staff.client.put(f"/program/members/{member_id}", json=build_assignment("attending")).status_code == 204
    return member_id


ADMISSION_ROUTES = [admit_by_invitation, admit_by_approval, admit_by_role_change]


@pytest.mark.parametrize("admit_attending", ADMISSION_ROUTES)
def test_admission_by_the_director_links_past_cases(director, fellow, new_user, admit_attending):
    member_id = admit_attending(director, new_user)
    assert get_linked_member_id(fellow) == member_id


@pytest.mark.parametrize("admit_attending", ADMISSION_ROUTES)
def test_admission_by_a_coordinator_links_no_case_to_the_member(coordinator, fellow, new_user, admit_attending):
    member_id = admit_attending(coordinator, new_user)
    assert get_linked_member_id(fellow) != member_id


def test_member_list_marks_faculty_whom_a_coordinator_admitted(coordinator, attending, new_user):
    admit_by_invitation(coordinator, new_user)
    members = coordinator.client.get("/program/members").json["items"]
    assert [member["displayName"] for member in members if member["needsConfirmation"]] == ["Sam Doe"]


def test_resend_by_the_director_does_not_confirm_a_coordinators_invitation(director, coordinator, fellow, new_user):
    director.client.post(f"/program/invitations/{post_invitation(coordinator, 'attending').json['id']}/resend")
    member_id = redeem_code(new_user, read_code(INVITEE_EMAIL)).json["id"]
    assert get_linked_member_id(fellow) != member_id


def test_profile_name_of_the_invitee_links_nothing(director, fellow, new_user):
    admit_by_invitation(director, new_user, facultyName="Kim Lee")
    assert get_linked_member_id(fellow) is None


@pytest.mark.usefixtures("new_user")
def test_coordinator_cannot_link_a_name_by_renaming_an_attending(coordinator, fellow, attending):
    change_role(coordinator, attending, "attending", facultyName="Sam Doe")
    assert get_linked_member_id(fellow) is None


def test_invitation_by_the_director_claims_an_accountless_attending(director, fellow, new_user, program):
    claimed_id = str(add_accountless_attending(program.id, "Sam Doe").id)
    member_id = admit_by_invitation(director, new_user, facultyName="Samuel Doe", claimedMemberId=claimed_id)
    assert get_linked_member_id(fellow) == member_id


def test_claim_by_a_coordinator_leaves_the_cases_with_the_accountless_attending(coordinator, fellow, new_user, program):
    claimed_id = str(add_accountless_attending(program.id, "Sam Doe").id)
    admit_by_invitation(coordinator, new_user, claimedMemberId=claimed_id)
    assert get_linked_member_id(fellow) == claimed_id


def test_attending_with_an_account_cannot_be_claimed(director, attending):
    assert post_invitation(director, "attending", claimedMemberId=str(attending.membership.id)).status_code == 404


def test_attending_of_another_program_cannot_be_claimed(director):
    claimed_id = str(add_accountless_attending(create_test_program("Harborview").id, "Sam Doe").id)
    assert post_invitation(director, "attending", claimedMemberId=claimed_id).status_code == 404


def test_accountless_attending_cannot_be_made_a_director(director, program):
    member_id = add_accountless_attending(program.id, "Sam Doe").id
    assert director.client.put(f"/program/members/{member_id}", json=build_assignment("director")).status_code == 404


def test_claimable_attendings_are_those_without_an_account(director, attending, program):
    add_accountless_attending(program.id, "Sam Doe")
    assert list_field(director, "/program/claimable-attendings", "name") == ["Sam Doe"]


@pytest.fixture
def open_request(fellow, attending):
    case = build_case(fellow)
    request = build_record(caseId=case["id"], note=None, status="pending", createdAt=case["loggedAt"])
    assert [result["status"] for result in fellow.push(cases=[case], feedbackRequests=[request])] == [200, 200]


@pytest.mark.usefixtures("open_request")
def test_removal_returns_open_requests_to_the_director(director, fellow, attending):
    remove_member(director, attending)
    assert fellow.pull()["feedbackRequests"][0]["status"] == "unrouted"


@pytest.mark.usefixtures("open_request")
@pytest.mark.parametrize(("role", "expected_status"), [("coordinator", "unrouted"), ("director", "pending")])
def test_open_requests_stay_only_with_a_faculty_role(director, fellow, attending, role, expected_status):
    change_role(director, attending, role, facultyName="Luis Muñoz")
    assert fellow.pull()["feedbackRequests"][0]["status"] == expected_status
