from typing import Annotated
from uuid import UUID

from pydantic import Field

from plana.auth.schemas import Password
from plana.core.pagination import Page, TimestampCursor
from plana.core.schemas import Schema, Timestamp
from plana.directory.privacy_requests import PrivacyRequestKind, PrivacyRequestStatus


class DeletionBody(Schema):
    password: Password


class PrivacyRequestDetails(Schema):
    id: UUID
    kind: PrivacyRequestKind
    status: PrivacyRequestStatus
    created_at: Timestamp
    due_at: Timestamp
    process_after: Annotated[Timestamp, Field(description="A received deletion can be cancelled until then.")]
    completed_at: Timestamp | None


class DataCopyDetails(Schema):
    created_at: Timestamp
    expires_at: Timestamp


class PrivacyOverview(Schema):
    """The caller's open requests and downloadable copy."""

    export_request: PrivacyRequestDetails | None
    deletion_request: PrivacyRequestDetails | None
    data_copy: DataCopyDetails | None
    is_only_admin: bool = Field(description="If true, the caller cannot request deletion.")


class DataCopyFile(Schema):
    file_name: str
    content: str = Field(description="The ZIP file in Base64.")


class AdminPrivacyQuery(Schema):
    is_done: bool = False
    cursor: TimestampCursor | None = None


class AdminPrivacyRequest(PrivacyRequestDetails):
    email: str | None = Field(description="Null after the user's erasure.")


class AdminPrivacyPage(Page):
    items: list[AdminPrivacyRequest]
