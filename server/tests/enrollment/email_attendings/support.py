"""The calls that an attending without a password makes."""

from tests.core.mail.support import get_latest_mail
from tests.enrollment.members.support import send_invitation
from tests.feedback.support import ANSWER, build_link_headers, list_link_urls, read_page_headers, request_feedback

EMAIL = "pat.lee@example.org"
NAME = "Pat Lee"


def invite_attending(inviter):
    return send_invitation(inviter, "attending", EMAIL, facultyName=NAME)


def enroll_by_email(client, code, email=EMAIL):
    return client.post("/email-attendings", json={"email": email, "code": code})


def request_settings_headers(client):
    client.post("/email-settings/link", json={"email": EMAIL})
    return read_page_headers(get_latest_mail(EMAIL), "email-settings")


def answer_new_request(client, fellow):
    """Request feedback from Pat, answer it from the mail, and return the request."""
    _, request = request_feedback(fellow, attendingName=NAME)
    [url] = list_link_urls(get_latest_mail(EMAIL))
    assert client.post("/feedback/link/answer", headers=build_link_headers(url), json=ANSWER).status_code == 204
    return request
