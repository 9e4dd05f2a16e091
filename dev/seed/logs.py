"""A fellow's generated cases, activities and feedback."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from random import Random
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from dev.seed.operations import build_operation_columns
from dev.seed.people import TIME_ZONE
from plana.core.dates import get_now
from plana.directory.memberships import MemberRole, Membership
from plana.directory.names import normalize_name
from plana.directory.programs import Location
from plana.logbook.procedures.models import Procedure

Row = dict[str, Any]

# Relative frequencies. Every other catalog procedure has RARE_PROCEDURE_WEIGHT.
PROCEDURE_WEIGHTS = {
    "PPV for RD": 20,
    "PPV + ERM peel": 17,
    "PPV + ILM peel": 13,
    "PPV": 9,
    "PPV + PRP": 8,
    "Complex RD repair": 6,
    "Scleral buckle": 4,
    "PPV + SB": 4,
    "Oil removal": 4,
    "PPV + lensectomy": 2,
    "PPV + secondary IOL": 2,
    "Pneumatic retinopexy": 2,
}
RARE_PROCEDURE_WEIGHT = 0.4
ACTIVITIES_PER_WEEK = {
    "injection": 5.5,
    "laser": 2.6,
    "diagnostic": 1.0,
    "didactic": 0.7,
    "conference": 0.1,
    "presentation": 0.08,
    "publication": 0.05,
}
# Typed names that match no faculty member.
UNLINKED_NAMES = ["Dr Okafer", "JL"]
GENERAL_QUESTIONS = [None, None, "What should I work on next?", "Where did I lose the most time?"]
QUESTIONS_BY_PROCEDURE = {
    "PPV for RD": ["Was my vitreous base shave adequate?", "Did I get the retina dry enough before the laser?"],
    "PPV + SB": ["Was the buckle height right?", "Would you have used PFO here?"],
    "Complex RD repair": ["When would you have gone to a retinectomy?", "How was my bimanual dissection?"],
    "Scleral buckle": ["Any tips on the drainage?", "Were my scleral passes deep enough?"],
    "PPV + ERM peel": ["How was my flap initiation?", "Would you have peeled the ILM too?"],
    "PPV + ILM peel": ["Was the peel wide enough?", "Was I too close to the fovea when I regrasped?"],
    "PPV + PRP": ["Was the laser anterior enough?", "How was my hemostasis?"],
}
# In ascending order of autonomy.
COMMENTS = {
    "show_and_tell": [
        "Watch how I keep the light pipe steady. Your turn next time.",
        "Good questions. Review the video, and talk me through the steps before the next one.",
        "A hard eye to learn on. Practice on the simulator this week.",
    ],
    "active_help": [
        "Good start. Work on keeping the eye centered.",
        "Fix the view before you move. You lost focus twice.",
        "Your second hand drifts when you concentrate on the first.",
        "Right plan, but tell me before you change it.",
    ],
    "passive_help": [
        "Controlled and efficient. Check the periphery sooner.",
        "I only had to prompt you once. Trust your judgment.",
        "Much steadier than last month. Ask for the next instrument earlier.",
        "Nice work. Slow down at the end, and check each wound.",
    ],
    "supervision_only": [
        "Good tissue handling. Ready for more complex cases.",
        "I had nothing to add. Teach this one to the resident.",
        "Calm when the view got difficult. Well done.",
    ],
}
WORKDAYS_PER_WEEK = 5
FEEDBACK_PROBABILITY = 0.15
# Requests for the latest cases are still open.
OPEN_REQUEST_COUNT = 3


def build_attending_columns(name: str, member_id: UUID | None) -> Row:
    return {"attending_name": name, "normalized_attending_name": normalize_name(name), "attending_member_id": member_id}


@dataclass
class LogGenerator:
    random: Random
    fellow: Membership
    faculty: list[Membership]
    locations: list[Location]
    procedures: list[Procedure]

    def sample_dates(self, last_date: date, count_per_week: float) -> list[date]:
        start = self.fellow.fellowship_start
        days = (start + timedelta(days=offset) for offset in range((last_date - start).days + 1))
        workdays = [day for day in days if day.weekday() < WORKDAYS_PER_WEEK]
        return sorted(self.random.choices(workdays, k=round(len(workdays) / WORKDAYS_PER_WEEK * count_per_week)))

    def build_row(self, day: date) -> Row:
        timestamp = datetime.combine(day, time(8), ZoneInfo(TIME_ZONE)) + timedelta(minutes=self.random.randrange(540))
        return {
            "id": UUID(int=self.random.getrandbits(128), version=4),
            "fellow_id": self.fellow.user_id,
            "program_id": self.fellow.program_id,
            "updated_at": min(timestamp, get_now().replace(microsecond=0)),
        }

    def get_experience(self, day: date) -> float:
        """Return the elapsed fraction of the fellowship on `day`."""
        return (day - self.fellow.fellowship_start) / (self.fellow.fellowship_end - self.fellow.fellowship_start)

    def build_case(self, day: date, unlinked_name: str | None) -> Row:
        weights = [PROCEDURE_WEIGHTS.get(procedure.name, RARE_PROCEDURE_WEIGHT) for procedure in self.procedures]
        [procedure] = self.random.choices(self.procedures, weights)
        [attending] = self.random.choices(self.faculty, range(len(self.faculty) + 1, 1, -1))
        [location] = self.random.choices(self.locations, [6, 2, 1][: len(self.locations)])
        row = self.build_row(day)
        return row | {
            "procedure_id": procedure.id,
            **build_operation_columns(self.random, procedure.name, procedure.category, procedure.group),
            "diagnosis": self.random.choice(procedure.diagnoses),
            "role": "primary" if self.random.random() < min(0.35 + self.get_experience(day), 0.92) else "assisting",
            "location_id": location.id,
            **build_attending_columns(unlinked_name or attending.faculty_name, None if unlinked_name else attending.id),
            "has_attending_override": False,
            "surgery_date": day,
            "patient_code": self.random.choice([None, f"{self.random.choice('ABKR')}-{self.random.randrange(10, 99)}"]),
            "logged_at": row["updated_at"],
            "logged_local_date": day,
        }

    def build_cases(self, last_date: date, cases_per_week: float) -> list[Row]:
        days = self.sample_dates(last_date, cases_per_week)
        # Counting back from an open request, so that each fellow has one request to route.
        unlinked_indexes = range(len(days) - OPEN_REQUEST_COUNT, 0, -90)
        unlinked_name = self.random.choice(UNLINKED_NAMES)
        cases = [
            self.build_case(day, unlinked_name if index in unlinked_indexes else None) for index, day in enumerate(days)
        ]
        # The first attending of dev/accounts.json always has a request to answer.
        attending = next(member for member in self.faculty if member.role == MemberRole.ATTENDING)
        return [
            *cases[:-1],
            *(case | build_attending_columns(attending.faculty_name, attending.id) for case in cases[-1:]),
        ]

    def build_activity(self, day: date, activity_type: str) -> Row:
        row = self.build_row(day)
        return row | {"type": activity_type, "date": day, "created_at": row["updated_at"]}

    def build_activities(self, last_date: date) -> Iterator[Row]:
        for activity_type, count_per_week in ACTIVITIES_PER_WEEK.items():
            for day in self.sample_dates(last_date, count_per_week):
                yield self.build_activity(day, activity_type)

    def build_request(self, case: Row) -> Row:
        procedure = next(procedure for procedure in self.procedures if procedure.id == case["procedure_id"])
        return self.build_row(case["surgery_date"]) | {
            "case_id": case["id"],
            "attending_member_id": case["attending_member_id"],
            "note": self.random.choice(GENERAL_QUESTIONS + QUESTIONS_BY_PROCEDURE.get(procedure.name, [])),
            "status": "pending" if case["attending_member_id"] else "unrouted",
            "created_at": case["logged_at"],
            "is_unrequested": False,
        }

    def build_answer(self, case: Row) -> Row:
        level_index = round(self.random.gauss(0.8 + 2.6 * self.get_experience(case["surgery_date"]), 0.55))
        level = list(COMMENTS)[min(max(level_index, 0), len(COMMENTS) - 1)]
        return self.build_request(case) | {
            "status": "answered",
            "zwisch_level": level,
            "comment": self.random.choice(COMMENTS[level]),
            "answered_at": min(case["logged_at"] + timedelta(hours=2), get_now()),
            "answered_via": self.random.choice(["app", "web"]),
        }

    def build_feedback(self, cases: list[Row]) -> list[Row]:
        linked_cases = [case for case in cases[:-OPEN_REQUEST_COUNT] if case["attending_member_id"]]
        answers = [self.build_answer(case) for case in linked_cases if self.random.random() < FEEDBACK_PROBABILITY]
        return answers + [self.build_request(case) for case in cases[-OPEN_REQUEST_COUNT:]]
