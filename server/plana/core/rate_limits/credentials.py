"""Limits on guessing the password or the code that belongs to an email address."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Literal

from plana.core.database import db
from plana.core.rate_limits.service import RateLimit, check_rate_limit, get_client_address, refund_attempt

WINDOW = timedelta(minutes=15)
MAX_FAILURES_PER_EMAIL_AND_CLIENT = 10
MAX_FAILURES_PER_CLIENT = 300
MAX_FAILURES_PER_EMAIL = 100


@contextmanager
def limit_failures(credential: Literal["password", "code"], email: str) -> Iterator[None]:
    """Limit how often the block may raise. The block only reads, because the transaction commits around it.

    Successes are refunded, so a hospital behind one address can sign in. The narrowest limit is checked first, so one
    client cannot use up the limit that `email` has across all clients.
    """
    client_address = get_client_address()
    counters = [
        (RateLimit(f"{credential}_pair", MAX_FAILURES_PER_EMAIL_AND_CLIENT, WINDOW), [email, client_address]),
        (RateLimit(f"{credential}_client", MAX_FAILURES_PER_CLIENT, WINDOW), [client_address]),
        (RateLimit(f"{credential}_email", MAX_FAILURES_PER_EMAIL, WINDOW), [email]),
    ]
    for limit, key_parts in counters:
        check_rate_limit(limit, *key_parts)
    yield
    for limit, key_parts in counters:
        refund_attempt(limit, *key_parts)
    db.session.commit()
