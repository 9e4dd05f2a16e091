"""An answer keeps the operation that it rated."""

import pytest
from flask_migrate import downgrade, upgrade

from plana.core.database import db
from tests.factories import get_procedure_id
from tests.feedback.support import answer_request, edit_record, pull_request, request_feedback
from tests.notifications.support import enable_notifications
from tests.responses import list_field, list_ids, list_items
from tests.sync.support import build_procedure

RATED_OPERATION = {
    "procedure": {"name": "PPV", "category": "PPV", "group": "vitreous", "cptCode": "67036"},
    "stepKeys": ["endolaser"],
    "eye": None,
    "role": "assisting",
    "surgeryDate": "2026-07-14",
}


def pick_operation(item):
    return {field: item[field] for field in RATED_OPERATION}


def create_answer(fellow, attending):
    case, request = request_feedback(fellow, stepKeys=["endolaser"], role="assisting")
    answer_request(attending, request)
    return case, request


def migrate_from_previous_release():
    db.session.commit()
    downgrade(revision="0011")
    upgrade()


@pytest.fixture
def answer(fellow, attending):
    """An answered request whose case was then edited in every rated field."""
    case, request = create_answer(fellow, attending)
    changes = {"stepKeys": [], "eye": "left", "role": "primary", "surgeryDate": "2026-08-03"}
    fellow.push(cases=[edit_record(case, procedureId=get_procedure_id("Scleral buckle"), **changes)])
    return request


def test_fellow_pulls_the_rated_operation(fellow, answer):
    assert pull_request(fellow, answer)["ratedOperation"] == RATED_OPERATION | {"procedureId": get_procedure_id("PPV")}


def test_push_of_the_request_does_not_change_the_rated_operation(fellow, answer):
    fellow.push(feedbackRequests=[edit_record(answer, ratedOperation=None, status="withdrawn")])
    assert pick_operation(pull_request(fellow, answer)["ratedOperation"]) == RATED_OPERATION


def test_attendings_answers_show_the_rated_operation(attending, answer):
    assert list(map(pick_operation, list_items(attending, "/feedback/answers"))) == [RATED_OPERATION]


def test_review_shows_the_rated_operation(director, answer):
    assert list(map(pick_operation, list_items(director, "/feedback/review"))) == [RATED_OPERATION]


def test_review_is_filtered_by_the_rated_operation(director, answer):
    query = {"to": "2026-07-31", "group": "vitreous", "procedureId": get_procedure_id("PPV")}
    assert list_ids(director, "/feedback/review", **query) == [answer["id"]]


def test_review_report_shows_the_rated_operation(fellow, director, answer):
    report = director.client.get(f"/oversight/fellows/{fellow.user.id}/review-report?to=2026-07-31").json
    assert list(map(pick_operation, report["answers"])) == [RATED_OPERATION]


def test_renaming_a_custom_procedure_does_not_change_its_answer(fellow, attending, director):
    procedure = build_procedure(name="Retinal graft")
    fellow.push(procedures=[procedure])
    answer_request(attending, request_feedback(fellow, procedureId=procedure["id"])[1])
    fellow.push(procedures=[edit_record(procedure, name="Macular translocation")])
    assert [item["name"] for item in list_field(director, "/feedback/review", "procedure")] == ["Retinal graft"]


def test_migration_copies_the_case_to_an_existing_answer(fellow, attending):
    _, request = create_answer(fellow, attending)
    migrate_from_previous_release()
    assert pick_operation(pull_request(fellow, request)["ratedOperation"]) == RATED_OPERATION | {"stepKeys": []}


def test_migration_marks_only_the_requests_that_were_mailed(fellow, attending, director):
    enable_notifications(attending, "feedback_request")
    requests = [request_feedback(fellow, attendingName=name)[1] for name in ("Luis Muñoz", "Ada Okafor")]
    migrate_from_previous_release()
    assert [bool(pull_request(fellow, request)["emailedAt"]) for request in requests] == [True, False]
