from tests.enrollment.members.support import build_assignment, change_role, request_to_join
from tests.factories import create_user
from tests.notifications.support import enable_notifications
from tests.responses import list_field

TARGETS = {"items": [{"key": "vitrectomy", "body": "AUPO", "minimum": 150, "role": "primary"}]}


def enable_program_updates(*actors):
    for actor in actors:
        enable_notifications(actor, "program_update")


def list_bodies(actor):
    return list_field(actor, "/notifications", "body")


def test_join_request_notifies_only_the_staff(program, director, coordinator, attending, fellow):
    enable_program_updates(director, coordinator, attending, fellow)
    request_to_join(create_user("Sam Doe"), program)
    assert list_bodies(director) == list_bodies(coordinator) == ["Sam Doe asked to join as a fellow."]
    assert list_bodies(attending) == list_bodies(fellow) == []


def test_repeated_join_request_notifies_once(program, director):
    enable_program_updates(director)
    applicant = create_user()
    request_to_join(applicant, program)
    request_to_join(applicant, program)
    assert len(list_bodies(director)) == 1


def test_approval_notifies_the_applicant(program, director):
    applicant = create_user()
    enable_program_updates(applicant)
    member_id = request_to_join(applicant, program).json["id"]
    director.client.post(f"/program/join-requests/{member_id}/approve", json=build_assignment())
    assert list_field(applicant, "/notifications", "title") == ["Your request was approved"]


def test_role_change_notifies_the_member(director, fellow):
    enable_program_updates(fellow)
    change_role(director, fellow, "attending")
    assert list_bodies(fellow) == ["You’re now an attending in Lakeside Retina Fellowship."]


def test_date_change_is_not_announced_as_a_role_change(director, fellow):
    enable_program_updates(fellow)
    change_role(director, fellow, "fellow", fellowshipStart="2026-08-01")
    assert list_bodies(fellow) == []


def test_requirements_change_notifies_fellows_and_the_other_staff(director, coordinator, attending, fellow):
    members = [director, coordinator, attending, fellow]
    enable_program_updates(*members)
    director.client.put("/program/requirements", json=TARGETS)
    assert [member.membership.role for member in members if list_bodies(member)] == ["coordinator", "fellow"]


def test_requirements_change_does_not_notify_a_graduate(director, fellow):
    enable_program_updates(fellow)
    change_role(director, fellow, "fellow", fellowshipEnd="2026-08-31")
    director.client.put("/program/requirements", json=TARGETS)
    assert list_bodies(fellow) == []


def test_saving_unchanged_requirements_does_not_notify_again(director, fellow):
    enable_program_updates(fellow)
    director.client.put("/program/requirements", json=TARGETS)
    director.client.put("/program/requirements", json=TARGETS)
    assert len(list_bodies(fellow)) == 1
