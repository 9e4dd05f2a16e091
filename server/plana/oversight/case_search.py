"""Staff search in one fellow's cases. It never reads their complications or private notes.

The vocabulary and the rules of credit exist only in the app. It applies them to the log's distinct values, and sends
the values that match.
"""

import re
from collections.abc import Callable
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, and_, func, or_, select

from plana.core.database import db, load_dicts, match_any_id
from plana.core.text import fold_text
from plana.directory.memberships import Membership
from plana.directory.programs import Location
from plana.logbook.cases.models import Case, StepKey
from plana.logbook.log_records import LOCATIONS_QUERY, PROCEDURES_QUERY
from plana.logbook.procedures.models import Procedure, ProcedureCategory
from plana.oversight.case_search_schemas import FellowCaseFilter, LogValues, OperationValues, Synonyms
from plana.oversight.scope import UNLINKED_KEY, LogScope, build_attending_key

MIN_INFIX_LENGTH = 4
NO_SYNONYMS = Synonyms(procedure_ids=[], step_keys=[], diagnoses=[], eyes=[])

SEARCHED_VALUES_QUERY = (
    select(
        Case.id,
        Case.procedure_id,
        Procedure.name.label("procedure_name"),
        Case.step_keys,
        Case.eye,
        Case.diagnosis,
        Case.attending_name,
        func.coalesce(Membership.faculty_name, "").label("linked_name"),
        func.coalesce(Case.patient_code, "").label("patient_code"),
    )
    .join(Procedure, Procedure.id == Case.procedure_id)
    .outerjoin(Membership, Membership.id == Case.attending_member_id)
)


def build_term_matcher(term: str, synonyms: Synonyms) -> Callable[[Row[*tuple[Any, ...]]], bool]:
    """Return a predicate for a row of SEARCHED_VALUES_QUERY.

    A short `term` must start a word, as in js/domain/cases/caseSearch.js, so that "el" does not find "peel".
    """
    pattern = re.compile(("(?<![a-z])" if len(term) < MIN_INFIX_LENGTH else "") + re.escape(term))
    procedure_ids, step_keys, diagnoses = set(synonyms.procedure_ids), set(synonyms.step_keys), set(synonyms.diagnoses)

    @cache
    def contains_term(text: str) -> bool:
        return pattern.search(fold_text(text)) is not None

    return lambda row: (
        row.procedure_id in procedure_ids
        or not step_keys.isdisjoint(row.step_keys)
        or row.diagnosis in diagnoses
        or row.eye in synonyms.eyes
        or any(map(contains_term, (row.procedure_name, row.diagnosis, row.attending_name, row.linked_name)))
        or term in fold_text(row.patient_code)
    )


def list_matching_ids(condition: ColumnElement[bool], terms: set[str], synonyms: dict[str, Synonyms]) -> list[UUID]:
    """Return the ids of the cases that match `condition` and all folded `terms`.

    The text is compared here and not in SQL, because fold_text is the folding of the fellow's own search.
    """
    rows = db.session.execute(SEARCHED_VALUES_QUERY.where(condition)).all()
    for term in terms:
        rows = list(filter(build_term_matcher(term, synonyms.get(term, NO_SYNONYMS)), rows))
    return [row.id for row in rows]


def match_operation(values: OperationValues) -> ColumnElement[bool]:
    return or_(match_any_id(Case.procedure_id, values.procedure_ids), Case.step_keys.bool_op("&&")(values.step_keys))


def match_category(category: ProcedureCategory) -> ColumnElement[bool]:
    """SB includes a vitrectomy with a buckle, as the Dashboard's count does."""
    if category != ProcedureCategory.SB:
        return Case.procedure_id.in_(select(Procedure.id).filter_by(category=category))
    buckle_ids = select(Procedure.id).where(Procedure.requirement_keys.bool_op("&&")(["scleral_buckle"]))
    return or_(Case.procedure_id.in_(buckle_ids), Case.step_keys.bool_op("&&")([StepKey.SCLERAL_BUCKLE]))


def match_filter(scope: LogScope, case_filter: FellowCaseFilter) -> ColumnElement[bool]:
    conditions = [scope.match_cases(), *map(match_operation, case_filter.operations)]
    if case_filter.role:
        conditions.append(Case.role == case_filter.role)
    if case_filter.location_id:
        conditions.append(Case.location_id == case_filter.location_id)
    if case_filter.category:
        conditions.append(match_category(case_filter.category))
    # A name without letters or digits has the empty key.
    if case_filter.attending_key is not None:
        attending_key = build_attending_key(Case.attending_member_id, UNLINKED_KEY)
        conditions.append(attending_key == case_filter.attending_key)
    if terms := set(fold_text(case_filter.query).split()):
        conditions.append(match_any_id(Case.id, list_matching_ids(and_(*conditions), terms, case_filter.synonyms)))
    return and_(*conditions)


def load_log_values(scope: LogScope) -> LogValues:
    is_in_scope = scope.match_cases()
    procedures = PROCEDURES_QUERY.where(Procedure.id.in_(select(Case.procedure_id).where(is_in_scope)))
    locations = LOCATIONS_QUERY.where(Location.id.in_(select(Case.location_id).where(is_in_scope)))
    return LogValues(
        procedures=load_dicts(procedures.order_by(Procedure.name)),
        diagnoses=db.session.scalars(
            select(Case.diagnosis).where(is_in_scope).distinct().order_by(Case.diagnosis)
        ).all(),
        locations=load_dicts(locations.order_by(Location.name)),
    )
