"""The vocabulary of the access matrix. Each module in `entries` lists the routes of one resource as `ENTRIES`."""

from collections.abc import Callable
from dataclasses import dataclass, field

from tests import factories
from tests.scenario import Scenario

FACULTY = ("attending", "director")
STAFF = ("coordinator", "director")
MEMBERS = ("fellow", "attending", "coordinator", "director")
USERS = (*MEMBERS, "unaffiliated", "pending", "removed", "admin", "other_director")
CALLERS = ("anonymous", *USERS)


@dataclass(frozen=True)
class Request:
    """A valid request. `path` holds the route's parameters. Every id belongs to `Scenario.program`."""

    path: dict = field(default_factory=dict)
    query: dict | None = None
    json: dict | None = None
    headers: dict | None = None


@dataclass(frozen=True)
class Entry:
    """One route, written as in server/openapi.json: "DELETE /members/{memberId}".

    `statuses` maps names in CALLERS to the expected status. An omitted user expects 403, and an omitted "anonymous"
    expects 401. `build_request(scenario, actor)` creates what the request needs; `actor` is None for "anonymous".
    """

    route: str
    statuses: dict[str, int]
    build_request: Callable[[Scenario, factories.Actor | None], Request] = lambda _scenario, _actor: Request()


def expect_status(status, *caller_names):
    return dict.fromkeys(caller_names, status)


def send_json(**body):
    """Return a `build_request` for a constant body."""
    return lambda _scenario, _actor: Request(json=body)
