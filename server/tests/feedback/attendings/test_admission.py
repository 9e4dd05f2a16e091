"""Admission and release of faculty, and attendings without an account."""

from uuid import UUID

from plana.core.database import db
from plana.feedback.attendings.service import admit_faculty, detach_faculty, release_faculty
from tests.feedback.attendings.support import (
    add_attending,
    admit_attending,
    confirm_attending,
    find_faculty_member,
    get_directory,
    link_name,
    list_variants,
)
from tests.feedback.support import COMMENT, answer_request, pull_request, request_feedback
from tests.responses import list_ids, list_items, pick_fields


def list_unrouted_reasons(director):
    return [request["reason"] for request in list_items(director, "/feedback/unrouted")]


def remove_attending(attending):
    attending.membership.status = "removed"
    release_faculty(attending.membership)


def test_first_variation_is_the_confirmed_full_name(program, director):
    admit_attending(program, "Dr. Pat Lee", is_confirmed=True)
    assert list_variants(director, "Dr. Pat Lee") == ["pat lee"]


def test_directors_admission_attaches_past_requests(program, fellow):
    _, request = request_feedback(fellow, attendingName="Pat Lee")
    assert list_ids(admit_attending(program, is_confirmed=True), "/feedback/inbox") == [request["id"]]


def test_editing_ones_profile_name_links_nothing(fellow, attending):
    assert attending.client.patch("/me", json={"displayName": "Pat Lee"}).status_code == 200
    request_feedback(fellow, attendingName="Pat Lee")
    assert list_ids(attending, "/supervised-cases") == []


def test_admission_never_takes_the_name_of_a_member_with_an_account(program, attending, director):
    admit_attending(program, "Luis Munoz", is_confirmed=True)
    assert (list_variants(director, "Luis Muñoz"), list_variants(director, "Luis Munoz")) == (["luis munoz"], [])


def test_coordinators_admission_grants_no_access_before_confirmation(program, fellow):
    request_feedback(fellow, attendingName="Pat Lee")
    pat = admit_attending(program, is_confirmed=False)
    assert (list_ids(pat, "/feedback/inbox"), list_ids(pat, "/supervised-cases")) == ([], [])


def test_coordinators_admission_is_listed_with_the_accounts_address(program, director):
    admit_attending(program, is_confirmed=False)
    [admission] = get_directory(director)["admissions"]
    assert pick_fields(admission, "fullName", "email") == ("Pat Lee", "profile.name@example.org")


def test_confirmation_attaches_past_requests(program, fellow, director):
    _, request = request_feedback(fellow, attendingName="Pat Lee")
    pat = admit_attending(program, is_confirmed=False)
    confirm_attending(director, pat)
    assert list_ids(pat, "/feedback/inbox") == [request["id"]]


def test_removed_member_can_no_longer_be_confirmed(program, director):
    pat = admit_attending(program, is_confirmed=False)
    remove_attending(pat)
    assert confirm_attending(director, pat).status_code == 404


def test_member_whom_a_coordinator_readmits_gets_no_request_before_confirmation(fellow, attending):
    remove_attending(attending)
    attending.membership.status = "active"
    admit_faculty(attending.membership, "Luis Muñoz", is_confirmed=False)
    _, request = request_feedback(fellow)
    assert pull_request(fellow, request)["status"] == "unrouted"


def test_attending_without_an_account_merges_spellings(fellow, director, coordinator):
    request_feedback(fellow, attendingName="Pat Lee")
    request_feedback(fellow, attendingName="Dr. Lee")
    link_name(director, add_attending(coordinator), "Lee")
    assert pick_fields(find_faculty_member(director, "Pat Lee"), "status", "caseCount") == ("no_account", 2)


def test_name_of_an_attending_without_an_account_is_stored_on_one_line(coordinator):
    coordinator.client.post("/attendings", json={"fullName": "Pat\n\u202eLee"})

    assert [member["name"] for member in get_directory(coordinator)["faculty"]] == ["Pat Lee"]


def test_request_to_an_attending_without_an_account_stays_unrouted(fellow, director):
    add_attending(director)
    request_feedback(fellow, attendingName="Pat Lee")
    assert list_unrouted_reasons(director) == ["no_account"]


def test_claim_delivers_the_waiting_requests(program, fellow, director):
    member_id = UUID(add_attending(director))
    _, request = request_feedback(fellow, attendingName="Pat Lee")
    pat = admit_attending(program, "Patricia Lee", is_confirmed=True, claimed_member_id=member_id)
    assert list_ids(pat, "/feedback/inbox") == [request["id"]]


def test_claim_leaves_one_member_with_all_variations(program, coordinator):
    admit_attending(program, "Patricia Lee", is_confirmed=True, claimed_member_id=UUID(add_attending(coordinator)))
    assert [member["name"] for member in get_directory(coordinator)["faculty"]] == ["Patricia Lee"]
    assert list_variants(coordinator, "Patricia Lee") == ["pat lee", "patricia lee"]


def test_confirmed_name_claims_the_attending_without_an_account_who_has_it(program, coordinator):
    add_attending(coordinator)
    admit_attending(program, is_confirmed=True)
    assert [member["status"] for member in get_directory(coordinator)["faculty"]] == ["active"]


def test_coordinators_claim_waits_for_the_director(program, fellow, director):
    member_id = add_attending(director)
    _, request = request_feedback(fellow, attendingName="Pat Lee")
    pat = admit_attending(program, "Patricia Lee", is_confirmed=False, claimed_member_id=UUID(member_id))
    assert list_ids(pat, "/feedback/inbox") == []
    confirm_attending(director, pat, fullName="Patricia Lee", claimedMemberId=member_id)
    assert list_ids(pat, "/feedback/inbox") == [request["id"]]


def test_member_with_an_account_cannot_be_claimed(program, attending, director):
    pat = admit_attending(program, is_confirmed=False)
    assert confirm_attending(director, pat, claimedMemberId=str(attending.membership.id)).status_code == 404


def test_removing_an_attending_without_an_account_unlinks_their_names(fellow, director):
    request_feedback(fellow, attendingName="Pat Lee")
    director.client.delete(f"/attendings/{add_attending(director)}")
    assert [name["variant"] for name in get_directory(director)["unlinkedNames"]] == ["pat lee"]


def test_member_with_an_account_cannot_be_removed_from_attendings(attending, director):
    assert director.client.delete(f"/attendings/{attending.membership.id}").status_code == 404


def test_release_returns_open_requests_to_the_director(fellow, attending, director):
    request_feedback(fellow)
    remove_attending(attending)
    assert list_unrouted_reasons(director) == ["inactive"]


def test_new_request_to_a_removed_attending_is_unrouted(fellow, attending, director):
    remove_attending(attending)
    request_feedback(fellow)
    assert list_unrouted_reasons(director) == ["inactive"]


def test_answer_of_a_deleted_attending_reaches_the_device_without_an_author(fellow, attending):
    answer_request(attending, request_feedback(fellow)[1])
    cursor = fellow.pull()["nextCursor"]
    detach_faculty(attending.membership)
    db.session.delete(attending.user)
    [answer] = fellow.pull(cursor)["feedbackRequests"]
    assert pick_fields(answer, "comment", "attendingMemberId") == (COMMENT, None)
