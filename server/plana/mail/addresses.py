"""The schema type of an email address that will receive mail."""

from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from plana.errors import USER_MESSAGE_ERROR_TYPE
from plana.schemas import Text


def normalize_email(address: str) -> str:
    """Return `address` in lowercase. A non-ASCII local part is refused, because Flask-Mail cannot send to it."""
    try:
        return validate_email(address, allow_smtputf8=False, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "Enter a valid email address.") from error


Email = Annotated[Text, Field(max_length=254, json_schema_extra={"format": "email"}), AfterValidator(normalize_email)]
