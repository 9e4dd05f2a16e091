"""Each staff form refuses a save whose `original` values a colleague has changed."""

import pytest

from tests.enrollment.members.support import build_assignment
from tests.responses import get_error, list_items


@pytest.fixture
def member_form(director, fellow):
    member = list_items(director, "/program/members")[-1]
    original = {name: member[name] for name in ("role", "fellowshipStart", "fellowshipEnd")}
    return "PUT", f"/program/members/{member['id']}", build_assignment(fellowshipStart="2026-08-01", original=original)


@pytest.fixture
def settings_form():
    original = {"reminderDays": [1, 2, 3, 4, 5], "reminderTime": "18:00"}
    return "PATCH", "/program/settings", {"reminderDays": [1], "original": original}


@pytest.fixture
def location_form(director):
    [location] = list_items(director, "/program/locations")
    return "PATCH", f"/program/locations/{location['id']}", {"name": "Main OR", "original": {"name": "Other location"}}


@pytest.fixture
def faculty_name_form(attending):
    body = {"fullName": "Luis A. Muñoz", "original": {"fullName": "Luis Muñoz"}}
    return "PUT", f"/attendings/{attending.membership.id}/name", body


@pytest.fixture(params=["member_form", "settings_form", "location_form", "faculty_name_form"])
def save_form(request, director):
    method, path, body = request.getfixturevalue(request.param)
    return lambda: director.client.open(path, method=method, json=body)


def test_current_form_is_saved(save_form):
    assert save_form().status_code in (200, 204)


def test_stale_form_is_refused(save_form):
    save_form()
    assert get_error(save_form()) == (409, "stale_form")
