"""The IANA time zones that a program can use."""

from datetime import timedelta
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from pydantic_core import PydanticCustomError

from plana.core.dates import get_now
from plana.core.errors import USER_MESSAGE_ERROR_TYPE

TZDATA_DIRECTORY = files("tzdata")


@cache
def load_time_zone_names() -> frozenset[str]:
    """Return every zone name, including aliases such as Asia/Calcutta, which some devices report."""
    return frozenset((TZDATA_DIRECTORY / "zones").read_text(encoding="utf-8").split())


@cache
def load_city_time_zones() -> tuple[ZoneInfo, ...]:
    """Return the zones without aliases. Their names are the third column of zone.tab."""
    lines = (TZDATA_DIRECTORY / "zoneinfo" / "zone.tab").read_text(encoding="utf-8").splitlines()
    names = sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))
    return tuple(ZoneInfo(name) for name in names)


def check_time_zone(name: str) -> str:
    if name not in load_time_zone_names():
        raise PydanticCustomError(USER_MESSAGE_ERROR_TYPE, "Choose a time zone from the list.")
    return name


def get_utc_offset_minutes(zone: ZoneInfo) -> int:
    offset = get_now().astimezone(zone).utcoffset() or timedelta()
    return offset // timedelta(minutes=1)
