"""All entries of the access matrix, and the request that each one describes."""

from functools import partial
from importlib import import_module
from pkgutil import iter_modules

from flask import current_app

from plana.auth.access import get_access_rule
from plana.core.database import db
from tests.access import entries
from tests.auth.support import build_authorization

ENTRIES = [
    entry
    for module in iter_modules(entries.__path__, f"{entries.__name__}.")
    for entry in import_module(module.name).ENTRIES
]


def get_route(entry):
    return entry.route


def list_admitted_names(entry):
    return [name for name, status in entry.statuses.items() if status < 400]


def prepare_call(entry, scenario, caller_name, anonymous_client, headers=None):
    """Create what the request of `entry` needs, and return a function that sends it with the additional `headers`."""
    actor = None if caller_name == "anonymous" else getattr(scenario, caller_name)
    request = entry.build_request(scenario, actor)
    db.session.commit()
    method, path = entry.route.split()
    authorization = build_authorization(actor.access_token) if actor else {}
    return partial(
        anonymous_client.open,
        path.format(**request.path),
        method=method,
        query_string=request.query,
        json=request.json,
        headers=authorization | (request.headers or {}) | (headers or {}),
    )


def is_read_only(entry):
    """Whether the route of `entry` is a GET, or declares that it writes nothing."""
    method, path = entry.route.split()
    endpoint, _ = current_app.url_map.bind("").match(path, method)
    return method == "GET" or get_access_rule(current_app.view_functions[endpoint]).is_read_only
