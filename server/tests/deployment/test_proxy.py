import pytest
from flask import request

from plana.app import create_app


@pytest.mark.parametrize(("proxy_count", "expected_address"), [(0, "127.0.0.1"), (1, "203.0.113.7")])
def test_client_cannot_choose_its_own_address(settings, proxy_count, expected_address):
    app = create_app(settings.model_copy(update={"trusted_proxy_count": proxy_count}))
    with app.test_client() as client:
        client.get("/", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})
        assert request.remote_addr == expected_address
