"""The migration that renormalizes the attending names which release 1.1.0 stored."""

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import select, update

from plana.core.database import db
from plana.directory.faculty import NameVariation
from plana.logbook.cases.models import Case
from tests.feedback.support import request_feedback
from tests.responses import list_ids, list_values
from tests.vectors import load_vectors


@pytest.fixture
def migration(migrated_app):
    return ScriptDirectory(migrated_app.extensions["migrate"].directory).get_revision("0014").module


def run_step(step):
    with Operations.context(MigrationContext.configure(db.session.connection())):
        step()
    db.session.commit()


def store_old_variation(faculty, variant):
    db.session.add(
        NameVariation(program_id=faculty.membership.program_id, variant=variant, member_id=faculty.membership.id)
    )
    db.session.commit()


def store_old_case(fellow, name, variant, faculty=None):
    """Store a case with an unrouted request. `variant` is the old form of `name`, and is linked to `faculty`."""
    case, _ = request_feedback(fellow, attendingName="Unknown")
    if faculty:
        store_old_variation(faculty, variant)
    member_id = faculty.membership.id if faculty else None
    db.session.execute(
        update(Case)
        .filter_by(id=case["id"])
        .values(attending_name=name, normalized_attending_name=variant, attending_member_id=member_id)
    )
    return case | {"attendingName": name}


def edit_case(fellow, case):
    [result] = fellow.push(cases=[case | {"role": "assisting", "updatedAt": "2026-07-15T18:00:00.000Z"}])
    assert result["status"] == 200


def find_owner_id(variant):
    return db.session.scalar(select(NameVariation.member_id).filter_by(variant=variant))


def test_frozen_rule_matches_the_vectors(migration):
    vectors = load_vectors("attending_names")
    assert [migration.normalize_with_new_rule(vector["input"]) for vector in vectors] == list_values(
        vectors, "expected"
    )


def test_linked_spelling_links_its_new_variant(migration, fellow, attending):
    store_old_case(fellow, "Munos, Luis", "munos luis", attending)
    run_step(migration.upgrade)
    assert find_owner_id("luis munos") == attending.membership.id


def test_faculty_name_without_cases_links_its_new_variant(migration, attending):
    attending.membership.faculty_name = "Muñoz, Luis A."
    store_old_variation(attending, "munoz luis a")
    run_step(migration.upgrade)
    assert find_owner_id("luis a munoz") == attending.membership.id


def test_variation_stays_with_its_member(migration, fellow, attending, director):
    store_old_case(fellow, "Luis Muñoz (uveitis)", "luis munoz uveitis", director)
    run_step(migration.upgrade)
    assert find_owner_id("luis munoz") == attending.membership.id


def test_case_whose_new_name_matches_another_member_keeps_its_attending_after_an_edit(
    migration, fellow, attending, director
):
    case = store_old_case(fellow, "Luis Muñoz (uveitis)", "luis munoz uveitis", director)
    run_step(migration.upgrade)
    edit_case(fellow, case)
    assert list_ids(director, "/supervised-cases") == [case["id"]]


def test_variant_that_two_members_would_share_stays_unlinked(migration, fellow, attending, director):
    store_old_case(fellow, "Lee (retina)", "lee retina", attending)
    store_old_case(fellow, "Lee (uveitis)", "lee uveitis", director)
    run_step(migration.upgrade)
    assert find_owner_id("lee") is None


def test_unlinked_surname_does_not_follow_a_linked_spelling(migration, fellow, attending):
    linked_case = store_old_case(fellow, "Miss Lee", "miss lee", attending)
    store_old_case(fellow, "Dr. Lee", "lee")
    run_step(migration.upgrade)
    assert list_ids(attending, "/supervised-cases") == [linked_case["id"]]


def test_newly_matching_case_reaches_the_device_with_its_attending(migration, fellow, attending):
    store_old_case(fellow, "Muñoz, Luis", "munoz luis")
    cursor = fellow.pull()["nextCursor"]
    run_step(migration.upgrade)
    assert list_values(fellow.pull(cursor)["cases"], "attendingMemberId") == [str(attending.membership.id)]


def test_request_of_a_newly_matching_case_reaches_the_inbox(migration, fellow, attending):
    store_old_case(fellow, "Muñoz, Luis", "munoz luis")
    run_step(migration.upgrade)
    assert len(list_ids(attending, "/feedback/inbox")) == 1


def test_downgrade_links_the_old_variant(migration, fellow, attending):
    request_feedback(fellow, attendingName="Muñoz, Luis")
    run_step(migration.downgrade)
    assert find_owner_id("munoz luis") == attending.membership.id
