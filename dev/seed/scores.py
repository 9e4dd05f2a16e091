"""Break room scores of the demo users. Maya and Noor have none, so they see the first-game states."""

from sqlalchemy import select

from plana.core.database import db
from plana.core.dates import get_now
from plana.directory.users import User
from plana.scores.models import Game, GameScore, LeaderboardConsent

# In the order of Game.
BEST_SCORES = {
    "Tomás Bianchi": (6_420, 7_910, 4_350),
    "Hana Cho": (9_180, 3_260, 8_700),
    "Femi Adeyemi": (4_730, 10_440, 6_150),
    "Ada Okafor": (11_260, 1_180, 9_450),
    "Grace Whitfield": (1_950, 8_620, 2_800),
    "Luis Muñoz": (3_310, 940, 5_200),
    "Owen Park": (12_540, 6_070, 7_350),
    "Ruth Stein": (5_890, 2_310, 11_100),
}


def seed_scores() -> None:
    for user in db.session.scalars(select(User).where(User.display_name.in_(BEST_SCORES))).all():
        db.session.add(LeaderboardConsent(user_id=user.id, is_granted=True, updated_at=get_now()))
        for game, score in zip(Game, BEST_SCORES[user.display_name], strict=True):
            db.session.add(GameScore(user_id=user.id, game=game, score=score))
