import pytest

from tests.notifications.support import enable_notifications


@pytest.fixture
def subscriber(fellow):
    """A fellow who enabled program updates."""
    enable_notifications(fellow, "program_update")
    return fellow
