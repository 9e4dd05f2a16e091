"""GET /sync/status: the one request that an idle device repeats. It tells the device what is out of date."""

from hashlib import sha256

from pydantic import Field
from pydantic_core import to_json
from sqlalchemy import func, select

from plana.announcements import service as announcements
from plana.auth.caller import Caller
from plana.auth.permissions import Permission
from plana.core.database import db
from plana.core.dates import get_now
from plana.core.schemas import Schema, Timestamp
from plana.enrollment.accounts.schemas import Account
from plana.enrollment.accounts.users import load_account
from plana.feedback.attendings.supervision import load_supervision_state
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import IS_PENDING
from plana.logbook.catalog.schemas import Catalog
from plana.logbook.catalog.service import load_catalog
from plana.notifications import listing as notifications
from plana.notifications.devices import is_delivery_due
from plana.notifications.preferences import load_preferences
from plana.sync.epoch import build_sync_epoch
from plana.sync.pull import load_latest_cursor

VERSION_LENGTH = 16


class SyncStatusQuery(Schema):
    """The versions that the device has stored."""

    account_version: str | None = None
    catalog_version: str | None = None


class LogPosition(Schema):
    """A device with this cursor and epoch has nothing to pull."""

    cursor: str
    sync_epoch: str


class SyncStatus(Schema):
    """Each version is a hash of the content that it names."""

    account: Account | None = Field(description="The response of GET /me, or null if the device has this version.")
    account_version: str
    catalog: Catalog | None = Field(description="The response of GET /catalog, or null if the device has this version.")
    catalog_version: str
    log: LogPosition | None = Field(description="Null for a caller who has no log.")
    preferences_version: str = Field(description="The version of GET /notification-preferences.")
    unread_version: str = Field(description="The version of the unread counts, the inbox and supervised cases.")
    is_delivery_due: bool = Field(description="Whether this device is unregistered or has notifications to fetch.")
    server_time: Timestamp


def compute_version(content: object) -> str:
    return sha256(to_json(content)).hexdigest()[:VERSION_LENGTH]


def find_log_position(caller: Caller) -> LogPosition | None:
    if Permission.SYNC_OWN_LOG not in caller.permissions:
        return None
    return LogPosition(cursor=load_latest_cursor(caller.user.id), sync_epoch=build_sync_epoch(caller))


def load_unread_version(caller: Caller) -> str:
    content: list[object] = [notifications.count_unread(caller.user.id), announcements.count_unread(caller.user)]
    if Permission.ANSWER_FEEDBACK in caller.permissions:
        inbox_summary = select(func.count(), func.max(FeedbackRequest.synced_at)).where(
            FeedbackRequest.attending_member_id == caller.active_membership.id, IS_PENDING
        )
        content.extend(db.session.execute(inbox_summary).one())
        content.extend(load_supervision_state(caller.active_membership.id))
    return compute_version(content)


def load_sync_status(caller: Caller, query: SyncStatusQuery) -> SyncStatus:
    account, catalog = load_account(caller), load_catalog(caller.user.id)
    account_version, catalog_version = compute_version(account), compute_version(catalog)
    return SyncStatus(
        account=None if account_version == query.account_version else account,
        account_version=account_version,
        catalog=None if catalog_version == query.catalog_version else catalog,
        catalog_version=catalog_version,
        log=find_log_position(caller),
        preferences_version=compute_version(load_preferences(caller)),
        unread_version=load_unread_version(caller),
        is_delivery_due=is_delivery_due(caller.auth_session),
        server_time=get_now(),
    )
