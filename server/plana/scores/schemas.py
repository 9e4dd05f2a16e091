from enum import StrEnum

from pydantic import Field, StrictBool, StrictInt

from plana.core.schemas import Schema, Timestamp
from plana.scores.models import Game


class BestScore(Schema):
    game: Game
    score: StrictInt


class ScoreConsent(Schema):
    is_granted: StrictBool
    updated_at: Timestamp


class OwnScores(Schema):
    items: list[BestScore]
    consent: ScoreConsent | None = Field(description="Null until the user has answered.")


class LeaderboardScope(StrEnum):
    PROGRAM = "program"
    GLOBAL = "global"


class LeaderboardQuery(Schema):
    game: Game
    scope: LeaderboardScope = LeaderboardScope.PROGRAM


class LeaderboardEntry(Schema):
    rank: int = Field(description="Equal scores share a rank.")
    display_name: str
    program_name: str
    score: int
    is_own: bool


class Leaderboard(Schema):
    items: list[LeaderboardEntry]
    own_entry: LeaderboardEntry | None = Field(description="The caller's entry, even if it is below the top 20.")
