"""Waiting for another process."""

import time

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.01


def wait_for_value(get_value):
    """Call `get_value` until it returns a truthy value, and return that value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"get_value returned no value within {TIMEOUT_SECONDS} seconds"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
