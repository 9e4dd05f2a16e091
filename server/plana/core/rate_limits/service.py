"""Fixed-window counters in PostgreSQL. They use their own transactions, so a request that fails still counts."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from math import ceil
from uuid import UUID

from flask import request
from sqlalchemy import Connection, case, update
from sqlalchemy.dialects.postgresql import insert

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import RetryLaterError
from plana.core.hashing import compute_keyed_hash
from plana.core.rate_limits.models import RateLimitCounter

# One IPv6 subscriber controls at least a network of this size.
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


@dataclass(frozen=True)
class Counter:
    """A limit, applied to one key."""

    limit: RateLimit
    key_hash: str


class RateLimitError(RetryLaterError):
    def __init__(self, retry_delay: timedelta) -> None:
        seconds = ceil(retry_delay.total_seconds())
        minutes = ceil(seconds / 60)
        duration = "a minute" if minutes == 1 else f"{minutes} minutes"
        super().__init__(429, "rate_limited", f"Too many attempts. Try again in {duration}.", seconds)


def get_client_address() -> str:
    """Return the request's IPv4 address, or its IPv6 network, for use in a key."""
    remote_address = request.remote_addr or ""
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def build_counter(limit: RateLimit, *key_parts: str | UUID) -> Counter:
    return Counter(limit, compute_keyed_hash("rate_limit", limit.name, *map(str, key_parts)))


def increment_counter(connection: Connection, counter: Counter, added_count: int = 1) -> timedelta | None:
    """Count `added_count` attempts. If that exceeds the limit, return the time until the window ends."""
    now = get_now()
    window_end = now + counter.limit.window
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = connection.execute(
        insert(RateLimitCounter)
        .values(key_hash=counter.key_hash, attempt_count=added_count, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, added_count), else_=RateLimitCounter.attempt_count + added_count),
                "expires_at": case((is_expired, window_end), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    return expires_at - now if attempt_count > counter.limit.max_attempts else None


def count_attempt(counters: Sequence[Counter]) -> None:
    """Increment `counters` in order, and raise RateLimitError at the first one that exceeds its limit."""
    retry_delay = None
    with db.engine.begin() as connection:
        for counter in counters:
            if retry_delay := increment_counter(connection, counter):
                break
    if retry_delay:
        raise RateLimitError(retry_delay)


def refund_attempt(counters: Sequence[Counter]) -> None:
    """Subtract an attempt that succeeded from `counters`, whose limits apply to failures only."""
    with db.engine.begin() as connection:
        # One statement per counter locks the rows in the order of count_attempt, which prevents a deadlock.
        for counter in counters:
            connection.execute(
                update(RateLimitCounter)
                .where(RateLimitCounter.key_hash == counter.key_hash, RateLimitCounter.attempt_count > 0)
                .values(attempt_count=RateLimitCounter.attempt_count - 1)
            )


def check_rate_limit(limit: RateLimit, *key_parts: str | UUID, attempt_count: int = 1) -> None:
    """Count `attempt_count` attempts under `key_parts`. If they exceed `limit`, count none and raise RateLimitError."""
    with db.engine.begin() as connection:
        if retry_delay := increment_counter(connection, build_counter(limit, *key_parts), attempt_count):
            raise RateLimitError(retry_delay)
