import pytest
from sqlalchemy import delete

from plana.core.database import db
from plana.directory.memberships import Membership
from plana.directory.users import User
from tests.factories import create_member
from tests.scores.support import publish_score, set_consent, submit_score


def get_leaderboard(actor, scope="program"):
    response = actor.client.get("/scores/leaderboard", query_string={"game": "laser_tear", "scope": scope})
    assert response.status_code == 200, response.text
    return response.json


def list_ranked_names(actor, scope="program"):
    return [(entry["rank"], entry["displayName"]) for entry in get_leaderboard(actor, scope)["items"]]


@pytest.fixture
def full_leaderboard(program, fellow):
    """The leaderboard of `fellow`, whom 21 other members outscore."""
    for index in range(21):
        publish_score(create_member(program, "fellow", f"Player {chr(ord('a') + index)}x"), 1000 + index * 10)
    publish_score(fellow, 50)
    return get_leaderboard(fellow)


def test_entry_has_only_the_rank_name_program_and_score(fellow, attending):
    publish_score(attending, 1240)
    assert get_leaderboard(fellow)["items"] == [
        {
            "rank": 1,
            "displayName": "Luis Muñoz",
            "programName": "Lakeside Retina Fellowship",
            "score": 1240,
            "isOwn": False,
        }
    ]


def test_entry_of_the_caller_is_marked(fellow, attending):
    publish_score(fellow, 100)
    publish_score(attending, 200)
    assert [entry["isOwn"] for entry in get_leaderboard(fellow)["items"]] == [False, True]


def test_score_without_consent_is_hidden(fellow, attending):
    submit_score(fellow, 100)
    assert list_ranked_names(attending, "global") == []


def test_withdrawn_consent_hides_the_score(fellow, attending):
    publish_score(fellow, 100)
    set_consent(fellow, False, "2027-01-15T12:00:00.000Z")
    assert list_ranked_names(attending, "global") == []


def test_name_in_the_request_is_ignored(fellow):
    publish_score(fellow, 100, displayName="Laser Queen")
    assert list_ranked_names(fellow) == [(1, "Maya Raman")]


def test_entry_follows_a_profile_name_change(fellow):
    publish_score(fellow, 100)
    fellow.user.display_name = "Maya Raman-Cole"
    assert list_ranked_names(fellow) == [(1, "Maya Raman-Cole")]


def test_equal_scores_share_a_rank_with_the_earlier_first(fellow, attending, director):
    publish_score(fellow, 200)
    publish_score(attending, 200)
    publish_score(director, 100)
    assert list_ranked_names(fellow) == [(1, "Maya Raman"), (1, "Luis Muñoz"), (3, "Ada Okafor")]


def test_scores_of_other_games_are_excluded(fellow):
    publish_score(fellow, 100, "floater_flap")
    assert list_ranked_names(fellow) == []


@pytest.mark.parametrize(("scope", "expected"), [("program", []), ("global", [(1, "Owen Park")])])
def test_other_programs_appear_only_in_the_global_scope(fellow, other_program, scope, expected):
    publish_score(create_member(other_program, "fellow", "Owen Park"), 100)
    assert list_ranked_names(fellow, scope) == expected


def test_member_who_changed_program_is_listed_once_under_the_current_one(fellow, other_program):
    publish_score(fellow, 100)
    fellow.membership.is_current = False
    db.session.flush()
    db.session.add(Membership(user_id=fellow.user.id, program_id=other_program.id, role="attending", status="active"))
    assert [entry["programName"] for entry in get_leaderboard(fellow, "global")["items"]] == ["Harborview"]


@pytest.mark.parametrize("status", ["removed", "pending"])
def test_inactive_member_is_hidden(fellow, attending, status):
    publish_score(fellow, 100)
    fellow.membership.status = status
    assert list_ranked_names(attending, "global") == []


def test_deleting_a_user_removes_their_entry(fellow, attending):
    publish_score(fellow, 100)
    db.session.execute(delete(User).where(User.id == fellow.user.id))
    assert list_ranked_names(attending, "global") == []


def test_leaderboard_lists_the_20_highest_scores(full_leaderboard):
    assert [entry["score"] for entry in full_leaderboard["items"]] == list(range(1200, 1000, -10))


def test_caller_below_the_top_20_gets_their_own_rank(full_leaderboard):
    assert full_leaderboard["ownEntry"]["rank"] == 22
