def submit_score(actor, score, game="laser_tear", **fields):
    return actor.client.post("/scores", json={"game": game, "score": score} | fields)


def set_consent(actor, is_granted, updated_at="2027-01-14T12:00:00.000Z"):
    response = actor.client.put("/scores/consent", json={"isGranted": is_granted, "updatedAt": updated_at})
    assert response.status_code == 204, response.text


def publish_score(actor, score, game="laser_tear", **fields):
    set_consent(actor, True)
    response = submit_score(actor, score, game, **fields)
    assert response.status_code == 204, response.text
