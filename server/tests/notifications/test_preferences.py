import pytest

from tests.enrollment.members.support import change_role
from tests.factories import create_member
from tests.notifications.support import enable_notifications, get_preferences


def answer_offer(actor, *accepted_types):
    return actor.client.post("/notification-offer/answer", json={"acceptedTypes": accepted_types})


def test_the_program_defaults_enable_nothing(attending):
    assert get_preferences(attending)["enabledTypes"] == []


def test_a_preference_belongs_to_one_user(subscriber, director):
    assert get_preferences(director)["enabledTypes"] == []


def test_a_new_member_is_offered_the_defaults(fellow):
    assert get_preferences(fellow)["isOfferDue"] is True


def test_a_pending_member_is_not_offered_the_defaults(program):
    applicant = create_member(program, "coordinator", "Priya Shah", status="pending")
    assert get_preferences(applicant)["isOfferDue"] is False


def test_accepting_the_offer_enables_the_accepted_types(attending):
    response = answer_offer(attending, "weekly_summary", "feedback_request", "feedback_request")
    assert response.json["enabledTypes"] == ["feedback_request", "weekly_summary"]


def test_a_declined_offer_is_not_made_again(fellow):
    answer_offer(fellow)
    assert get_preferences(fellow) == {"enabledTypes": [], "isOfferDue": False, "reminders": []}


def test_a_change_of_role_makes_the_offer_again(fellow, director):
    answer_offer(fellow)
    change_role(director, fellow, "attending")
    assert get_preferences(fellow)["isOfferDue"] is True


def test_a_change_of_fellowship_dates_does_not_make_the_offer_again(fellow, director):
    answer_offer(fellow)
    change_role(director, fellow, "fellow")
    assert get_preferences(fellow)["isOfferDue"] is False


def test_declining_the_offer_keeps_an_earlier_choice(fellow):
    enable_notifications(fellow, "program_update")
    assert answer_offer(fellow).json["enabledTypes"] == ["program_update"]


def test_the_offer_can_be_answered_on_two_devices(fellow):
    answer_offer(fellow)
    assert answer_offer(fellow, "feedback_answer").json["enabledTypes"] == ["feedback_answer"]


@pytest.mark.parametrize(("notification_type", "enabled"), [("marketing", True), ("reminder", "yes")])
def test_an_invalid_preference_is_refused(fellow, notification_type, enabled):
    response = fellow.client.put(f"/notification-preferences/{notification_type}", json={"enabled": enabled})
    assert response.status_code == 422
