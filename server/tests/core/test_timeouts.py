from contextlib import contextmanager

import pytest
from sqlalchemy import func, select, text

from plana.core.database import db
from plana.directory.programs import Program
from tests.responses import get_error


@pytest.fixture
def set_timeouts(app, settings, monkeypatch):
    """Returns a function that changes settings. A connection keeps its timeouts, so the pool is emptied."""

    def change_settings(**values):
        for name, value in values.items():
            monkeypatch.setattr(settings, name, value)
        db.session.commit()
        db.engine.dispose()

    yield change_settings
    change_settings()


@contextmanager
def hold_program_lock(program):
    with db.engine.begin() as connection:
        connection.execute(select(Program.id).filter_by(id=program.id).with_for_update(key_share=True))
        yield


def send_push(fellow):
    return fellow.client.post("/sync/push", json={})


def test_request_that_waits_too_long_for_a_lock_is_told_to_retry(set_timeouts, program, fellow):
    set_timeouts(lock_timeout_ms=20)
    with hold_program_lock(program):
        response = send_push(fellow)
    assert (response.status_code, response.headers["Retry-After"]) == (503, "5")


def test_retry_does_not_wait_for_a_lock_that_has_timed_out(set_timeouts, program, fellow, caplog):
    set_timeouts(lock_timeout_ms=20)
    with hold_program_lock(program):
        send_push(fellow)
        send_push(fellow)
    assert [message.partition(": ")[2] for message in caplog.messages] == [
        "canceling statement due to lock timeout",
        'could not obtain lock on row in relation "programs"',
    ]


def test_retry_succeeds_once_the_lock_is_released(set_timeouts, program, fellow):
    set_timeouts(lock_timeout_ms=20)
    with hold_program_lock(program):
        send_push(fellow)
    assert send_push(fellow).status_code == 200


def test_lock_of_one_program_does_not_block_another(program, other_director):
    with hold_program_lock(program):
        assert other_director.client.post("/program/locations", json={"name": "Main OR"}).status_code == 200


def test_search_does_not_need_the_program_lock(program, director, fellow):
    with hold_program_lock(program):
        response = director.client.post(f"/oversight/fellows/{fellow.user.id}/cases/search", json={})
    assert response.status_code == 200


def test_slow_statement_of_a_request_is_canceled(set_timeouts, fellow, monkeypatch):
    set_timeouts(statement_timeout_ms=200)
    monkeypatch.setattr("plana.scores.routes.load_own_scores", lambda _: db.session.scalar(select(func.pg_sleep(60))))
    assert get_error(fellow.client.get("/scores")) == (503, "database_unavailable")


def test_connection_has_no_statement_timeout_outside_a_request(set_timeouts, client):
    set_timeouts(statement_timeout_ms=5000)
    client.get("/health")
    assert db.session.scalar(text("SHOW statement_timeout")) == "0"
