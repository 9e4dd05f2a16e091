from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base


class RateLimitCounter(Base):
    """The attempts under one key in a window that starts with the first attempt."""

    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
