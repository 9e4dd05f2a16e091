import pytest
from sqlalchemy import delete

from plana.core.database import db
from plana.core.mail.queue import MailLink
from plana.directory.users import User
from plana.notifications.models import NotificationType
from plana.notifications.service import notify_each_user, notify_users
from tests.core.mail.support import list_mail
from tests.factories import create_member
from tests.notifications.support import build_content, enable_notifications, list_notifications, send_program_update
from tests.statements import record_statements

ANSWER_LINK = MailLink("Answer", "http://localhost/app/answer/secret-token")


@pytest.mark.parametrize("notification_type", NotificationType)
def test_a_new_user_receives_nothing(fellow, notification_type):
    notify_users([fellow.user.id], notification_type, build_content())
    assert (list_notifications(fellow), list_mail(fellow)) == ([], [])


def test_an_enabled_type_arrives_once_in_the_list_and_by_mail(subscriber):
    notify_users([subscriber.user.id, subscriber.user.id], NotificationType.PROGRAM_UPDATE, build_content())
    assert [item["title"] for item in list_notifications(subscriber)] == ["Requirements changed"]
    assert [mail.subject for mail in list_mail(subscriber)] == ["Requirements changed"]


def test_enabling_one_type_does_not_enable_another(subscriber):
    notify_users([subscriber.user.id], NotificationType.FEEDBACK_ANSWER, build_content())
    assert list_notifications(subscriber) == []


def test_a_type_stops_arriving_after_it_is_disabled(subscriber):
    subscriber.client.put("/notification-preferences/program_update", json={"enabled": False})
    send_program_update(subscriber)
    assert (list_notifications(subscriber), list_mail(subscriber)) == ([], [])


def test_the_mail_links_to_its_screen(subscriber):
    send_program_update(subscriber)
    assert "Open Plana: http://localhost/app/stats" in list_mail(subscriber)[0].text_body


def test_the_mail_links_to_the_notification_settings(subscriber):
    send_program_update(subscriber)
    assert "http://localhost/app/notifications/settings" in list_mail(subscriber)[0].text_body


def test_a_mail_button_is_not_stored_in_the_list(subscriber):
    send_program_update(subscriber, mail_button=ANSWER_LINK)
    assert "secret-token" in list_mail(subscriber)[0].text_body
    assert "secret-token" not in str(list_notifications(subscriber))


def test_each_user_receives_only_their_own_content(subscriber, director):
    enable_notifications(director, "program_update")
    messages = [(subscriber.user.id, build_content("For Maya")), (director.user.id, build_content("For Ada"))]
    notify_each_user(messages, NotificationType.PROGRAM_UPDATE)
    assert [mail.subject for mail in list_mail(director)] == ["For Ada"]


def test_erasing_the_subject_erases_the_notification_and_its_mail(subscriber, attending):
    send_program_update(subscriber, subject_user_id=attending.user.id)
    db.session.execute(delete(User).where(User.id == attending.user.id))
    assert (list_notifications(subscriber), list_mail(subscriber)) == ([], [])


def test_many_recipients_take_three_statements(program):
    members = [create_member(program, "fellow", f"Fellow {letter}") for letter in "ABCDEF"]
    for member in members:
        enable_notifications(member, "program_update")
    user_ids = [member.user.id for member in members]
    with record_statements() as statements:
        notify_users(user_ids, NotificationType.PROGRAM_UPDATE, build_content())
        db.session.flush()
    assert len(statements) == 3
