"""A fellow's access to their own log across graduation, removal, role changes and moves."""

import pytest

from plana.core.dates import get_today
from tests.enrollment.members.support import change_role, get_account, redeem_code, remove_member, send_invitation
from tests.factories import build_activity, build_case, create_member, create_test_program
from tests.responses import get_error, list_field


def invite_to_other_program(actor):
    other_director = create_member(create_test_program("Harborview"), "director", "Ruth Stein")
    return send_invitation(other_director, "attending", email=actor.user.email)


def graduate_fellow(director, fellow):
    return change_role(director, fellow, "fellow", fellowshipEnd="2026-08-31")


def promote_fellow(director, fellow):
    return change_role(director, fellow, "attending")


def move_fellow(_director, fellow):
    return redeem_code(fellow, invite_to_other_program(fellow), leaveCurrentProgram=True)


EARLY_EXITS = [remove_member, promote_fellow, move_fellow]


@pytest.mark.parametrize("end_fellowship", [graduate_fellow, *EARLY_EXITS])
def test_former_fellow_pulls_their_log(director, fellow, end_fellowship):
    fellow.push(cases=[build_case(fellow, diagnosis="Macular hole")])
    assert end_fellowship(director, fellow).status_code in (200, 204)
    assert [case["diagnosis"] for case in fellow.pull()["cases"]] == ["Macular hole"]


@pytest.mark.parametrize("end_fellowship", [graduate_fellow, *EARLY_EXITS])
def test_former_fellow_pushes_records_from_their_time_as_a_fellow(director, fellow, end_fellowship):
    assert end_fellowship(director, fellow).status_code in (200, 204)
    results = fellow.push(cases=[build_case(fellow)], activities=[build_activity()])
    assert [result["status"] for result in results] == [200, 200]


@pytest.mark.parametrize("end_fellowship", EARLY_EXITS)
def test_early_exit_keeps_the_dates_and_ends_the_log_today(director, fellow, end_fellowship):
    original = get_account(fellow)["fellowship"]
    end_fellowship(director, fellow)
    assert get_account(fellow)["fellowship"] == original | {"lastDate": get_today("America/Chicago").isoformat()}


def test_graduate_cannot_push_a_case_dated_after_graduation(director, fellow):
    graduate_fellow(director, fellow)
    [result] = fellow.push(cases=[build_case(fellow, surgeryDate="2026-09-01")])
    assert result["message"] == "The date is after your fellowship ended."


def test_removal_of_a_graduate_does_not_extend_their_log(director, fellow):
    graduate_fellow(director, fellow)
    remove_member(director, fellow)
    assert get_account(fellow)["fellowship"]["lastDate"] == "2026-08-31"


def test_removed_fellow_keeps_only_the_permission_to_sync(coordinator, fellow):
    remove_member(coordinator, fellow)
    assert get_account(fellow)["permissions"] == ["sync_own_log"]


def test_readmission_clears_the_exit_date(director, fellow):
    remove_member(director, fellow)
    redeem_code(fellow, send_invitation(director, email=fellow.user.email))
    assert get_account(fellow)["fellowship"]["lastDate"] == "2028-06-30"


def test_later_start_date_leaves_an_earlier_case_editable(coordinator, fellow):
    case = build_case(fellow, surgeryDate="2026-07-14")
    fellow.push(cases=[case])
    assert change_role(coordinator, fellow, "fellow", fellowshipStart="2026-08-01").status_code == 204
    [result] = fellow.push(cases=[case | {"diagnosis": "ERM", "updatedAt": "2026-08-02T12:00:00.000Z"}])
    assert result["status"] == 200


def test_move_to_another_program_requires_confirmation(fellow):
    assert get_error(redeem_code(fellow, invite_to_other_program(fellow))) == (409, "leave_required")


def test_move_makes_the_new_program_current(director, fellow):
    move_fellow(director, fellow)
    account = get_account(fellow)
    assert (account["program"]["name"], account["membership"]["role"]) == ("Harborview", "attending")


def test_account_lists_the_fellowship_before_a_transfer(fellow, program):
    other_director = create_member(create_test_program("Harborview"), "director", "Ruth Stein")
    redeem_code(fellow, send_invitation(other_director, "fellow", email=fellow.user.email), leaveCurrentProgram=True)
    assert [earlier["programId"] for earlier in get_account(fellow)["earlierFellowships"]] == [str(program.id)]


def test_move_ends_the_previous_membership(director, fellow):
    move_fellow(director, fellow)
    assert list_field(director, "/program/members", "status") == ["active", "removed"]


def test_member_list_marks_graduates(director, fellow):
    graduate_fellow(director, fellow)
    assert list_field(director, "/program/members", "isGraduate") == [False, True]
