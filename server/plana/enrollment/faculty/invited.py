"""The attending who stands for an invitee until they accept. Callers hold the program lock.

Fellows can choose that attending at once. Nobody reads its cases, because it has no active account.
"""

from plana.directory.faculty import IS_NAME_ONLY
from plana.directory.invitations import Invitation
from plana.directory.memberships import Membership
from plana.directory.names import normalize_name
from plana.enrollment.faculty.namesakes import find_attending_by_email
from plana.enrollment.revocation import revoke_invitations
from plana.feedback.attendings.linking import find_variant_owner, load_faculty_member
from plana.feedback.attendings.service import add_accountless_attending, set_faculty_name
from plana.logbook.clock import lock_program


def find_listed_attending(invitation: Invitation, full_name: str) -> Membership | None:
    if invitation.claimed_member_id:
        return load_faculty_member(invitation.program_id, invitation.claimed_member_id)
    return find_attending_by_email(invitation.program_id, invitation.email) or find_variant_owner(
        invitation.program_id, normalize_name(full_name), IS_NAME_ONLY
    )


def add_invited_attending(invitation: Invitation, full_name: str) -> None:
    """Make `invitation` the only open one that claims its attending, whom it adds if they are not listed yet."""
    attending = find_listed_attending(invitation, full_name)
    if attending is None:
        attending = add_accountless_attending(invitation.program_id, full_name)
        attending.is_provisional = True
        invitation.claimed_member_id = attending.id
        return
    invitation.claimed_member_id = attending.id
    revoke_invitations(
        invitation.program_id, Invitation.claimed_member_id == attending.id, Invitation.id != invitation.id
    )
    if invitation.is_confirmed:
        set_faculty_name(lock_program(invitation.program_id), attending, full_name)
