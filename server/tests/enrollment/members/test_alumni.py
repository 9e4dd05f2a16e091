import pytest

from tests.enrollment.members.support import change_role, remove_member
from tests.factories import build_activity, build_case, create_graduate, create_member
from tests.responses import list_items, pick_fields


def list_alumni_names(staff):
    return [member["displayName"] for member in list_items(staff, "/program/members") if member["isAlumnus"]]


@pytest.mark.parametrize("path", ["/oversight/fellows?group=alumni", "/oversight/insights", "/oversight/cohort-report"])
def test_fellow_by_mistake_leaves_the_staff_views(director, fellow, path):
    change_role(director, fellow, "coordinator")
    response = director.client.get(path)
    assert (response.status_code, "Maya Raman" in response.text) == (200, False)


def test_fellow_by_mistake_is_not_an_alumnus(director, fellow):
    change_role(director, fellow, "coordinator")
    assert list_alumni_names(director) == []


def test_record_that_syncs_after_the_exit_lists_the_fellow_again(director, fellow):
    remove_member(director, fellow)
    fellow.push(activities=[build_activity()])
    assert list_alumni_names(director) == ["Maya Raman"]


def test_alumni_include_removed_fellows_and_those_who_became_faculty(program, director, fellow):
    create_member(program, "fellow", "Noor Haddad")
    fellow.push(cases=[build_case(fellow)])
    remove_member(director, fellow)
    change_role(director, create_graduate(program), "attending")
    assert list_alumni_names(director) == ["Elena Petrova", "Maya Raman"]


def test_member_list_has_the_date_range_of_the_undeleted_cases(director, fellow):
    deleted_case = build_case(fellow, surgeryDate="2026-07-02", deletedAt="2026-07-14T18:00:00.000Z")
    fellow.push(cases=[deleted_case, build_case(fellow, surgeryDate="2026-07-06"), build_case(fellow)])
    member = list_items(director, "/program/members")[-1]
    assert pick_fields(member, "firstCaseDate", "lastCaseDate") == ("2026-07-06", "2026-07-14")
