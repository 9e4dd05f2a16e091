from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from plana.auth.models import ClientType
from plana.schemas import Schema, Text

Password = Annotated[str, Field(min_length=1, max_length=256)]


class LoginBody(Schema):
    email: Annotated[Text, Field(max_length=254), AfterValidator(str.lower)]
    password: Password
    client: ClientType = ClientType.APP


class Tokens(Schema):
    access_token: str
    refresh_token: str | None = Field(description="Null for the website, which receives it as an HttpOnly cookie.")
    user_id: UUID
