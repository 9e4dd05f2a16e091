"""Normalization of typed attending names. js/domain/text/attendingNames.js implements the same rule.

Cases and name variations store the result, so a change of the rule needs a migration.
"""

import re

from plana.core.text import fold_text

# A staff number or a service after a name: "Ada Okafor [40217]".
ANNOTATION = re.compile(r"(?!^)(?:\([^()]*\)|\[[^\[\]]*\])")
TITLES = re.compile(r"(^|, ?)(?:(?:dr|doctor|prof|professor|mr|mrs|ms|miss)[. ]+)+(?=[^. ])")
# "Do" is also a surname, so without periods it is a degree only after a comma.
DEGREES = re.compile(
    r"(?:[, ]+(?:m\.?d|ph\.?d|d\.o|mph|mba|msc|mbbs|facs|fasrs|frcsc?|frcophth)\.?| ?, ?(?:do|ms)\.?)+(?= ?,|$)"
)
GENERATIONAL_SUFFIX = re.compile(r"[, ]+(?:jr|sr|ii|iii|iv)\.?(?= ?,|$)")
PUNCTUATION = re.compile(r"[\W_]+")


def normalize_name(name: str) -> str:
    """Return the folded words of `name` in the order given names, surname, generational suffix."""
    single_spaced = " ".join(ANNOTATION.sub(" ", fold_text(name).strip()).split())
    without_titles = TITLES.sub(r"\1", DEGREES.sub("", single_spaced))
    suffix = "".join(GENERATIONAL_SUFFIX.findall(without_titles))
    surname, _, given_names = GENERATIONAL_SUFFIX.sub("", without_titles).partition(",")
    return PUNCTUATION.sub(" ", f"{given_names} {surname} {suffix}").strip()
