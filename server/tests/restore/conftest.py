import pytest

from tests.restore.support import Backup


@pytest.fixture
def backup(fellow, attending, coordinator, director):
    """A backup of a program with one member in each role."""
    return Backup()
