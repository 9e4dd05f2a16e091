from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.scores.leaderboards import load_leaderboard
from plana.scores.schemas import BestScore, Leaderboard, LeaderboardQuery, LeaderboardScope, OwnScores, ScoreConsent
from plana.scores.service import load_own_scores, save_best_score, save_consent

blueprint = create_blueprint("scores")


@blueprint.get("/scores", responses={200: OwnScores})
@require_permission(Permission.PLAY_GAMES)
def get_own_scores() -> OwnScores:
    """Return the caller's best scores and leaderboard consent."""
    return load_own_scores(get_caller().user.id)


@blueprint.post("/scores", responses={204: None})
@require_permission(Permission.PLAY_GAMES)
def submit_score(body: BestScore) -> None:
    """Store a score if it is the caller's best. It stays private without the caller's consent."""
    save_best_score(get_caller().user.id, body.game, body.score)


@blueprint.put("/scores/consent", responses={204: None})
@require_permission(Permission.PLAY_GAMES)
def update_score_consent(body: ScoreConsent) -> None:
    """Show or hide the caller on all leaderboards. The later `updatedAt` wins."""
    save_consent(get_caller().user.id, body)


@blueprint.get("/scores/leaderboard", responses={200: Leaderboard})
@require_permission(Permission.PLAY_GAMES)
def get_leaderboard(query: LeaderboardQuery) -> Leaderboard:
    """Return a game's top 20, in the caller's program or in all programs."""
    caller = get_caller()
    program_id = caller.program.id if query.scope == LeaderboardScope.PROGRAM else None
    return load_leaderboard(query.game, caller.user.id, program_id)
