from datetime import UTC, datetime

import pytest
import time_machine


@pytest.fixture(autouse=True)
def fixed_date():
    """It is January 14 in the program's time zone, and already January 15 in UTC."""
    with time_machine.travel(datetime(2027, 1, 15, 2, tzinfo=UTC)):
        yield
