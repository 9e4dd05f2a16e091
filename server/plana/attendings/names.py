"""Normalization of typed attending names. js/domain/attendingNames.js implements the same rule."""

import re
import unicodedata

APOSTROPHE = re.compile("['‘’ʼ`´]")
COMBINING_MARK = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose into a base letter and a mark.
LETTER_FOLDING = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "ß": "ss", "æ": "ae", "œ": "oe"})
LEADING_TITLES = re.compile(r"^(?:(?:dr|doctor|prof|professor|mr|mrs|ms)[. ]+)+(?=[^. ])")
# "Do" is also a surname, so without periods it is a degree only after a comma.
TRAILING_DEGREES = re.compile(
    r"(?:[, ]+(?:m\.?d|ph\.?d|d\.o|mph|mba|msc|mbbs|facs|fasrs|frcsc?|frcophth)\.?| ?, ?(?:do|ms)\.?)+$"
)
PUNCTUATION = re.compile(r"[\W_]+")


def fold_text(text: str) -> str:
    """Lowercase `text` and remove its accents and apostrophes."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE.sub("", text))
    return COMBINING_MARK.sub("", decomposed).lower().translate(LETTER_FOLDING)


def normalize_name(name: str) -> str:
    single_spaced = " ".join(fold_text(name).split())
    without_titles = TRAILING_DEGREES.sub("", LEADING_TITLES.sub("", single_spaced))
    return PUNCTUATION.sub(" ", without_titles).strip()
