import pytest

from tests.factories import build_case
from tests.responses import list_values


@pytest.mark.parametrize(
    ("fields", "expected_message"),
    [
        ({"locationId": "main"}, "Check the location and try again."),
        ({"role": "observer"}, "Check the role and try again."),
        ({"surgeryDate": "1900-01-01"}, "Check the surgery date and try again."),
        ({"loggedAt": 7}, "Check the date and time and try again."),
        ({"stepKeys": ["unknown"]}, "Check the step and try again."),
        ({"complicationKeys": ["other"] * 10}, "That’s too many. The limit is 9."),
        ({"diagnosis": " "}, "Fill in the diagnosis."),
        ({"patientCode": "A" * 13}, "Shorten the patient code to 12 characters or fewer."),
    ],
)
def test_refused_record_is_explained_without_validator_text(fellow, fields, expected_message):
    assert list_values(fellow.push(cases=[build_case(fellow, **fields)]), "message") == [expected_message]


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ({}, "Fill in the name."),
        ({"displayName": "A" * 81}, "Shorten the name to 80 characters or fewer."),
        (None, "Check the details and try again."),
    ],
)
def test_refused_body_is_explained_without_validator_text(fellow, body, expected_message):
    assert fellow.client.patch("/me", json=body).json["message"] == expected_message


@pytest.mark.parametrize(
    ("weekday", "expected_message"),
    [(-1, "The weekly summary day must be 0 or more."), (7, "The weekly summary day must be 6 or less.")],
)
def test_number_outside_its_range_names_the_bound(director, weekday, expected_message):
    response = director.client.patch("/program/settings", json={"weeklySummaryDay": weekday})
    assert response.json["message"] == expected_message


def test_malformed_id_in_a_path_is_explained_as_a_wrong_link(director):
    assert director.client.get("/oversight/fellows/1b9d6bcd").json == {
        "code": "invalid_input",
        "field": "fellowId",
        "message": "This link isn’t right. Check that you have all of it.",
    }
