from tests.responses import get_error


def test_sign_out_without_a_refresh_cookie_has_no_code_of_a_restored_server(client):
    assert get_error(client.post("/auth/logout", headers={"X-CSRF-TOKEN": "token"})) == (401, "missing_token")
