"""The typed names of a program, and the faculty members that they are linked to."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import case, func, select

from plana.core.database import db
from plana.directory.admissions import list_admissions
from plana.directory.faculty import IS_INVITED, NameVariation
from plana.directory.memberships import Membership
from plana.directory.names import normalize_name
from plana.feedback.attendings.linking import FOLLOWS_TYPED_NAME
from plana.feedback.attendings.schemas import (
    AttendingDirectory,
    FacultyMember,
    FacultyStatus,
    LinkedName,
    TypedName,
    UnlinkedName,
)
from plana.feedback.attendings.suggestions import suggest_members
from plana.feedback.models import FeedbackRequest
from plana.feedback.queries import REQUESTS_WITH_CASES
from plana.feedback.routing import CAN_RECEIVE_REQUESTS, IS_OPEN
from plana.logbook.cases.models import Case

# Comparing names is slow, and an import of the wrong column can add thousands. The most frequent get suggestions.
MAX_NAMES_WITH_SUGGESTIONS = 100

FACULTY_STATUS = case(
    (CAN_RECEIVE_REQUESTS, FacultyStatus.ACTIVE.value),
    (IS_INVITED, FacultyStatus.INVITED.value),
    (Membership.user_id.is_(None), FacultyStatus.NO_ACCOUNT.value),
    else_=FacultyStatus.INACTIVE.value,
)


def load_typed_names(program_id: UUID) -> dict[str, TypedName]:
    """Return the typed names by their variant."""
    open_requests = (
        select(Case.normalized_attending_name, func.count().filter(FOLLOWS_TYPED_NAME))
        .select_from(REQUESTS_WITH_CASES)
        .where(FeedbackRequest.program_id == program_id, IS_OPEN)
        .group_by(Case.normalized_attending_name)
    )
    request_counts = dict(db.session.execute(open_requests).all())
    spellings = db.session.execute(
        select(Case.normalized_attending_name, Case.attending_name, func.count())
        .where(Case.program_id == program_id, Case.normalized_attending_name != "", FOLLOWS_TYPED_NAME)
        .group_by(Case.normalized_attending_name, Case.attending_name)
        .order_by(func.count().desc(), Case.attending_name)
    )
    typed_names: dict[str, TypedName] = {}
    for variant, name, case_count in spellings:
        first = TypedName(variant=variant, name=name, case_count=0, request_count=request_counts.get(variant, 0))
        typed_names.setdefault(variant, first).case_count += case_count
    return typed_names


def find_spelling(variant: str, faculty_name: str) -> str:
    """Return `faculty_name` or its word that normalizes to `variant`, or else `variant` in title case."""
    spellings = {normalize_name(text): text for text in [*faculty_name.replace(",", " ").split(), faculty_name]}
    return spellings.get(variant, variant.title())


def load_linked_names(program_id: UUID, typed_names: dict[str, TypedName]) -> dict[UUID, list[LinkedName]]:
    """Return the variations by member id."""
    linked_names = defaultdict(list)
    rows = db.session.execute(
        select(NameVariation, Membership.faculty_name)
        .join(Membership, Membership.id == NameVariation.member_id)
        .where(NameVariation.program_id == program_id)
        .order_by(NameVariation.variant)
    )
    for variation, faculty_name in rows:
        name = find_spelling(variation.variant, faculty_name or "")
        unused = TypedName(variant=variation.variant, name=name, case_count=0, request_count=0)
        typed = typed_names.get(variation.variant, unused)
        linked_names[variation.member_id].append(LinkedName(id=variation.id, **vars(typed)))
    return linked_names


def load_faculty(program_id: UUID, typed_names: dict[str, TypedName]) -> list[FacultyMember]:
    linked_names = load_linked_names(program_id, typed_names)
    case_count = select(func.count()).where(Case.attending_member_id == Membership.id, Case.deleted_at.is_(None))
    rows = db.session.execute(
        select(
            Membership.id,
            Membership.faculty_name.label("name"),
            FACULTY_STATUS.label("status"),
            case_count.scalar_subquery().label("case_count"),
        )
        .where(Membership.program_id == program_id, Membership.faculty_name.is_not(None))
        .order_by(Membership.faculty_name)
    )
    return [FacultyMember(**row, variations=linked_names.get(row["id"], [])) for row in rows.mappings()]


def list_unlinked_names(typed_names: dict[str, TypedName], faculty: list[FacultyMember]) -> list[UnlinkedName]:
    linked_variants = {variation.variant for member in faculty for variation in member.variations}
    unlinked = [typed for typed in typed_names.values() if typed.variant not in linked_variants]
    known_variants = {
        member.id: {normalize_name(member.name), *(variation.variant for variation in member.variations)}
        for member in faculty
    }
    return [
        UnlinkedName(
            **vars(typed),
            suggested_member_ids=(
                suggest_members(typed.variant, known_variants) if index < MAX_NAMES_WITH_SUGGESTIONS else []
            ),
        )
        for index, typed in enumerate(sorted(unlinked, key=lambda typed: (-typed.case_count, typed.variant)))
    ]


def load_directory(program_id: UUID) -> AttendingDirectory:
    typed_names = load_typed_names(program_id)
    faculty = load_faculty(program_id, typed_names)
    return AttendingDirectory(
        unlinked_names=list_unlinked_names(typed_names, faculty),
        faculty=faculty,
        admissions=list_admissions(program_id),
    )
