from plana.auth.models import ClientType
from plana.auth.service import create_session, create_tokens
from tests.access.matrix import CALLERS, USERS, Entry, Request, expect_status
from tests.auth.support import build_authorization
from tests.factories import PASSWORD


def build_login_request(scenario, _actor):
    return Request(json={"email": scenario.fellow.user.email, "password": PASSWORD})


def build_refresh_token_request(_scenario, actor):
    if actor is None:
        return Request()
    _, refresh_token = create_tokens(actor.user, create_session(actor.user, ClientType.APP))
    return Request(headers=build_authorization(refresh_token))


ENTRIES = [
    Entry("POST /auth/login", expect_status(200, *CALLERS), build_login_request),
    Entry("POST /auth/refresh", expect_status(200, *USERS), build_refresh_token_request),
    Entry("POST /auth/logout", expect_status(204, *USERS), build_refresh_token_request),
]
