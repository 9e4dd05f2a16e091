import pytest

from tests.auth.support import FELLOW_EMAIL
from tests.enrollment.accounts.support import NEW_EMAIL, get_profile
from tests.factories import build_case


def test_name_is_stored_on_one_line_without_control_characters(fellow):
    fellow.client.patch("/me", json={"displayName": " Maya\n\u202eRaman-Ó’Neil "})
    assert get_profile(fellow)["displayName"] == "Maya Raman-Ó’Neil"


@pytest.mark.parametrize("name", ["", "   ", "x" * 81, "a\x00b"], ids=ascii)
def test_invalid_name_is_a_field_error(fellow, name):
    assert fellow.client.patch("/me", json={"displayName": name}).json["field"] == "displayName"


def test_profile_edit_cannot_change_the_email(fellow):
    assert fellow.client.patch("/me", json={"displayName": "Maya", "email": NEW_EMAIL}).json["email"] == FELLOW_EMAIL


def test_new_name_links_no_cases(fellow, attending):
    fellow.push(cases=[build_case(fellow, attendingName="Claire O’Neil")])
    attending.client.patch("/me", json={"displayName": "Claire O’Neil"})
    fellow.push(cases=[build_case(fellow, attendingName="Claire O’Neil")])
    assert [case["attendingMemberId"] for case in fellow.pull()["cases"]] == [None, None]
