import pytest

from tests.factories import build_record, get_procedure_id
from tests.notifications.support import enable_notifications, list_notifications

VITRECTOMY = {"key": "vitrectomy", "body": "AUPO", "minimum": 100, "role": "primary"}
TRAUMA = {
    "key": "program-trauma",
    "label": "Trauma",
    "minimum": 5,
    "role": "any",
    "procedureIds": [],
    "stepKeys": ["retinectomy"],
}


def save_requirements(director, program_items, items=(VITRECTOMY,)):
    return director.client.put("/program/requirements", json={"items": items, "programItems": program_items})


def list_program_items(staff):
    return staff.client.get("/program/requirements").json["programItems"]


def test_the_fellows_catalog_has_the_procedures_and_steps_that_count(program, director, fellow):
    trauma = TRAUMA | {"procedureIds": [get_procedure_id("Open globe repair")]}
    save_requirements(director, [trauma])
    requirement = fellow.client.get("/catalog").json["requirements"][-1]
    assert requirement == trauma | {"body": "Program", "programId": str(program.id)}


def test_a_request_without_program_items_keeps_them(director):
    save_requirements(director, [TRAUMA])
    director.client.put("/program/requirements", json={"items": [VITRECTOMY | {"minimum": 120}]})
    assert list_program_items(director) == [TRAUMA]


def test_a_stale_form_does_not_remove_a_colleagues_requirement(director):
    original = director.client.get("/program/requirements").json
    save_requirements(director, [TRAUMA])
    director.client.put("/program/requirements", json={"items": [VITRECTOMY], "programItems": [], "original": original})
    assert list_program_items(director) == [TRAUMA]


def test_an_empty_list_removes_them(director):
    save_requirements(director, [TRAUMA])
    save_requirements(director, [])
    assert list_program_items(director) == []


def test_a_program_can_track_only_its_own_requirement(director):
    assert save_requirements(director, [TRAUMA], items=[]).status_code == 204


def test_another_program_does_not_get_it(director, other_director):
    save_requirements(director, [TRAUMA])
    assert list_program_items(other_director) == []


def test_saving_it_unchanged_notifies_nobody(director, fellow):
    save_requirements(director, [TRAUMA])
    enable_notifications(fellow, "program_update")
    save_requirements(director, [TRAUMA])
    assert list_notifications(fellow) == []


def test_a_fellows_custom_procedure_is_refused(director, fellow):
    procedure = build_record(name="Sponge buckle", category="SB")
    fellow.push(procedures=[procedure])
    response = save_requirements(director, [TRAUMA | {"procedureIds": [procedure["id"]]}])
    assert response.json["field"] == "programItems.0.procedureIds"


@pytest.mark.parametrize(
    ("program_items", "expected_field"),
    [
        ([TRAUMA | {"stepKeys": []}], "programItems.0"),
        ([TRAUMA | {"stepKeys": ["sutures"]}], "programItems.0.stepKeys.0"),
        ([TRAUMA | {"key": "vitrectomy"}], "programItems.0.key"),
        ([TRAUMA | {"label": " "}], "programItems.0.label"),
        ([TRAUMA | {"label": "x" * 41}], "programItems.0.label"),
        ([TRAUMA | {"label": "vitrectomy"}], "programItems.0.label"),
        ([TRAUMA, TRAUMA | {"key": "program-2"}], "programItems.1.label"),
        ([TRAUMA, TRAUMA | {"label": "ROP"}], "programItems"),
        ([TRAUMA | {"key": f"program-{index}", "label": str(index)} for index in range(21)], "programItems"),
    ],
)
def test_an_invalid_requirement_names_its_field(director, program_items, expected_field):
    assert save_requirements(director, program_items).json["field"] == expected_field
