"""Helpers that request, route and answer feedback as users do."""

import re
from urllib.parse import urlsplit

from tests.core.mail.support import list_mail
from tests.factories import build_case, build_record

LATER = "2026-07-15T18:00:00.000Z"
LATEST = "2026-07-16T18:00:00.000Z"
NOTE = "How was my flap initiation?"
COMMENT = "Controlled peel. Start the flap sooner."
ANSWER = {"zwischLevel": "passive_help", "comment": COMMENT}


def get_member_id(actor):
    return str(actor.membership.id)


def build_request(case, **fields):
    return build_record(**{"caseId": case["id"], "note": NOTE, "status": "pending"} | fields)


def edit_record(record, **fields):
    """Return a later version of the push item `record`."""
    return record | {"updatedAt": LATER} | fields


def request_feedback(fellow, **case_fields):
    """Push a case with a request, and return both push items. The default attending is Luis Muñoz."""
    case = build_case(fellow, **case_fields)
    request = build_request(case)
    assert [result["status"] for result in fellow.push(cases=[case], feedbackRequests=[request])] == [200, 200]
    return case, request


def withdraw_request(fellow, request):
    """Return the record of the push result."""
    return fellow.push(feedbackRequests=[edit_record(request, status="withdrawn")])[0]["record"]


def pull_request(fellow, request):
    return next(record for record in fellow.pull()["feedbackRequests"] if record["id"] == request["id"])


def pull_attending_id(fellow, case):
    return next(record["attendingMemberId"] for record in fellow.pull()["cases"] if record["id"] == case["id"])


def answer_request(attending, request, **fields):
    return attending.client.post(f"/feedback/requests/{request['id']}/answer", json=ANSWER | fields)


def decline_request(attending, request):
    return attending.client.post(f"/feedback/requests/{request['id']}/decline")


def route_request(director, request, member_id):
    return director.client.post(f"/feedback/requests/{request['id']}/route", json={"memberId": member_id})


def answer_case(attending, case, **fields):
    return attending.client.post(f"/supervised-cases/{case['id']}/answer", json=ANSWER | fields)


def decline_case(attending, case):
    return attending.client.post(f"/supervised-cases/{case['id']}/decline")


def push_case(fellow, **fields):
    case = build_case(fellow, **fields)
    fellow.push(cases=[case])
    return case


def list_link_urls(mail):
    return re.findall(r"http\S+/answer/\S+", mail.text_body)


def build_link_headers(url):
    return {"X-Answer-Token": urlsplit(url).fragment}


def read_link_url(attending):
    """Return the answer link in the only mail to `attending`."""
    [mail] = list_mail(attending)
    return list_link_urls(mail)[0]


def read_link_headers(attending):
    return build_link_headers(read_link_url(attending))


def read_page_headers(mail, screen_path):
    """Return the headers that the page at `screen_path` sends when it is opened from `mail`."""
    return {"X-Link-Token": re.search(rf"/app/{screen_path}#(\S+)", mail.text_body)[1]}


def list_subjects(actor):
    return [mail.subject for mail in sorted(list_mail(actor), key=lambda mail: mail.created_at)]
