import pytest

from tests.attestations.support import log_case, request_sign_off, sign_log


@pytest.fixture
def case(fellow, director):
    """The fellow's one case, in a program that has a director."""
    return log_case(fellow, patientCode="ZQ-17", eye="left", privateNote="Tremor", complicationKeys=["lens_touch"])


@pytest.fixture
def request_id(fellow, case):
    return request_sign_off(fellow)


@pytest.fixture
def log_id(fellow, director, case):
    return sign_log(fellow, director)
