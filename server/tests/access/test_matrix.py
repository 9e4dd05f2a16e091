"""Every API route, called by every kind of user."""

from importlib import import_module
from pkgutil import iter_modules

import pytest

from tests.access import entries
from tests.access.matrix import CALLERS, Scenario

ENTRIES = [
    entry
    for module in iter_modules(entries.__path__, f"{entries.__name__}.")
    for entry in import_module(module.name).ENTRIES
]


def get_route(entry):
    return entry.route


def call_route(entry, scenario, caller_name, anonymous_client):
    actor = None if caller_name == "anonymous" else getattr(scenario, caller_name)
    request = entry.build_request(scenario, actor)
    method, path = entry.route.split()
    authorization = {"Authorization": f"Bearer {actor.access_token}"} if actor else {}
    return anonymous_client.open(
        path.format(**request.path),
        method=method,
        query_string=request.query,
        json=request.json,
        headers=authorization | (request.headers or {}),
    )


def test_every_route_has_exactly_one_entry(app):
    routes = [f"{method.upper()} {path}" for path, methods in app.api_doc["paths"].items() for method in methods]
    assert sorted(map(get_route, ENTRIES)) == sorted(routes)


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize("entry", ENTRIES, ids=get_route)
def test_route_answers_the_caller_with_the_expected_status(client, entry, caller_name):
    expected_status = entry.statuses.get(caller_name, 401 if caller_name == "anonymous" else 403)
    response = call_route(entry, Scenario(), caller_name, client)
    assert response.status_code == expected_status, response.data
