"""Every write route, repeated as after a lost response."""

from uuid import uuid4

import pytest

from tests.access.routes import ENTRIES, get_route, list_admitted_names, prepare_call
from tests.tables import load_all_rows

# Its first attempt revokes the token that a retry would need.
LOGOUT_ROUTE = "POST /auth/logout"
WRITE_ENTRIES = [entry for entry in ENTRIES if not entry.route.startswith(("GET", LOGOUT_ROUTE))]


@pytest.mark.parametrize("entry", WRITE_ENTRIES, ids=get_route)
def test_retry_gives_the_result_of_the_first_attempt(client, scenario, entry):
    headers = {"Idempotency-Key": str(uuid4())}
    send_request = prepare_call(entry, scenario, list_admitted_names(entry)[0], client, headers)

    def get_result():
        response = send_request()
        return response.status_code, response.text, load_all_rows()

    first_result = get_result()
    assert get_result() == first_result
