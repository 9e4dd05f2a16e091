"""Inviting a director to an existing program that has none."""

import pytest

from tests.core.mail.support import get_latest_mail, read_code
from tests.enrollment.members.support import INVITEE_EMAIL, redeem_code, remove_member
from tests.factories import create_member, create_user
from tests.responses import get_error


def invite_successor(admin, program, email=INVITEE_EMAIL):
    path = f"/admin/programs/{program.id}/director-invitation"
    return admin.client.post(path, json={"directorName": "Sam Doe", "directorEmail": email})


def run_invitation_command(app, program_name="Lakeside Retina Fellowship"):
    arguments = ["programs", "invite-director", program_name, "--email", INVITEE_EMAIL, "--name", "Sam Doe"]
    return app.test_cli_runner().invoke(args=arguments)


@pytest.mark.usefixtures("director")
def test_admin_cannot_invite_a_director_to_a_program_that_has_one(admin, program):
    assert get_error(invite_successor(admin, program)) == (409, "has_director")


def test_successor_code_is_refused_once_the_program_has_a_director(admin, program, attending):
    invite_successor(admin, program)
    attending.membership.role = "director"
    assert get_error(redeem_code(create_user(), read_code(INVITEE_EMAIL))) == (422, "invitation_revoked")


@pytest.mark.usefixtures("fellow")
def test_existing_member_can_be_the_successor(admin, program, attending):
    invite_successor(admin, program, attending.user.email)
    assert redeem_code(attending, read_code(attending.user.email)).json["role"] == "director"


def test_removal_of_the_successor_revokes_their_invitation(admin, program, coordinator, attending):
    invite_successor(admin, program, attending.user.email)

    remove_member(coordinator, attending)

    assert get_error(redeem_code(attending, read_code(attending.user.email))) == (422, "invitation_revoked")


def test_members_are_told_who_was_invited_as_successor(admin, program, fellow):
    create_member(program, "attending", "Sam Doe")

    invite_successor(admin, program)
    assert "has invited Sam Doe (sam.doe@example.org)" in get_latest_mail(fellow.user.email).text_body


def test_new_invitation_revokes_the_one_to_a_mistyped_address(admin, program):
    invite_successor(admin, program)
    invite_successor(admin, program, "correct.address@example.org")
    assert get_error(redeem_code(create_user(), read_code(INVITEE_EMAIL))) == (422, "invitation_revoked")


def test_admin_can_revoke_their_invitation(admin, program):
    invite_successor(admin, program)
    admin.client.delete(f"/admin/programs/{program.id}/director-invitation")
    assert get_error(redeem_code(create_user(), read_code(INVITEE_EMAIL))) == (422, "invitation_revoked")


@pytest.mark.parametrize("fellow_status", ["active", "removed"])
def test_admin_cannot_invite_a_non_member_to_a_program_that_has_case_logs(admin, program, fellow, fellow_status):
    fellow.membership.status = fellow_status

    response = invite_successor(admin, program)

    assert (response.status_code, response.json["field"]) == (422, "directorEmail")


@pytest.mark.usefixtures("fellow")
@pytest.mark.parametrize("status", ["pending", "declined", "removed"])
def test_inactive_member_cannot_be_the_successor(admin, program, status):
    create_member(program, "coordinator", "Sam Doe", status=status)

    assert invite_successor(admin, program).json["field"] == "directorEmail"


@pytest.mark.usefixtures("fellow")
def test_operator_can_invite_a_non_member(app):
    run_invitation_command(app)

    assert redeem_code(create_user(), read_code(INVITEE_EMAIL)).json["role"] == "director"


@pytest.mark.usefixtures("director")
def test_operator_cannot_invite_a_director_to_a_program_that_has_one(app):
    result = run_invitation_command(app)

    assert (result.exit_code, result.stderr) == (1, "Error: This program has a director. Only they can add another.\n")


def test_command_names_an_unknown_program(app):
    result = run_invitation_command(app, "Summit Retina")

    assert (result.exit_code, result.stderr) == (1, "Error: No program has the name 'Summit Retina'\n")
