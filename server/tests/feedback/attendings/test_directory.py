"""The counts on the Attendings screen."""

from tests.feedback.attendings.support import MISSPELLING, get_directory, link_name, push_misspelled_case
from tests.feedback.support import (
    LATER,
    get_member_id,
    request_feedback,
)
from tests.responses import pick_fields


def test_unlinked_name_merges_its_spellings_and_counts_what_a_link_moves(fellow, attending, director):
    push_misspelled_case(fellow)
    push_misspelled_case(fellow)
    push_misspelled_case(fellow, deletedAt=LATER)
    request_feedback(fellow, attendingName="MUNOS")
    assert get_directory(director)["unlinkedNames"] == [
        {
            "variant": "munos",
            "name": "Dr Munos",
            "caseCount": 3,
            "requestCount": 1,
            "suggestedMemberIds": [get_member_id(attending)],
        }
    ]


def test_unused_surname_has_the_spelling_of_its_member(attending, director):
    link_name(director, get_member_id(attending), "munoz")
    variations = get_directory(director)["faculty"][1]["variations"]
    assert [variation["name"] for variation in variations] == ["Luis Muñoz", "Muñoz"]


def test_faculty_member_counts_the_cases_of_each_variation(fellow, attending, director):
    push_misspelled_case(fellow)
    link_name(director, get_member_id(attending), MISSPELLING)
    member = get_directory(director)["faculty"][1]
    variations = [pick_fields(variation, "name", "caseCount") for variation in member["variations"]]
    assert (member["caseCount"], variations) == (1, [("Luis Muñoz", 0), ("Dr Munos", 1)])
