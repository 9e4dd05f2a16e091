"""Deletion of expired sessions, verification codes, rate limit counters and stored responses."""

from typing import Any

from flask import current_app
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import InstrumentedAttribute

from plana.auth.models import AuthSession, VerificationCode
from plana.auth.service import ROTATION_GRACE_PERIOD
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.idempotency.models import StoredResponse
from plana.core.rate_limits.models import RateLimitCounter


def delete_unlocked_rows(primary_key: InstrumentedAttribute[Any], condition: ColumnElement[bool]) -> None:
    keys = select(primary_key).where(condition).with_for_update(skip_locked=True)
    db.session.execute(delete(primary_key.class_).where(primary_key.in_(keys)))
    db.session.commit()


def delete_expired_auth_rows() -> None:
    now = get_now()
    # A refresh during the grace period issues a token without changing `rotated_at`.
    session_lifetime = current_app.config["JWT_REFRESH_TOKEN_EXPIRES"] + ROTATION_GRACE_PERIOD
    delete_unlocked_rows(AuthSession.id, AuthSession.rotated_at < now - session_lifetime)
    delete_unlocked_rows(VerificationCode.code_hash, VerificationCode.expires_at < now)
    delete_unlocked_rows(RateLimitCounter.key_hash, RateLimitCounter.expires_at < now)
    delete_unlocked_rows(StoredResponse.request_hash, StoredResponse.expires_at < now)
