from tests.responses import list_ids

NEW_PROGRAM = {
    "name": "Summit Retina",
    "timeZone": "America/Denver",
    "directorName": "Imani Cole",
    "directorEmail": "imani.cole@example.org",
}


def request_program(actor, **fields):
    """Return the id of the new request."""
    assert actor.client.post("/program-requests", json=NEW_PROGRAM | fields).status_code == 204
    return list_ids(actor, "/program-requests")[0]
