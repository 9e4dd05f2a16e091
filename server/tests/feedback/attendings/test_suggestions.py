import pytest

from plana.feedback.attendings.suggestions import suggest_members

KNOWN_VARIANTS = {
    "ada": ["ada okafor"],
    "johan": ["johan lindqvist"],
    "claire": ["claire oneil"],
    "linh": ["linh do"],
    "unnamed": [""],
}


@pytest.mark.parametrize(
    ("variant", "expected"),
    [
        ("okafor", ["ada"]),
        ("okafer", ["ada"]),
        ("a okafor", ["ada"]),
        ("okafor ada", ["ada"]),
        ("lindquist", ["johan"]),
        ("jl", ["johan"]),
        ("j l", ["johan"]),
        ("oneill", ["claire"]),
        ("do", ["linh"]),
        ("pat lee", []),
    ],
)
def test_misspellings_surnames_and_initials_suggest_a_member(variant, expected):
    assert suggest_members(variant, KNOWN_VARIANTS) == expected


def test_most_similar_member_is_first():
    assert suggest_members("cheng", {"chen": ["amy chen"], "cheng": ["bo cheng"]}) == ["cheng", "chen"]
