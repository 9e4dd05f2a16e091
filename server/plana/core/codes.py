"""Short codes that are mailed to a user, who types them into the app."""

from secrets import choice
from typing import Annotated

from pydantic import AfterValidator, Field

from plana.core.schemas import Text

# Omits 0, 1, I and O, which are easy to misread.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_code(length: int = CODE_LENGTH) -> str:
    return "".join(choice(CODE_ALPHABET) for _ in range(length))


def normalize_code(code: str) -> str:
    return "".join(code.split()).upper()


Code = Annotated[Text, Field(max_length=32), AfterValidator(normalize_code)]
