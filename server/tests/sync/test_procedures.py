import pytest

from tests.factories import build_case, build_record, create_member, get_procedure_id
from tests.responses import list_values
from tests.sync.support import LATER, TOMBSTONE, build_procedure


@pytest.mark.parametrize(
    ("category", "expected_keys"),
    [
        ("PPV", ["vitrectomy"]),
        ("SB", ["scleral_buckle"]),
        ("injection", ["injection"]),
        ("laser", ["laser"]),
        ("other", []),
    ],
)
def test_custom_procedure_takes_its_requirement_keys_from_its_category(fellow, category, expected_keys):
    fellow.push(procedures=[build_procedure(category=category)])
    assert list_values(fellow.pull()["procedures"], "requirementKeys") == [expected_keys]


def test_identifier_in_a_procedure_name_is_refused(fellow):
    [result] = fellow.push(procedures=[build_procedure(name="PPV for 123456")])
    assert (result["status"], result["field"], result["message"]) == (
        422,
        "name",
        "De-identified data only. Remove “123456”.",
    )


def test_case_and_favorite_can_use_a_procedure_of_the_same_batch(fellow):
    procedure = build_procedure()
    results = fellow.push(
        cases=[build_case(fellow, procedureId=procedure["id"])],
        favorites=[build_record(procedureId=procedure["id"])],
        procedures=[procedure],
    )
    assert list_values(results, "status") == [200, 200, 200]


def test_case_can_use_a_deleted_custom_procedure(fellow):
    procedure = build_procedure(**TOMBSTONE)
    fellow.push(procedures=[procedure])
    assert list_values(fellow.push(cases=[build_case(fellow, procedureId=procedure["id"])]), "status") == [200]


def test_custom_procedure_of_another_fellow_is_refused(fellow, program):
    procedure = build_procedure()
    create_member(program, "fellow", "Hana Cho").push(procedures=[procedure])
    results = fellow.push(
        cases=[build_case(fellow, procedureId=procedure["id"])], favorites=[build_record(procedureId=procedure["id"])]
    )
    assert list_values(results, "field") == ["procedureId", "procedureId"]


def test_catalog_procedure_cannot_be_overwritten(fellow):
    procedure = build_procedure(id=get_procedure_id("PPV"), updatedAt="2099-01-01T00:00:00.000Z")
    assert list_values(fellow.push(procedures=[procedure]), "status") == [403]


def test_owner_chooses_the_requirement_keys_and_group_of_a_custom_procedure(fellow):
    fellow.push(procedures=[build_procedure(requirementKeys=["scleral_buckle", "macular_surgery"], group="macula")])
    [record] = fellow.pull()["procedures"]
    assert (record["requirementKeys"], record["group"]) == (["scleral_buckle", "macular_surgery"], "macula")


def test_new_category_resets_omitted_requirement_keys(fellow):
    procedure = build_procedure(category="SB")
    fellow.push(procedures=[procedure])
    fellow.push(procedures=[procedure | {"category": "laser", "updatedAt": LATER}])
    assert list_values(fellow.pull()["procedures"], "requirementKeys") == [["laser"]]
