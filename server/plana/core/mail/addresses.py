"""The schema type of an email address that will receive mail."""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from plana.core.errors import USER_MESSAGE_ERROR_TYPE
from plana.core.schemas import Text

INVALID_EMAIL_MESSAGE = "Enter a valid email address."
# Mail software decodes an RFC 2047 encoded word, and so can read it as another address.
ENCODED_WORD_PREFIX = "=?"


def normalize_email(address: str) -> str:
    """Return `address` in lowercase. A non-ASCII local part is refused, because Flask-Mail cannot send to it."""
    if ENCODED_WORD_PREFIX in address:
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, INVALID_EMAIL_MESSAGE)
    try:
        return validate_email(address, allow_smtputf8=False, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, INVALID_EMAIL_MESSAGE) from error


def encode_email(address: str) -> str:
    """Return `address` with an IDNA 2008 domain. Flask-Mail's IDNA 2003 would send mail for faß.de to fass.de."""
    validated = validate_email(address, allow_smtputf8=False, check_deliverability=False)
    return f"{validated.local_part}@{validated.ascii_domain}"


Email = Annotated[Text, Field(max_length=254, json_schema_extra={"format": "email"}), AfterValidator(normalize_email)]
