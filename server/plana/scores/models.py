from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from plana.core.database import Base, Entity
from plana.core.dates import get_now


class Game(StrEnum):
    LASER_TEAR = "laser_tear"
    FLOATER_FLAP = "floater_flap"
    BUBBLE_TAMPONADE = "bubble_tamponade"


class GameScore(Entity):
    """A user's best score in one game."""

    __tablename__ = "game_scores"
    __table_args__ = (UniqueConstraint("user_id", "game"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    game: Mapped[Game]
    score: Mapped[int]
    # When the server received this score. It orders equal scores.
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class LeaderboardConsent(Base):
    """Whether a user's name, program and scores may appear on leaderboards. Without a row, they may not."""

    __tablename__ = "leaderboard_consents"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    is_granted: Mapped[bool]
    # Set by the device, so that an answer that was queued offline cannot replace a later one.
    updated_at: Mapped[datetime]
