"""Helpers that use the Attendings API as staff do."""

from plana.feedback.attendings.service import admit_faculty
from tests.factories import build_case, create_member

MISSPELLING = "Dr Munos"


def get_directory(staff):
    response = staff.client.get("/attendings")
    assert response.status_code == 200, response.text
    return response.json


def find_faculty_member(staff, name):
    return next(member for member in get_directory(staff)["faculty"] if member["name"] == name)


def list_variants(staff, name):
    return [variation["variant"] for variation in find_faculty_member(staff, name)["variations"]]


def find_variation_id(staff, variant):
    variations = [variation for member in get_directory(staff)["faculty"] for variation in member["variations"]]
    return next(variation["id"] for variation in variations if variation["variant"] == variant)


def link_name(director, member_id, name):
    return director.client.post(f"/attendings/{member_id}/variations", json={"name": name})


def unlink_name(director, variant):
    assert director.client.delete(f"/name-variations/{find_variation_id(director, variant)}").status_code == 204


def add_attending(staff, full_name="Pat Lee"):
    """Add an attending without an account, and return the membership id."""
    assert staff.client.post("/attendings", json={"fullName": full_name}).status_code == 204
    return find_faculty_member(staff, full_name)["id"]


def admit_attending(program, full_name="Pat Lee", **options):
    """Create an attending whose profile name differs from `full_name`, and pass `options` to admit_faculty."""
    actor = create_member(program, "attending", "Profile Name", faculty_name=None)
    admit_faculty(actor.membership, full_name, **options)
    return actor


def confirm_attending(director, actor, **body):
    return director.client.post(f"/attendings/{actor.membership.id}/confirmation", json={"fullName": "Pat Lee"} | body)


def push_misspelled_case(fellow, **fields):
    case = build_case(fellow, attendingName=MISSPELLING, **fields)
    fellow.push(cases=[case])
    return case
