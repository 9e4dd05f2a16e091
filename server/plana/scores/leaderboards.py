"""Rankings of the active members who have consented. Names and programs are read at request time."""

from uuid import UUID

from sqlalchemy import func, or_, select

from plana.core.database import db
from plana.directory.memberships import Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.scores.models import Game, GameScore, LeaderboardConsent
from plana.scores.schemas import Leaderboard

LEADERBOARD_SIZE = 20


def load_leaderboard(game: Game, user_id: UUID, program_id: UUID | None) -> Leaderboard:
    """Return the top entries and the entry of `user_id`. If `program_id` is None, all programs are ranked."""
    ranking_query = (
        select(
            func.rank().over(order_by=GameScore.score.desc()).label("rank"),
            func.row_number()
            .over(order_by=[GameScore.score.desc(), GameScore.created_at, GameScore.id])
            .label("row_number"),
            User.display_name,
            Program.name.label("program_name"),
            GameScore.score,
            (User.id == user_id).label("is_own"),
        )
        .join_from(GameScore, User)
        .join(LeaderboardConsent, LeaderboardConsent.user_id == User.id)
        .join(Membership, Membership.user_id == User.id)
        .join(Program, Program.id == Membership.program_id)
        .where(
            GameScore.game == game,
            LeaderboardConsent.is_granted,
            Membership.is_current,
            Membership.status == MemberStatus.ACTIVE,
        )
    )
    if program_id is not None:
        ranking_query = ranking_query.where(Program.id == program_id)
    ranking = ranking_query.subquery()
    rows = db.session.execute(
        select(ranking)
        .where(or_(ranking.c.row_number <= LEADERBOARD_SIZE, ranking.c.is_own))
        .order_by(ranking.c.row_number)
    ).all()
    return Leaderboard(items=rows[:LEADERBOARD_SIZE], own_entry=next((row for row in rows if row.is_own), None))
