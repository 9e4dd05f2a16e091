"""Detection of patient identifiers in free text. js/domain/text/deidentification.js implements the same rule."""

import re
import unicodedata
from functools import lru_cache

from pydantic import AfterValidator, ValidationInfo
from pydantic_core import PydanticCustomError

from plana.core.errors import USER_MESSAGE_ERROR_TYPE

DAY = r"(?:0?[1-9]|[12][0-9]|3[01])"
MONTH = r"(?:0?[1-9]|1[0-2])"
LONG_YEAR = r"(?:18|19|20|21)[0-9]{2}"
SHORT_YEAR = r"[0-9]{2}"
ORDINAL_DAY = rf"{DAY}(?:st|nd|rd|th)?"
MONTH_NAME = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?"
    r"|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
# A two-digit number that continues as an acuity, a decimal or a clock hour is not a year.
NAMED_MONTH_YEAR = rf"(?:{LONG_YEAR}|['’]?{SHORT_YEAR}(?![/.:][0-9]))"
# "OCT 20/40" and "OCT 10-12" are a scan followed by an acuity or by clock hours.
OCT_SCAN = r"oct ?[0-9]+(?:/|[-.][0-9]{2}(?![0-9]))"


def build_numeric_date_pattern(separator: str, year: str) -> str:
    orders = [(DAY, MONTH, year), (MONTH, DAY, year), (year, MONTH, DAY)]
    return "|".join(separator.join(order) for order in orders)


NUMERIC_DATES = [
    *(build_numeric_date_pattern(separator, LONG_YEAR) for separator in (r"(?:[-/.\\]|, ?)", " ")),
    *(build_numeric_date_pattern(separator, SHORT_YEAR) for separator in ("/", "-", "[.]")),
]
NUMERIC_PATTERNS = [
    r"\(?[0-9]{3}(?:\)[-. ]?|[-. ])[0-9]{2,3}[-. ][0-9]{4}",
    rf"(?:{'|'.join(NUMERIC_DATES)})(?! ?(?:%|o['’ ]?clock))",
    rf"(?<![0-9][/.:]){ORDINAL_DAY}(?: of)?[-/. ]*{MONTH_NAME}[-/., ]*{NAMED_MONTH_YEAR}",
]
IDENTIFIER = re.compile(
    r"\d{6,}"
    rf"|(?=[0-9(])(?<![0-9])(?:{'|'.join(NUMERIC_PATTERNS)})(?![0-9])"
    rf"|(?<![a-z])(?!{OCT_SCAN}){MONTH_NAME}[-/. ]*{ORDINAL_DAY}[-/., ]+{NAMED_MONTH_YEAR}(?![0-9])"
    r"|(?<![a-z])(?:mrn|dob|ssn)[-:#.= ]*[0-9][-0-9/.]*"
    r"|(?<![^ @])[^ @]+@[^ @]+\.[a-z]{2,}",
    re.IGNORECASE,
)

# Every identifier contains three digits, an at sign or a label, and most text does not.
IDENTIFIER_PREFILTER = re.compile(r"\d\D*\d\D*\d|@|mrn|dob|ssn", re.IGNORECASE)
INVISIBLE_CHARACTER = re.compile("[\u00ad\u200b-\u200f\u2060\ufeff]")
DASH = re.compile("[\u2010-\u2015\u2212]")
PADDED_SEPARATOR = re.compile(r" ?([-/]) ?")
# Above every field's length limit, which refuses longer text anyway.
MAX_SEARCHED_LENGTH = 2000


# The cases of one push repeat a few diagnoses and attending names.
@lru_cache(maxsize=256)
def find_identifier(text: str) -> str | None:
    """Return the first part of `text` that can identify a patient, in normalized form."""
    normalized = text if text.isascii() else INVISIBLE_CHARACTER.sub("", unicodedata.normalize("NFKC", text))
    if not IDENTIFIER_PREFILTER.search(normalized):
        return None
    single_spaced = " ".join(DASH.sub("-", normalized).split())
    match = IDENTIFIER.search(PADDED_SEPARATOR.sub(r"\1", single_spaced))
    return match.group() if match else None


def check_deidentified(text: str, info: ValidationInfo) -> str:
    """The validation context is the stored row, if any. Text that an earlier rule accepted can stay unchanged."""
    identifier = find_identifier(text[:MAX_SEARCHED_LENGTH])
    if identifier and (info.context is None or info.context.get(info.field_name) != text):
        message = "De-identified data only. Remove “{identifier}”."
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, message, {"identifier": identifier})
    return text


# Annotation for a schema field, before its length limit: Annotated[Text, Deidentified, Field(max_length=80)].
Deidentified = AfterValidator(check_deidentified)
