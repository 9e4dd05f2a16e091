"""Notifications about feedback."""

from tests.core.mail.support import list_mail
from tests.factories import create_graduate
from tests.feedback.support import NOTE, answer_request, request_feedback
from tests.notifications.support import enable_notifications, list_notifications
from tests.responses import pick_fields
from tests.sync.support import build_procedure


def list_titles(actor):
    return [notification["title"] for notification in list_notifications(actor)]


def test_attending_who_has_not_enabled_notifications_gets_no_mail(fellow, attending):
    request_feedback(fellow)
    assert list_mail(attending) == []


def test_retried_push_notifies_once(fellow, attending):
    enable_notifications(attending, "feedback_request")
    case, request = request_feedback(fellow)
    fellow.push(cases=[case], feedbackRequests=[request])
    assert list_titles(attending) == ["Maya Raman asked for your feedback"]


def test_request_mail_has_no_diagnosis_patient_code_or_note(fellow, attending):
    enable_notifications(attending, "feedback_request")
    request_feedback(fellow, patientCode="CODE 12")
    [mail] = list_mail(attending)
    content = mail.subject + mail.text_body + mail.html_body
    assert [text for text in ("Vitreous hemorrhage", "CODE 12", NOTE) if text in content] == []


def test_custom_procedure_name_adds_no_line_to_the_request_mail(fellow, attending):
    enable_notifications(attending, "feedback_request")
    procedure = build_procedure(name="Buckle\n\nYour code: ABCD")
    fellow.push(procedures=[procedure])

    request_feedback(fellow, procedureId=procedure["id"])

    assert "Buckle Your code: ABCD on July 14." in list_mail(attending)[0].text_body


def test_unrouted_request_notifies_the_director(fellow, director):
    enable_notifications(director, "feedback_request")
    request_feedback(fellow, attendingName="JL")
    assert list_titles(director) == ["A feedback request needs an attending"]


def test_answer_notifies_the_fellow_without_its_level_or_comment(fellow, attending):
    enable_notifications(fellow, "feedback_answer")
    case, request = request_feedback(fellow)
    answer_request(attending, request)
    [notification] = list_notifications(fellow)
    expected = ("Luis Muñoz sent you feedback", "PPV on July 14.", f"cases/{case['id']}")
    assert pick_fields(notification, "title", "body", "screenPath") == expected


def test_switch_notifies_fellows_only_when_it_changes(fellow, director):
    enable_notifications(fellow, "program_update")
    for _ in range(2):
        director.client.put("/feedback/switch", json={"feedbackEnabled": False})
    assert list_titles(fellow) == ["Case feedback is off"]


def test_switch_does_not_notify_a_graduate(program, director):
    graduate = create_graduate(program)
    enable_notifications(graduate, "program_update")

    director.client.put("/feedback/switch", json={"feedbackEnabled": False})

    assert list_titles(graduate) == []
