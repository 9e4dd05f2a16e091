"""A removed fellow still syncs their log, but reaches no member of the program."""

import pytest
from sqlalchemy import func, select

from plana.core.database import db
from plana.core.mail.models import QueuedMail
from tests.factories import build_case, build_record
from tests.responses import list_values
from tests.sync.support import LATER

pytestmark = pytest.mark.usefixtures("attending", "director")


@pytest.fixture
def case(fellow):
    return build_case(fellow)


@pytest.fixture
def feedback_request(case):
    return build_record(caseId=case["id"], note="How was my peel?")


def pull_request_state(fellow):
    [record] = fellow.pull()["feedbackRequests"]
    return record["status"], record["withdrawalReason"]


@pytest.mark.parametrize(("column", "value"), [("status", "removed"), ("role", "attending")])
def test_new_request_is_withdrawn(fellow, case, feedback_request, column, value):
    setattr(fellow.membership, column, value)
    fellow.push(cases=[case], feedbackRequests=[feedback_request])
    assert pull_request_state(fellow) == ("withdrawn", "left_program")


@pytest.mark.parametrize(("status", "mail_count"), [("active", 1), ("removed", 0)])
def test_only_an_active_fellow_causes_mail(fellow, attending, case, feedback_request, status, mail_count):
    attending.client.put("/notification-preferences/feedback_request", json={"enabled": True})
    fellow.membership.status = status
    fellow.push(cases=[case], feedbackRequests=[feedback_request])
    assert db.session.scalar(select(func.count()).select_from(QueuedMail)) == mail_count


def test_case_with_a_request_still_syncs(fellow, case, feedback_request):
    fellow.membership.status = "removed"
    assert list_values(fellow.push(cases=[case], feedbackRequests=[feedback_request]), "status") == [200, 200]


class TestWithARequestFromBeforeTheRemoval:
    @pytest.fixture(autouse=True)
    def remove_fellow(self, fellow, attending, case, feedback_request):
        fellow.push(cases=[case], feedbackRequests=[feedback_request])
        fellow.membership.status = "removed"

    def test_new_attending_withdraws_the_request(self, fellow, director, case):
        fellow.push(cases=[case | {"updatedAt": LATER, "attendingName": director.user.display_name}])
        assert pull_request_state(fellow) == ("withdrawn", "left_program")

    def test_new_diagnosis_keeps_the_request(self, fellow, case):
        fellow.push(cases=[case | {"updatedAt": LATER, "diagnosis": "ERM"}])
        assert pull_request_state(fellow) == ("pending", None)

    def test_note_cannot_change(self, fellow, feedback_request):
        [result] = fellow.push(feedbackRequests=[feedback_request | {"updatedAt": LATER, "note": "Call me"}])
        assert result["record"]["note"] == "How was my peel?"
