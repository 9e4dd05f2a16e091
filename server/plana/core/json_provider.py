"""The parser of request bodies."""

from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        """Pydantic's parser is nearly twice as fast as the default one."""
        try:
            return from_json(s)
        except ValueError:
            # It refuses an unpaired surrogate, which must fail the validation of one field and not a whole push.
            return super().loads(s, **kwargs)
