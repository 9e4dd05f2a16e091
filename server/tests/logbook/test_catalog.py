import pytest

from plana.core.database import db
from plana.directory.faculty import NameVariation
from plana.directory.programs import Location
from tests.factories import create_member, create_test_program
from tests.responses import list_values
from tests.sync.support import build_procedure


def get_catalog(actor):
    return actor.client.get("/catalog").json


def list_program_ids(catalog):
    return {row["programId"] for name in ("locations", "attendings", "requirements") for row in catalog[name]}


def test_new_program_has_one_location(fellow):
    assert list_values(get_catalog(fellow)["locations"], "name") == ["Other location"]


def test_archived_location_is_listed_for_old_cases(fellow, program):
    db.session.add(Location(program_id=program.id, name="Closed clinic", archived=True))
    locations = [(location["name"], location["archived"]) for location in get_catalog(fellow)["locations"]]
    assert locations == [("Closed clinic", True), ("Other location", False)]


def test_combined_procedure_counts_toward_each_of_its_requirements(fellow):
    procedures = {procedure["name"]: procedure for procedure in get_catalog(fellow)["procedures"]}
    assert sorted(procedures["PPV + SB"]["requirementKeys"]) == ["rd_repair", "scleral_buckle", "vitrectomy"]


def test_only_activity_requirements_have_no_procedure(fellow):
    catalog = get_catalog(fellow)
    credited_keys = {key for procedure in catalog["procedures"] for key in procedure["requirementKeys"]}
    unmatched_keys = set(list_values(catalog["requirements"], "key")) ^ credited_keys
    assert unmatched_keys == {"conference", "diagnostic", "didactic", "presentation", "publication"}


def test_custom_procedure_is_not_in_the_catalog(fellow, director):
    fellow.push(procedures=[build_procedure(name="Macular buckle")])
    assert "Macular buckle" not in list_values(get_catalog(director)["procedures"], "name")


@pytest.mark.usefixtures("attending", "director", "coordinator")
def test_attendings_are_the_faculty_and_the_director(fellow):
    assert list_values(get_catalog(fellow)["attendings"], "name") == ["Ada Okafor", "Luis Muñoz"]


def test_attending_has_all_linked_names(fellow, attending, program):
    db.session.add(NameVariation(program_id=program.id, variant="munos", member_id=attending.membership.id))
    assert list_values(get_catalog(fellow)["attendings"], "variations") == [["luis munoz", "munos"]]


def test_removed_attending_is_listed_as_inactive(fellow, attending):
    attending.membership.status = "removed"
    assert list_values(get_catalog(fellow)["attendings"], "isActive") == [False]


def test_another_program_is_not_included(fellow, program):
    create_member(create_test_program("Harborview"), "attending", "Victor Amari")
    assert list_program_ids(get_catalog(fellow)) == {str(program.id)}


def test_removed_fellow_keeps_the_program_data_of_their_log(fellow, program):
    fellow.membership.status = "removed"
    assert list_program_ids(get_catalog(fellow)) == {str(program.id)}


@pytest.mark.parametrize("status", ["pending", "declined", "removed"])
def test_inactive_member_gets_no_program_data(program, status):
    member = create_member(program, "coordinator", "Grace Whitfield", status=status)
    assert list_program_ids(get_catalog(member)) == set()
