import pytest


@pytest.mark.parametrize("path", ["/me", "/sync/pull", "/sync/pull?since=invalid", "/health", "/missing"])
def test_api_response_is_never_stored_by_a_cache(fellow, path):
    assert fellow.client.get(path).headers["Cache-Control"] == "no-store"


def test_unknown_path_answers_with_the_error_shape(client):
    response = client.get("/missing")
    assert (response.status_code, response.json["code"]) == (404, "not_found")


def test_wrong_method_names_the_allowed_one(client):
    response = client.get("/sync/push")
    assert (response.status_code, response.json["code"], response.headers["Allow"]) == (
        405,
        "method_not_allowed",
        "POST",
    )
