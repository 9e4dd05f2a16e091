"""Change of the address that an account signs in with."""

from plana.auth.models import VerificationPurpose
from plana.auth.service import confirm_password
from plana.core.errors import FieldError
from plana.core.events.kinds import EventKind
from plana.core.events.recording import record_event
from plana.core.mail.queue import queue_mail
from plana.directory.users import User, find_user, hash_email, lock_user
from plana.enrollment.accounts.messages import (
    build_email_change_mail,
    build_email_changed_mail,
    build_existing_account_mail,
)
from plana.enrollment.accounts.users import assign_email
from plana.enrollment.accounts.verification import (
    InvalidCodeError,
    check_code,
    consume_code,
    create_code,
    limit_code_requests,
    revoke_codes,
)


def send_email_change_code(user: User, new_email: str, password: str) -> None:
    if new_email == user.email:
        raise FieldError("email", "That’s already your email.")
    limit_code_requests(VerificationPurpose.EMAIL_CHANGE, new_email)
    confirm_password(user, password)
    if owner := find_user(new_email):
        queue_mail(new_email, build_existing_account_mail(), owner.id)
    else:
        code = create_code(VerificationPurpose.EMAIL_CHANGE, new_email, user.id)
        queue_mail(new_email, build_email_change_mail(code), user.id)


def complete_email_change(user: User, new_email: str, code: str) -> None:
    verification = check_code(VerificationPurpose.EMAIL_CHANGE, new_email, code)
    if verification.user_id != user.id:
        raise InvalidCodeError()
    previous_email = lock_user(user.id).email
    consume_code(verification)
    assign_email(user, new_email)
    # A reset code that was mailed to the previous address must stop working.
    revoke_codes(user.id)
    record_event(EventKind.EMAIL_CHANGED, user.id, hash_email(new_email))
    queue_mail(previous_email, build_email_changed_mail(new_email), user.id)
