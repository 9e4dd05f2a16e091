"""Generates a program of a given size, for benchmarks and browser tests.

`python -m tests.oversight.cohort FELLOW_COUNT ATTENDING_COUNT RECORD_COUNT DAY_COUNT` prints its sign-ins as JSON.
"""

import json
import sys
from dataclasses import dataclass
from datetime import timedelta
from random import Random

from sqlalchemy import select

from dev.seed.logs import ACTIVITIES_PER_WEEK, LogGenerator
from dev.seed.people import TIME_ZONE
from plana.app import create_app
from plana.core.database import db
from plana.core.dates import get_today
from plana.directory.programs import Location
from plana.feedback.models import FeedbackRequest
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.clock import lock_program
from plana.logbook.procedures.models import Procedure
from plana.notifications.preferences import record_offer
from plana.sync.upsert import upsert_rows
from tests.factories import PASSWORD, Actor, create_member, create_test_program

FELLOWSHIP_DAY_COUNT = 730
# The two lengths are coprime, so each index below their product gives a distinct full name.
GIVEN_NAMES = ["Irene", "Mateo", "Priya", "Søren", "Wei", "Amara", "Jean-Baptiste"]
SURNAMES = [
    *["Castillo", "Novak", "Shah", "Lindgren", "Zhang", "Nwosu", "Papadopoulos", "Kim", "Rossi", "Haddad"],
    *["Venkataraghavan", "Silva", "Cohen", "Tanaka", "O’Brien", "Müller", "Abebe", "Nguyen", "García-Márquez"],
    *["Ivanova", "Dubois", "Khan", "Larsen", "Mensah", "Ortiz"],
]


@dataclass
class Cohort:
    director: Actor
    fellows: list[Actor]


def create_person(program, role, index, **columns):
    name = f"{GIVEN_NAMES[index % len(GIVEN_NAMES)]} {SURNAMES[index % len(SURNAMES)]}"
    actor = create_member(program, role, name, **columns)
    # Another cohort reuses the name, and with it the default address.
    actor.user.email = f"{actor.user.id}@example.org"
    record_offer(actor.user.id, program.id)
    return actor


def fill_log(generator, record_count, day_count):
    """Add `record_count` cases and as many activities, dated in the first `day_count` days of the fellowship."""
    random, fellow = generator.random, generator.fellow
    days = sorted(fellow.fellowship_start + timedelta(days=random.randrange(day_count)) for _ in range(record_count))
    activity_types = random.choices(list(ACTIVITIES_PER_WEEK), list(ACTIVITIES_PER_WEEK.values()), k=record_count)
    cases = [generator.build_case(day, None) for day in days]
    clock = lock_program(fellow.program_id)
    upsert_rows(clock, Case, cases)
    upsert_rows(clock, FeedbackRequest, generator.build_feedback(cases))
    upsert_rows(clock, Activity, list(map(generator.build_activity, days, activity_types)))


def create_cohort(fellow_count, attending_count, record_count, day_count):
    """Today is day `day_count` of each fellowship. The director is one of the `attending_count` attendings."""
    program = create_test_program("Summit Retina Fellowship", TIME_ZONE)
    start = get_today(TIME_ZONE) - timedelta(days=day_count - 1)
    dates = {"fellowship_start": start, "fellowship_end": start + timedelta(days=FELLOWSHIP_DAY_COUNT - 1)}
    director = create_person(program, "director", 0)
    attendings = [create_person(program, "attending", index) for index in range(1, attending_count)]
    fellows = [create_person(program, "fellow", attending_count + index, **dates) for index in range(fellow_count)]

    faculty = [actor.membership for actor in [director, *attendings]]
    locations = db.session.scalars(select(Location).where(Location.program_id == program.id)).all()
    procedures = db.session.scalars(select(Procedure).order_by(Procedure.sort_index)).all()
    for index, fellow in enumerate(fellows):
        # Record ids come from the seed, so cohorts in one database must differ in size.
        random = Random(f"{index} of {fellow_count}")
        fill_log(LogGenerator(random, fellow.membership, faculty, locations, procedures), record_count, day_count)
    db.session.commit()
    return Cohort(director, fellows)


def describe_sign_in(actor):
    return {"email": actor.user.email, "password": PASSWORD, "accessToken": actor.access_token}


if __name__ == "__main__":
    with create_app().app_context():
        cohort = create_cohort(*map(int, sys.argv[1:]))
        fellow_sign_ins = [describe_sign_in(fellow) for fellow in cohort.fellows]
        print(json.dumps({"director": describe_sign_in(cohort.director), "fellows": fellow_sign_ins}))
