"""The mail that delivers requests to an attending, and the delivery state that fellows and staff see."""

from tests.core.mail.support import get_latest_mail, list_mail
from tests.factories import build_case
from tests.feedback.attendings.support import link_name
from tests.feedback.support import (
    ANSWER,
    answer_request,
    build_link_headers,
    build_request,
    get_member_id,
    list_link_urls,
    list_subjects,
    pull_request,
    push_case,
    request_feedback,
    route_request,
    withdraw_request,
)
from tests.notifications.support import enable_notifications
from tests.responses import list_field, pick_fields


def test_enabling_request_emails_sends_one_mail_for_the_waiting_requests(fellow, attending):
    for _ in range(3):
        request_feedback(fellow)
    enable_notifications(attending, "feedback_request")
    assert list_subjects(attending) == ["3 feedback requests are waiting for you"]


def test_accepting_the_offer_sends_the_waiting_request(fellow, attending):
    request_feedback(fellow)
    attending.client.post("/notification-offer/answer", json={"acceptedTypes": ["feedback_request"]})
    assert list_subjects(attending) == ["Maya Raman asked for your feedback"]


def test_enabling_request_emails_twice_sends_one_mail(fellow, attending):
    request_feedback(fellow)
    enable_notifications(attending, "feedback_request", "feedback_request")
    assert len(list_mail(attending)) == 1


def test_enabling_request_emails_sends_no_closed_request(fellow, attending):
    answer_request(attending, request_feedback(fellow)[1])
    withdraw_request(fellow, request_feedback(fellow)[1])
    enable_notifications(attending, "feedback_request")
    assert list_mail(attending) == []


def test_mail_about_eleven_requests_answers_each_without_sign_in(client, fellow, attending, director):
    enable_notifications(attending, "feedback_request")
    cases = [build_case(fellow, attendingName="LM") for _ in range(11)]
    fellow.push(cases=cases, feedbackRequests=[build_request(case) for case in cases])
    link_name(director, get_member_id(attending), "LM")

    [mail] = list_mail(attending)
    for url in list_link_urls(mail):
        client.post("/feedback/link/answer", headers=build_link_headers(url), json=ANSWER)

    assert [record["status"] for record in fellow.pull()["feedbackRequests"]] == ["answered"] * 11


def test_mail_distinguishes_two_requests_for_the_same_procedure_and_day(fellow, attending):
    request_feedback(fellow, loggedAt="2026-07-14T15:00:00Z")
    request_feedback(fellow, loggedAt="2026-07-14T17:00:00Z", eye="left")
    enable_notifications(attending, "feedback_request")
    assert [line for line in list_mail(attending)[0].text_body.splitlines() if line.startswith("Maya")] == [
        "Maya Raman: PPV on July 14. Primary, case 1 of 2 logged with you that day.",
        "Maya Raman: PPV on July 14. Primary, left eye, case 2 of 2 logged with you that day.",
    ]


def test_answer_page_numbers_the_case_among_that_days_cases_with_the_attending(client, fellow, attending):
    enable_notifications(attending, "feedback_request")
    push_case(fellow, loggedAt="2026-07-14T13:00:00Z", attendingName="Pat Lee")
    push_case(fellow, loggedAt="2026-07-14T14:00:00Z")
    request_feedback(fellow, loggedAt="2026-07-14T15:00:00Z")
    push_case(fellow, loggedAt="2026-07-14T16:00:00Z")

    [url] = list_link_urls(get_latest_mail(attending.user.email))
    page = client.get("/feedback/link", headers=build_link_headers(url)).json

    assert pick_fields(page, "dayCaseNumber", "dayCaseCount") == (2, 3)


def test_request_is_not_marked_as_emailed_while_request_emails_are_off(fellow, attending):
    _, request = request_feedback(fellow)
    assert pull_request(fellow, request)["emailedAt"] is None


def test_later_mail_reaches_the_fellows_next_pull(fellow, attending):
    request_feedback(fellow)
    cursor = fellow.pull()["nextCursor"]
    enable_notifications(attending, "feedback_request")
    assert [bool(record["emailedAt"]) for record in fellow.pull(cursor)["feedbackRequests"]] == [True]


def test_rerouting_to_an_unsubscribed_attending_clears_the_mail_time(fellow, attending, director):
    enable_notifications(attending, "feedback_request")
    _, request = request_feedback(fellow)
    route_request(director, request, get_member_id(director))
    assert pull_request(fellow, request)["emailedAt"] is None


def test_staff_see_which_pending_requests_were_emailed(fellow, attending, director, coordinator):
    enable_notifications(attending, "feedback_request")
    request_feedback(fellow)
    request_feedback(fellow, attendingName="Ada Okafor", surgeryDate="2026-07-13")
    assert list(map(bool, list_field(coordinator, "/feedback/pending", "emailedAt"))) == [True, False]
