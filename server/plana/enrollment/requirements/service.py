from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from plana.core.database import db
from plana.core.errors import FieldError
from plana.core.text import fold_text
from plana.directory.program_creation import STARTER_REQUIREMENTS, build_starter_requirements
from plana.directory.programs import Program, Requirement, RequirementBody
from plana.directory.users import User
from plana.enrollment.requirements.schemas import (
    ProgramRequirement,
    RequirementOption,
    RequirementOptions,
    RequirementTarget,
    RequirementTargetsBody,
)
from plana.enrollment.stale_forms import check_unchanged
from plana.logbook.procedures.models import Procedure
from plana.notifications.program_updates import notify_requirements_change

IS_PROGRAM_REQUIREMENT = Requirement.body == RequirementBody.PROGRAM


def list_rows(program_id: UUID, condition: ColumnElement[bool]) -> Sequence[Requirement]:
    query = select(Requirement).where(Requirement.program_id == program_id, condition)
    return db.session.scalars(query.order_by(Requirement.sort_index)).all()


def load_targets(program_id: UUID) -> dict[str, RequirementTarget]:
    return {row.key: RequirementTarget.model_validate(row) for row in list_rows(program_id, ~IS_PROGRAM_REQUIREMENT)}


def list_program_items(program_id: UUID) -> list[ProgramRequirement]:
    return [ProgramRequirement.model_validate(row) for row in list_rows(program_id, IS_PROGRAM_REQUIREMENT)]


def load_requirement_options(program: Program) -> RequirementOptions:
    targets = load_targets(program.id)
    options = []
    for starter in build_starter_requirements(program.id):
        target = targets.get(starter.key) or RequirementTarget.model_validate(starter)
        options.append(RequirementOption(**target.model_dump(), label=starter.label, is_tracked=starter.key in targets))
    return RequirementOptions(
        is_confirmed=program.requirements_confirmed, items=options, program_items=list_program_items(program.id)
    )


def check_program_items(items: list[ProgramRequirement]) -> None:
    catalog_ids = set(db.session.scalars(select(Procedure.id).where(Procedure.owner_id.is_(None))))
    used_labels = {fold_text(label) for _, _, label, *_ in STARTER_REQUIREMENTS}
    for index, item in enumerate(items):
        if not catalog_ids.issuperset(item.procedure_ids):
            raise FieldError(f"programItems.{index}.procedureIds", "Choose procedures from Plana’s list.")
        if fold_text(item.label) in used_labels:
            raise FieldError(f"programItems.{index}.label", "Another requirement has this name.")
        used_labels.add(fold_text(item.label))


def replace_rows(
    program_id: UUID, targets: dict[str, RequirementTarget], program_items: list[ProgramRequirement]
) -> None:
    db.session.execute(delete(Requirement).filter_by(program_id=program_id))
    for requirement in build_starter_requirements(program_id):
        if target := targets.get(requirement.key):
            requirement.body = target.body
            requirement.minimum = target.minimum
            requirement.role = target.role
            db.session.add(requirement)
    db.session.add_all(
        Requirement(program_id=program_id, body=RequirementBody.PROGRAM, sort_index=index, **dict(item))
        for index, item in enumerate(program_items, start=len(STARTER_REQUIREMENTS))
    )


def confirm_targets(program: Program, body: RequirementTargetsBody, editor: User) -> None:
    """Replace the requirements of `program` with `body`. Saving confirmed targets unchanged notifies nobody."""
    stored_options = load_requirement_options(program)
    check_unchanged(body, stored_options)
    targets = {target.key: target for target in body.items}
    stored_items = stored_options.program_items
    program_items = stored_items if body.program_items is None else body.program_items
    if not targets and not program_items:
        raise FieldError("items", "Track at least one requirement.")
    check_program_items(program_items)
    if program.requirements_confirmed and (targets, program_items) == (load_targets(program.id), stored_items):
        return
    replace_rows(program.id, targets, program_items)
    program.requirements_confirmed = True
    notify_requirements_change(program, editor)
