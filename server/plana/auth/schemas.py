from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from plana.auth.models import ClientType
from plana.core.errors import USER_MESSAGE_ERROR_TYPE
from plana.core.schemas import Schema, Text

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        context = {"length": MIN_PASSWORD_LENGTH}
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "Use at least {length} characters.", context)
    return password


Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), AfterValidator(check_password_length)]


class LoginBody(Schema):
    email: Annotated[Text, Field(max_length=254), AfterValidator(str.lower)]
    password: Password
    client: ClientType = ClientType.APP


class Tokens(Schema):
    access_token: str
    refresh_token: str | None = Field(description="Null for the website, which receives it as an HttpOnly cookie.")
    user_id: UUID
