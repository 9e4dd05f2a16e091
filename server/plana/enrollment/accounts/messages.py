"""The mail about an account. An unverified address receives no text that the requester typed."""

from plana.core.mail.queue import MailContent, MailLink
from plana.core.website_urls import build_website_url

CODE_NOTICE = "The code works once and expires in an hour. If you didn’t ask for it, you can ignore this email."
IGNORE_NOTICE = "If that wasn’t you, you can ignore this email. Nothing has changed."


def build_reset_link() -> MailLink:
    return MailLink("Reset your password", build_website_url("reset-password"))


def build_code_mail(subject: str, instruction: str, code: str) -> MailContent:
    return MailContent(subject, [instruction, CODE_NOTICE], code=code, is_urgent=True)


def build_refused_code_mail(subject: str, explanation: str, button: MailLink) -> MailContent:
    return MailContent(subject, [explanation, IGNORE_NOTICE], button=button, is_urgent=True)


def build_registration_mail(code: str) -> MailContent:
    instruction = "Enter this code in Plana to finish creating your account."
    return build_code_mail("Confirm your email for Plana", instruction, code)


def build_password_reset_mail(code: str) -> MailContent:
    instruction = "Enter this code in Plana to choose a new password."
    return build_code_mail("Reset your Plana password", instruction, code)


def build_email_change_mail(code: str) -> MailContent:
    instruction = "Enter this code in Plana to start signing in with this address."
    return build_code_mail("Confirm your new email for Plana", instruction, code)


def build_existing_account_mail() -> MailContent:
    explanation = (
        "Someone asked to use this address for a Plana account, but it already has one. "
        "Sign in with your password, or reset it if you’ve forgotten it."
    )
    return build_refused_code_mail("You already have a Plana account", explanation, build_reset_link())


def build_missing_account_mail() -> MailContent:
    explanation = (
        "Someone asked to reset a Plana password for this address, but it has no account. "
        "You may have signed up with a different address."
    )
    button = MailLink("Create an account", build_website_url("create-account"))
    return build_refused_code_mail("No Plana account uses this address", explanation, button)


def build_password_changed_mail() -> MailContent:
    paragraphs = ["Your other devices have been signed out.", "If you didn’t change it, reset your password now."]
    return MailContent("Your Plana password was changed", paragraphs, button=build_reset_link())


def build_lost_password_mail() -> MailContent:
    explanation = (
        "We had to restore Plana from a backup that is older than your last password change. "
        "To keep your account safe, neither password works now."
    )
    return MailContent("Choose a new Plana password", [explanation], button=build_reset_link())


def build_email_changed_mail(new_email: str) -> MailContent:
    paragraphs = [
        f"You now sign in to Plana with {new_email}.",
        "If you didn’t change it, tell your program director or coordinator right away.",
    ]
    return MailContent("Your Plana email was changed", paragraphs)
