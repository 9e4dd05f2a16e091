from typing import Any

from plana.auth.access import require_permission, require_user
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.core.blueprint import create_blueprint
from plana.sync.pull import pull_records
from plana.sync.push import push_records
from plana.sync.schemas import PullPage, PullQuery, PushBody, PushResults
from plana.sync.status import SyncStatus, SyncStatusQuery, load_sync_status

blueprint = create_blueprint("sync")


@blueprint.post("/sync/push", responses={200: PushResults})
@require_permission(Permission.SYNC_OWN_LOG)
def push_changes(body: PushBody) -> PushResults:
    """Upload at most 500 of the caller's records. The later updatedAt wins."""
    return push_records(get_caller(), body)


@blueprint.get("/sync/pull", responses={200: PullPage})
@require_permission(Permission.SYNC_OWN_LOG)
def pull_changes(query: PullQuery) -> dict[str, Any]:
    """Download the caller's records that changed after a cursor, tombstones included."""
    return pull_records(get_caller(), query)


@blueprint.get("/sync/status", responses={200: SyncStatus})
@require_user
def get_sync_status(query: SyncStatusQuery) -> SyncStatus:
    """Return the account and the catalog if they changed, and what else the caller's device should fetch."""
    return load_sync_status(get_caller(), query)
