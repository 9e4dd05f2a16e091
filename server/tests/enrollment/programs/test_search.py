import pytest

from tests.factories import create_test_program, create_user
from tests.responses import list_field


@pytest.mark.usefixtures("program")
@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("RETINA lake", ["Lakeside Retina Fellowship"]),
        ("montreal", ["Montréal Retina"]),
        ("", ["Lakeside Retina Fellowship", "Montréal Retina"]),
        ("_", []),
    ],
)
def test_search_matches_every_word_ignoring_case_and_accents(search, expected_names):
    create_test_program("Montréal Retina")
    assert list_field(create_user(), "/programs", "name", search=search) == expected_names
