"""A member whose access ends while their write waits for the program lock."""

from functools import partial

import pytest
from sqlalchemy import select, update

from plana.core.database import db
from plana.directory.memberships import Membership
from plana.directory.programs import Program
from tests.access.routes import ENTRIES, get_route, is_read_only, list_admitted_names, prepare_call
from tests.concurrency import run_concurrently
from tests.sync.support import wait_for_blocked_backend

STAFF_WRITE_ENTRIES = [
    entry
    for entry in ENTRIES
    if not entry.route.startswith("GET")
    and set(list_admitted_names(entry)) <= {"attending", "coordinator", "director", "other_director"}
]


def send_during_change(send_request, member, **values):
    """Hold the program lock until the request waits for it, then set `values` on `member`. Return the response."""
    statement = update(Membership).filter_by(id=member.id).values(values)
    with db.engine.connect() as connection:
        connection.execute(select(Program.id).with_for_update(key_share=True))

        def commit_change():
            wait_for_blocked_backend()
            connection.execute(statement)
            connection.commit()

        response, _ = run_concurrently(send_request, commit_change)
    return response


@pytest.mark.parametrize("entry", STAFF_WRITE_ENTRIES, ids=get_route)
def test_member_who_is_removed_while_waiting_is_refused(client, scenario, entry):
    if is_read_only(entry):
        pytest.skip("The route writes nothing")
    caller_name = list_admitted_names(entry)[0]
    send_request = prepare_call(entry, scenario, caller_name, client)
    response = send_during_change(send_request, getattr(scenario, caller_name).membership, status="removed")
    assert response.status_code == 403


def test_director_who_is_demoted_while_waiting_is_refused(director):
    send_request = partial(director.client.put, "/feedback/switch", json={"feedbackEnabled": False})
    assert send_during_change(send_request, director.membership, role="coordinator").status_code == 403


def test_director_who_changes_programs_while_waiting_is_refused(director, other_program):
    send_request = partial(director.client.put, "/feedback/switch", json={"feedbackEnabled": False})
    assert send_during_change(send_request, director.membership, program_id=other_program.id).status_code == 403
