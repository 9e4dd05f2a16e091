"""All entries of the access matrix, and the request that each one describes."""

from importlib import import_module
from pkgutil import iter_modules

from tests.access import entries
from tests.auth.support import build_authorization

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
    authorization = build_authorization(actor.access_token) if actor else {}
    return anonymous_client.open(
        path.format(**request.path),
        method=method,
        query_string=request.query,
        json=request.json,
        headers=authorization | (request.headers or {}),
    )
