from tests.factories import PASSWORD

FELLOW_EMAIL = "maya.raman@example.org"


def log_in(http_client, email=FELLOW_EMAIL, password=PASSWORD, remote_address="127.0.0.1", **fields):
    body = {"email": email, "password": password} | fields
    return http_client.post("/auth/login", json=body, environ_base={"REMOTE_ADDR": remote_address})


def build_authorization(token):
    return {"Authorization": f"Bearer {token}"}


def get_account(client, access_token):
    return client.get("/me", headers=build_authorization(access_token))


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", headers=build_authorization(refresh_token))
