"""Every API route, called by every kind of user."""

import pytest

from tests.access.matrix import CALLERS
from tests.access.routes import ENTRIES, get_route, prepare_call


def test_every_route_has_exactly_one_entry(app):
    routes = [f"{method.upper()} {path}" for path, methods in app.api_doc["paths"].items() for method in methods]
    assert sorted(map(get_route, ENTRIES)) == sorted(routes)


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize("entry", ENTRIES, ids=get_route)
def test_route_answers_the_caller_with_the_expected_status(client, scenario, entry, caller_name):
    expected_status = entry.statuses.get(caller_name, 401 if caller_name == "anonymous" else 403)
    response = prepare_call(entry, scenario, caller_name, client)()
    assert response.status_code == expected_status, response.data
