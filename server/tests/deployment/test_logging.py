import re

import requests
from sqlalchemy import text

from plana.core.database import db
from tests.api_process import run_api
from tests.factories import build_case
from tests.polling import wait_for_value


def test_access_log_has_the_client_address_and_the_route_and_nothing_else_of_the_request(settings, tmp_path):
    log_path = tmp_path / "access.log"
    headers = {"Authorization": "Bearer secret", "Referer": "/app/secret", "X-Forwarded-For": "203.0.113.7"}
    with run_api(settings.model_copy(update={"trusted_proxy_count": 1}), access_log_path=log_path) as base_url:
        requests.get(f"{base_url}/app/answer/secret?search=secret", headers=headers)
        # gunicorn writes the line after it has sent the response.
        log_text = wait_for_value(log_path.read_text)
    assert re.fullmatch(r"\[.+\] 203\.0\.113\.7 GET /app/<path:screen_path> 404 \d+B \d+ms\n", log_text)


def test_unhandled_exception_is_logged_without_its_message(app, fellow, monkeypatch, caplog):
    def raise_error(_caller, body):
        raise ValueError(body.cases)

    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    monkeypatch.setattr("plana.sync.routes.push_records", raise_error)
    response = fellow.client.post("/sync/push", json={"cases": [build_case(fellow, diagnosis="Retinoblastoma")]})
    assert (response.status_code, response.json["code"]) == (500, "internal_server_error")
    assert "sync.push_changes raised ValueError" in caplog.text
    assert "Retinoblastoma" not in caplog.text + response.text


def test_database_error_is_logged_without_its_values(fellow, monkeypatch, caplog):
    def execute_invalid_cast(_caller, body):
        db.session.execute(text("SELECT CAST(:diagnosis AS integer)"), body.cases[0])

    monkeypatch.setattr("plana.sync.routes.push_records", execute_invalid_cast)
    response = fellow.client.post("/sync/push", json={"cases": [build_case(fellow, diagnosis="Retinoblastoma")]})
    assert "InvalidTextRepresentation in sync.push_changes" in caplog.text
    assert "Retinoblastoma" not in caplog.text + response.text
