from plana.auth.access import require_permission, require_user
from plana.auth.caller import get_caller
from plana.auth.permissions import Permission
from plana.auth.service import confirm_password
from plana.core.blueprint import create_blueprint
from plana.core.errors import NotFoundError
from plana.directory.privacy_requests import PrivacyRequestKind
from plana.privacy.archive import build_archive_file
from plana.privacy.commands import run_erase_user
from plana.privacy.schemas import (
    AdminPrivacyPage,
    AdminPrivacyQuery,
    DataCopyFile,
    DeletionBody,
    PrivacyOverview,
    PrivacyRequestDetails,
)
from plana.privacy.service import (
    cancel_deletion,
    find_data_copy,
    find_open_request,
    is_only_admin,
    list_requests,
    submit_request,
)

blueprint = create_blueprint("privacy")
blueprint.cli.add_command(run_erase_user)


@blueprint.get("/privacy", responses={200: PrivacyOverview})
@require_user
def get_privacy_overview() -> PrivacyOverview:
    """Return the caller's open privacy requests and downloadable copy."""
    user_id = get_caller().user.id
    return PrivacyOverview(
        export_request=find_open_request(user_id, PrivacyRequestKind.EXPORT),
        deletion_request=find_open_request(user_id, PrivacyRequestKind.DELETE),
        data_copy=find_data_copy(user_id),
        is_only_admin=is_only_admin(get_caller().user),
    )


@blueprint.post("/privacy/export", responses={200: PrivacyRequestDetails})
@require_user
def request_data_copy() -> PrivacyRequestDetails:
    """Ask the worker for a copy of the caller's data."""
    return PrivacyRequestDetails.model_validate(submit_request(get_caller().user.id, PrivacyRequestKind.EXPORT))


@blueprint.get("/privacy/export", responses={200: DataCopyFile})
@require_user
def download_data_copy() -> DataCopyFile:
    """Return the caller's finished copy."""
    data_copy = find_data_copy(get_caller().user.id)
    if data_copy is None:
        raise NotFoundError("There is no copy to download. Request a new one.")
    return build_archive_file(data_copy.archive, data_copy.created_at)


@blueprint.post("/privacy/deletion", responses={200: PrivacyRequestDetails})
@require_user
def request_account_deletion(body: DeletionBody) -> PrivacyRequestDetails:
    """Schedule the erasure of the caller's account for the end of the cancellation period."""
    user = get_caller().user
    confirm_password(user, body.password)
    return PrivacyRequestDetails.model_validate(submit_request(user.id, PrivacyRequestKind.DELETE))


@blueprint.delete("/privacy/deletion", responses={204: None})
@require_user
def cancel_account_deletion() -> None:
    """Cancel the caller's deletion request."""
    cancel_deletion(get_caller().user.id)


@blueprint.get("/admin/privacy-requests", responses={200: AdminPrivacyPage})
@require_permission(Permission.ADMINISTER_APP)
def list_privacy_requests(query: AdminPrivacyQuery) -> AdminPrivacyPage:
    """List the open or the finished requests of all users, latest first."""
    return list_requests(query)
