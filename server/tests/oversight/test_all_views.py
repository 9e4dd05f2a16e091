"""Properties that hold for every staff view."""

import re

from plana.core.database import db
from plana.directory.memberships import Membership
from tests.factories import create_graduate, create_member, create_test_program
from tests.oversight.support import create_answer, log_activities, log_cases, read_all_views
from tests.statements import record_statements

FEEDBACK_TEXT = re.compile("How was my flap|passive_help|Controlled peel")


def count_statements(director, fellow):
    with record_statements() as statements:
        read_all_views(director, fellow)
    return len(statements)


def test_a_director_receives_levels_and_comments(director, attending, fellow):
    create_answer(fellow, attending)
    assert FEEDBACK_TEXT.findall(read_all_views(director, fellow)) == ["passive_help", "Controlled peel"]


def test_a_coordinator_receives_no_note_level_or_comment(coordinator, attending, fellow):
    create_answer(fellow, attending)
    assert FEEDBACK_TEXT.findall(read_all_views(coordinator, fellow)) == []


def test_a_new_program_receives_nothing_that_a_fellow_logged_in_the_previous_one(attending, fellow):
    create_answer(fellow, attending)
    log_activities(fellow, {})
    previous = fellow.membership
    previous.status, previous.is_current = "removed", False
    new_program = create_test_program("Harborview")
    dates = {"fellowship_start": previous.fellowship_start, "fellowship_end": previous.fellowship_end}
    db.session.add(Membership(user=fellow.user, program=new_program, role="fellow", status="active", **dates))
    responses = read_all_views(create_member(new_program, "director", "Ruth Stein"), fellow)
    assert re.findall('2026-07-14|Muñoz|Vitreous hemorrhage|Controlled peel|"count"', responses) == []


def test_the_statement_count_does_not_depend_on_the_number_of_fellows(program, director, fellow):
    log_cases(fellow, {})
    expected_count = count_statements(director, fellow)
    for index in range(3):
        log_cases(create_member(program, "fellow", f"Fellow {index}"), {})
        create_graduate(program, f"Graduate {index}")
    assert count_statements(director, fellow) == expected_count
