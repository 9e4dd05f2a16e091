from tests.access.matrix import MEMBERS, Entry, Request, expect_status, send_json

PLAYERS = (*MEMBERS, "other_director")

ENTRIES = [
    Entry("GET /scores", expect_status(200, *PLAYERS)),
    Entry("POST /scores", expect_status(204, *PLAYERS), send_json(game="laser_tear", score=100)),
    Entry(
        "PUT /scores/consent", expect_status(204, *PLAYERS), send_json(isGranted=True, updatedAt="2027-01-14T12:00:00Z")
    ),
    Entry(
        "GET /scores/leaderboard",
        expect_status(200, *PLAYERS),
        lambda _scenario, _actor: Request(query={"game": "laser_tear"}),
    ),
]
