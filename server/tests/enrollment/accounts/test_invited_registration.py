from plana.directory.users import find_user
from tests.auth.support import get_account, log_in
from tests.clock import advance_clock
from tests.enrollment.accounts.support import (
    NEW_EMAIL,
    register_account,
    request_invitation_code,
)
from tests.factories import create_user
from tests.responses import get_error


def preview_invitation(client, code, email=NEW_EMAIL):
    return client.post("/auth/invitation", json={"email": email, "code": code})


def test_invitation_code_creates_the_account_and_joins_the_program(client, director):
    tokens = register_account(client, request_invitation_code(director)).json
    membership = get_account(client, tokens["accessToken"]).json["membership"]
    assert (membership["role"], membership["status"]) == ("coordinator", "active")


def test_forwarded_invitation_code_creates_no_account(client, director):
    response = register_account(client, request_invitation_code(director), email="other@example.org")
    assert get_error(response) == (422, "invitation_wrong_email")
    assert find_user("other@example.org") is None


def test_expired_invitation_code_says_that_it_expired(client, director):
    invitation_code = request_invitation_code(director)
    with advance_clock(days=15):
        assert get_error(register_account(client, invitation_code)) == (422, "invitation_expired")


def test_invitation_code_does_not_replace_an_existing_account(client, director):
    create_user(email=NEW_EMAIL)
    assert get_error(register_account(client, request_invitation_code(director))) == (409, "account_exists")
    assert log_in(client, NEW_EMAIL).status_code == 200


def test_preview_describes_the_invitation(client, director):
    assert preview_invitation(client, request_invitation_code(director)).json == {
        "programName": "Lakeside Retina Fellowship",
        "role": "coordinator",
        "facultyName": None,
        "hasAccount": False,
    }


def test_preview_tells_the_owner_of_the_address_about_their_account(client, director):
    create_user(email=NEW_EMAIL)
    assert preview_invitation(client, request_invitation_code(director)).json["hasAccount"] is True


def test_preview_does_not_use_the_code(client, director):
    invitation_code = request_invitation_code(director)
    preview_invitation(client, invitation_code)
    assert register_account(client, invitation_code).status_code == 200
