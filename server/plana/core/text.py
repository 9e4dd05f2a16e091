"""Normalization of typed text, for comparison and for display."""

import re
import unicodedata

APOSTROPHE = re.compile("['‘’ʼ`´]")
COMBINING_MARK = re.compile("[\u0300-\u036f]")
# Letters that Unicode does not decompose into a base letter and a mark.
LETTER_FOLDING = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "ß": "ss", "æ": "ae", "œ": "oe"})
# Control characters, and the direction overrides with which a name could reorder the text around it.
CONTROL_CHARACTER = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]")


def fold_text(text: str) -> str:
    """Lowercase `text` and remove its accents and apostrophes."""
    decomposed = unicodedata.normalize("NFKD", APOSTROPHE.sub("", text))
    return COMBINING_MARK.sub("", decomposed).lower().translate(LETTER_FOLDING)


def format_single_line(text: str) -> str:
    """Replace each run of whitespace and control characters in `text` with one space, and trim the result."""
    return " ".join(CONTROL_CHARACTER.sub(" ", text).split())
