from uuid import UUID

from sqlalchemy import delete, select

from plana.core.database import db
from plana.directory.program_creation import build_starter_requirements
from plana.directory.programs import Program, Requirement
from plana.directory.users import User
from plana.enrollment.requirements.schemas import RequirementOption, RequirementOptions, RequirementTarget
from plana.notifications.program_updates import notify_requirements_change


def load_targets(program_id: UUID) -> dict[str, RequirementTarget]:
    requirements = db.session.scalars(select(Requirement).filter_by(program_id=program_id))
    return {requirement.key: RequirementTarget.model_validate(requirement) for requirement in requirements}


def load_requirement_options(program: Program) -> RequirementOptions:
    targets = load_targets(program.id)
    options = []
    for starter in build_starter_requirements(program.id):
        target = targets.get(starter.key) or RequirementTarget.model_validate(starter)
        options.append(RequirementOption(**target.model_dump(), label=starter.label, is_tracked=starter.key in targets))
    return RequirementOptions(is_confirmed=program.requirements_confirmed, items=options)


def confirm_targets(program: Program, targets: list[RequirementTarget], editor: User) -> None:
    """Replace the requirements of `program` with `targets`. Saving confirmed targets unchanged notifies nobody."""
    targets_by_key = {target.key: target for target in targets}
    if program.requirements_confirmed and targets_by_key == load_targets(program.id):
        return
    db.session.execute(delete(Requirement).filter_by(program_id=program.id))
    for requirement in build_starter_requirements(program.id):
        if target := targets_by_key.get(requirement.key):
            requirement.body = target.body
            requirement.minimum = target.minimum
            requirement.role = target.role
            db.session.add(requirement)
    program.requirements_confirmed = True
    notify_requirements_change(program, editor)
