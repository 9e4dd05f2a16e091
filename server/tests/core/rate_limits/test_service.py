from datetime import timedelta

import pytest
from sqlalchemy import text

from plana.core.database import db
from plana.core.rate_limits.service import RateLimit, RateLimitError, check_rate_limit, get_client_address
from tests.clock import advance_clock
from tests.concurrency import run_concurrently

LIMIT = RateLimit("test", max_attempts=2, window=timedelta(minutes=10))

pytestmark = pytest.mark.usefixtures("app")


def is_allowed(key="maya@example.org"):
    try:
        check_rate_limit(LIMIT, key)
    except RateLimitError:
        return False
    return True


def exhaust_limit():
    for _ in range(LIMIT.max_attempts):
        is_allowed()


def test_attempt_beyond_the_limit_is_refused():
    assert [is_allowed() for _ in range(3)] == [True, True, False]


def test_each_key_has_its_own_counter():
    exhaust_limit()
    assert is_allowed("hana@example.org")


def test_attempts_count_after_a_rollback():
    exhaust_limit()
    db.session.rollback()
    assert not is_allowed()


def test_counting_an_attempt_does_not_commit_the_transaction_of_the_request(fellow):
    fellow.user.display_name = "Uncommitted"
    is_allowed()
    db.session.rollback()
    assert fellow.user.display_name == "Maya Raman"


def test_limit_starts_again_after_the_window():
    exhaust_limit()
    with advance_clock(minutes=11):
        assert [is_allowed() for _ in range(3)] == [True, True, False]


def test_refused_attempt_does_not_extend_the_window():
    exhaust_limit()
    with advance_clock(minutes=9):
        is_allowed()
    with advance_clock(minutes=11):
        assert is_allowed()


def test_limit_holds_across_concurrent_database_connections():
    assert run_concurrently(*[is_allowed] * 6).count(True) == 2


def test_stored_row_omits_the_key():
    is_allowed()
    assert "maya" not in db.session.scalars(text("SELECT counter::text FROM rate_limit_counters counter")).one()


@pytest.mark.parametrize(
    ("remote_address", "expected"),
    [("192.0.2.7", "192.0.2.7"), ("::ffff:192.0.2.7", "192.0.2.7"), ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64")],
)
def test_client_address_identifies_one_subscriber(app, remote_address, expected):
    with app.test_request_context(environ_base={"REMOTE_ADDR": remote_address}):
        assert get_client_address() == expected
