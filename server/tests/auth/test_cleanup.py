import pytest
from sqlalchemy import func, select

from plana.auth.cleanup import delete_expired_auth_rows
from plana.auth.models import AuthSession, VerificationCode
from plana.core.database import db
from plana.core.rate_limits.models import RateLimitCounter
from tests.clock import advance_clock
from tests.enrollment.accounts.support import request_registration_code


@pytest.mark.parametrize(
    ("model", "age", "expected_count"),
    [
        (AuthSession, {"days": 90}, 1),
        (AuthSession, {"days": 92}, 0),
        (VerificationCode, {"minutes": 59}, 1),
        (VerificationCode, {"minutes": 61}, 0),
        (RateLimitCounter, {"minutes": 59}, 3),
        (RateLimitCounter, {"minutes": 61}, 0),
    ],
)
def test_only_expired_rows_are_deleted(client, fellow, model, age, expected_count):
    request_registration_code(client)
    with advance_clock(**age):
        delete_expired_auth_rows()
    assert db.session.scalar(select(func.count()).select_from(model)) == expected_count
