"""Limits on guessing the password or the code that belongs to an email address."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Literal

from plana.core.rate_limits.service import RateLimit, build_counter, count_attempt, get_client_address, refund_attempt

WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL_AND_CLIENT = 10
MAX_FAILURES_PER_CLIENT = 300
MAX_FAILURES_PER_EMAIL = 100


@contextmanager
def limit_failures(credential: Literal["password", "code"], email: str, version: str = "") -> Iterator[None]:
    """Limit how often the block may raise. A new `version` of the credential restarts the limits of `email`.

    Successes are refunded, so a hospital behind one address can sign in. The narrowest limit is checked first, so one
    client cannot use up the limit that `email` has across all clients.
    """
    pair_limit = RateLimit(f"{credential}_pair", MAX_FAILURES_PER_EMAIL_AND_CLIENT, WINDOW)
    client_limit = RateLimit(f"{credential}_client", MAX_FAILURES_PER_CLIENT, WINDOW)
    email_limit = RateLimit(f"{credential}_email", MAX_FAILURES_PER_EMAIL, WINDOW)
    client_address = get_client_address()
    counters = [
        build_counter(pair_limit, email, version, client_address),
        build_counter(client_limit, client_address),
        build_counter(email_limit, email, version),
    ]
    count_attempt(counters)
    yield
    refund_attempt(counters)
