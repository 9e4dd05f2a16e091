from tests.factories import PASSWORD


def check_password(actor, password):
    return actor.client.post("/lock/password-check", json={"password": password})


def test_a_wrong_password_is_a_field_error_and_not_a_refused_session(fellow):
    response = check_password(fellow, "incorrect")
    assert (response.status_code, response.json["field"]) == (422, "password")


def test_the_correct_password_is_refused_after_ten_wrong_ones(fellow):
    for _ in range(10):
        check_password(fellow, "incorrect")
    assert check_password(fellow, PASSWORD).status_code == 429


def test_the_profile_reports_the_latest_lock_choice(fellow):
    fellow.client.put("/lock/preference", json={"biometricEnabled": True})
    assert fellow.client.get("/me").json["user"]["biometricEnabled"] is True
