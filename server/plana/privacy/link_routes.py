"""The privacy rights of an attending without a password, who presents a settings link instead."""

from plana.auth.access import allow_anonymous
from plana.core.blueprint import create_blueprint
from plana.core.dates import get_now
from plana.directory.privacy_requests import PrivacyRequestKind
from plana.enrollment.email_attendings.settings_links import load_linked_user
from plana.notifications.schemas import LinkHeader
from plana.privacy.archive import build_archive, build_archive_file
from plana.privacy.schemas import DataCopyFile
from plana.privacy.service import cancel_deletion, submit_request

blueprint = create_blueprint("privacy_links")


@blueprint.get("/email-settings/data-copy", responses={200: DataCopyFile})
@allow_anonymous
def download_linked_data_copy(header: LinkHeader) -> DataCopyFile:
    """Build a copy of the attending's data. They have no log, so this needs no worker."""
    archive = build_archive(load_linked_user(header.token))
    return build_archive_file(archive, get_now())


@blueprint.post("/email-settings/deletion", responses={204: None})
@allow_anonymous
def request_linked_deletion(header: LinkHeader) -> None:
    """Schedule the attending's erasure for the end of the cancellation period."""
    submit_request(load_linked_user(header.token).id, PrivacyRequestKind.DELETE)


@blueprint.delete("/email-settings/deletion", responses={204: None})
@allow_anonymous
def cancel_linked_deletion(header: LinkHeader) -> None:
    """Cancel the attending's deletion request."""
    cancel_deletion(load_linked_user(header.token).id)
