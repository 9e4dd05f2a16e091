"""Registration. The account is created by the request that proves the address, so none is ever unverified."""

from plana.auth.models import VerificationPurpose
from plana.core.mail.queue import queue_mail
from plana.core.rate_limits.credentials import limit_failures
from plana.directory.users import User, find_account_holder
from plana.enrollment.accounts.messages import build_existing_account_mail, build_registration_mail
from plana.enrollment.accounts.schemas import InvitationPreview, RegistrationBody
from plana.enrollment.accounts.users import create_account
from plana.enrollment.accounts.verification import (
    InvalidCodeError,
    consume_code,
    create_code,
    find_code,
    limit_code_requests,
)
from plana.enrollment.invitations.service import (
    InvitationError,
    check_invitation,
    check_same_program,
    redeem_invitation,
)


def send_registration_code(email: str) -> None:
    limit_code_requests(VerificationPurpose.REGISTRATION, email)
    if user := find_account_holder(email):
        queue_mail(email, build_existing_account_mail(), user.id)
    else:
        queue_mail(email, build_registration_mail(create_code(VerificationPurpose.REGISTRATION, email)))


def check_invitation_code(code: str, email: str) -> None:
    try:
        check_invitation(code, email)
    except InvitationError as error:
        # An unknown code can also be a mistyped verification code, so its message must not assume an invitation.
        if error.code == "invitation_unknown":
            raise InvalidCodeError() from error
        raise


def register_user(body: RegistrationBody) -> User:
    """Create an account. If `body.code` is an invitation code, the user also joins that program."""
    with limit_failures("code", body.email):
        verification = find_code(VerificationPurpose.REGISTRATION, body.email, body.code)
        if verification is None:
            check_invitation_code(body.code, body.email)
    user = create_account(body)
    if verification:
        consume_code(verification)
    else:
        check_same_program(user, check_invitation(body.code, body.email))
        redeem_invitation(body.code, user)
    return user


def load_invitation_preview(code: str, email: str) -> InvitationPreview:
    with limit_failures("code", email):
        invitation = check_invitation(code, email)
    return InvitationPreview(
        program_name=invitation.program.name,
        role=invitation.role,
        faculty_name=invitation.faculty_name,
        has_account=find_account_holder(email) is not None,
    )
