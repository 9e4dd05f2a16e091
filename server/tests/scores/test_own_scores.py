from functools import partial

import pytest

from tests.concurrency import run_concurrently
from tests.scores.support import publish_score, set_consent, submit_score
from tests.vectors import load_vectors

SCORE_LIMITS = load_vectors("game_scores")


def get_own_scores(actor):
    return actor.client.get("/scores").json


def test_response_excludes_the_scores_and_consent_of_other_users(fellow, attending):
    publish_score(attending, 500)
    assert get_own_scores(fellow) == {"items": [], "consent": None}


@pytest.mark.parametrize("scores", [(500, 900), (900, 500), (900, 900)])
def test_only_the_highest_score_is_kept(fellow, scores):
    for score in scores:
        submit_score(fellow, score)
    assert get_own_scores(fellow)["items"] == [{"game": "laser_tear", "score": 900}]


def test_concurrent_submissions_keep_the_highest_score(fellow):
    run_concurrently(*(partial(submit_score, fellow, score) for score in (100, 400, 300, 200)))
    assert get_own_scores(fellow)["items"] == [{"game": "laser_tear", "score": 400}]


def test_each_game_has_its_own_best_score(fellow):
    submit_score(fellow, 900, "laser_tear")
    submit_score(fellow, 50, "floater_flap")
    assert get_own_scores(fellow)["items"] == [
        {"game": "floater_flap", "score": 50},
        {"game": "laser_tear", "score": 900},
    ]


@pytest.mark.parametrize(("game", "max_score"), SCORE_LIMITS["maxScores"].items())
def test_maximum_score_is_accepted(fellow, game, max_score):
    assert submit_score(fellow, max_score, game).status_code == 204


@pytest.mark.parametrize(("game", "max_score"), SCORE_LIMITS["maxScores"].items())
def test_score_above_the_maximum_is_refused(fellow, game, max_score):
    assert submit_score(fellow, max_score + SCORE_LIMITS["increment"], game).status_code == 422


@pytest.mark.parametrize("score", [-10, 105, 10.5, 100.0, "100", False, None, 10**30])
def test_implausible_score_is_refused(fellow, score):
    response = submit_score(fellow, score)
    assert (response.status_code, response.json["field"]) == (422, "score")


def test_unknown_game_is_refused(fellow):
    response = submit_score(fellow, 100, "chess")
    assert (response.status_code, response.json["field"]) == (422, "game")


def test_earlier_consent_does_not_replace_a_later_withdrawal(fellow):
    set_consent(fellow, False, "2027-01-14T13:00:00.000Z")
    set_consent(fellow, True, "2027-01-14T12:00:00.000Z")
    assert get_own_scores(fellow)["consent"] == {"isGranted": False, "updatedAt": "2027-01-14T13:00:00.000Z"}
