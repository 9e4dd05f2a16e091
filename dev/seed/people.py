"""The demo programs, and the people behind the sign-ins of dev/accounts.json."""

from dataclasses import dataclass

TIME_ZONE = "America/Chicago"

LOCATION_NAMES = {
    "Lakeside Retina Fellowship": ["Lakeside Main OR", "Eastside Surgery Center", "VA Medical Center"],
    "Harborview Vitreoretinal Fellowship": ["Harborview Eye Institute"],
}


@dataclass(frozen=True)
class Person:
    name: str
    # The remaining fields describe a fellow. Year 1 began last July, and year 3 is a graduate.
    training_year: int = 1
    cases_per_week: float = 0
    days_since_last_case: int = 0


# By the local part of the email address.
PEOPLE = {
    "maya.raman": Person("Maya Raman", cases_per_week=8),
    "tomas.bianchi": Person("Tomás Bianchi", training_year=2, cases_per_week=7),
    "hana.cho": Person("Hana Cho", cases_per_week=5, days_since_last_case=17),
    "femi.adeyemi": Person("Femi Adeyemi", training_year=2, cases_per_week=9),
    "noor.haddad": Person("Noor Haddad"),
    "elena.petrova": Person("Elena Petrova", training_year=3, cases_per_week=9.5),
    "ada.okafor": Person("Ada Okafor"),
    "grace.whitfield": Person("Grace Whitfield"),
    "luis.munoz": Person("Luis Muñoz"),
    "johan.lindqvist": Person("Johan Lindqvist"),
    "claire.oneil": Person("Claire O’Neil"),
    "linh.do": Person("Linh Do"),
    "owen.park": Person("Owen Park", cases_per_week=7),
    "ruth.stein": Person("Ruth Stein"),
    "victor.amari": Person("Victor Amari"),
    "admin": Person("Alex Morgan"),
    "priya.shah": Person("Priya Shah"),
}
