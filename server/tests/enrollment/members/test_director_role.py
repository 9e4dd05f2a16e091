from threading import Barrier

import pytest
from sqlalchemy import func, select

from plana.core.database import db
from plana.directory.memberships import Membership
from plana.logbook import caller_lock
from plana.logbook.clock import lock_program
from tests.concurrency import run_concurrently
from tests.enrollment.members.support import (
    build_assignment,
    change_role,
    get_account,
    post_invitation,
    redeem_code,
    remove_member,
    request_to_join,
    send_invitation,
)
from tests.factories import create_member, create_user
from tests.responses import get_error, list_field


@pytest.fixture
def second_director(program):
    return create_member(program, "director", "Imani Cole")


def count_directors(program):
    query = select(func.count(Membership.id)).filter_by(program_id=program.id, role="director", status="active")
    return db.session.scalar(query)


def test_director_can_promote_a_member(director, attending):
    change_role(director, attending, "director")
    assert "manage_directors" in get_account(attending)["permissions"]


def test_director_can_remove_another_director(director, second_director):
    remove_member(director, second_director)
    assert get_account(second_director)["permissions"] == []


@pytest.mark.usefixtures("second_director")
def test_director_cannot_change_their_own_role(director):
    assert change_role(director, director, "attending").status_code == 403


def test_director_cannot_remove_themselves(director):
    assert remove_member(director, director).status_code == 403


@pytest.mark.parametrize("role", ["director", "attending", "fellow"])
def test_coordinator_cannot_change_their_own_role(coordinator, role):
    assert change_role(coordinator, coordinator, role).status_code == 403


def test_coordinator_cannot_change_their_own_role_through_a_new_address(coordinator):
    code = send_invitation(coordinator, "attending", email="second.address@example.org")
    coordinator.user.email = "second.address@example.org"
    assert get_error(redeem_code(coordinator, code)) == (409, "already_member")


def test_coordinator_cannot_promote_a_member_to_director(coordinator, attending):
    assert change_role(coordinator, attending, "director").status_code == 403


def test_coordinator_cannot_demote_a_director(coordinator, director, second_director):
    assert change_role(coordinator, second_director, "attending").status_code == 403


def test_coordinator_cannot_remove_a_director(coordinator, director, second_director):
    assert remove_member(coordinator, second_director).status_code == 403


def test_coordinator_cannot_decline_a_director_as_a_join_request(coordinator, director):
    assert coordinator.client.post(f"/program/join-requests/{director.membership.id}/decline").status_code == 404


def test_coordinator_cannot_approve_a_request_as_director(coordinator, program):
    member_id = request_to_join(create_user(), program).json["id"]
    response = coordinator.client.post(f"/program/join-requests/{member_id}/approve", json=build_assignment("director"))
    assert response.status_code == 403


def test_coordinator_cannot_invite_a_director(coordinator):
    assert post_invitation(coordinator, "director").status_code == 403


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/resend"), ("DELETE", "")])
def test_coordinator_cannot_resend_or_revoke_an_invitation_of_a_director(coordinator, director, method, suffix):
    invitation_id = post_invitation(director, "director").json["id"]
    assert coordinator.client.open(f"/program/invitations/{invitation_id}{suffix}", method=method).status_code == 403


def test_demotion_revokes_the_members_invitations_except_those_of_fellows(director, second_director):
    for role in ("director", "coordinator", "attending", "fellow"):
        send_invitation(second_director, role, email=f"{role}@example.org", facultyName=f"New {role}")
    change_role(director, second_director, "coordinator")
    assert list_field(director, "/program/invitations", "email") == ["fellow@example.org"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_directors_who_demote_or_remove_each_other_concurrently_leave_one(
    monkeypatch, program, director, second_director, method
):
    barrier = Barrier(2, timeout=30)

    def lock_after_both_are_authorized(program_id):
        barrier.wait()
        return lock_program(program_id)

    def build_call(actor, target):
        path = f"/program/members/{target.membership.id}"
        return lambda: actor.client.open(path, method=method, json=build_assignment("coordinator")).status_code

    monkeypatch.setattr(caller_lock, "lock_program", lock_after_both_are_authorized)
    statuses = run_concurrently(build_call(director, second_director), build_call(second_director, director))
    assert (sorted(statuses), count_directors(program)) == ([204, 403], 1)


def test_only_director_cannot_move_to_another_program(director, other_director):
    code = send_invitation(other_director, "attending", email=director.user.email)
    assert get_error(redeem_code(director, code, leaveCurrentProgram=True)) == (409, "last_director")


def test_directors_who_move_away_concurrently_leave_one(program, director, second_director, other_director):
    def build_call(actor):
        code = send_invitation(other_director, "coordinator", email=actor.user.email)
        return lambda: redeem_code(actor, code, leaveCurrentProgram=True).status_code

    statuses = run_concurrently(build_call(director), build_call(second_director))
    assert (sorted(statuses), count_directors(program)) == ([200, 409], 1)
