from tests.core.mail.support import read_code

NEW_EMAIL = "sam@example.org"
NEW_PASSWORD = "a new password"


def request_code(client, path, email, **fields):
    """POST to `path`, and return the code that is mailed to `email`."""
    response = client.post(path, json={"email": email} | fields)
    assert response.status_code in (200, 204), response.text
    return read_code(email)


def request_registration_code(client, email=NEW_EMAIL):
    return request_code(client, "/auth/register/code", email)


def request_reset_code(client, email):
    return request_code(client, "/auth/password-reset/code", email)


def request_invitation_code(director, email=NEW_EMAIL):
    return request_code(director.client, "/program/invitations", email, role="coordinator")


def build_registration(code, **fields):
    return {"email": NEW_EMAIL, "code": code, "displayName": "Sam Doe", "password": NEW_PASSWORD} | fields


def reset_password(client, email, code, password=NEW_PASSWORD):
    return client.post("/auth/password-reset", json={"email": email, "code": code, "password": password})


def get_profile(actor):
    return actor.client.get("/me").json["user"]


def register_account(client, code, **fields):
    return client.post("/auth/register", json=build_registration(code, **fields))
