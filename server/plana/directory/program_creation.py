"""Creation of a program with its starter data."""

from uuid import UUID

from plana.core.database import db
from plana.directory.programs import Location, Program, Requirement, RequirementBody, RequirementRole

DEFAULT_LOCATION_NAME = "Other location"

# Placeholders that each director confirms or changes. They are not official ASRS or AUPO minimums.
STARTER_REQUIREMENTS = [
    ("vitrectomy", RequirementBody.AUPO, "Vitrectomy", 100, RequirementRole.PRIMARY),
    ("scleral_buckle", RequirementBody.AUPO, "Scleral buckle", 20, RequirementRole.PRIMARY),
    ("laser", RequirementBody.AUPO, "Lasers", 50, RequirementRole.PRIMARY),
    ("injection", RequirementBody.AUPO, "Injections", 50, RequirementRole.PRIMARY),
    ("rd_repair", RequirementBody.ASRS, "RD repair", 50, RequirementRole.PRIMARY),
    ("complex_rd_repair", RequirementBody.ASRS, "Complex RD repair", 15, RequirementRole.PRIMARY),
    ("macular_surgery", RequirementBody.ASRS, "Macular surgery", 40, RequirementRole.PRIMARY),
    ("endolaser_vitrectomy", RequirementBody.ASRS, "Vitrectomy with endolaser", 20, RequirementRole.PRIMARY),
    ("lens_surgery", RequirementBody.ASRS, "Lens and IOL surgery", 10, RequirementRole.PRIMARY),
    ("diagnostic", RequirementBody.ASRS, "Diagnostics", 50, RequirementRole.ANY),
    ("didactic", RequirementBody.ASRS, "Didactics", 40, RequirementRole.ANY),
    ("conference", RequirementBody.ASRS, "Conferences", 2, RequirementRole.ANY),
    ("presentation", RequirementBody.ASRS, "Presentations", 2, RequirementRole.ANY),
    ("publication", RequirementBody.ASRS, "Publications", 1, RequirementRole.ANY),
]


def build_starter_requirements(program_id: UUID) -> list[Requirement]:
    return [
        Requirement(
            program_id=program_id, key=key, body=body, label=label, minimum=minimum, role=role, sort_index=index
        )
        for index, (key, body, label, minimum, role) in enumerate(STARTER_REQUIREMENTS)
    ]


def create_program(name: str, time_zone: str) -> Program:
    program = Program(name=name, time_zone=time_zone)
    db.session.add(program)
    db.session.flush()
    db.session.add(Location(program_id=program.id, name=DEFAULT_LOCATION_NAME))
    db.session.add_all(build_starter_requirements(program.id))
    return program
