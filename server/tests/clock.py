from datetime import timedelta

import time_machine

from plana.core.dates import get_now


def advance_clock(**duration):
    return time_machine.travel(get_now() + timedelta(**duration))
