import pytest

from tests.enrollment.email_attendings.support import enroll_by_email, invite_attending


@pytest.fixture
def used_code(client, director):
    """Enroll Pat Lee by email, and return the code of that invitation."""
    code = invite_attending(director)
    assert enroll_by_email(client, code).status_code == 200
    return code
