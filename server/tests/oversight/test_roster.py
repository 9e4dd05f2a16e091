from datetime import date

import pytest

from tests.factories import create_graduate, create_member
from tests.oversight.support import (
    get_view,
    list_fellow_names,
)


def test_the_roster_lists_current_fellows_by_name_ignoring_accents(program, director, fellow):
    create_member(program, "fellow", "Émile Roux")
    create_graduate(program)
    assert list_fellow_names(get_view(director, "fellows")) == ["Émile Roux", "Maya Raman"]


@pytest.mark.parametrize(("end", "group"), [(date(2027, 1, 14), "current"), (date(2027, 1, 13), "alumni")])
def test_a_fellow_is_current_through_the_last_day_in_the_program_time_zone(director, fellow, end, group):
    fellow.membership.fellowship_end = end
    assert list_fellow_names(get_view(director, "fellows", {"group": group})) == ["Maya Raman"]


@pytest.mark.parametrize(("column", "value"), [("status", "removed"), ("role", "attending")])
def test_a_fellow_who_left_early_is_among_the_alumni(director, fellow, column, value):
    setattr(fellow.membership, column, value)
    assert list_fellow_names(get_view(director, "fellows", {"group": "alumni"})) == ["Maya Raman"]


def test_the_joined_date_is_in_the_program_time_zone(director, fellow):
    assert get_view(director, "fellows")["logs"][0]["fellow"]["joinedDate"] == "2027-01-14"
