"""Each test reads the summary of January 11 to 17, 2027."""

import re
from datetime import datetime

import pytest

from plana.core.database import db
from plana.core.dates import get_now
from plana.feedback.models import FeedbackRequest
from tests.core.mail.support import list_mail
from tests.factories import build_activity, build_case, create_member, create_test_program
from tests.notifications.support import enable_notifications, list_notifications, run_summary_task

SEND_INSTANT = "2027-01-18T13:00Z"
SENSITIVE_TEXT = {"diagnosis": "Giant tear", "patientCode": "QX-77"}
ANSWER = {"status": "answered", "zwisch_level": "passive_help", "comment": "Controlled peel"}


def add_request(fellow, case, **columns):
    timestamps = dict.fromkeys(["created_at", "updated_at", "synced_at"], get_now())
    owner = {"fellow_id": fellow.user.id, "program_id": fellow.membership.program_id}
    db.session.add(FeedbackRequest(case_id=case["id"], note="My flap", **owner, **timestamps, **columns))


@pytest.fixture(autouse=True)
def _start_at_the_send_time(time_machine):
    time_machine.move_to(datetime.fromisoformat(SEND_INSTANT))


@pytest.fixture
def _create_week_records(program, fellow, attending):
    cases = [
        build_case(fellow, surgeryDate="2027-01-10", **SENSITIVE_TEXT),
        build_case(fellow, surgeryDate="2027-01-11", **SENSITIVE_TEXT),
        build_case(fellow, surgeryDate="2027-01-17", role="assisting"),
        build_case(fellow, surgeryDate="2027-01-13", attendingName="Dr. Unknown"),
        build_case(fellow, surgeryDate="2027-01-18"),
        build_case(fellow, surgeryDate="2027-01-12", deletedAt="2027-01-12T18:00:00.000Z"),
    ]
    fellow.push(cases=cases, activities=[build_activity(date="2027-01-12"), build_activity(date="2027-01-10")])
    recipient = {"attending_member_id": attending.membership.id}
    # In Chicago, the first answer is on January 10 and the second on January 17.
    add_request(fellow, cases[0], answered_at="2027-01-11T05:59Z", **ANSWER, **recipient)
    add_request(fellow, cases[1], answered_at="2027-01-18T05:59Z", **ANSWER, **recipient)
    add_request(fellow, cases[2], status="pending", **recipient)
    add_request(fellow, cases[3], status="unrouted")
    create_member(program, "fellow", "Noor Haddad")
    create_member(program, "coordinator", "Priya Shah", status="pending")
    other_fellow = create_member(create_test_program("Harborview"), "fellow", "Owen Park")
    other_fellow.push(cases=[build_case(other_fellow, surgeryDate="2027-01-12")])


pytestmark = pytest.mark.usefixtures("_create_week_records")


def receive_summary(actor):
    enable_notifications(actor, "weekly_summary")
    run_summary_task(SEND_INSTANT)
    [mail] = list_mail(actor)
    return mail


def read_figures(mail):
    return {label: int(count) for label, count in re.findall(r"^(.+): (\d+)$", mail.text_body, re.MULTILINE)}


def test_a_fellow_receives_their_own_counts(fellow):
    assert read_figures(receive_summary(fellow)) == {
        "Cases": 3,
        "Cases as primary": 2,
        "Activities": 1,
        "Feedback answers": 1,
        "Cases in your fellowship so far": 5,
    }


def test_an_attending_receives_the_counts_of_their_cases_and_requests(attending):
    assert read_figures(receive_summary(attending)) == {
        "Cases you supervised": 2,
        "Feedback requests you answered": 1,
        "Feedback requests waiting for you": 1,
    }


@pytest.mark.parametrize(
    ("role", "label"), [("fellow", "Feedback answers"), ("attending", "Feedback requests you answered")]
)
def test_an_answer_on_a_deleted_case_is_not_counted(request, fellow, role, label):
    tombstone = {"updatedAt": SEND_INSTANT, "deletedAt": SEND_INSTANT}
    fellow.push(cases=[case | tombstone for case in fellow.pull()["cases"]])

    assert read_figures(receive_summary(request.getfixturevalue(role)))[label] == 0


def test_a_coordinator_receives_the_counts_of_the_program(coordinator):
    assert read_figures(receive_summary(coordinator)) == {
        "Cases in the program": 3,
        "Cases with the fellow as primary": 2,
        "Fellows with no case": 1,
        "Join requests waiting": 1,
    }


def test_a_coordinator_receives_nothing_about_feedback(coordinator):
    mail = receive_summary(coordinator)
    assert "feedback" not in (mail.text_body + mail.html_body).lower()


def test_a_director_also_receives_the_count_of_unrouted_requests(director):
    assert read_figures(receive_summary(director))["Feedback requests that need an attending"] == 1


@pytest.mark.parametrize("role", ["fellow", "attending", "coordinator", "director"])
def test_no_summary_contains_case_or_feedback_text(request, role):
    actor = request.getfixturevalue(role)
    mail = receive_summary(actor)
    sent_text = mail.subject + mail.text_body + mail.html_body + str(list_notifications(actor))
    assert re.findall("Giant tear|QX-77|My flap|Controlled peel|Passive help", sent_text) == []
