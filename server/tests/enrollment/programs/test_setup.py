import pytest

from tests.enrollment.members.support import send_invitation


def list_completed_steps(director):
    return [step for step, is_done in director.client.get("/program/setup").json.items() if is_done]


def test_new_program_has_no_completed_setup_step(director):
    assert list_completed_steps(director) == []


def test_new_location_completes_its_setup_step(director):
    director.client.post("/program/locations", json={"name": "Main OR"})
    assert list_completed_steps(director) == ["hasLocations"]


def test_open_invitation_completes_the_setup_step_of_its_role(director):
    send_invitation(director, "fellow")
    assert list_completed_steps(director) == ["hasFellows"]


@pytest.mark.usefixtures("attending")
def test_member_completes_the_setup_step_of_their_role(director):
    assert list_completed_steps(director) == ["hasAttendings"]
