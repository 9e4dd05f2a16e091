"""Access that a member lost after the backup."""

import pytest

from tests.clock import advance_clock
from tests.enrollment.members.support import change_role, get_account, remove_member
from tests.factories import create_member
from tests.feedback.attendings.support import (
    add_attending,
    admit_attending,
    confirm_attending,
    get_directory,
    unlink_name,
)
from tests.feedback.support import decline_request, get_member_id, request_feedback, route_request
from tests.responses import list_items, list_values, pick_fields
from tests.restore.support import Backup, finish_restore, sign_in_again


def get_membership(actor):
    return pick_fields(get_account(sign_in_again(actor))["membership"], "role", "status")


def list_supervised_cases(attending):
    return list_items(sign_in_again(attending), "/supervised-cases")


@pytest.mark.parametrize("role", ["fellow", "attending", "coordinator"])
def test_removed_member_stays_removed(backup, scenario, director, role):
    member = getattr(scenario, role)
    remove_member(director, member)
    backup.restore()
    assert get_membership(member) == (role, "removed")


def test_removed_fellow_keeps_the_date_of_the_removal(time_machine, scenario):
    time_machine.move_to("2027-01-15T02:00:00Z")
    fellow, director = scenario.fellow, scenario.director
    backup = Backup()
    remove_member(director, fellow)
    with advance_clock(days=3):
        backup.restore()
    assert get_account(sign_in_again(fellow))["fellowship"]["lastDate"] == "2027-01-14"


@pytest.mark.parametrize(
    ("backup_role", "later_role", "expected_membership"),
    [
        ("director", "attending", ("attending", "active")),
        ("director", "coordinator", ("coordinator", "active")),
        ("director", "fellow", ("director", "removed")),
        ("coordinator", "attending", ("coordinator", "removed")),
        ("attending", "coordinator", ("attending", "removed")),
        ("attending", "director", ("attending", "active")),
    ],
)
def test_member_has_only_the_access_that_both_roles_grant(
    program, director, backup_role, later_role, expected_membership
):
    member = create_member(program, backup_role, "Sam Doe")
    backup = Backup()
    assert change_role(director, member, later_role).status_code == 204
    backup.restore()
    assert get_membership(member) == expected_membership


def test_program_whose_new_director_is_lost_is_reported(backup, director, attending):
    change_role(director, attending, "director")
    remove_member(attending, director)
    assert "Lakeside Retina Fellowship needs a director." in backup.restore()


def test_member_who_was_readmitted_before_the_backup_stays(director, coordinator):
    remove_member(director, coordinator)
    coordinator.membership.status = "active"
    Backup().restore()
    assert get_membership(coordinator) == ("coordinator", "active")


def test_replayed_event_is_not_replayed_by_a_second_run(backup, director, coordinator):
    remove_member(director, coordinator)
    backup.restore()
    coordinator.membership.status = "active"
    finish_restore()
    assert get_membership(coordinator) == ("coordinator", "active")


def test_event_is_replayed_when_the_same_backup_is_restored_again(backup, director, coordinator):
    remove_member(director, coordinator)
    backup.restore()
    backup.restore()
    assert get_membership(coordinator) == ("coordinator", "removed")


def test_removed_attending_without_an_account_stays_removed(director):
    member_id = add_attending(director)
    backup = Backup()
    director.client.delete(f"/attendings/{member_id}")
    backup.restore()
    assert list_values(get_directory(sign_in_again(director))["faculty"], "name") == ["Ada Okafor"]


def test_attending_does_not_regain_the_cases_of_an_unlinked_name(fellow, attending, director):
    request_feedback(fellow)
    backup = Backup()
    unlink_name(director, "luis munoz")
    backup.restore()
    assert list_supervised_cases(attending) == []


def test_attending_does_not_regain_a_case_that_they_declined(fellow, attending):
    _, request = request_feedback(fellow)
    backup = Backup()
    decline_request(attending, request)
    backup.restore()
    assert list_supervised_cases(attending) == []


def test_attending_does_not_regain_a_case_that_was_routed_to_another(fellow, attending, director):
    _, request = request_feedback(fellow)
    backup = Backup()
    route_request(director, request, get_member_id(director))
    backup.restore()
    assert list_supervised_cases(attending) == []


def test_removed_attending_whom_an_admission_claims_in_the_backup_stays_removed(program, director):
    member_id = add_attending(director, "Kim Park")
    claimant = admit_attending(program, is_confirmed=False, claimed_member_id=member_id)
    backup = Backup()
    confirm_attending(director, claimant)
    director.client.delete(f"/attendings/{member_id}")
    backup.restore()
    assert list_values(get_directory(sign_in_again(director))["faculty"], "name") == ["Ada Okafor"]
