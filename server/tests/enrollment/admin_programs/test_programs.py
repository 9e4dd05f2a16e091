import pytest

from tests.core.mail.support import read_code
from tests.enrollment.members.support import INVITEE_EMAIL, get_account, redeem_code, send_invitation
from tests.factories import create_user
from tests.responses import list_field

NEW_PROGRAM = {
    "name": "Summit Retina",
    "timeZone": "America/Denver",
    "directorName": "Sam Doe",
    "directorEmail": INVITEE_EMAIL,
}


def test_invited_director_joins_the_new_program(admin):
    admin.client.post("/admin/programs", json=NEW_PROGRAM)
    invitee = create_user()
    redeem_code(invitee, read_code(INVITEE_EMAIL))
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
            "isDeletable": False,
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


def test_director_name_without_a_letter_is_refused_in_its_own_field(admin):
    response = admin.client.post("/admin/programs", json=NEW_PROGRAM | {"directorName": "--"})
    assert response.json["field"] == "directorName"


def test_admin_cannot_redeem_an_invitation(admin, director):
    assert redeem_code(admin, send_invitation(director, "director", email=admin.user.email)).status_code == 403
