import pytest

from tests.factories import create_user


@pytest.fixture
def invitee(app):
    return create_user("Sam Doe")
