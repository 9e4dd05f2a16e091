"""A user's own scores and leaderboard consent. Both writes are idempotent, so the app can retry them."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from plana.core.database import db
from plana.core.errors import FieldError
from plana.scores.models import Game, GameScore, LeaderboardConsent
from plana.scores.schemas import OwnScores, ScoreConsent

# These limits follow from the rules in js/domain/games. Both sides are tested against vectors/game_scores.json.
SCORE_INCREMENT = 10
MAX_SCORES = {Game.LASER_TEAR: 60_000, Game.FLOATER_FLAP: 17_150, Game.BUBBLE_TAMPONADE: 37_500}


def check_score(game: Game, score: int) -> None:
    if not 0 <= score <= MAX_SCORES[game] or score % SCORE_INCREMENT:
        raise FieldError("score", f"score must be a multiple of {SCORE_INCREMENT} from 0 to {MAX_SCORES[game]}")


def save_best_score(user_id: UUID, game: Game, score: int) -> None:
    """Store `score` unless the user already has an equal or higher one in `game`."""
    check_score(game, score)
    statement = insert(GameScore).values(user_id=user_id, game=game, score=score)
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[GameScore.user_id, GameScore.game],
            set_={"score": score, "created_at": statement.excluded.created_at},
            where=GameScore.score < score,
        )
    )


def save_consent(user_id: UUID, consent: ScoreConsent) -> None:
    """Store `consent` unless the stored one has an equal or later `updated_at`."""
    columns = {"is_granted": consent.is_granted, "updated_at": consent.updated_at}
    db.session.execute(
        insert(LeaderboardConsent)
        .values(user_id=user_id, **columns)
        .on_conflict_do_update(
            index_elements=[LeaderboardConsent.user_id],
            set_=columns,
            where=LeaderboardConsent.updated_at < consent.updated_at,
        )
    )


def load_own_scores(user_id: UUID) -> OwnScores:
    scores = db.session.scalars(select(GameScore).where(GameScore.user_id == user_id).order_by(GameScore.game))
    return OwnScores(items=list(scores), consent=db.session.get(LeaderboardConsent, user_id))
