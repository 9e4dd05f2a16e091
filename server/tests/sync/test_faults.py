"""Failures of the API process and of the database connection."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial

import pytest
import requests
from sqlalchemy import func, select, text

from dev.database import connect_to_server
from plana.core.database import db
from tests.api_process import run_api
from tests.auth.support import build_authorization
from tests.concurrency import run_concurrently
from tests.factories import build_activity, build_case
from tests.sync.support import block_activity_writes, wait_for_blocked_backend


@pytest.fixture
def batch(fellow):
    return {"cases": [build_case(fellow)], "activities": [build_activity()]}


def count_records(fellow):
    page = fellow.pull()
    return len(page["cases"]), len(page["activities"])


def test_push_can_be_repeated_after_the_api_is_killed_during_it(settings, fellow, batch):
    headers = build_authorization(fellow.access_token)
    with ThreadPoolExecutor(1) as executor, block_activity_writes(), run_api(settings) as base_url:
        response = executor.submit(requests.post, f"{base_url}/sync/push", json=batch, headers=headers)
        wait_for_blocked_backend()
    assert isinstance(response.exception(), requests.ConnectionError)
    assert count_records(fellow) == (0, 0)
    fellow.push(**batch)
    assert count_records(fellow) == (1, 1)


def test_push_can_be_repeated_after_its_database_connection_is_terminated(fellow, batch):
    def terminate_blocked_backend():
        db.session.execute(select(func.pg_terminate_backend(wait_for_blocked_backend())))

    with block_activity_writes():
        response, _ = run_concurrently(partial(fellow.client.post, "/sync/push", json=batch), terminate_blocked_backend)
    assert (response.status_code, count_records(fellow)) == (503, (0, 0))
    fellow.push(**batch)
    assert count_records(fellow) == (1, 1)


def test_first_push_after_all_pooled_connections_are_terminated_succeeds(settings, fellow, batch):
    db.session.commit()
    with connect_to_server(settings.database_url) as connection:
        statement = text("SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = :name")
        connection.execute(statement, {"name": db.engine.url.database})
    fellow.push(**batch)
    assert count_records(fellow) == (1, 1)
