from flask import Response

from plana.auth.access import allow_anonymous, require_user
from plana.auth.caller import get_caller
from plana.auth.schemas import Tokens
from plana.auth.service import confirm_password, start_session
from plana.core.blueprint import create_blueprint
from plana.enrollment.accounts.commands import run_create_admin
from plana.enrollment.accounts.email_change import complete_email_change, send_email_change_code
from plana.enrollment.accounts.password_change import (
    complete_password_reset,
    replace_password,
    send_password_reset_code,
)
from plana.enrollment.accounts.registration import load_invitation_preview, register_user, send_registration_code
from plana.enrollment.accounts.schemas import (
    Account,
    EmailBody,
    EmailChangeRequestBody,
    EmailCodeBody,
    InvitationPreview,
    PasswordChangeBody,
    PasswordResetBody,
    ProfileBody,
    RegistrationBody,
    UserProfile,
)
from plana.enrollment.accounts.users import load_account

blueprint = create_blueprint("accounts")
blueprint.cli.add_command(run_create_admin)


@blueprint.get("/me", responses={200: Account})
@require_user
def get_account() -> Account:
    """Return the caller's profile, current membership and permissions."""
    return load_account(get_caller())


@blueprint.patch("/me", responses={200: UserProfile})
@require_user
def update_profile(body: ProfileBody) -> UserProfile:
    """Change the caller's profile. A new name links no cases."""
    user = get_caller().user
    user.display_name = body.display_name
    return UserProfile.model_validate(user)


@blueprint.put("/me/password", responses={204: None})
@require_user
def change_password(body: PasswordChangeBody) -> None:
    """Change the caller's password, and revoke their other sessions."""
    caller = get_caller()
    confirm_password(caller.user, body.current_password, field="currentPassword")
    replace_password(caller.user, body.new_password, kept_session_id=caller.auth_session.id)


@blueprint.post("/me/email/code", responses={204: None})
@require_user
def request_email_change_code(body: EmailChangeRequestBody) -> None:
    """Mail a code to the new address. An address that has an account receives a notice instead."""
    send_email_change_code(get_caller().user, body.email, body.password)


@blueprint.put("/me/email", responses={200: UserProfile})
@require_user
def change_email(body: EmailCodeBody) -> UserProfile:
    """Change the caller's address to the one that received the code."""
    user = get_caller().user
    complete_email_change(user, body.email, body.code)
    return UserProfile.model_validate(user)


@blueprint.post("/auth/register/code", responses={204: None})
@allow_anonymous
def request_registration_code(body: EmailBody) -> None:
    """Mail a registration code. An address that has an account receives a notice instead."""
    send_registration_code(body.email)


@blueprint.post("/auth/register", responses={200: Tokens})
@allow_anonymous
def register_account(body: RegistrationBody) -> Response:
    """Create an account and sign in. An invitation code also joins its program."""
    return start_session(register_user(body), body.client)


@blueprint.post("/auth/invitation", responses={200: InvitationPreview})
@allow_anonymous
def preview_invitation(body: EmailCodeBody) -> InvitationPreview:
    """Describe an invitation without using it. The method is POST to keep the code out of access logs."""
    return load_invitation_preview(body.code, body.email)


@blueprint.post("/auth/password-reset/code", responses={204: None})
@allow_anonymous
def request_password_reset_code(body: EmailBody) -> None:
    """Mail a password reset code. An address that has no account receives a notice instead."""
    send_password_reset_code(body.email)


@blueprint.post("/auth/password-reset", responses={200: Tokens})
@allow_anonymous
def reset_password(body: PasswordResetBody) -> Response:
    """Set a new password, revoke every session and sign in."""
    return start_session(complete_password_reset(body.email, body.code, body.password), body.client)
