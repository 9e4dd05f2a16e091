"""No response to a coordinator contains a note, a level or a comment."""

import pytest

from tests.access.routes import ENTRIES, get_route, prepare_call
from tests.feedback.support import ANSWER, COMMENT, NOTE, answer_request, request_feedback

COORDINATOR_ENTRIES = [entry for entry in ENTRIES if entry.statuses.get("coordinator") == 200]
# The token in the attending's mail authorizes this route, whoever is signed in.
TOKEN_ROUTE = "GET /feedback/link"
SECRETS = (NOTE, COMMENT, ANSWER["zwischLevel"], "Passive help")


@pytest.mark.parametrize("entry", [entry for entry in COORDINATOR_ENTRIES if entry.route != TOKEN_ROUTE], ids=get_route)
def test_response_to_a_coordinator_has_no_note_level_or_comment(client, scenario, entry):
    attending = scenario.attending
    answer_request(attending, request_feedback(scenario.fellow)[1])
    request_feedback(scenario.fellow)
    request_feedback(scenario.fellow, attendingName="JL")
    response = prepare_call(entry, scenario, "coordinator", client)()
    assert (response.status_code, [secret for secret in SECRETS if secret.encode() in response.data]) == (200, [])
