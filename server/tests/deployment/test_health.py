from uuid import uuid4

import pytest

from dev.database import get_database_url
from plana.app import create_app


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_204_without_a_token(client, method):
    assert client.open("/health", method=method).status_code == 204


def test_health_answers_503_without_a_database(settings):
    missing_database_url = get_database_url(f"plana_missing_{uuid4().hex}")
    app = create_app(settings.model_copy(update={"database_url": missing_database_url}))
    response = app.test_client().get("/health")
    assert (response.status_code, response.json["code"]) == (503, "database_unavailable")
