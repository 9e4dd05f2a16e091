from plana.auth.models import VerificationPurpose
from plana.enrollment.accounts.verification import create_code
from tests.access.matrix import CALLERS, USERS, Entry, Request, expect_status, send_json
from tests.enrollment.accounts.support import NEW_EMAIL, NEW_PASSWORD, build_registration, request_invitation_code
from tests.factories import PASSWORD


def build_registration_request(_scenario, _actor):
    return Request(json=build_registration(create_code(VerificationPurpose.REGISTRATION, NEW_EMAIL)))


def build_preview_request(scenario, _actor):
    return Request(json={"email": NEW_EMAIL, "code": request_invitation_code(scenario.director)})


def build_reset_request(scenario, _actor):
    user = scenario.fellow.user
    code = create_code(VerificationPurpose.PASSWORD_RESET, user.email, user.id)
    return Request(json={"email": user.email, "code": code, "password": NEW_PASSWORD})


def build_email_change_request(scenario, actor):
    code = create_code(VerificationPurpose.EMAIL_CHANGE, NEW_EMAIL, (actor or scenario.fellow).user.id)
    return Request(json={"email": NEW_EMAIL, "code": code})


ENTRIES = [
    Entry("GET /me", expect_status(200, *USERS)),
    Entry("PATCH /me", expect_status(200, *USERS), send_json(displayName="Sam Doe")),
    Entry(
        "PUT /me/password", expect_status(204, *USERS), send_json(currentPassword=PASSWORD, newPassword=NEW_PASSWORD)
    ),
    Entry("POST /me/email/code", expect_status(204, *USERS), send_json(email=NEW_EMAIL, password=PASSWORD)),
    Entry("PUT /me/email", expect_status(200, *USERS), build_email_change_request),
    Entry("POST /auth/register/code", expect_status(204, *CALLERS), send_json(email=NEW_EMAIL)),
    Entry("POST /auth/register", expect_status(200, *CALLERS), build_registration_request),
    Entry("POST /auth/invitation", expect_status(200, *CALLERS), build_preview_request),
    Entry("POST /auth/password-reset/code", expect_status(204, *CALLERS), send_json(email=NEW_EMAIL)),
    Entry("POST /auth/password-reset", expect_status(200, *CALLERS), build_reset_request),
]
