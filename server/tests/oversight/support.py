"""Requests and test data that the tests of staff views share."""

from tests.factories import build_activity, build_case
from tests.feedback.support import answer_request, request_feedback

DELETED_AT = "2026-07-15T00:00:00.000Z"


def push_records(fellow, collection_name, records):
    results = fellow.push(**{collection_name: records})
    assert [result for result in results if result["status"] >= 400] == []
    return records


def log_cases(fellow, *field_sets):
    return push_records(fellow, "cases", [build_case(fellow, **fields) for fields in field_sets])


def log_cases_on(fellow, *surgery_dates):
    return log_cases(fellow, *({"surgeryDate": surgery_date} for surgery_date in surgery_dates))


def log_activities(fellow, *field_sets):
    return push_records(fellow, "activities", [build_activity(**fields) for fields in field_sets])


def record_leave(staff, fellow, start, end):
    return staff.client.post(f"/oversight/fellows/{fellow.user.id}/leaves", json={"start": start, "end": end})


def create_answer(fellow, attending, **case_fields):
    """Return the push item of a new case whose request `attending` has answered."""
    case, request = request_feedback(fellow, **case_fields)
    assert answer_request(attending, request, comment="Controlled peel.").status_code == 204
    return case


def get_view(actor, path, query=None):
    response = actor.client.get(f"/oversight/{path}", query_string=query)
    assert response.status_code == 200, response.text
    return response.json


def list_fellow_names(view):
    return [log["fellow"]["name"] for log in view["logs"]]


def count_cases(case_counts):
    return sum(row["primary"] + row["assisting"] for row in case_counts["procedureCounts"])


def build_staff_requests(fellow_id):
    """Return `(method, path, body)` for each staff view, by a descriptive name."""
    fellow_path = f"/oversight/fellows/{fellow_id}"
    return {
        "Program date": ("GET", "/oversight/date", None),
        "Today": ("GET", "/oversight/today", None),
        "Roster": ("GET", "/oversight/fellows", None),
        "Fellow": ("GET", fellow_path, None),
        "Earlier fellows": ("GET", f"{fellow_path}/earlier-fellows", None),
        "Case page": ("POST", f"{fellow_path}/cases/search", {"query": ""}),
        "Case search": ("POST", f"{fellow_path}/cases/search", {"query": "ppv"}),
        "Case values": ("GET", f"{fellow_path}/cases/values", None),
        "Case export": ("POST", f"{fellow_path}/cases/export", {"query": ""}),
        "Activities": ("GET", f"{fellow_path}/activities", None),
        "Review report": ("GET", f"{fellow_path}/review-report", None),
        "Insights, all dates": ("GET", "/oversight/insights", None),
        "Cohort report, all dates": ("GET", "/oversight/cohort-report", None),
    }


def read_all_views(actor, fellow):
    """Return the concatenated response bodies of all staff views."""
    requests = build_staff_requests(fellow.user.id).values()
    responses = [actor.client.open(path, method=method, json=body) for method, path, body in requests]
    assert {response.status_code for response in responses} == {200}
    return "\n".join(response.text for response in responses)
