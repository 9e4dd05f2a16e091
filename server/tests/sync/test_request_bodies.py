import pytest
import requests

from tests.api_process import run_api
from tests.factories import build_activity, build_case
from tests.responses import list_values


def send_body(fellow, body, content_type="application/json"):
    response = fellow.client.post("/sync/push", data=body, content_type=content_type)
    return response.status_code, response.json


def test_empty_push_has_no_results(fellow):
    assert send_body(fellow, "{}") == (200, {"results": [], "syncEpoch": fellow.pull()["syncEpoch"]})


@pytest.mark.parametrize(
    "body", [b'{"cases": [', b'{"cases": "\xff"}', b"[" * 100_000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_is_refused(fellow, body):
    assert send_body(fellow, body) == (400, {"code": "malformed_json", "message": "The request body is not valid JSON"})


@pytest.mark.parametrize("body", ["[]", "null", "7", '"{}"'])
def test_body_that_is_not_an_object_is_refused(fellow, body):
    expected_error = {"code": "invalid_input", "message": "The request body must be a JSON object"}
    assert send_body(fellow, body) == (422, expected_error)


def test_body_of_another_media_type_is_refused(fellow):
    status, error = send_body(fellow, "{}", content_type="text/plain")
    assert (status, error["code"]) == (415, "unsupported_media_type")


@pytest.mark.parametrize("cases", ["null", "{}", '"text"', "7"])
def test_collection_that_is_not_a_list_is_refused(fellow, cases):
    status, error = send_body(fellow, f'{{"cases": {cases}}}')
    assert (status, error["field"]) == (422, "cases")


@pytest.mark.parametrize("item", [None, 7, "text", []])
def test_item_that_is_not_an_object_is_refused(fellow, item):
    assert fellow.push(cases=[item]) == [{"id": None, "status": 422, "message": "Each item must be a JSON object"}]


def test_nul_character_is_named_as_the_cause(fellow):
    results = fellow.push(cases=[build_case(fellow, diagnosis="ERM\x00")])
    assert list_values(results, "message") == ["The diagnosis has a hidden character. Type it again."]


def test_unpaired_surrogate_refuses_only_its_item(fellow):
    results = fellow.push(cases=[build_case(fellow, diagnosis="ERM \ud83d"), build_case(fellow)])
    assert list_values(results, "status") == [422, 200]


def test_body_of_2_mb_is_accepted(fellow):
    assert send_body(fellow, "{}".ljust(2_097_152)) == (200, {"results": [], "syncEpoch": fellow.pull()["syncEpoch"]})


def test_body_over_2_mb_is_refused(fellow):
    expected_error = {"code": "request_too_large", "message": "The request body exceeds 2097152 bytes"}
    assert send_body(fellow, "{}".ljust(2_097_153)) == (413, expected_error)


@pytest.mark.parametrize(("byte_count", "expected_status"), [(2_097_152, 200), (2_097_153, 413)])
def test_chunked_body_has_the_same_size_limit(settings, fellow, byte_count, expected_status):
    headers = {"Authorization": f"Bearer {fellow.access_token}", "Content-Type": "application/json"}

    with run_api(settings) as base_url:
        response = requests.post(f"{base_url}/sync/push", data=iter([b"{}".ljust(byte_count)]), headers=headers)

    assert response.status_code == expected_status


def test_more_than_500_items_across_collections_are_refused(fellow):
    body = {"cases": [build_case(fellow)], "activities": [build_activity() for _ in range(500)]}
    response = fellow.client.post("/sync/push", json=body)
    assert (response.status_code, response.json["message"]) == (413, "The push has 501 items; the limit is 500")
    assert fellow.pull()["cases"] == []
