import pytest

from tests.core.mail.support import list_mail
from tests.enrollment.members.support import build_assignment, request_to_join
from tests.factories import create_user
from tests.notifications.support import enable_notifications


@pytest.mark.parametrize("enabled_types", [[], ["program_update"]])
@pytest.mark.parametrize(
    ("answer", "expected_subject"),
    [("approve", "Your request was approved"), ("decline", "Your request wasn’t approved")],
)
def test_answer_is_mailed_once(program, coordinator, enabled_types, answer, expected_subject):
    applicant = create_user()
    enable_notifications(applicant, *enabled_types)
    member_id = request_to_join(applicant, program).json["id"]
    coordinator.client.post(f"/program/join-requests/{member_id}/{answer}", json=build_assignment())
    assert [mail.subject for mail in list_mail(applicant)] == [expected_subject]
