from enum import StrEnum


class EventKind(StrEnum):
    """The values are stored in the event log. plana.restore.replay has a function for each kind."""

    # The subject is a membership.
    MEMBER_REMOVED = "member_removed"
    ROLE_CHANGED_TO_FELLOW = "role_changed_to_fellow"
    ROLE_CHANGED_TO_ATTENDING = "role_changed_to_attending"
    ROLE_CHANGED_TO_COORDINATOR = "role_changed_to_coordinator"
    # The subject is a name variation.
    NAME_UNLINKED = "name_unlinked"
    # The subject is a case.
    CASE_REASSIGNED = "case_reassigned"
    # The subject is an attestation.
    SIGNATURE_SUPERSEDED = "signature_superseded"
    SIGNATURE_REVOKED = "signature_revoked"
    VERIFICATION_LINK_DISABLED = "verification_link_disabled"
    # The subject is a user.
    PASSWORD_CHANGED = "password_changed"
    EMAIL_CHANGED = "email_changed"
    REQUEST_EMAILS_STOPPED = "request_emails_stopped"
    DATA_COPY_REQUESTED = "data_copy_requested"
    DELETION_REQUESTED = "deletion_requested"
    DELETION_CANCELED = "deletion_canceled"
    USER_ERASED = "user_erased"
    # The subject is an ErasedSubject.
    TOKEN_SUBJECT_ERASED = "token_subject_erased"
