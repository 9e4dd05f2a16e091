"""Flask's JSON parsing, through Pydantic's parser, which is twice as fast as the standard library's."""

from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class PydanticJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return from_json(s)
        except ValueError:
            # Only the standard parser accepts an unpaired surrogate, which must not fail the other items of a push.
            return super().loads(s, **kwargs)
