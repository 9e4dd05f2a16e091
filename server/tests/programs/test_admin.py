import pytest

from tests.factories import create_user
from tests.members.support import (
    INVITEE_EMAIL,
    get_account,
    get_latest_mail,
    get_refusal,
    list_field,
    read_code,
    redeem_code,
    send_invitation,
)

DIRECTOR = {"directorName": "Sam Doe", "directorEmail": INVITEE_EMAIL}
NEW_PROGRAM = {"name": "Summit Retina", "timeZone": "America/Denver"} | DIRECTOR


@pytest.fixture
def admin(app):
    return create_user("Alex Kim", is_admin=True)


def invite_successor(admin, program, email=INVITEE_EMAIL):
    path = f"/admin/programs/{program.id}/director-invitation"
    return admin.client.post(path, json=DIRECTOR | {"directorEmail": email})


def test_invited_director_joins_the_new_program(admin):
    admin.client.post("/admin/programs", json=NEW_PROGRAM)
    invitee = create_user()
    redeem_code(invitee, read_code())
    account = get_account(invitee)
    assert (account["program"]["name"], account["membership"]["role"]) == ("Summit Retina", "director")


@pytest.mark.usefixtures("program")
def test_program_name_is_unique_ignoring_case(admin):
    response = admin.client.post("/admin/programs", json=NEW_PROGRAM | {"name": "lakeside  retina fellowship"})
    assert response.json["message"] == "Another program already has this name."


@pytest.mark.usefixtures("director", "fellow")
def test_list_shows_directors_and_the_member_count(admin, program):
    assert admin.client.get("/admin/programs").json["items"] == [
        {
            "id": str(program.id),
            "name": "Lakeside Retina Fellowship",
            "timeZone": "America/Chicago",
            "memberCount": 2,
            "directors": [{"name": "Ada Okafor", "email": "ada.okafor@example.org"}],
            "needsDirector": False,
            "invitation": None,
        }
    ]


def test_list_shows_the_open_invitation_of_a_new_program(admin):
    admin.client.post("/admin/programs", json=NEW_PROGRAM)
    [item] = admin.client.get("/admin/programs").json["items"]
    assert (item["needsDirector"], item["invitation"]["email"]) == (True, "sam.doe@example.org")


def test_admin_cannot_create_a_program_with_an_admin_as_director(admin):
    response = admin.client.post("/admin/programs", json=NEW_PROGRAM | {"directorEmail": admin.user.email})
    assert (response.json["field"], list_field(admin, "/admin/programs", "name")) == ("directorEmail", [])


def test_admin_cannot_redeem_an_invitation(admin, director):
    assert redeem_code(admin, send_invitation(director, "director", email=admin.user.email)).status_code == 403


@pytest.mark.usefixtures("director")
def test_admin_cannot_invite_a_director_to_a_program_that_has_one(admin, program):
    assert get_refusal(invite_successor(admin, program)) == (409, "has_director")


def test_successor_code_is_refused_once_the_program_has_a_director(admin, program, attending):
    invite_successor(admin, program)
    attending.membership.role = "director"
    assert get_refusal(redeem_code(create_user(), read_code())) == (422, "invitation_revoked")


def test_existing_member_can_be_the_successor(admin, program, attending):
    invite_successor(admin, program, attending.user.email)
    assert redeem_code(attending, read_code(attending.user.email)).json["role"] == "director"


def test_members_are_told_who_was_invited_as_successor(admin, program, fellow):
    invite_successor(admin, program)
    assert "has invited Sam Doe (sam.doe@example.org)" in get_latest_mail(fellow.user.email).text_body


def test_new_invitation_revokes_the_one_to_a_mistyped_address(admin, program):
    invite_successor(admin, program)
    invite_successor(admin, program, "correct.address@example.org")
    assert get_refusal(redeem_code(create_user(), read_code())) == (422, "invitation_revoked")


def test_admin_can_revoke_their_invitation(admin, program):
    invite_successor(admin, program)
    admin.client.delete(f"/admin/programs/{program.id}/director-invitation")
    assert get_refusal(redeem_code(create_user(), read_code())) == (422, "invitation_revoked")
