import pytest

from tests.core.mail.support import get_latest_mail, read_code
from tests.enrollment.members.support import INVITEE_EMAIL, post_invitation, redeem_code, send_invitation
from tests.factories import create_member, create_test_program, create_user
from tests.responses import list_field


def test_mail_names_the_program_and_the_role(director):
    send_invitation(director, "attending")
    mail = get_latest_mail(INVITEE_EMAIL)
    assert mail.subject == "You’re invited to Lakeside Retina Fellowship"
    assert "join as an attending" in mail.html_body


def test_mail_link_carries_the_address_and_code_in_its_fragment(director):
    code = send_invitation(director, email="sam+plana@example.org")
    expected_url = f"http://localhost/app/invitation#email=sam%2Bplana%40example.org&code={code}"
    assert expected_url in get_latest_mail("sam+plana@example.org").text_body


def test_mail_escapes_the_program_name(director):
    director.client.patch("/program/settings", json={"name": "<b>Retina</b>"})
    send_invitation(director)
    assert "<b>Retina" not in get_latest_mail(INVITEE_EMAIL).html_body


def test_faculty_name_is_stored_on_one_line(director):
    assert post_invitation(director, "attending", facultyName="Sam\n\u202eDoe").json["facultyName"] == "Sam Doe"


def test_staff_never_receive_the_code(director):
    responses = post_invitation(director).text + director.client.get("/program/invitations").text
    assert read_code(INVITEE_EMAIL) not in responses


def test_list_omits_used_and_revoked_invitations(director):
    redeem_code(create_user("Sam Doe"), send_invitation(director))
    revoked_id = post_invitation(director, email="revoked@example.org").json["id"]
    director.client.delete(f"/program/invitations/{revoked_id}")
    send_invitation(director, email="open@example.org")
    assert list_field(director, "/program/invitations", "email") == ["open@example.org"]


def test_list_omits_invitations_of_another_program(director):
    send_invitation(create_member(create_test_program("Harborview"), "director", "Ruth Stein"))
    assert list_field(director, "/program/invitations", "email") == []


def test_address_cannot_have_two_open_invitations(director):
    send_invitation(director)
    expected_message = "This address already has an invitation. Resend or revoke that one."
    assert post_invitation(director).json["message"] == expected_message


def test_active_member_cannot_be_invited(director, fellow):
    assert (
        post_invitation(director, email=fellow.user.email).json["message"] == "This person is already in your program."
    )


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"email": "sam.doe"}, "email"),
        ({"role": "admin"}, "role"),
        ({"fellowshipStart": None}, "fellowshipStart"),
        ({"fellowshipEnd": None}, "fellowshipEnd"),
        ({"fellowshipEnd": "2026-07-01"}, "fellowshipEnd"),
        ({"role": "attending", "facultyName": None}, "facultyName"),
        ({"role": "director", "facultyName": " . "}, "facultyName"),
    ],
)
def test_invalid_invitation_names_its_field(director, fields, expected_field):
    response = post_invitation(director, **fields)
    assert (response.status_code, response.json["field"]) == (422, expected_field)
