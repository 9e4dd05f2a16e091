from uuid import uuid4

import pytest

from plana.core.database import db
from plana.directory.programs import Program
from tests.core.mail.support import get_latest_mail
from tests.enrollment.members.support import request_to_join
from tests.enrollment.program_requests.support import NEW_PROGRAM
from tests.factories import create_member, create_user
from tests.responses import get_error, list_field


@pytest.fixture
def unused_program(admin):
    return db.session.get(Program, admin.client.post("/admin/programs", json=NEW_PROGRAM).json["id"])


def test_admin_renames_a_program(admin, program):
    admin.client.patch(f"/admin/programs/{program.id}", json={"name": "Lakeside Vitreoretinal"})
    assert list_field(admin, "/admin/programs", "name") == ["Lakeside Vitreoretinal"]


def test_unknown_program_cannot_be_renamed(admin):
    assert admin.client.patch(f"/admin/programs/{uuid4()}", json={"name": "Summit"}).status_code == 404


def test_name_of_another_program_is_refused(admin, program, other_program):
    assert admin.client.patch(f"/admin/programs/{program.id}", json={"name": "harborview"}).json["field"] == "name"


def test_list_marks_only_the_unused_program_as_deletable(admin, director, unused_program):
    assert list_field(admin, "/admin/programs", "isDeletable") == [False, True]


def test_unused_program_is_deleted(admin, unused_program):
    admin.client.delete(f"/admin/programs/{unused_program.id}")
    assert list_field(admin, "/admin/programs", "name") == []


def test_deletion_leaves_the_rows_of_other_programs(admin, director, unused_program):
    admin.client.delete(f"/admin/programs/{unused_program.id}")
    assert list_field(director, "/program/locations", "name") == ["Other location"]


def test_deletion_answers_a_pending_join_request(admin, unused_program):
    request_to_join(create_user("Sam Doe"), unused_program)
    admin.client.delete(f"/admin/programs/{unused_program.id}")
    assert get_latest_mail("sam.doe@example.org").subject == "Your request wasn’t approved"


@pytest.mark.parametrize("status", ["active", "removed"])
def test_program_that_has_had_a_member_is_not_deleted(admin, program, status):
    create_member(program, "fellow", "Maya Raman", status=status)
    assert get_error(admin.client.delete(f"/admin/programs/{program.id}")) == (409, "has_members")
