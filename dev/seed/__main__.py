"""Fills a migrated database that has no users: python -m dev.seed."""

import json
from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from pathlib import Path
from random import Random

from sqlalchemy import select

from dev.seed.admissions import seed_admissions
from dev.seed.announcements import seed_announcements
from dev.seed.feedback import seed_feedback_state
from dev.seed.logs import LogGenerator
from dev.seed.notifications import seed_notifications
from dev.seed.people import LOCATION_NAMES, PEOPLE, TIME_ZONE, Person
from dev.seed.scores import seed_scores
from dev.seed.signed_logs import seed_signed_logs
from plana.app import create_app
from plana.auth.passwords import hash_password
from plana.core.database import db
from plana.core.dates import get_today
from plana.directory.faculty import NameVariation
from plana.directory.memberships import FACULTY_ROLES, MemberRole, Membership, MemberStatus
from plana.directory.names import normalize_name
from plana.directory.program_creation import create_program
from plana.directory.programs import Location, Program
from plana.directory.users import User
from plana.feedback.models import FeedbackRequest
from plana.logbook.activities.models import Activity
from plana.logbook.cases.models import Case
from plana.logbook.clock import lock_program
from plana.logbook.procedures.models import Procedure
from plana.sync.upsert import upsert_rows

ACCOUNTS = json.loads((Path(__file__).parents[1] / "accounts.json").read_text(encoding="utf-8"))
JULY = 7

get_password_hash = cache(hash_password)


def get_person(email: str) -> Person:
    return PEOPLE[email.partition("@")[0]]


def build_user(account: dict[str, str]) -> User:
    return User(
        email=account["email"],
        display_name=get_person(account["email"]).name,
        password_hash=get_password_hash(account["password"]),
        is_admin=account["role"] == "admin",
    )


def create_member(account: dict[str, str], program: Program, today: date) -> Membership:
    person = get_person(account["email"])
    academic_year = today.year if today.month >= JULY else today.year - 1
    start = date(academic_year - person.training_year + 1, JULY, 1)
    member = Membership(
        user=build_user(account),
        program=program,
        role=MemberRole(account["role"]),
        status=MemberStatus.ACTIVE,
        joined_at=datetime.combine(start, time(12), UTC),
    )
    if member.role == MemberRole.FELLOW:
        member.fellowship_start, member.fellowship_end = start, date(start.year + 2, 6, 30)
    db.session.add(member)
    db.session.flush()
    if member.role in FACULTY_ROLES:
        member.faculty_name = person.name
        for name in (person.name, person.name.split()[-1]):
            db.session.add(NameVariation(program_id=program.id, variant=normalize_name(name), member_id=member.id))
    return member


def create_log(generator: LogGenerator, person: Person, today: date) -> None:
    last_date = min(today - timedelta(days=person.days_since_last_case), generator.fellow.fellowship_end)
    cases = generator.build_cases(last_date, person.cases_per_week)
    clock = lock_program(generator.fellow.program_id)
    upsert_rows(clock, Case, cases)
    upsert_rows(clock, FeedbackRequest, generator.build_feedback(cases))
    upsert_rows(clock, Activity, list(generator.build_activities(last_date)))


def create_demo_program(name: str, today: date) -> None:
    program = create_program(name, TIME_ZONE)
    locations = [Location(program_id=program.id, name=location_name) for location_name in LOCATION_NAMES[name]]
    db.session.add_all(locations)
    members = [create_member(account, program, today) for account in ACCOUNTS if account["program"] == name]
    faculty = [member for member in members if member.faculty_name]
    procedures = list(db.session.scalars(select(Procedure).order_by(Procedure.sort_index)))
    for member in members:
        person = get_person(member.user.email)
        if person.cases_per_week:
            create_log(LogGenerator(Random(person.name), member, faculty, locations, procedures), person, today)


def seed_database() -> None:
    if db.session.scalar(select(User.id).limit(1)):
        return
    for name in LOCATION_NAMES:
        create_demo_program(name, get_today(TIME_ZONE))
    db.session.add_all(build_user(account) for account in ACCOUNTS if account["program"] is None)
    seed_admissions(get_today(TIME_ZONE))
    seed_notifications()
    seed_feedback_state()
    seed_signed_logs()
    seed_scores()
    seed_announcements()
    db.session.commit()


if __name__ == "__main__":
    with create_app().app_context():
        seed_database()
