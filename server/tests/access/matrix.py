"""The vocabulary of the access matrix. Each module in `entries` lists the routes of one resource as `ENTRIES`."""

from collections.abc import Callable
from dataclasses import dataclass, field
from functools import cached_property

from tests import factories

FACULTY = ("attending", "director")
STAFF = ("coordinator", "director")
MEMBERS = ("fellow", "attending", "coordinator", "director")
USERS = (*MEMBERS, "unaffiliated", "pending", "removed", "admin", "other_director")
CALLERS = ("anonymous", *USERS)


class Scenario:
    """One program and a signed-in actor for each name in USERS. Each is created on first use."""

    @cached_property
    def program(self):
        return factories.create_test_program()

    @cached_property
    def fellow(self):
        return factories.create_member(self.program, "fellow", "Maya Raman")

    @cached_property
    def attending(self):
        return factories.create_member(self.program, "attending", "Luis Muñoz")

    @cached_property
    def coordinator(self):
        return factories.create_member(self.program, "coordinator", "Grace Whitfield")

    @cached_property
    def director(self):
        return factories.create_member(self.program, "director", "Ada Okafor")

    @cached_property
    def unaffiliated(self):
        return factories.create_user("Sam Doe")

    @cached_property
    def pending(self):
        """Has the most privileged role that a join request can name, so only the status denies access."""
        return factories.create_member(self.program, "coordinator", "Priya Shah", status="pending", joined_at=None)

    @cached_property
    def removed(self):
        """Was a director, so only the status denies access."""
        return factories.create_member(self.program, "director", "Ravi Menon", status="removed")

    @cached_property
    def admin(self):
        return factories.create_user("Alex Kim", is_admin=True)

    @cached_property
    def other_director(self):
        other_program = factories.create_test_program("Harborview Vitreoretinal Fellowship")
        return factories.create_member(other_program, "director", "Ruth Stein")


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
