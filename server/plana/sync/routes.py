from typing import Any
from uuid import UUID

from plana.auth.access import require_permission
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.sync.pull import pull_records
from plana.sync.push import push_records
from plana.sync.schemas import PullPage, PullQuery, PushBody, PushResults

blueprint = create_blueprint("sync")


def get_current_program_id() -> UUID | None:
    membership = get_caller().membership
    return membership.program_id if membership else None


@blueprint.post("/sync/push", responses={200: PushResults})
@require_permission(Permission.SYNC_OWN_LOG)
def push_changes(body: PushBody) -> PushResults:
    """Upload at most 500 of the caller's records. The later updatedAt wins."""
    return push_records(get_caller().user.id, get_current_program_id(), body)


@blueprint.get("/sync/pull", responses={200: PullPage})
@require_permission(Permission.SYNC_OWN_LOG)
def pull_changes(query: PullQuery) -> dict[str, Any]:
    """Download the caller's records that changed after a cursor, tombstones included."""
    return pull_records(get_caller().user.id, get_current_program_id(), query.since)
