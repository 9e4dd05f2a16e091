"""Text that a user typed arrives as text, in every part of a message."""

import pytest

from plana.core.mail.delivery import send_due_mail
from tests.core.mail.support import queue_message


def test_html_part_escapes_markup(smtp_server):
    queue_message(paragraph="<b>Lakeside</b>")
    send_due_mail()
    assert "&lt;b&gt;Lakeside&lt;/b&gt;" in smtp_server.messages[0]["html"]


@pytest.mark.parametrize("paragraph", ["O’Neil & Muñoz <retina>", "网膜" * 500], ids=["punctuation", "long line"])
def test_text_part_arrives_unchanged(smtp_server, paragraph):
    queue_message(paragraph=paragraph)
    send_due_mail()
    assert paragraph in smtp_server.messages[0]["text"].splitlines()


@pytest.mark.parametrize(
    "subject",
    [
        "You’re invited to the Hôpital Maisonneuve-Rosemont Vitreoretinal Surgery Fellowship on Plana",
        "Join the Lakeside University Department of Ophthalmology Vitreoretinal Surgery Fellowship on Plana",
    ],
)
def test_long_subject_arrives_unchanged(smtp_server, subject):
    queue_message(subject=subject)
    send_due_mail()
    assert smtp_server.messages[0]["subject"] == subject


def test_line_break_in_a_subject_adds_no_header(smtp_server):
    queue_message(subject="Welcome\r\nBcc: other@example.org")
    send_due_mail()
    assert smtp_server.messages[0]["subject"] == "Welcome Bcc: other@example.org"


@pytest.mark.parametrize(
    "subject",
    [
        "=?utf-8?q?Ada?= asked for your feedback",
        "=?utf-8?q?Maya=0D=0AReply-To:_other@example.org=0D=0AComments:_?= asked for your feedback",
        "You’re invited to =?utf-8?q?Retina=0D=0AReply-To:_other@example.org=0D=0AComments:_?=",
    ],
    ids=["short", "folded", "not ASCII"],
)
def test_encoded_word_in_a_subject_arrives_as_typed(smtp_server, subject):
    queue_message(subject=subject)

    send_due_mail()

    assert smtp_server.messages[0]["subject"] == subject


@pytest.mark.parametrize(
    ("recipient", "expected"),
    [
        ("maya@münchen.example.org", "maya@xn--mnchen-3ya.example.org"),
        ("maya@faß.example.org", "maya@xn--fa-hia.example.org"),
    ],
)
def test_international_domain_is_sent_in_its_idna_2008_form(smtp_server, recipient, expected):
    queue_message(recipient)

    send_due_mail()

    assert smtp_server.list_recipients() == [expected]
