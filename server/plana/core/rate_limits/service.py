"""Fixed-window counters in PostgreSQL."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from math import ceil
from uuid import UUID

from flask import Response, request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert

from plana.core.database import db
from plana.core.dates import get_now
from plana.core.errors import ApiError
from plana.core.hashing import compute_keyed_hash
from plana.core.rate_limits.models import RateLimitCounter

# One IPv6 subscriber controls at least a network of this size.
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


class RateLimitError(ApiError):
    def __init__(self, retry_delay: timedelta) -> None:
        self.retry_delay_seconds = ceil(retry_delay.total_seconds())
        minutes = ceil(self.retry_delay_seconds / 60)
        duration = "a minute" if minutes == 1 else f"{minutes} minutes"
        super().__init__(429, "rate_limited", f"Too many attempts. Try again in {duration}.")

    def build_response(self) -> Response:
        response = super().build_response()
        response.headers["Retry-After"] = str(self.retry_delay_seconds)
        return response


def get_client_address() -> str:
    """Return the request's IPv4 address, or its IPv6 network, for use in a key."""
    remote_address = request.remote_addr or ""
    try:
        address = IPv6Address(remote_address)
    except ValueError:
        return remote_address
    return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))


def hash_key(limit: RateLimit, key_parts: tuple[str | UUID, ...]) -> str:
    return compute_keyed_hash("rate_limit", limit.name, *map(str, key_parts))


def check_rate_limit(limit: RateLimit, *key_parts: str | UUID) -> None:
    """Count one attempt under `key_parts`, and raise RateLimitError if it exceeds `limit`.

    This commits the transaction, so that a request that fails afterwards still counts. Call it before the view
    writes or locks anything.
    """
    now = get_now()
    is_expired = RateLimitCounter.expires_at <= now
    attempt_count, expires_at = db.session.execute(
        insert(RateLimitCounter)
        .values(key_hash=hash_key(limit, key_parts), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "attempt_count": case((is_expired, 1), else_=RateLimitCounter.attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=RateLimitCounter.expires_at),
            },
        )
        .returning(RateLimitCounter.attempt_count, RateLimitCounter.expires_at)
    ).one()
    db.session.commit()
    if attempt_count > limit.max_attempts:
        raise RateLimitError(expires_at - now)


def refund_attempt(limit: RateLimit, *key_parts: str | UUID) -> None:
    """Subtract an attempt that succeeded, for a `limit` that applies to failures only."""
    db.session.execute(
        update(RateLimitCounter)
        .where(RateLimitCounter.key_hash == hash_key(limit, key_parts), RateLimitCounter.attempt_count > 0)
        .values(attempt_count=RateLimitCounter.attempt_count - 1)
    )
