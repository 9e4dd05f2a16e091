from datetime import UTC, datetime, timedelta

import pytest

from plana.core.database import db
from plana.directory.programs import Location
from plana.notifications.models import Notification
from tests.factories import build_case, build_record
from tests.responses import list_values


def get_status(actor, previous_status=None):
    """Request the status with the versions of `previous_status`."""
    versions = {name: previous_status[name] for name in ("accountVersion", "catalogVersion")} if previous_status else {}
    response = actor.client.get("/sync/status", query_string=versions)
    assert response.status_code == 200, response.text
    return response.json


def create_notification(actor):
    content = {"type": "program_update", "title": "Requirements updated", "body": "", "screen_path": "stats"}
    db.session.add(Notification(user_id=actor.user.id, **content))


@pytest.fixture
def registered_fellow(fellow):
    fellow.client.post("/devices", json={"platform": "ios"})
    return fellow


@pytest.mark.parametrize(("resource", "path"), [("account", "/me"), ("catalog", "/catalog")])
def test_device_without_versions_receives_the_resource(fellow, resource, path):
    assert get_status(fellow)[resource] == fellow.client.get(path).json


@pytest.mark.parametrize("role", ["fellow", "attending", "coordinator", "director", "admin"])
def test_unchanged_account_and_catalog_are_omitted(request, role):
    actor = request.getfixturevalue(role)
    status = get_status(actor, get_status(actor))
    assert (status["account"], status["catalog"]) == (None, None)


def test_removed_member_receives_the_account(director):
    previous_status = get_status(director)
    director.membership.status = "removed"
    assert get_status(director, previous_status)["account"]["permissions"] == []


def test_new_location_sends_the_catalog(fellow, program):
    previous_status = get_status(fellow)
    db.session.add(Location(program_id=program.id, name="VA Hospital"))
    assert "VA Hospital" in list_values(get_status(fellow, previous_status)["catalog"]["locations"], "name")


@pytest.mark.parametrize("case_count", [0, 2])
def test_log_position_is_that_of_the_last_page(fellow, case_count):
    fellow.push(cases=[build_case(fellow) for _ in range(case_count)])
    page = fellow.pull()
    assert get_status(fellow)["log"] == {"cursor": page["nextCursor"], "syncEpoch": page["syncEpoch"]}


def test_attending_has_no_log_position(attending):
    assert get_status(attending)["log"] is None


def test_enabling_a_type_changes_the_preferences_version(fellow):
    previous_version = get_status(fellow)["preferencesVersion"]
    fellow.client.put("/notification-preferences/reminder", json={"enabled": True})
    assert get_status(fellow)["preferencesVersion"] != previous_version


def test_notification_changes_the_unread_version(fellow):
    previous_version = get_status(fellow)["unreadVersion"]
    create_notification(fellow)
    assert get_status(fellow)["unreadVersion"] != previous_version


def test_feedback_request_changes_the_unread_version_of_its_recipient(fellow, attending):
    previous_version = get_status(attending)["unreadVersion"]
    case = build_case(fellow)
    fellow.push(cases=[case], feedbackRequests=[build_record(caseId=case["id"])])
    assert get_status(attending)["unreadVersion"] != previous_version


def test_delivery_is_due_for_an_unregistered_device(fellow):
    assert get_status(fellow)["isDeliveryDue"] is True


def test_delivery_is_due_after_a_notification(registered_fellow):
    create_notification(registered_fellow)
    assert get_status(registered_fellow)["isDeliveryDue"] is True


def test_no_delivery_is_due_after_the_device_fetched_its_notifications(registered_fellow):
    create_notification(registered_fellow)
    registered_fellow.client.post("/devices/current/deliveries")
    assert get_status(registered_fellow)["isDeliveryDue"] is False


def test_status_has_the_time_of_the_server(fellow):
    server_time = datetime.fromisoformat(get_status(fellow)["serverTime"])
    assert abs(datetime.now(UTC) - server_time) < timedelta(minutes=1)
