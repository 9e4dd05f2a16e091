"""Lookups and changes of members on behalf of staff."""

from uuid import UUID

from sqlalchemy import ColumnElement, false, func, select

from plana.auth.caller import Caller
from plana.auth.permissions import Permission
from plana.core.database import db
from plana.core.dates import get_today
from plana.core.errors import ForbiddenError, NotFoundError
from plana.directory.faculty import FacultyAdmission
from plana.directory.memberships import FACULTY_ROLES, MemberRole, Membership, MemberStatus
from plana.directory.programs import Program
from plana.directory.users import User
from plana.enrollment.faculty.namesakes import find_attending_by_email
from plana.enrollment.members.authorization import check_assignment, check_role_access
from plana.enrollment.members.fellows import IS_FELLOW_OR_ALUMNUS, build_log_condition
from plana.enrollment.members.roles import assign_role
from plana.enrollment.members.schemas import ProgramMemberList, RoleAssignment
from plana.feedback.attendings.service import delete_admission
from plana.logbook.cases.models import Case
from plana.notifications.program_updates import notify_waiting_faculty

NOT_FOUND_MESSAGES = {
    MemberStatus.ACTIVE: "This person is no longer in your program.",
    MemberStatus.PENDING: "This request has already been answered or canceled.",
}


def load_members(program: Program, *conditions: ColumnElement[bool]) -> ProgramMemberList:
    """Return the members of `program` who have an account and match `conditions`, ordered by name."""
    is_graduate = (Membership.role == MemberRole.FELLOW) & (Membership.fellowship_end < get_today(program.time_zone))
    is_current_fellow = (
        (Membership.role == MemberRole.FELLOW) & (Membership.status == MemberStatus.ACTIVE) & ~is_graduate
    )
    rows = db.session.execute(
        select(
            *(column for column in Membership.__table__.columns if column.name != "faculty_name"),
            func.coalesce(FacultyAdmission.full_name, Membership.faculty_name).label("faculty_name"),
            User.display_name,
            User.email,
            func.coalesce(is_graduate, false()).label("is_graduate"),
            (IS_FELLOW_OR_ALUMNUS & ~is_current_fellow).label("is_alumnus"),
            select(func.min(Case.surgery_date)).where(build_log_condition(Case)).label("first_case_date"),
            select(func.max(Case.surgery_date)).where(build_log_condition(Case)).label("last_case_date"),
            FacultyAdmission.member_id.is_not(None).label("needs_confirmation"),
        )
        .select_from(Membership)
        .join(User, User.id == Membership.user_id)
        .outerjoin(FacultyAdmission, FacultyAdmission.member_id == Membership.id)
        .where(Membership.program_id == program.id, *conditions)
        .order_by(func.lower(User.display_name), User.email)
    )
    return ProgramMemberList(items=rows.mappings().all())


def load_managed_member(caller: Caller, member_id: UUID, status: MemberStatus) -> Membership:
    """Return member `member_id` if it has `status` and `caller` may change it."""
    program = caller.program
    member = db.session.scalar(
        select(Membership)
        .filter_by(id=member_id, program_id=program.id, status=status)
        .where(Membership.user_id.is_not(None))
    )
    if member is None:
        raise NotFoundError(NOT_FOUND_MESSAGES[status])
    if member.user_id == caller.user.id:
        raise ForbiddenError("You can’t change your own role or remove yourself.")
    check_role_access(caller, member.role)
    return member


def grant_role(caller: Caller, member: Membership, assignment: RoleAssignment) -> None:
    is_confirmed = Permission.LINK_ATTENDINGS in caller.permissions
    is_new_faculty = assignment.role in FACULTY_ROLES and not member.is_active_faculty
    if is_confirmed:
        delete_admission(member)
    email = db.session.get_one(User, member.user_id).email
    check_assignment(caller, email, assignment)
    invited_attending = find_attending_by_email(member.program_id, email)
    if invited_attending and not assignment.claimed_member_id:
        assignment = assignment.model_copy(update={"claimed_member_id": invited_attending.id})
    assign_role(member, assignment, is_confirmed)
    if is_new_faculty and not is_confirmed:
        notify_waiting_faculty(member.program_id)
