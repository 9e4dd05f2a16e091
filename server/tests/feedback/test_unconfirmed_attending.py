"""An attending whom the director removed and a coordinator readmitted reads nothing until the confirmation."""

import pytest

from tests.access.routes import ENTRIES
from tests.enrollment.members.support import redeem_code, remove_member, send_invitation
from tests.feedback.attendings.support import confirm_attending
from tests.feedback.support import (
    COMMENT,
    NOTE,
    answer_case,
    answer_request,
    decline_case,
    request_feedback,
)
from tests.notifications.support import enable_notifications
from tests.responses import list_ids

SECRETS = ("QX-77", "Funnel detachment", "Maya Raman", NOTE, COMMENT)
READABLE_PATHS = [
    entry.route.removeprefix("GET ")
    for entry in ENTRIES
    if entry.route.startswith("GET") and "{" not in entry.route and entry.statuses.get("attending") == 200
]


@pytest.fixture
def pending(fellow, attending, director, coordinator):
    """Readmit Luis, who had one answer and one pending request, and return that request with its case."""
    enable_notifications(attending, "feedback_request")
    answer_request(attending, request_feedback(fellow, patientCode="QX-77", diagnosis="Funnel detachment")[1])
    case, request = request_feedback(fellow, patientCode="QX-77", diagnosis="Funnel detachment")
    remove_member(director, attending)
    fields = {"facultyName": "Luis Muñoz"}
    code = send_invitation(coordinator, "attending", attending.user.email, **fields)
    assert redeem_code(attending, code).status_code < 300
    return {"case": case, "request": request}


def test_no_list_contains_a_case_or_feedback(attending, pending):
    responses = {path: attending.client.get(path).text for path in READABLE_PATHS}
    assert [path for path, text in responses.items() if any(secret in text for secret in SECRETS)] == []


def test_case_is_not_found_by_its_id(attending, pending):
    assert attending.client.get(f"/supervised-cases/{pending['case']['id']}").status_code == 404


@pytest.mark.parametrize(
    ("send_request", "target"), [(answer_case, "case"), (decline_case, "case"), (answer_request, "request")]
)
def test_write_is_refused(attending, pending, send_request, target):
    assert send_request(attending, pending[target]).status_code == 404


def test_inbox_says_why_it_is_empty(attending, pending):
    assert attending.client.get("/feedback/inbox").json["isAwaitingConfirmation"] is True


def test_confirmation_restores_the_cases(attending, director, pending):
    confirm_attending(director, attending, fullName="Luis Muñoz")
    assert len(list_ids(attending, "/supervised-cases")) == 2
