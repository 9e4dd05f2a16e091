"""A fellow who left one program on August 31 and started in another on September 1."""

from datetime import UTC, date, datetime

from plana.core.database import db
from plana.directory.memberships import Membership
from plana.logbook.cases.models import Case
from plana.logbook.clock import lock_program
from tests.factories import build_activity, build_case, create_member
from tests.responses import list_values
from tests.sync.support import LATER


def transfer_fellow(fellow, other_program):
    fellow.membership.is_current, fellow.membership.status = False, "removed"
    fellow.membership.fellowship_exit_date = date(2026, 8, 31)
    db.session.flush()
    fellow.membership = Membership(
        user_id=fellow.user.id,
        program_id=other_program.id,
        role="fellow",
        status="active",
        fellowship_start=date(2026, 9, 1),
        fellowship_end=date(2028, 6, 30),
    )
    db.session.add(fellow.membership)


def test_sync_epoch_changes(fellow, other_program):
    previous_epoch = fellow.pull()["syncEpoch"]
    transfer_fellow(fellow, other_program)
    assert fellow.pull()["syncEpoch"] != previous_epoch


def test_each_case_goes_to_the_program_and_the_attending_of_its_location(fellow, attending, program, other_program):
    new_attending = create_member(other_program, "attending", "L. Muñoz")
    old_cases = [build_case(fellow), build_case(fellow, attendingName="L. Muñoz")]
    transfer_fellow(fellow, other_program)
    fellow.push(cases=[*old_cases, build_case(fellow, attendingName="L. Muñoz", surgeryDate="2026-09-01")])
    assert [(case["programId"], case["attendingMemberId"]) for case in fellow.pull()["cases"]] == [
        (str(program.id), str(attending.membership.id)),
        (str(program.id), None),
        (str(other_program.id), str(new_attending.membership.id)),
    ]


def test_case_does_not_move_to_the_new_program(fellow, other_program):
    old_case = build_case(fellow)
    fellow.push(cases=[old_case])
    transfer_fellow(fellow, other_program)
    edit = build_case(fellow, id=old_case["id"], surgeryDate="2026-09-01", updatedAt=LATER)
    assert list_values(fellow.push(cases=[edit]), "field") == ["locationId"]


def test_case_after_the_exit_is_refused_at_an_old_location(fellow, other_program):
    case = build_case(fellow, surgeryDate="2026-09-01")
    transfer_fellow(fellow, other_program)
    assert list_values(fellow.push(cases=[case]), "field") == ["surgeryDate"]


def test_each_activity_goes_to_the_program_of_its_date(fellow, program, other_program):
    transfer_fellow(fellow, other_program)
    fellow.push(activities=[build_activity(date="2026-08-31"), build_activity(date="2026-09-01")])
    assert list_values(fellow.pull()["activities"], "programId") == [str(program.id), str(other_program.id)]


def test_activity_follows_its_edited_date_to_the_other_program(fellow, other_program):
    activity = build_activity()
    fellow.push(activities=[activity])
    transfer_fellow(fellow, other_program)
    fellow.push(activities=[activity | {"date": "2026-09-01", "updatedAt": LATER}])
    assert list_values(fellow.pull()["activities"], "programId") == [str(other_program.id)]


def test_change_in_the_old_program_is_pulled_after_a_cursor_from_the_new_one(fellow, program, other_program):
    old_case = build_case(fellow)
    fellow.push(cases=[old_case])
    transfer_fellow(fellow, other_program)
    other_program.last_synced_at = datetime(2099, 1, 1, tzinfo=UTC)
    fellow.push(cases=[build_case(fellow, surgeryDate="2026-09-01")])
    cursor = fellow.pull()["nextCursor"]
    lock_program(program.id).update_rows(Case, Case.program_id == program.id, {})
    assert list_values(fellow.pull(cursor)["cases"], "id") == [old_case["id"]]
