import pytest
from sqlalchemy import update

from plana.core.database import db
from plana.directory.programs import Location
from tests.factories import build_case, build_record, create_member, create_test_program
from tests.responses import list_values
from tests.sync.support import LATER, TOMBSTONE


def test_pushed_case_is_pulled_with_its_server_owned_fields(fellow, attending, program):
    case = build_case(fellow)
    assert fellow.push(cases=[case]) == [{"id": case["id"], "status": 200}]
    assert fellow.pull()["cases"] == [
        case
        | {
            "fellowId": str(fellow.user.id),
            "programId": str(program.id),
            "attendingMemberId": str(attending.membership.id),
            "hasAttendingOverride": False,
        }
    ]


@pytest.mark.parametrize("field", ["procedureId", "diagnosis", "role", "locationId", "attendingName", "surgeryDate"])
@pytest.mark.parametrize("value", [None, " "])
def test_empty_required_field_is_refused(fellow, field, value):
    [result] = fellow.push(cases=[build_case(fellow, **{field: value})])
    assert (result["status"], result["field"]) == (422, field)


@pytest.mark.parametrize(("field", "max_length"), [("diagnosis", 80), ("attendingName", 80), ("patientCode", 12)])
def test_text_is_accepted_up_to_its_maximum_length(fellow, field, max_length):
    cases = [build_case(fellow, **{field: "é" * length}) for length in (max_length, max_length + 1)]
    assert list_values(fellow.push(cases=cases), "status") == [200, 422]


@pytest.mark.parametrize("field", ["patientCode", "diagnosis", "attendingName", "privateNote"])
@pytest.mark.parametrize("text", ["03/04/1960", "MRN 123456"])
def test_identifier_is_refused_with_the_field_name(fellow, field, text):
    case = build_case(fellow, **{field: text})
    assert fellow.push(cases=[case]) == [
        {"id": case["id"], "status": 422, "field": field, "message": f"De-identified data only. Remove “{text}”."}
    ]
    assert fellow.pull()["cases"] == []


def test_text_with_sql_and_json_syntax_is_stored_as_typed(fellow):
    diagnosis = '\'); -- "x" \\u0000 %s :rows <b> 👁'
    fellow.push(cases=[build_case(fellow, diagnosis=diagnosis)])
    assert list_values(fellow.pull()["cases"], "diagnosis") == [diagnosis]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("loggedAt", "2026-08-01T00:00:00.000Z"),
        ("loggedLocalDate", "2026-08-01"),
        ("importBatchId", "00000000-0000-4000-8000-000000000001"),
    ],
)
def test_edit_does_not_change_a_creation_field(fellow, field, value):
    case = build_case(fellow)
    fellow.push(cases=[case])
    fellow.push(cases=[case | {field: value, "updatedAt": LATER}])
    [record] = fellow.pull()["cases"]
    assert (record["updatedAt"], record[field]) == (LATER, case[field])


def test_archived_location_is_accepted(fellow):
    case = build_case(fellow)
    db.session.execute(update(Location).values(archived=True))
    assert list_values(fellow.push(cases=[case]), "status") == [200]


def test_location_of_another_program_is_refused(fellow):
    other_fellow = create_member(create_test_program("Harborview"), "fellow", "Owen Park")
    [result] = fellow.push(cases=[build_case(other_fellow)])
    assert (result["status"], result["field"]) == (422, "locationId")


def test_pushed_attending_member_is_ignored(fellow, attending):
    fellow.push(cases=[build_case(fellow, attendingName="Dr. Unknown", attendingMemberId=str(attending.membership.id))])
    assert list_values(fellow.pull()["cases"], "attendingMemberId") == [None]


def test_attending_of_another_program_is_not_matched(fellow):
    create_member(create_test_program("Harborview"), "attending", "Victor Amari")
    fellow.push(cases=[build_case(fellow, attendingName="Victor Amari")])
    assert list_values(fellow.pull()["cases"], "attendingMemberId") == [None]


REFUSED_CHANGES = [{"diagnosis": "MRN 123456"}, {"locationId": "00000000-0000-4000-8000-000000000001"}]


@pytest.mark.parametrize("refused_change", REFUSED_CHANGES)
def test_case_can_be_deleted_after_a_refused_edit(fellow, refused_change):
    case = build_case(fellow)
    fellow.push(cases=[case])
    [stored] = fellow.pull()["cases"]
    assert fellow.push(cases=[case | refused_change | TOMBSTONE]) == [
        {"id": case["id"], "status": 200, "record": stored | TOMBSTONE}
    ]
    assert fellow.pull()["cases"] == [stored | TOMBSTONE]


@pytest.mark.parametrize("refused_change", REFUSED_CHANGES)
def test_deletion_of_a_refused_case_is_acknowledged_and_not_stored(fellow, refused_change):
    case = build_case(fellow) | refused_change | TOMBSTONE
    assert fellow.push(cases=[case]) == [{"id": case["id"], "status": 200}]
    assert fellow.pull()["cases"] == []


def test_deletion_of_the_feedback_request_of_a_refused_case_is_acknowledged(fellow):
    request = build_record(caseId=build_case(fellow)["id"], **TOMBSTONE)
    assert fellow.push(feedbackRequests=[request]) == [{"id": request["id"], "status": 200}]


def test_invalid_tombstone_does_not_delete_the_case_of_another_fellow(fellow, program):
    case = build_case(fellow)
    fellow.push(cases=[case])
    create_member(program, "fellow", "Hana Cho").push(cases=[{"id": case["id"]} | TOMBSTONE])
    assert list_values(fellow.pull()["cases"], "deletedAt") == [None]
