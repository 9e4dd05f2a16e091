"""Pydantic's validation failures in the words of users."""

from pydantic.alias_generators import to_snake
from pydantic_core import ErrorDetails

from plana.core.schemas import NO_NUL_PATTERN

# The last word of a field name that users do not see in its label, as in `locationId` and `stepKeys`.
TECHNICAL_SUFFIXES = {"id", "ids", "key", "keys"}
FIELD_LABELS = {
    "claimedMemberId": "attending",
    "cursor": "page",
    "displayName": "name",
    "facultyName": "name",
    "from": "start date",
    "to": "end date",
    "X-Answer-Token": "link",
}


def get_field_label(location: tuple[int | str, ...]) -> str:
    """Return the label of the innermost field of `location`: ("items", 0, "locationId") gives "location"."""
    name = next((part for part in reversed(location) if isinstance(part, str)), "details")
    if name in FIELD_LABELS:
        return FIELD_LABELS[name]
    *words, last_word = to_snake(name).split("_")
    if last_word == "at":
        return "date and time"
    return " ".join(words if words and last_word in TECHNICAL_SUFFIXES else [*words, last_word])


def describe_failure(failure: ErrorDetails) -> str:
    """The message names the field, because the app shows a refused record's message apart from its form."""
    label = get_field_label(failure["loc"])
    context = failure.get("ctx", {})
    match failure["type"]:
        case "missing":
            return f"Fill in the {label}."
        case "string_too_short" | "too_short" if context["min_length"] == 1:
            return f"Fill in the {label}."
        case "string_too_long":
            return f"Shorten the {label} to {context['max_length']:,} characters or fewer."
        # Pydantic reports a text's length under this type if another validator has run before the limit.
        case "too_long" if context["field_type"] == "Value":
            return f"Shorten the {label} to {context['max_length']:,} characters or fewer."
        case "too_long":
            return f"That’s too many. The limit is {context['max_length']:,}."
        case "greater_than_equal":
            return f"The {label} must be {context['ge']} or more."
        case "less_than_equal":
            return f"The {label} must be {context['le']} or less."
        case "string_pattern_mismatch" if context["pattern"] == NO_NUL_PATTERN:
            return f"The {label} has a hidden character. Type it again."
        case _:
            return f"Check the {label} and try again."
