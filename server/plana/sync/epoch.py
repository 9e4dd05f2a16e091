"""The sync epoch: "<database epoch>:<program id>". When it changes, a device uploads and downloads everything."""

from plana.auth.caller import Caller
from plana.core.epoch import load_database_epoch


def build_sync_epoch(caller: Caller) -> str:
    program_id = caller.membership.program_id if caller.membership else None
    return f"{load_database_epoch()}:{program_id}"


def is_epoch_stale(device_epoch: str | None, sync_epoch: str) -> bool:
    """Whether a backup was restored after the device received `device_epoch`."""
    return device_epoch is not None and device_epoch.partition(":")[0] != sync_epoch.partition(":")[0]
