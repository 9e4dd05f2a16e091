"""Normalization of typed attending names. js/domain/text/attendingNames.js implements the same rule."""

import re

from plana.core.text import fold_text

LEADING_TITLES = re.compile(r"^(?:(?:dr|doctor|prof|professor|mr|mrs|ms)[. ]+)+(?=[^. ])")
# "Do" is also a surname, so without periods it is a degree only after a comma.
TRAILING_DEGREES = re.compile(
    r"(?:[, ]+(?:m\.?d|ph\.?d|d\.o|mph|mba|msc|mbbs|facs|fasrs|frcsc?|frcophth)\.?| ?, ?(?:do|ms)\.?)+$"
)
PUNCTUATION = re.compile(r"[\W_]+")


def normalize_name(name: str) -> str:
    single_spaced = " ".join(fold_text(name).split())
    without_titles = TRAILING_DEGREES.sub("", LEADING_TITLES.sub("", single_spaced))
    return PUNCTUATION.sub(" ", without_titles).strip()
