import pytest

from tests.enrollment.members.support import get_account

VITRECTOMY = {"key": "vitrectomy", "body": "ASRS", "minimum": 150, "role": "any"}


def save_targets(director, targets):
    return director.client.put("/program/requirements", json={"items": targets})


def list_options(staff):
    return staff.client.get("/program/requirements").json["items"]


def list_catalog_requirements(actor):
    return actor.client.get("/catalog").json["requirements"]


def test_saving_the_starter_targets_unchanged_confirms_them(director, fellow):
    save_targets(director, list_options(director))
    assert get_account(fellow)["fellowship"]["requirementsConfirmed"] is True


def test_catalog_holds_exactly_the_saved_targets(director, fellow, program):
    save_targets(director, [VITRECTOMY])
    assert list_catalog_requirements(fellow) == [
        VITRECTOMY | {"label": "Vitrectomy", "programId": str(program.id), "procedureIds": [], "stepKeys": []}
    ]


def test_omitted_requirement_stays_available_with_its_starter_target(director):
    save_targets(director, [VITRECTOMY])
    buckle = list_options(director)[1]
    assert (buckle["label"], buckle["minimum"], buckle["isTracked"]) == ("Scleral buckle", 20, False)


def test_requirements_keep_their_order_whatever_the_order_of_the_request(director):
    save_targets(director, [VITRECTOMY | {"key": "laser"}, VITRECTOMY])
    assert [item["key"] for item in list_catalog_requirements(director)] == ["vitrectomy", "laser"]


def test_saving_leaves_another_program_unchanged(director, other_director):
    save_targets(director, [VITRECTOMY])
    assert len(list_catalog_requirements(other_director)) == 14


@pytest.mark.parametrize(
    ("targets", "expected_field"),
    [
        ([], "items"),
        ([VITRECTOMY, VITRECTOMY], "items"),
        ([VITRECTOMY | {"key": "cataract"}], "items.0.key"),
        ([VITRECTOMY | {"body": "Program"}], "items.0.body"),
        ([VITRECTOMY | {"minimum": 0}], "items.0.minimum"),
        ([VITRECTOMY | {"minimum": 10_000}], "items.0.minimum"),
        ([VITRECTOMY | {"minimum": 1.5}], "items.0.minimum"),
    ],
)
def test_invalid_targets_name_their_field(director, targets, expected_field):
    assert save_targets(director, targets).json["field"] == expected_field
